import { assertNotAborted, rejectOnAbort, rejectOnTimeout, waitMs } from '../../utils/abort';
import { COMMAND_CHARACTERISTIC_UUID, SERVICE_UUID } from '../protocol/gatt';
import { openConnection, requestMtu } from './blePlxConnection';
import { isTransientConnectError, toTransportError } from './blePlxErrors';
import { TransportError } from './transport';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 500;
const MAX_CANCEL_COUNT = 5;
const CANCEL_INTERVAL_MS = 200;
const DISCONNECT_TIMEOUT_MS = 2000;

/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. */
function waitForSettlement(promise, timeoutMs) {
    return Promise.allSettled([rejectOnTimeout(promise, timeoutMs, () => new Error(`pending after ${timeoutMs} ms`))]);
}

async function readLinkProperties(device, signal) {
    await rejectOnAbort(device.discoverAllServicesAndCharacteristics(), signal);
    const characteristics = await rejectOnAbort(device.characteristicsForService(SERVICE_UUID), signal);
    const command = characteristics.find(({ uuid }) => uuid === COMMAND_CHARACTERISTIC_UUID);
    if (!command) {
        throw new TransportError('connect_failed', `device has no characteristic ${COMMAND_CHARACTERISTIC_UUID}`);
    }
    const mtu = await rejectOnAbort(requestMtu(device), signal);
    return { mtu, supportsWriteWithoutResponse: command.isWritableWithoutResponse };
}

/**
 * Implements the transport's `connect`. The library cancels by device id, not by attempt, so an attempt starts only
 * after the previous one for that id is released.
 */
export function createConnector({ getManager, getRadioState }) {
    const latestConnectPromises = new Map();
    const releasePromises = new Map();

    /** Returns the code for an error without a specific cause: the Bluetooth state, or `defaultCode` if that is `on`. */
    async function getFallbackCode(defaultCode) {
        const state = await getRadioState();
        return state === 'on' ? defaultCode : state;
    }

    /** The result is meaningless: iOS rejects a cancel that succeeded. */
    function cancelConnection(bleId) {
        return waitForSettlement(getManager().cancelDeviceConnection(bleId), DISCONNECT_TIMEOUT_MS);
    }

    /** Ends an attempt that has no connection yet, and disconnects it if it succeeds regardless. */
    async function cancelAttempt(bleId, connectPromise) {
        let isConnecting = true;
        const closePromise = Promise.allSettled([connectPromise]).then(async ([{ status }]) => {
            isConnecting = false;
            if (status === 'fulfilled' && latestConnectPromises.get(bleId) === connectPromise) {
                await cancelConnection(bleId);
            }
        });
        // Android may process the cancel before the connect, so repeat it until the connect settles.
        for (let cancelCount = 0; isConnecting && cancelCount < MAX_CANCEL_COUNT; cancelCount += 1) {
            await cancelConnection(bleId);
            await waitForSettlement(connectPromise, CANCEL_INTERVAL_MS);
        }
        if (!isConnecting) {
            await closePromise;
        }
    }

    async function runAttempt(bleId, { signal, refreshGatt, onData, onDisconnect }) {
        await rejectOnAbort(Promise.resolve(releasePromises.get(bleId)), signal);
        assertNotAborted(signal);
        // On Android any option turns the real connection error into `OperationCancelled`.
        const nativeOptions = refreshGatt ? { refreshGatt: 'OnConnected' } : undefined;
        const connectPromise = getManager().connectToDevice(bleId, nativeOptions);
        latestConnectPromises.set(bleId, connectPromise);
        let device = null;

        function releaseDevice() {
            releasePromises.set(bleId, device ? cancelConnection(bleId) : cancelAttempt(bleId, connectPromise));
            return releasePromises.get(bleId);
        }

        try {
            device = await rejectOnAbort(connectPromise, signal);
            const linkProperties = await readLinkProperties(device, signal);
            assertNotAborted(signal);
            return openConnection({ device, linkProperties, onData, onDisconnect, releaseDevice, getFallbackCode });
        } catch (error) {
            releaseDevice();
            throw error;
        }
    }

    async function connectWithRetries(bleId, options) {
        const { signal } = options;
        const state = await rejectOnAbort(getRadioState(), signal);
        if (state !== 'on') {
            throw new TransportError(state, `cannot connect in Bluetooth state ${state}`);
        }
        for (let attemptNumber = 1; ; attemptNumber += 1) {
            try {
                return await runAttempt(bleId, options);
            } catch (error) {
                assertNotAborted(signal);
                if (!isTransientConnectError(error) || attemptNumber === MAX_ATTEMPT_COUNT) {
                    throw toTransportError(error, await rejectOnAbort(getFallbackCode('connect_failed'), signal));
                }
            }
            await waitMs(RETRY_DELAY_MS, signal);
        }
    }

    return { connect: connectWithRetries };
}
