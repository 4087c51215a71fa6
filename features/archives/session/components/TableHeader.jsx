import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ThemedIcon from '../../../../components/ThemedIcon';
import ThemedText from '../../../../components/ThemedText';
import TouchTarget from '../../../../components/TouchTarget';
import { createStylesHook } from '../../../../hooks/useTheme';
import { playHaptic } from '../../../../services/platform/haptics';
import { useFormatters } from '../../../preferences/useFormatters';
import { getQuantityUnit, QUANTITY_KEYS } from '../quantities';
import { getColumnStyle } from '../tableLayout';

const DIRECTION_ICONS = { ascending: ArrowUp, descending: ArrowDown };

function HeaderCell({ columnKey, unit, layout, sort, onSortChange }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const direction = sort.key === columnKey ? sort.direction : null;
    const title = t(`archiveSession.columns.${columnKey}`);
    const column = unit ? `${title} ${unit}` : title;
    const tone = direction ? 'accent' : 'textSecondary';

    function toggleSort() {
        playHaptic('selection');
        onSortChange({ key: columnKey, direction: direction === 'ascending' ? 'descending' : 'ascending' });
    }

    return (
        <TouchTarget
            aria-label={direction ? t(`archiveSession.table.${direction}`, { column }) : column}
            accessibilityHint={t('archiveSession.table.sortHint')}
            onPress={toggleSort}
            style={[styles.cell, getColumnStyle(layout, columnKey), unit && styles.numberCell]}
        >
            <ThemedText variant="label" tone={tone} style={{ fontSize: layout.titleFontSize }}>
                {title}
            </ThemedText>
            <View style={styles.unitRow}>
                {direction && <ThemedIcon icon={DIRECTION_ICONS[direction]} tone={tone} size={13} />}
                {unit && (
                    <ThemedText variant="small" tone={tone}>
                        {unit}
                    </ThemedText>
                )}
            </View>
        </TouchTarget>
    );
}

export default function TableHeader(cellProps) {
    const styles = useStyles();
    const formatters = useFormatters();

    return (
        <View style={[styles.header, { paddingHorizontal: cellProps.layout.padding }]}>
            <HeaderCell columnKey="unixSeconds" {...cellProps} />
            {QUANTITY_KEYS.map((key) => (
                <HeaderCell key={key} columnKey={key} unit={getQuantityUnit(key, formatters)} {...cellProps} />
            ))}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    header: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
    cell: { justifyContent: 'flex-start', paddingVertical: 8 },
    numberCell: { alignItems: 'flex-end' },
    unitRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
