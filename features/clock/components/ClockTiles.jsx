import { isSameYear } from 'date-fns/isSameYear';
import Cpu from 'lucide-react-native/icons/cpu';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import ThemedIcon from '../../../components/ThemedIcon';
import ThemedText from '../../../components/ThemedText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useNowMs } from '../../../hooks/useNowMs';
import { formatUtcOffset } from '../../../utils/dateFormat';
import { useFormatters } from '../../preferences/useFormatters';
import { getPhoneUtcOffsetMinutes, getWallClock } from '../wallClock';

// Shorter than a second, so that the display neither lags the system clock nor skips a second.
const TICK_INTERVAL_MS = 250;

function ClockTile({ icon, label, nowMs, driftS, utcOffsetMinutes }) {
    const { formatDate, formatDayMonth } = useFormatters();
    const isCompact = useIsCompactLayout();
    const { timeText, day } = getWallClock(nowMs + driftS * 1000, utcOffsetMinutes);
    const isCurrentYear = isSameYear(day, nowMs);
    const dateText = isCurrentYear ? formatDayMonth(day) : formatDate(day);
    const separator = isCurrentYear && !isCompact ? ' · ' : '\n';

    return (
        <Card accessible style={[styles.tile, isCompact && styles.compactTile]}>
            <View style={styles.labelRow}>
                <ThemedIcon icon={icon} size={15} />
                <ThemedText variant={isCompact ? 'small' : 'caption'} tone="textSecondary" style={styles.label}>
                    {label}
                </ThemedText>
            </View>
            <ThemedText variant="value" style={isCompact ? styles.compactTime : styles.time}>
                {timeText}
            </ThemedText>
            <ThemedText variant="caption" tone="textSecondary">
                {dateText + separator + formatUtcOffset(utcOffsetMinutes)}
            </ThemedText>
        </Card>
    );
}

/** Shows both clocks, each in its own zone. The device's is extrapolated from `measurement`. */
export default function ClockTiles({ measurement }) {
    const { t } = useTranslation();
    const nowMs = useNowMs(TICK_INTERVAL_MS);

    return (
        <View style={styles.row}>
            <ClockTile icon={Cpu} label={t('clock.deviceTime')} nowMs={nowMs} {...measurement} />
            <ClockTile
                icon={Smartphone}
                label={t('clock.phoneTime')}
                nowMs={nowMs}
                driftS={0}
                utcOffsetMinutes={getPhoneUtcOffsetMinutes(nowMs)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 10 },
    tile: { flex: 1, gap: 4, paddingVertical: 14, paddingRight: 4 },
    compactTile: { gap: 2, paddingVertical: 10, paddingLeft: 10, paddingRight: 0 },
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    label: { flexShrink: 1 },
    time: { fontSize: 24, lineHeight: 32 },
    compactTime: { fontSize: 19 },
});
