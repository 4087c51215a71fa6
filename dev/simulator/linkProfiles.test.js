import { createConnectedFixture, downloadSamples, runUntilSettled } from '../../test/fakes/simulatedClient';
import { calculateLinkCapacityMs } from './linkProfiles';

beforeEach(() => jest.useFakeTimers());

test.each([
    [{ recordCount: 10_000 }, 3000],
    [{ imageLength: 256 * 1024 }, 4380],
])('the android capacity for %j is %i ms', (transfer, expectedMs) => {
    expect(calculateLinkCapacityMs('android', transfer)).toBe(expectedMs);
});

// A page takes 2 packets on android, 12 on ios and 15 at MTU 23. The first event carries only requests.
test.each([
    [{ linkProfile: 'android' }, (1 + 4) * 15],
    [{ linkProfile: 'ios' }, (1 + 18) * 30],
    [{ linkProfile: 'legacy' }, (1 + 38) * 30],
    [{ linkProfile: 'android', windowSize: 1 }, 10 * 2 * 15],
    [{ linkProfile: 'android', isBaseline: true }, 10 * 4 * 45],
])('ten pages with %j take %i ms of virtual time', async (simulatorOptions, expectedMs) => {
    const { client } = await createConnectedFixture(simulatorOptions);
    await client.setHighPriority(true);
    const startedAtMs = Date.now();

    await runUntilSettled(downloadSamples(client, 200));

    expect(Date.now() - startedAtMs).toBe(expectedMs);
});
