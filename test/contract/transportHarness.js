// The fake native module must load before the transport.
import { countBlePlxListeners, installFakeBlePlx } from '../fakes/fakeBlePlx';

import { createSimulator } from '../../dev/simulator/createSimulator';
import { createBlePlxTransport } from '../../services/ble/blePlxTransport';
import vectors from '../fixtures/protocol-vectors.json';

export const INFO_REQUEST = Uint8Array.from(Buffer.from(vectors.info.requestHex, 'hex'));

/** Advances the fake timers past every timeout of a transport. */
export function advanceTime() {
    return jest.advanceTimersByTimeAsync(5000);
}

/** Advances the time, then settles like `promise`, or rejects if that is still pending. */
export async function waitForResult(promise) {
    // Marks a rejection as handled while the time advances.
    Promise.allSettled([promise]);
    await advanceTime();
    return Promise.race([promise, Promise.reject(new Error('promise is still pending'))]);
}

function createHarness(transport, simulator) {
    const [device] = simulator.devices;

    function startConnect(options) {
        const controller = new AbortController();
        const listeners = { onData: jest.fn(), onDisconnect: jest.fn() };
        const promise = transport.connect(device.bleId, { signal: controller.signal, ...listeners, ...options });
        return { controller, promise, ...listeners };
    }

    async function openConnection(options) {
        const attempt = startConnect(options);
        const connection = await waitForResult(attempt.promise);
        const requestInfo = () => waitForResult(connection.write(INFO_REQUEST, { withResponse: true }));
        return { ...attempt, connection, requestInfo };
    }

    function startScan() {
        const listeners = { onAdvertisement: jest.fn(), onError: jest.fn() };
        return { stopScan: transport.startScan(listeners), ...listeners };
    }

    /** Counts connections, connection attempts, scans, listeners and timers. */
    function countOpenResources() {
        return (
            simulator.getOpenConnectionCount() +
            simulator.getListenerCount() +
            countBlePlxListeners() +
            jest.getTimerCount()
        );
    }

    const initialResourceCount = countOpenResources();
    const countLeakedResources = () => countOpenResources() - initialResourceCount;
    return { transport, simulator, device, startConnect, openConnection, startScan, countLeakedResources };
}

export function createSimulatorHarness(simulatorOptions) {
    jest.useFakeTimers();
    const simulator = createSimulator(simulatorOptions);
    return createHarness(simulator.transport, simulator);
}

export function createBlePlxHarness(simulatorOptions) {
    const { simulator } = createSimulatorHarness(simulatorOptions);
    installFakeBlePlx(simulator.transport);
    return createHarness(createBlePlxTransport(), simulator);
}

/** Returns the `code` of the error in each call of the mock `listener`. */
export function getErrorCodes(listener) {
    return listener.mock.calls.map(([error]) => error.code);
}
