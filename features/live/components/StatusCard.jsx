import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import IconCircle from '../../../components/IconCircle';
import ThemedText from '../../../components/ThemedText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { translateError } from '../../../utils/translateError';
import { useConnectionStore } from '../../connection/connectionStore';
import AssessmentSummary from '../../protection/components/AssessmentSummary';
import { STATUS_APPEARANCE } from '../../protection/statusAppearance';
import { useLiveLayout } from '../useLiveLayout';

/** Returns the props of the `StatusMessage` that says why there is no assessment. */
function getStatusMessage(connection, { isStale, isPaused, error }, t) {
    if (!isStale) {
        const title = t('protection.status.notMeasured');
        return { ...STATUS_APPEARANCE.notMeasured, title, message: t('protection.notMeasuredMessage') };
    }
    if (connection.error) {
        return { icon: BluetoothOff, tone: 'danger', ...translateError(connection.error, t) };
    }
    // A firmware update includes a reboot, for which moving closer is no remedy.
    if (connection.state === 'reconnecting' && connection.activeOperation !== 'firmware') {
        const title = t('connection.states.reconnecting');
        return { icon: BluetoothSearching, tone: 'warning', title, message: t('live.status.reconnectingMessage') };
    }
    if (connection.activeOperation) {
        const message = t('live.status.operationMessage', {
            reason: t(`connection.operations.${connection.activeOperation}`),
        });
        return { icon: Hourglass, title: t('live.status.operation'), message };
    }
    if (isPaused) {
        return { icon: Pause, title: t('live.status.paused'), message: t('live.status.pausedMessage') };
    }
    if (error) {
        return { icon: CircleAlert, tone: 'danger', ...translateError(error, t) };
    }
    return { isBusy: true, title: t('live.status.waiting'), message: t('connection.waitingMessage') };
}

function StatusMessage({ title, message, ...iconProps }) {
    const { isCompact } = useLiveLayout();

    return (
        <View accessible style={styles.message}>
            <IconCircle size={isCompact ? 32 : 44} {...iconProps} />
            <View style={styles.text}>
                <ThemedText variant={isCompact ? 'label' : 'rowTitle'}>{title}</ThemedText>
                <ThemedText variant={isCompact ? 'small' : 'caption'} tone="textSecondary">
                    {message}
                </ThemedText>
            </View>
        </View>
    );
}

/** Shows the assessment of a current reading or, at the same height, why there is none. */
export default function StatusCard({ liveState, assessment }) {
    const { t } = useTranslation();
    const connection = useConnectionStore();
    const { statusCardHeight, cardPadding } = useLiveLayout();
    useAnnouncement(liveState.isStale && liveState.error && translateError(liveState.error, t).title);

    return (
        <Card
            testID="live-status"
            style={[styles.card, { minHeight: statusCardHeight, paddingHorizontal: cardPadding }]}
        >
            {liveState.isStale || assessment.status === 'notMeasured' ? (
                <StatusMessage {...getStatusMessage(connection, liveState, t)} />
            ) : (
                <AssessmentSummary assessment={assessment} offMv={liveState.reading.offMv} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { justifyContent: 'center', paddingVertical: 6 },
    message: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    text: { flex: 1, gap: 2 },
});
