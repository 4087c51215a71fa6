import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createAppProcess } from './appProcess';
import { createFaultInjector } from './faultInjector';
import * as invariants from './invariants';
import { OPERATIONS } from './operations';
import { getEndIndex } from '../../dev/simulator/archive';
import { selectIsConnecting } from '../../features/connection/connectionStore';
import { waitMs } from '../../utils/abort';
import { launchStores, startConnection } from '../support/testEnvironment';

const SETUP_TIMEOUT_MS = 120_000;
const INITIAL_READS_MS = 600;
const FINAL_DOWNLOAD = { operationName: 'download', parameters: { recordCount: 0 }, earlyStartMs: null, faults: [] };

/** Runs the steps of `scenario` in one environment, relaunching the app after each kill, and checks the invariants. */
export function createScenarioRunner(scenario, { environment, history, fakeClock }) {
    const { device } = environment;
    let app;
    let appProcess;
    let launchCounts;
    // The faults of earlier steps on the current connection, whose late or lost frames can delay the next step.
    let earlierFaults = [];

    function assertNoError() {
        invariants.assertNoUnhandledRejection(history);
        invariants.assertNoUnexpectedError(history);
    }

    function assertSetupContinues(elapsedMs) {
        if (elapsedMs > SETUP_TIMEOUT_MS) {
            throw new Error(`fault-free setup did not end within ${SETUP_TIMEOUT_MS} ms`);
        }
    }

    /** Fires one timer at a time, so that a fault can fall between any two. Calls `onProgress` around each. */
    async function advanceUntil(isConditionMet, onProgress = assertSetupContinues) {
        const startedAtMs = performance.now();
        for (;;) {
            await flushMicrotasks();
            assertNoError();
            onProgress(Math.round(performance.now() - startedAtMs));
            if (isConditionMet()) {
                return;
            }
            fakeClock.next();
        }
    }

    /** Settles like `promise`, or resolves with `killed`. */
    async function advanceUntilSettled(promise, onProgress) {
        let isSettled = false;
        Promise.allSettled([promise]).then(() => {
            isSettled = true;
        });
        await advanceUntil(() => isSettled || appProcess.state.isKilled, onProgress);
        return appProcess.state.isKilled ? 'killed' : promise;
    }

    async function launchApp() {
        // This discards the timers of a killed process. The simulator has none without a connection or a reboot.
        const nowMs = Date.now();
        fakeClock.reset();
        fakeClock.setSystemTime(nowMs);
        appProcess = createAppProcess(environment, scenario.storageLatencyMs);
        app = await advanceUntilSettled(launchStores(appProcess.adapters));
        history.observeApp(app);
        await waitForStorage();
        launchCounts = invariants.countResources(app, fakeClock);
        earlierFaults = [];
    }

    function waitForStorage() {
        return advanceUntil(() => appProcess.state.startedStorageCallCount === appProcess.state.endedStorageCallCount);
    }

    async function disconnectAndCheckResources() {
        app.connection.getState().disconnectDevice();
        // Closing the link can start a reboot, whose timer is the simulator's.
        device.powerOn();
        await waitForStorage();
        invariants.assertNoTimerOrListenerRemains(invariants.countResources(app, fakeClock), launchCounts, history);
        earlierFaults = [];
    }

    async function prepareConnection({ operationName, earlyStartMs }) {
        app.live.getState().setPaused(false);
        if (operationName === 'connect') {
            await disconnectAndCheckResources();
        } else if (earlyStartMs !== null) {
            await disconnectAndCheckResources();
            startConnection(app, device);
            await advanceUntilSettled(waitMs(earlyStartMs));
        } else if (!app.connection.getState().client) {
            // A reconnect that began during the previous step can still fail through that step's faults.
            await advanceUntil(() => !selectIsConnecting(app.connection.getState()));
            const outcome = await advanceUntilSettled(OPERATIONS.connect.run(app));
            invariants.assertFaultFreeRunSucceeds('connect', outcome);
            await advanceUntilSettled(waitMs(INITIAL_READS_MS));
        }
    }

    async function runStep(step) {
        const { operationName, parameters } = step;
        const operation = OPERATIONS[operationName];
        await prepareConnection(step);
        await advanceUntilSettled(operation.prepare?.(app, parameters));

        const { archive } = device.getState();
        const injector = createFaultInjector(step, { app, appProcess, fakeClock });
        const outcome = await advanceUntilSettled(operation.run(app, parameters), (elapsedMs) => {
            const injectedFaults = [...earlierFaults, ...injector.injectedFaults];
            invariants.assertWithinTimeBound({ step, injectedFaults, archive, elapsedMs });
            injector.scheduleDueFaults();
        });
        injector.clearFaults();
        earlierFaults.push(...injector.injectedFaults);
        if (outcome === 'killed') {
            await launchApp();
        }

        invariants.assertNoLockRemains(app);
        invariants.assertDoneJobsRunTheirImage(history);
        invariants.assertOkChangesAreOnDevice(history);
        invariants.assertNoWriteBeforeAuthentication(device.getCommandLog());
        invariants.assertNoWriteForTechnician(device.getCommandLog(), scenario.role);
        device.clearCommandLog();
        if (operationName === 'download') {
            await invariants.assertStoredRecordsMatchDevice(environment, history);
            if (outcome === 'ok') {
                await invariants.assertStoredRecordsAreComplete(environment, getEndIndex(archive));
            }
        }
        return { step, outcome, injectedFaults: injector.injectedFaults };
    }

    /** Resolves with `{ step, outcome, injectedFaults }` for each step. */
    return async function runSteps() {
        const results = [];
        await launchApp();
        for (const step of scenario.steps) {
            results.push(await runStep(step));
        }
        await disconnectAndCheckResources();
        if (scenario.steps.some(({ operationName }) => operationName === 'download')) {
            invariants.assertFaultFreeRunSucceeds('download', (await runStep(FINAL_DOWNLOAD)).outcome);
            await disconnectAndCheckResources();
        }
        return results;
    };
}
