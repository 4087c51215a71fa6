import { useStore } from 'zustand';

import Card from '../../components/Card';
import ThemedText from '../../components/ThemedText';
import { RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

function getDeviceStatus({ isPoweredOn, isRebooting, connections }) {
    if (!isPoweredOn) {
        return { text: 'Off', tone: 'danger' };
    }
    if (isRebooting) {
        return { text: 'Rebooting', tone: 'warning' };
    }
    return connections.length > 0
        ? { text: 'Connected', tone: 'success' }
        : { text: 'In range', tone: 'textSecondary' };
}

export default function DeviceOption({ device, isSelected, onPress }) {
    const styles = useStyles();
    const deviceState = useStore(device);
    const { text, tone } = getDeviceStatus(deviceState);

    return (
        <Card
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.option, isSelected && styles.selectedOption]}
        >
            <ThemedText variant="label" numberOfLines={1}>
                {deviceState.config.siteName || 'No site name'}
            </ThemedText>
            <ThemedText variant="small" tone={tone}>{`${device.serial} · ${text}`}</ThemedText>
        </Card>
    );
}

const useStyles = createStylesHook((colors) => ({
    option: { flexGrow: 1, flexBasis: '45%', gap: 2, marginVertical: 4, padding: 10, borderRadius: RADIUS.field },
    selectedOption: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
}));
