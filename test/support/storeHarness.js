import { createTestEnvironment, launchStores, startConnection } from './testEnvironment';

export const TEST_START_MS = Date.parse('2027-01-08T09:41:00+03:00');

const TIME_STEP_MS = 20;
const MAX_WAIT_MS = 600_000;

/** Turns fake timers on at `TEST_START_MS` and launches the real stores; `options` are `createTestEnvironment`'s. */
export async function launchTestStores(options) {
    jest.useFakeTimers({ now: TEST_START_MS });
    return launchStores(await createTestEnvironment(options));
}

/** Like `launchTestStores`, connected to `app.device` and one second later. */
export async function launchConnectedStores(options) {
    const app = await launchTestStores(options);
    await connectTestDevice(app);
    return app;
}

export async function connectTestDevice(app, device = app.device) {
    await advanceUntilSettled(startConnection(app, device));
    await jest.advanceTimersByTimeAsync(1000);
}

/** Stops the stores and launches new ones over the same storage, server and devices. */
export async function restartStores(app) {
    app.stopStores();
    await jest.advanceTimersByTimeAsync(1000);
    return launchStores(app.environment);
}

export async function advanceUntil(isConditionMet) {
    const deadlineMs = Date.now() + MAX_WAIT_MS;
    while (!isConditionMet()) {
        if (Date.now() > deadlineMs) {
            throw new Error(`condition was not met within ${MAX_WAIT_MS} ms of fake time`);
        }
        await jest.advanceTimersByTimeAsync(TIME_STEP_MS);
    }
}

/** Advances the fake timers until `promise` settles, and settles like it. */
export async function advanceUntilSettled(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => {
        isSettled = true;
    });
    await advanceUntil(() => isSettled);
    return promise;
}
