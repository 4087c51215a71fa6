import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DateRangeSheet from './DateRangeSheet';
import ThemedIcon from '../../../../components/ThemedIcon';
import ThemedText from '../../../../components/ThemedText';
import TouchTarget from '../../../../components/TouchTarget';
import { RADIUS } from '../../../../constants/layout';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { useNowMs } from '../../../../hooks/useNowMs';
import { createStylesHook } from '../../../../hooks/useTheme';
import { playHaptic } from '../../../../services/platform/haptics';
import { useFormatters } from '../../../preferences/useFormatters';
import { getDayRange, getRecentDayRange } from '../filterRecords';

function RangeChip({ type, icon, selectedType, onPress }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const isCompact = useIsCompactLayout();
    const label = t(`archiveSession.filter.${type}`);
    const isSelected = type === selectedType;
    const tone = isSelected ? 'onBrand' : 'textPrimary';

    return (
        <TouchTarget
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={onPress}
            style={[styles.chip, isSelected && styles.selectedChip]}
        >
            {icon && <ThemedIcon icon={icon} tone={tone} size={16} />}
            {!(icon && isCompact) && (
                <ThemedText variant="label" tone={tone}>
                    {label}
                </ThemedText>
            )}
        </TouchTarget>
    );
}

/** @param {{ filter: { type: 'all' | 'week' | 'month' | 'dates', range: ?import('../filterRecords').TimeRange } }} props */
export default function DateFilter({ session, filter, onChange }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { formatDate } = useFormatters();
    const nowMs = useNowMs();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const sessionRange = getDayRange(session.fromTs, session.toTs);
    const presetRanges = { all: null, week: getRecentDayRange(7, nowMs), month: getRecentDayRange(30, nowMs) };

    function applyFilter(type, range) {
        playHaptic('selection');
        setIsSheetOpen(false);
        onChange({ type, range });
    }

    return (
        <View>
            <View role="radiogroup" aria-label={t('archiveSession.filter.label')} style={styles.chips}>
                {Object.entries(presetRanges).map(([type, range]) => (
                    <RangeChip
                        key={type}
                        type={type}
                        selectedType={filter.type}
                        onPress={() => applyFilter(type, range)}
                    />
                ))}
                <RangeChip
                    type="dates"
                    icon={Calendar}
                    selectedType={filter.type}
                    onPress={() => setIsSheetOpen(true)}
                />
            </View>
            {filter.type === 'dates' && (
                <ThemedText variant="caption" tone="textSecondary" align="right" style={styles.rangeText}>
                    {formatDate(filter.range.startMs)} – {formatDate(filter.range.endMs)}
                </ThemedText>
            )}
            <DateRangeSheet
                isOpen={isSheetOpen}
                limits={sessionRange}
                initialRange={filter.type === 'dates' ? filter.range : sessionRange}
                onApply={(range) => applyFilter('dates', range)}
                onClose={() => setIsSheetOpen(false)}
            />
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    chips: { flexDirection: 'row', gap: 6 },
    chip: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 6,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
    rangeText: { marginTop: 6, marginBottom: -6 },
}));
