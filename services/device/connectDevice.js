import { assertNotAborted, rejectOnAbort } from '../../utils/abort';
import { BleLink } from '../ble/BleLink';
import { DeviceClient } from './DeviceClient';
import { performHandshake } from './handshake';

/**
 * Connects to a device and authenticates. It has no timeout of its own, and leaves nothing connected when it rejects.
 *
 * Besides the transport's and the link's errors it rejects with `unsupported_protocol`, `serial_mismatch`,
 * `pairing_mode_required` and `authentication_failed`.
 *
 * @param {object} options
 * @param {import('../ble/transport').Transport} options.transport
 * @param {string} options.bleId
 * @param {?string} [options.expectedSerial] Any other serial is refused.
 * @param {ReturnType<import('./deviceKeyStore').createDeviceKeyStore>} options.keyStore
 * @param {(byteCount: number) => Uint8Array | Promise<Uint8Array>} options.getRandomBytes
 * @param {AbortSignal} options.signal Has no effect once the promise has resolved.
 * @param {boolean} [options.replaceKey] Provisions again; the stored key stays until the new one is verified.
 * @param {boolean} [options.refreshGatt]
 * @param {() => void} [options.onHandshakeStart]
 * @param {(error: Error) => void} [options.onClose] Called at most once, after the promise has resolved and before the
 *     rejection of any pending request is observed, with the transport's error or `link_failed`. It is never called
 *     for `client.disconnect()`.
 * @returns {Promise<DeviceClient>}
 */
export async function connectDevice({
    transport,
    bleId,
    expectedSerial,
    keyStore,
    getRandomBytes,
    signal,
    replaceKey,
    refreshGatt,
    onHandshakeStart,
    onClose,
}) {
    let client = null;
    const link = new BleLink((error) => {
        if (client) {
            onClose?.(error);
        }
    });
    await link.connect(transport, bleId, { signal, refreshGatt });
    try {
        assertNotAborted(signal);
        onHandshakeStart?.();
        const handshake = performHandshake({ link, expectedSerial, keyStore, getRandomBytes, replaceKey, signal });
        const info = await rejectOnAbort(handshake, signal);
        await rejectOnAbort(link.refreshMtu(), signal);
        link.assertOpen();
        link.setWindowSize(info.windowSize);
        client = new DeviceClient(link, { ...info, windowSize: link.windowSize });
        return client;
    } catch (error) {
        await rejectOnAbort(link.disconnect(), signal);
        throw error;
    }
}
