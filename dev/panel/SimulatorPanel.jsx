import { useState, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import ArchiveControls from './ArchiveControls';
import { ChoiceGroup, ControlGroup } from './controls';
import DeviceControls from './DeviceControls';
import DeviceOption from './DeviceOption';
import FaultControls from './FaultControls';
import LinkControls from './LinkControls';
import ValueControls from './ValueControls';
import SegmentedControl from '../../components/SegmentedControl';
import ThemedText from '../../components/ThemedText';
import { SPACING } from '../../constants/layout';
import testLogins from '../testLogins.json';

const BLUETOOTH_STATES = {
    On: 'on',
    Off: 'bluetooth_off',
    Denied: 'permission_denied',
    'Location off': 'location_off',
    Unsupported: 'bluetooth_unsupported',
};

const SECTIONS = {
    Values: ValueControls,
    Device: DeviceControls,
    Link: LinkControls,
    Faults: FaultControls,
    Archive: ArchiveControls,
};
const SECTION_OPTIONS = Object.keys(SECTIONS).map((name) => ({ value: name, label: name }));

/** Returns the selected device and its setter. Connecting the app to another device selects that one. */
function useSelectedDevice({ devices, subscribe }) {
    const connectedDevice = useSyncExternalStore(subscribe, () =>
        devices.find((device) => device.getState().connections.length > 0),
    );
    const [selectedDevice, setSelectedDevice] = useState(devices[0]);
    const [lastConnectedDevice, setLastConnectedDevice] = useState(null);
    if (connectedDevice && connectedDevice !== lastConnectedDevice) {
        setLastConnectedDevice(connectedDevice);
        setSelectedDevice(connectedDevice);
    }
    return [selectedDevice, setSelectedDevice];
}

function Introduction() {
    return (
        <View style={styles.introduction}>
            <ThemedText role="heading" variant="sheetTitle">
                Device simulator
            </ThemedText>
            <ThemedText variant="caption" tone="textSecondary">
                Sign in, tap Scan and choose a device. Then change what it does here.
            </ThemedText>
            {testLogins.map(({ role, username, password }) => (
                <ThemedText key={role} variant="caption" tone="textSecondary" selectable>
                    {`Test ${role}: `}
                    <ThemedText variant="caption" tone="accent">{`${username} / ${password}`}</ThemedText>
                </ThemedText>
            ))}
        </View>
    );
}

export default function SimulatorPanel({ simulator }) {
    const { bluetoothState } = useSyncExternalStore(simulator.subscribe, simulator.getState);
    const [selectedDevice, setSelectedDevice] = useSelectedDevice(simulator);
    const [sectionName, setSectionName] = useState('Values');
    const SectionControls = SECTIONS[sectionName];

    return (
        <ScrollView testID="simulator-panel" contentContainerStyle={styles.content}>
            <Introduction />
            <ChoiceGroup
                title="Bluetooth and its permission"
                options={BLUETOOTH_STATES}
                value={bluetoothState}
                onChange={simulator.setBluetoothState}
            />
            <ControlGroup title="Device to control" role="radiogroup">
                {simulator.devices.map((device) => (
                    <DeviceOption
                        key={device.serial}
                        device={device}
                        isSelected={device === selectedDevice}
                        onPress={() => setSelectedDevice(device)}
                    />
                ))}
            </ControlGroup>
            <SegmentedControl
                label="Controls"
                options={SECTION_OPTIONS}
                value={sectionName}
                onChange={setSectionName}
            />
            <SectionControls key={selectedDevice.serial} device={selectedDevice} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.gap, padding: SPACING.gutter },
    introduction: { gap: 2 },
});
