import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import Card from '../../../../components/Card';
import Sheet from '../../../../components/Sheet';
import ThemedIcon from '../../../../components/ThemedIcon';
import ThemedText from '../../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../../constants/layout';
import { useAdapters } from '../../../../hooks/useAdapters';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { useTheme } from '../../../../hooks/useTheme';
import { useFormatters } from '../../../preferences/useFormatters';
import { getDayRange } from '../filterRecords';

/** Sets one limit of `range` to the day of `date`. The other limit follows if the range would otherwise be reversed. */
function setRangeLimit(range, limitName, date) {
    return limitName === 'startMs'
        ? getDayRange(date, Math.max(date, range.endMs))
        : getDayRange(Math.min(date, range.startMs), date);
}

/** Chooses whole days within the `TimeRange` `limits`. */
export default function DateRangeSheet({ isOpen, limits, initialRange, onApply, onClose }) {
    const { t } = useTranslation();
    const { colors, colorScheme } = useTheme();
    const { formatDate, language } = useFormatters();
    const { DatePicker } = useAdapters();
    const isCompact = useIsCompactLayout();
    const [wasOpen, setWasOpen] = useState(isOpen);
    const [range, setRange] = useState(initialRange);
    const [editedLimitName, setEditedLimitName] = useState(null);
    const labels = { startMs: t('archiveSession.filter.firstDay'), endMs: t('archiveSession.filter.lastDay') };
    if (isOpen !== wasOpen) {
        setWasOpen(isOpen);
        setRange(initialRange);
        setEditedLimitName(null);
    }

    function selectDate(date) {
        setRange(setRangeLimit(range, editedLimitName, date));
    }

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={t('archiveSession.filter.title')}
            message={t('archiveSession.filter.archiveRange', {
                from: formatDate(limits.startMs),
                to: formatDate(limits.endMs),
            })}
            footer={
                <ButtonRow>
                    <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
                    <Button label={t('archiveSession.filter.apply')} onPress={() => onApply(range)} />
                </ButtonRow>
            }
        >
            <View style={styles.fields}>
                {Object.entries(labels).map(([limitName, label]) => (
                    <Card
                        key={limitName}
                        aria-label={`${label}, ${formatDate(range[limitName])}`}
                        aria-expanded={limitName === editedLimitName}
                        onPress={() => setEditedLimitName(limitName === editedLimitName ? null : limitName)}
                        style={[styles.field, limitName === editedLimitName && { borderColor: colors.accent }]}
                    >
                        <View>
                            <ThemedText variant="caption" tone="textSecondary">
                                {label}
                            </ThemedText>
                            <ThemedText variant="rowTitle">{formatDate(range[limitName])}</ThemedText>
                        </View>
                        {!isCompact && <ThemedIcon icon={Calendar} tone="accent" size={18} />}
                    </Card>
                ))}
            </View>
            {editedLimitName && (
                <DatePicker
                    key={editedLimitName}
                    value={new Date(range[editedLimitName])}
                    minimumDate={new Date(limits.startMs)}
                    maximumDate={new Date(limits.endMs)}
                    language={language}
                    colorScheme={colorScheme}
                    accentColor={colors.accent}
                    accessibilityLabel={labels[editedLimitName]}
                    onChange={selectDate}
                    onDismiss={() => setEditedLimitName(null)}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    field: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
        padding: SPACING.gap,
        borderRadius: RADIUS.field,
    },
});
