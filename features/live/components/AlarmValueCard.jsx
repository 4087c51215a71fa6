import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../hooks/useTheme';
import { hasAlarm } from '../alerts';
import { describeValue } from '../describeValue';
import { useLiveLayout } from '../useLiveLayout';

/** A value that the device checks against limits. Its footer holds the alarm badge, `staleBadge` or `limitsText`. */
export default function AlarmValueCard(props) {
    const { quantity, reading, isStale, ageText, value, unit, valueStyle } = props;
    const { marker, limitsText, alarmLabel, staleBadge } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const { isCompact, cardPadding, footerHeight } = useLiveLayout();
    const isInAlarm = !isStale && hasAlarm(reading, quantity);
    const currentTone = isInAlarm ? 'danger' : 'textPrimary';
    const badge = isInAlarm ? <Badge icon={TriangleAlert} tone="danger" label={alarmLabel} /> : staleBadge;
    const notes = [isInAlarm && t('live.outOfLimits'), limitsText];

    return (
        <Card
            accessible
            role="group"
            aria-label={describeValue({ quantity, value, unit, ageText, notes }, t)}
            testID={`live-${quantity}`}
            style={[styles.card, { paddingLeft: cardPadding }, isInAlarm && styles.alarmCard]}
        >
            <View style={styles.labelRow}>
                {marker}
                <ThemedText variant={isCompact ? 'small' : 'caption'} tone="textSecondary" style={styles.label}>
                    {t(`protection.quantities.${quantity}`)}
                </ThemedText>
            </View>
            <View style={styles.valueRow}>
                <ThemedText variant="value" tone={isStale ? 'textSecondary' : currentTone} style={valueStyle}>
                    {value}
                </ThemedText>
                <ThemedText variant="caption" tone="textSecondary">
                    {unit}
                </ThemedText>
            </View>
            <View style={[styles.footer, { minHeight: footerHeight }, badge && isCompact && styles.compactBadgeFooter]}>
                {badge ?? (
                    <ThemedText variant="small" tone="textSecondary">
                        {limitsText}
                    </ThemedText>
                )}
            </View>
        </Card>
    );
}

const useStyles = createStylesHook((colors) => ({
    card: { flex: 1, justifyContent: 'space-between', paddingVertical: 10, paddingRight: 2 },
    alarmCard: { borderColor: colors.danger },
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    label: { flexShrink: 1 },
    valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
    footer: { alignItems: 'flex-start', justifyContent: 'center' },
    compactBadgeFooter: { marginLeft: -4 },
}));
