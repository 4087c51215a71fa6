import { FAULTS } from './faults';
import { OPERATIONS } from './operations';

/**
 * Injects the faults of one step. Progress is counted in events (requests that reach the device, and the starts and
 * ends of storage calls), so that faults fall inside the operation on fast and slow links alike.
 */
export function createFaultInjector(step, { app, appProcess, fakeClock }) {
    const operation = OPERATIONS[step.operationName];
    const estimatedEventCount = operation.estimateEventCount(step.parameters);
    const initialEventCount = countEvents();
    const pendingFaults = new Set(step.faults);
    const injectedFaults = [];
    const timerIds = [];

    function countEvents() {
        const { startedStorageCallCount, endedStorageCallCount } = appProcess.state;
        return app.device.getCommandLog().length + startedStorageCallCount + endedStorageCallCount;
    }

    function scheduleAction(action, delayMs) {
        timerIds.push(setTimeout(action, delayMs));
    }

    function injectFault(fault) {
        injectedFaults.push(fault);
        FAULTS[fault.name].inject({ app, appProcess, operation, fakeClock, scheduleAction }, fault.parameters);
    }

    return {
        injectedFaults,

        scheduleDueFaults() {
            const eventCount = countEvents() - initialEventCount;
            for (const fault of pendingFaults) {
                if (eventCount >= Math.floor((fault.progressPct * estimatedEventCount) / 100)) {
                    pendingFaults.delete(fault);
                    scheduleAction(() => injectFault(fault), fault.delayMs);
                }
            }
        },

        /** Frames that are already delayed or lost stay so, and can affect the next operation. */
        clearFaults() {
            timerIds.forEach((timerId) => clearTimeout(timerId));
            app.device.clearFaults();
            app.device.powerOn();
            app.simulator.setBluetoothState('on');
            appProcess.failStorageCalls(0);
            if (!appProcess.state.isKilled && !app.appState.isActive()) {
                app.appState.setActive(true);
            }
        },
    };
}
