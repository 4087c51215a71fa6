import { createArchiveControls } from './archive';
import { createCommandLog } from './commandLog';
import { createDeviceStore } from './deviceState';
import { createFaultControls } from './faults';

/**
 * Creates a device with the controls that the control panel and the tests use. More are in `createArchiveControls`,
 * `createFaultControls` and `createCommandLog`. `getState()` returns an immutable `DeviceState`.
 *
 * @param {import('./deviceState').DeviceDefinition} definition
 */
export function createSimulatedDevice(definition) {
    const store = createDeviceStore(definition);
    const { getState, setState } = store;
    let rebootTimerId;

    /** Ends every connection now; the phone sees `link_lost`. */
    function dropLink() {
        getState().connections.forEach((connection) => connection.dropLink('link_lost'));
    }

    function setPower(isPoweredOn) {
        clearTimeout(rebootTimerId);
        setState({ isPoweredOn, isRebooting: false });
        if (!isPoweredOn) {
            dropLink();
        }
    }

    return {
        ...store,
        ...createArchiveControls(store),
        ...createFaultControls(store),
        ...createCommandLog(),
        /** The serial that the device was created with; `setSerial` does not change it. */
        serial: definition.serial,
        bleId: getState().bleId,
        dropLink,

        /** Drops the link and stops advertising. A connection attempt stays pending until `powerOn`. */
        powerOff: () => setPower(false),
        powerOn: () => setPower(true),

        /** The device hands out its key only in pairing mode. */
        setPairingMode: (isInPairingMode) => setState({ isInPairingMode }),

        /** Replaces the device key, as a factory reset does, so that a phone's stored key fails. */
        changeKey: () => setState({ deviceKey: getState().deviceKey.map((byte) => byte + 1) }),

        /** Makes another serial answer at this device's BLE id. */
        setSerial: (serial) => setState({ serial }),

        setProtocolVersion: (protocolVersion) => setState({ protocolVersion }),
        setRssi: (rssi) => setState({ rssi }),
        setBattery: (batteryPct) => setState({ batteryPct }),

        /** Fixes fields of the live reading, such as `{ onMv: -700, offMv: null }`. `{}` releases them all. */
        setLiveOverrides: (liveOverrides) => setState({ liveOverrides }),

        /** Changes configuration fields without validation. */
        setConfig: (fields) => setState({ config: { ...getState().config, ...fields } }),

        /** Sets the device time to the phone time plus `clockOffsetS`. */
        setClockOffset: (clockOffsetS) => setState({ clockOffsetS }),

        /** Sets how long the device is unreachable after a firmware update. */
        setRebootDuration: (rebootDurationMs) => setState({ rebootDurationMs }),

        /** Reboots after a verified firmware transfer, with the result that `setRebootOutcome` chose. */
        installFirmware({ version, imageCrc32 }) {
            const { rebootOutcome, rebootDurationMs } = getState();
            if (rebootOutcome === 'never_returns' || !getState().isPoweredOn) {
                setPower(false);
                return;
            }
            setState({
                isRebooting: true,
                ...(rebootOutcome === 'new_image' && { firmwareVersion: version, imageCrc32 }),
            });
            rebootTimerId = setTimeout(() => setState({ isRebooting: false }), rebootDurationMs);
            dropLink();
        },
    };
}

/** @typedef {ReturnType<typeof createSimulatedDevice>} SimulatedDevice */
