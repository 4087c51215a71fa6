import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { ChoiceGroup, ControlGroup, NumberField } from './controls';

const SCENARIOS = {
    'Site default': {},
    'ON alarm': { onMv: -700 },
    'Under-protected': { onMv: -700, offMv: -642 },
    'Over-protected': { onMv: -1710, offMv: -1290 },
    'Shock hazard': { acV: 21.5 },
    'Reversed leads': { onMv: 1342, offMv: 1018 },
    'Broken anode cable': { onMv: -640, offMv: -635, outV: 24, outA: 0 },
    'Blown fuse': { onMv: -625, offMv: -625, outV: 0, outA: 0 },
    'OFF not measured': { offMv: null },
};

const FIELDS = {
    onMv: { label: 'ON potential (mV)', range: [-9999, 9999] },
    offMv: { label: 'OFF potential (mV)', range: [-9999, 9999] },
    outV: { label: 'Output voltage (V)', range: [0, 300], decimalCount: 2 },
    outA: { label: 'Output current (A)', range: [0, 300], decimalCount: 2 },
    acV: { label: 'AC voltage (V)', range: [0, 300], decimalCount: 2 },
    tempC: { label: 'Temperature (°C)', range: [-60, 150], decimalCount: 1 },
};

export default function ValueControls({ device }) {
    const liveOverrides = useStore(device, (state) => state.liveOverrides);

    function setOverride(quantity, value) {
        const overrides = { ...liveOverrides, [quantity]: value };
        if (value === null) {
            delete overrides[quantity];
        }
        device.setLiveOverrides(overrides);
    }

    return (
        <>
            <ChoiceGroup
                title="Scenario"
                options={SCENARIOS}
                value={Object.values(SCENARIOS).find((overrides) => shallow(overrides, liveOverrides))}
                onChange={device.setLiveOverrides}
            />
            <ControlGroup title="Fixed values (an empty field is simulated)">
                {Object.entries(FIELDS).map(([quantity, fieldProps]) => (
                    <NumberField
                        key={quantity}
                        {...fieldProps}
                        isOptional
                        value={liveOverrides[quantity]}
                        onChange={(value) => setOverride(quantity, value)}
                    />
                ))}
            </ControlGroup>
        </>
    );
}
