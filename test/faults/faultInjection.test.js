import { runInThisContext } from 'node:vm';

import { install as installFakeClock } from '@sinonjs/fake-timers';
import * as fc from 'fast-check';

import { FAULTS } from './faults';
import { createHistory } from './history';
import { OPERATIONS } from './operations';
import { scenarioArbitrary } from './scenarioArbitrary';
import { createScenarioRunner } from './scenarioRunner';
import { createStatistics } from './statistics';
import { generateBytes } from '../../dev/simulator/random';
import { TEST_START_MS } from '../support/storeHarness';
import { createTestEnvironment } from '../support/testEnvironment';

// FAULT_CASE_COUNT also prints the distribution of outcomes. FAULT_SEED and FAULT_PATH replay a reported failure.
const FAULT_CASE_COUNT = process.env.FAULT_CASE_COUNT;
const FAULT_SEED = process.env.FAULT_SEED ?? 1;
const FAULT_PATH = process.env.FAULT_PATH;

const DEFAULT_CASE_COUNT = 250;
const CASE_COUNT = Number(FAULT_CASE_COUNT ?? DEFAULT_CASE_COUNT);
const TEST_TIMEOUT_MS = 60_000 + CASE_COUNT * 500;

// The `process` of a Jest test is a copy that receives no events.
const hostProcess = runInThisContext('process');

let fakeClock;

beforeAll(() => {
    fakeClock = installFakeClock({
        now: TEST_START_MS,
        toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'],
    });
});

afterAll(() => fakeClock.uninstall());

async function createSeededEnvironment({ role, linkProfile, windowSize }) {
    const devices = [{ serial: 'CP-240117', recordCount: 30 }];
    let callCount = 0;
    return {
        ...(await createTestEnvironment({ role, linkProfile, windowSize, devices })),
        createUuid: () => `id-${(callCount += 1)}`,
        getRandomBytes: (length) => generateBytes((callCount += 1), length),
    };
}

async function runScenario(scenario) {
    fakeClock.reset();
    const environment = await createSeededEnvironment(scenario);
    const history = createHistory(environment.device);
    const recordRejection = (reason) => history.unhandledRejections.push(reason);
    hostProcess.on('unhandledRejection', recordRejection);
    try {
        const runSteps = createScenarioRunner(scenario, { environment, history, fakeClock });
        return await runSteps();
    } finally {
        hostProcess.off('unhandledRejection', recordRejection);
    }
}

/** Fails when a change to the app or the generator makes the faults miss the operations. */
function expectFaultCoverage({ totals, faultCounts, outcomeCounts }) {
    expect(totals.operationsWithFault / totals.operations).toBeGreaterThan(0.7);
    expect(Object.keys(faultCounts).sort()).toEqual(Object.keys(FAULTS).sort());
    for (const operationName of Object.keys(OPERATIONS)) {
        expect(Object.keys(outcomeCounts[operationName])).toEqual(expect.arrayContaining(['ok', 'killed']));
    }
}

test(
    'every invariant holds while faults are injected into whole operations',
    async () => {
        const statistics = createStatistics();
        const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
            (await runScenario(scenario)).forEach(statistics.addResult);
        });

        await fc.assert(property, {
            numRuns: CASE_COUNT,
            seed: Number(FAULT_SEED),
            path: FAULT_PATH,
            includeErrorInReport: true,
        });

        expect(statistics.totals.operations).toBeGreaterThan(0);
        if (FAULT_CASE_COUNT) {
            process.stdout.write(statistics.formatReport());
        }
        if (CASE_COUNT >= DEFAULT_CASE_COUNT && !FAULT_PATH) {
            expectFaultCoverage(statistics);
        }
    },
    TEST_TIMEOUT_MS,
);
