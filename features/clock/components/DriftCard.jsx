import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ThemedText from '../../../components/ThemedText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useFormatters } from '../../preferences/useFormatters';
import { classifyDrift, describeDrift } from '../clockDrift';

const APPEARANCES = {
    synchronized: { icon: ClockCheck, tone: 'success' },
    tolerated: { icon: Clock, tone: 'accent' },
    excessive: { icon: ClockAlert, tone: 'warning' },
};

// A clock that restarted from 1970 is off by a ten-digit number of seconds.
const MAX_FULL_SIZE_VALUE_LENGTH = 6;

export default function DriftCard({ driftS }) {
    const { t } = useTranslation();
    const { formatDecimal, formatDuration } = useFormatters();
    const sizeStyles = useIsCompactLayout() ? compactStyles : regularStyles;
    const { icon, tone } = APPEARANCES[classifyDrift(driftS)];
    const valueText = (driftS > 0 ? '+' : '') + formatDecimal(driftS, 0);
    const valueStyle = valueText.length > MAX_FULL_SIZE_VALUE_LENGTH ? sizeStyles.longValue : sizeStyles.value;
    const description = describeDrift(driftS, { t, formatDuration });

    return (
        <Card
            accessible
            role="group"
            aria-label={t('clock.differenceSummary', { seconds: valueText, description })}
            style={[styles.card, sizeStyles.card]}
        >
            <ThemedText variant="caption" tone="textSecondary">
                {t('clock.difference')}
            </ThemedText>
            <View style={styles.valueRow}>
                <ThemedText
                    testID="clock-drift"
                    variant="reading"
                    tone={tone}
                    maxFontSizeMultiplier={1}
                    style={valueStyle}
                >
                    {valueText}
                </ThemedText>
                <ThemedText variant="lead" tone="textSecondary">
                    {t('clock.secondsUnit')}
                </ThemedText>
            </View>
            <Badge icon={icon} tone={tone} label={description} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center' },
    valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});

const regularStyles = StyleSheet.create({
    card: { gap: 6, paddingVertical: 26 },
    value: { fontSize: 60, lineHeight: 76, letterSpacing: -2.4 },
    longValue: { fontSize: 36, lineHeight: 76 },
});

const compactStyles = StyleSheet.create({
    card: { gap: 2, paddingVertical: 14 },
    value: { fontSize: 44, lineHeight: 56 },
    longValue: { fontSize: 28, lineHeight: 56 },
});
