import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ProtectionScale from './ProtectionScale';
import IconCircle from '../../../components/IconCircle';
import ThemedText from '../../../components/ThemedText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useFormatters } from '../../preferences/useFormatters';
import { STATUS_APPEARANCE } from '../statusAppearance';

/** The status, margin, IR drop and scale of a reading with a measured `offMv`. */
export default function AssessmentSummary({ assessment: { status, marginMv, irDropMv }, offMv }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactLayout();
    const { formatPotentialWithUnit } = useFormatters();
    const { icon, tone } = STATUS_APPEARANCE[status];
    const captionVariant = isCompact ? 'small' : 'caption';

    return (
        <View accessible style={styles.summary}>
            <View style={styles.row}>
                <IconCircle icon={icon} tone={tone} size={isCompact ? 32 : 44} />
                <View style={styles.status}>
                    <ThemedText variant={isCompact ? 'rowTitle' : 'heading'} tone={tone}>
                        {t(`protection.status.${status}`)}
                    </ThemedText>
                    <ThemedText variant={captionVariant} tone="textSecondary" style={styles.number}>
                        {t(`protection.margin.${status}`, { margin: formatPotentialWithUnit(marginMv) })}
                    </ThemedText>
                </View>
                <View style={styles.irDrop}>
                    <ThemedText variant={captionVariant} tone="textSecondary">
                        {t('protection.irDrop')}
                    </ThemedText>
                    <ThemedText variant={isCompact ? 'label' : 'rowTitle'} style={styles.number}>
                        {formatPotentialWithUnit(irDropMv)}
                    </ThemedText>
                </View>
            </View>
            <ProtectionScale offMv={offMv} />
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    status: { flex: 1 },
    irDrop: { alignItems: 'flex-end' },
    number: { fontVariant: ['tabular-nums'] },
});
