import * as fc from 'fast-check';

import {
    createConnectedFixture,
    createFirmware,
    downloadSamples,
    runUntilSettled,
    transferFirmware,
} from '../../test/fakes/simulatedClient';
import { COMMAND } from '../protocol/commands';

const rateArbitrary = fc.constantFrom(0, 0.02, 0.15);
const scenarioArbitrary = fc.record({
    linkProfile: fc.constantFrom('android', 'ios', 'legacy'),
    windowSize: fc.constantFrom(1, 3, 12),
    isBaseline: fc.boolean(),
    responseDelayMs: fc.constantFrom(0, 300, 2100),
    faultRates: fc.record({
        corruptionRate: rateArbitrary,
        lossRate: rateArbitrary,
        duplicationRate: rateArbitrary,
        seed: fc.nat(),
    }),
});

/** Runs `runOperation` over a faulty link. It may end with `link_failed`, and must leave no timer. */
async function runScenario({ responseDelayMs, faultRates, ...simulatorOptions }, runOperation) {
    jest.useFakeTimers({ now: 1_799_390_472_000 });
    const { client, device } = await createConnectedFixture(simulatorOptions);
    device.setResponseDelay(responseDelayMs);
    device.setFrameFaultRates(faultRates);
    const [{ reason: error }] = await Promise.allSettled([runUntilSettled(runOperation(client, device))]);
    if (error && error.code !== 'link_failed') {
        throw error;
    }
    await client.disconnect();
    device.powerOff();
    expect(jest.getTimerCount()).toBe(0);
    return { device, isComplete: !error };
}

test("a download yields the device's records without a gap or a duplicate", async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const samples = [];

        const { device, isComplete } = await runScenario(scenario, (client) =>
            downloadSamples(client, 250, { samples }),
        );

        expect(samples).toEqual(device.getArchiveRecords().slice(0, isComplete ? 250 : samples.length));
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
});

test('a firmware transfer whose finish request arrives installs the image', async () => {
    const firmware = createFirmware();
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const { device } = await runScenario(scenario, (client) => transferFirmware(client, firmware));

        const isInstalled = device.getState().imageCrc32 === firmware.imageCrc32;
        expect(isInstalled).toBe(device.getCommandCount(COMMAND.FIRMWARE_FINISH) > 0);
    });
    await fc.assert(property, { seed: 8, numRuns: 30 });
});

test('a read never returns a value from before its request, also after cancelled reads', async () => {
    const cancelDelaysArbitrary = fc.array(fc.constantFrom(10, 500, 2050, 60_000, 60_000), { minLength: 6 });
    const property = fc.asyncProperty(scenarioArbitrary, cancelDelaysArbitrary, async (scenario, cancelDelaysMs) => {
        const reads = [];

        await runScenario(scenario, async (client, device) => {
            for (const [index, cancelDelayMs] of cancelDelaysMs.entries()) {
                device.setConfig({ measureIntervalS: index });
                const controller = new AbortController();
                const timerId = setTimeout(() => controller.abort(), cancelDelayMs);
                const [{ value: config }] = await Promise.allSettled([
                    client.readConfig({ signal: controller.signal }),
                ]);
                clearTimeout(timerId);
                reads.push({ index, config });
            }
        });

        expect(reads.filter(({ index, config }) => config && config.measureIntervalS !== index)).toEqual([]);
    });
    await fc.assert(property, { seed: 9, numRuns: 100 });
});
