import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ThemedText from '../../../components/ThemedText';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';
import { applyOpacity } from '../../../utils/color';
import { useFormatters } from '../../preferences/useFormatters';
import { getProtectionStatus } from '../assessment';
import { useCriteria } from '../criteriaStore';
import { STATUS_APPEARANCE } from '../statusAppearance';

const SEGMENT_STATUSES = ['underProtected', 'protected', 'overProtected'];
const OUTER_SEGMENT_SPAN_MV = 300;
const MARKER_SIZE = 16;

/** Returns the marker's position in percent. Each status has a third of the scale, whatever the criteria are. */
function getMarkerPercent(offMv, { minMv, maxMv }) {
    const boundaries = [maxMv + OUTER_SEGMENT_SPAN_MV, maxMv, minMv, minMv - OUTER_SEGMENT_SPAN_MV];
    return scaleLinear(boundaries, [1, 100 / 3, 200 / 3, 99]).clamp(true)(offMv);
}

/** Shows where the OFF potential lies relative to the criteria, more negative to the right. */
export default function ProtectionScale({ offMv }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { colors } = useTheme();
    const { formatPotential, formatPotentialWithUnit } = useFormatters();
    const criteria = useCriteria();
    const limitsMv = [criteria.maxMv, criteria.minMv];
    const [from, to] = limitsMv.map(formatPotentialWithUnit);
    const getSegmentColor = (status) =>
        applyOpacity(
            colors[STATUS_APPEARANCE[status].tone],
            status === getProtectionStatus(offMv, criteria) ? 1 : 0.35,
        );

    return (
        <View role="img" aria-label={t('protection.scaleSummary', { from, to })}>
            <View style={styles.track}>
                {SEGMENT_STATUSES.map((status) => (
                    <View key={status} style={[styles.segment, { backgroundColor: getSegmentColor(status) }]} />
                ))}
                <View style={[styles.marker, { left: `${getMarkerPercent(offMv, criteria)}%` }]} />
            </View>
            <View style={styles.labels}>
                {limitsMv.map((limitMv) => (
                    <ThemedText key={limitMv} variant="small" tone="textSecondary" align="center" style={styles.label}>
                        {formatPotential(limitMv)}
                    </ThemedText>
                ))}
            </View>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    track: { flexDirection: 'row', alignItems: 'center', gap: 3, height: MARKER_SIZE },
    segment: { flex: 1, height: 6, borderRadius: 3 },
    marker: {
        position: 'absolute',
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        marginLeft: -MARKER_SIZE / 2,
        borderRadius: MARKER_SIZE / 2,
        borderWidth: 3,
        borderColor: colors.surface,
        backgroundColor: colors.textPrimary,
    },
    labels: { flexDirection: 'row', justifyContent: 'center' },
    label: { width: `${100 / 3}%` },
}));
