import { AppError } from '../../utils/errors';

/**
 * The contract between the app and a Bluetooth stack. A transport moves bytes and knows nothing about frames.
 *
 * @typedef {object} Transport
 * @property {() => Promise<BluetoothState>} getState Always settles. On iOS the transport's first use shows
 *     the permission prompt.
 * @property {(listener: () => void) => () => void} onStateChange Signals that `getState` may have a new result.
 *     Returns the unsubscribe function.
 * @property {() => Promise<void>} requestPermissions Shows the system prompt if one is needed; `getState` has the result.
 * @property {(state: BluetoothState) => Promise<void>} openSettings Opens the system screen that resolves `state`.
 * @property {(listeners: ScanListeners) => () => void} startScan Returns the function that stops the scan.
 * @property {(bleId: string, options: ConnectOptions) => Promise<TransportConnection>} connect Has no timeout of its
 *     own. When `signal` aborts it rejects with `cancelled` at once, and a late native connection is closed.
 */

/**
 * Each state other than `on` is also the code of the `TransportError` that it causes.
 *
 * @typedef {'on' | 'bluetooth_off' | 'permission_denied' | 'location_off' | 'bluetooth_unsupported'} BluetoothState
 */

/**
 * @typedef {object} ScanListeners
 * @property {(advertisement: Advertisement) => void} onAdvertisement Called repeatedly for each device.
 * @property {(error: TransportError) => void} onError The scan has stopped.
 *
 * @typedef {{ bleId: string, localName: ?string, manufacturerData: ?Uint8Array, rssi: number }} Advertisement
 */

/**
 * @typedef {object} ConnectOptions
 * @property {AbortSignal} signal Cancels the attempt; it has no effect once `connect` has resolved.
 * @property {boolean} [refreshGatt] Discards the cached GATT table, as needed after a firmware update.
 * @property {(bytes: Uint8Array) => void} onData Receives each notification.
 * @property {(error: TransportError) => void} onDisconnect Called at most once, only after `connect` has resolved,
 *     and never as a result of `disconnect`.
 */

/**
 * @typedef {object} TransportConnection
 * @property {() => number} getMtu
 * @property {() => Promise<void>} refreshMtu Reads the MTU again; iOS can report 23 until the first exchange.
 * @property {boolean} supportsWriteWithoutResponse
 * @property {(fragment: Uint8Array, options: { withResponse: boolean }) => Promise<void>} write Sends at most
 *     `min(mtu - 3, 512)` bytes. It may never settle, so the caller applies a timeout.
 * @property {(isHigh: boolean) => Promise<void>} setHighPriority Best effort; never rejects.
 * @property {() => Promise<void>} disconnect Idempotent; never rejects. No listener is called afterwards.
 */

/** Only a scan needs location services. */
export function canConnect(bluetoothState) {
    return bluetoothState === 'on' || bluetoothState === 'location_off';
}

/**
 * Codes: each `BluetoothState` other than `on`, `scan_failed`, `connect_failed`, `link_lost`, `write_failed`,
 * `pairing_failed` and `bond_lost`.
 */
export class TransportError extends AppError {
    name = 'TransportError';
}
