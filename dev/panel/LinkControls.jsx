import { useStore } from 'zustand';

import { Chip, ControlGroup, NumberField } from './controls';

const OFFSET_RANGE = [0, 10_000_000];
const DELAY_RANGE_MS = [0, 60_000];
const FAULT_RATE_LABELS = {
    corruptionRate: 'Corrupt frames (%)',
    lossRate: 'Lost frames (%)',
    duplicationRate: 'Duplicate frames (%)',
};

export default function LinkControls({ device }) {
    const { dropLinkRecordIndex, dropLinkFirmwareOffset, responseDelayMs, connectDelayMs, frameFaultRates } =
        useStore(device);

    return (
        <>
            <ControlGroup title="Link loss">
                <Chip label="Drop the link now" onPress={device.dropLink} />
            </ControlGroup>
            <ControlGroup title="Drop the link once during a transfer">
                <NumberField
                    label="At archive record"
                    isOptional
                    range={OFFSET_RANGE}
                    value={dropLinkRecordIndex}
                    onChange={device.dropLinkAtRecord}
                />
                <NumberField
                    label="At firmware byte"
                    isOptional
                    range={OFFSET_RANGE}
                    value={dropLinkFirmwareOffset}
                    onChange={device.dropLinkAtFirmwareOffset}
                />
            </ControlGroup>
            <ControlGroup title="Link quality">
                <NumberField
                    label="Response delay (ms)"
                    range={DELAY_RANGE_MS}
                    value={responseDelayMs}
                    onChange={device.setResponseDelay}
                />
                <NumberField
                    label="Connect delay (ms)"
                    range={DELAY_RANGE_MS}
                    value={connectDelayMs}
                    onChange={device.setConnectDelay}
                />
                {Object.entries(FAULT_RATE_LABELS).map(([rateName, label]) => (
                    <NumberField
                        key={rateName}
                        label={label}
                        range={[0, 100]}
                        value={Math.round(frameFaultRates[rateName] * 100)}
                        onChange={(percent) =>
                            device.setFrameFaultRates({ ...frameFaultRates, [rateName]: percent / 100 })
                        }
                    />
                ))}
            </ControlGroup>
        </>
    );
}
