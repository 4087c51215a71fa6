import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../../components/IconButton';
import ThemedText from '../../../../components/ThemedText';
import { RADIUS } from '../../../../constants/layout';
import { createStylesHook } from '../../../../hooks/useTheme';
import { useFormatters } from '../../../preferences/useFormatters';
import { getSpanMs } from '../viewport';

const ZOOM_STEP = 2;
const SHIFT_FRACTION = 0.5;

/** Zooms and moves the viewport, and shows its span and position. `onChange` receives a `transformViewport` change. */
export default function ZoomControls({ viewport, bounds, focalFraction, onChange }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const spanMs = getSpanMs(viewport);
    const duration = useFormatters().formatDuration(spanMs / 1000);
    const getSegmentStyle = (lengthMs) => ({ flexGrow: lengthMs / getSpanMs(bounds) });

    return (
        <View style={styles.controls}>
            <IconButton
                icon={ChevronLeft}
                label={t('archiveSession.chart.earlier')}
                disabled={viewport.startMs <= bounds.startMs}
                onPress={() => onChange({ shiftFraction: -SHIFT_FRACTION })}
            />
            <IconButton
                icon={ChevronRight}
                label={t('archiveSession.chart.later')}
                disabled={viewport.endMs >= bounds.endMs}
                onPress={() => onChange({ shiftFraction: SHIFT_FRACTION })}
            />
            <View
                accessible
                role="group"
                aria-label={t('archiveSession.chart.visibleSpan', { duration })}
                style={styles.position}
            >
                <ThemedText variant="small" tone="textSecondary" align="center">
                    {duration}
                </ThemedText>
                <View style={styles.track}>
                    <View style={getSegmentStyle(viewport.startMs - bounds.startMs)} />
                    <View style={[styles.thumb, getSegmentStyle(spanMs)]} />
                    <View style={getSegmentStyle(bounds.endMs - viewport.endMs)} />
                </View>
            </View>
            <IconButton
                icon={ZoomOut}
                label={t('archiveSession.chart.zoomOut')}
                disabled={spanMs >= getSpanMs(bounds)}
                onPress={() => onChange({ scale: 1 / ZOOM_STEP, focalFraction })}
            />
            <IconButton
                icon={ZoomIn}
                label={t('archiveSession.chart.zoomIn')}
                disabled={spanMs <= bounds.minSpanMs}
                onPress={() => onChange({ scale: ZOOM_STEP, focalFraction })}
            />
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    controls: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    position: { flex: 1, gap: 5 },
    track: {
        flexDirection: 'row',
        height: 4,
        marginHorizontal: 6,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.border,
    },
    thumb: { minWidth: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
