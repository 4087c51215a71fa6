import { useStore } from 'zustand';

import { Chip, ChoiceGroup, ControlGroup, NumberField } from './controls';

const SWITCH_OPTIONS = { On: true, Off: false };
const REBOOT_OUTCOMES = { 'New image': 'new_image', 'Old image': 'old_image', 'Never returns': 'never_returns' };
const YEAR_S = 365 * 86_400;

function formatKeyPrefix(deviceKey) {
    return Array.from(deviceKey.subarray(0, 4), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export default function DeviceControls({ device }) {
    const { isPoweredOn, isInPairingMode, batteryPct, clockOffsetS, rssi, deviceKey, rebootOutcome } = useStore(device);

    return (
        <>
            <ChoiceGroup
                title="Power"
                options={SWITCH_OPTIONS}
                value={isPoweredOn}
                onChange={(isOn) => (isOn ? device.powerOn() : device.powerOff())}
            />
            <ChoiceGroup
                title="Pairing mode"
                options={SWITCH_OPTIONS}
                value={isInPairingMode}
                onChange={device.setPairingMode}
            />
            <ControlGroup title="Battery, clock and signal">
                <NumberField label="Battery (%)" range={[0, 100]} value={batteryPct} onChange={device.setBattery} />
                <NumberField
                    label="Clock offset (s)"
                    range={[-YEAR_S, YEAR_S]}
                    value={Math.round(clockOffsetS)}
                    onChange={device.setClockOffset}
                />
                <NumberField label="Signal (dBm)" range={[-100, -30]} value={rssi} onChange={device.setRssi} />
            </ControlGroup>
            <ControlGroup title={`Device key ${formatKeyPrefix(deviceKey)}…`}>
                <Chip label="Change the key" onPress={device.changeKey} />
            </ControlGroup>
            <ChoiceGroup
                title="After a firmware update"
                options={REBOOT_OUTCOMES}
                value={rebootOutcome}
                onChange={device.setRebootOutcome}
            />
        </>
    );
}
