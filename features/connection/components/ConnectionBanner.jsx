import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Spinner from '../../../components/Spinner';
import ThemedText from '../../../components/ThemedText';
import { RADIUS, SIZE } from '../../../constants/layout';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useTheme } from '../../../hooks/useTheme';
import { getTintStyle } from '../../../utils/color';
import { selectIsConnecting, useConnectionStore } from '../connectionStore';
import { MAX_ATTEMPT_COUNT } from '../connectPolicies';
import { selectIsChangingDevice } from '../operationSlice';
import { useScanStore } from '../scanStore';

const TONES_BY_STATE = {
    idle: 'textSecondary',
    scanning: 'accent',
    connecting: 'accent',
    handshaking: 'accent',
    connected: 'success',
    reconnecting: 'warning',
    failed: 'danger',
};

// Two lines of status must fit the banner's fixed height.
const MAX_STATUS_FONT_SCALE = 1.1;

function BannerAction() {
    const { t } = useTranslation();
    const isCompact = useIsCompactLayout();
    const connection = useConnectionStore();
    const stopScan = useScanStore((scan) => scan.stopScan);
    const { state, device, disconnectDevice, reconnectDevice } = connection;

    if (selectIsChangingDevice(connection)) {
        return null;
    }
    if (state === 'connected') {
        return <Button size="small" variant="plain" label={t('connection.disconnect')} onPress={disconnectDevice} />;
    }
    if (state === 'scanning' || selectIsConnecting(connection)) {
        const cancelAction = state === 'scanning' ? stopScan : disconnectDevice;
        return <Button size="small" variant="plain" label={t('common.cancel')} onPress={cancelAction} />;
    }
    const icon = isCompact ? undefined : RefreshCw;
    return device && <Button size="small" icon={icon} label={t('connection.reconnect')} onPress={reconnectDevice} />;
}

export default function ConnectionBanner() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { state, device, attempt } = useConnectionStore();
    const tone = TONES_BY_STATE[state];
    const stateText =
        attempt > 0
            ? t('connection.attempt', { attempt, maxAttemptCount: MAX_ATTEMPT_COUNT })
            : t(`connection.states.${state}`);

    return (
        <View testID="connection-banner" style={[styles.banner, getTintStyle(colors[tone])]}>
            {selectIsConnecting({ state }) ? (
                <Spinner tone={tone} />
            ) : (
                <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
            )}
            <View accessible style={styles.status}>
                <ThemedText variant="label" tone={tone} maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}>
                    {stateText}
                </ThemedText>
                {state !== 'scanning' && device?.serial && (
                    <ThemedText variant="number" maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}>
                        {device.serial}
                    </ThemedText>
                )}
            </View>
            <BannerAction />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        height: SIZE.touchTarget,
        paddingLeft: 14,
        paddingRight: 3,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
    },
    dot: { width: 8, height: 8, borderRadius: 4 },
    status: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
