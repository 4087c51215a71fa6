import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ThemedIcon from '../../../../components/ThemedIcon';
import ThemedText from '../../../../components/ThemedText';
import { FONT_FAMILY } from '../../../../constants/typography';
import { createStylesHook } from '../../../../hooks/useTheme';
import { useFormatters } from '../../../preferences/useFormatters';
import { getProtectionStatus } from '../../../protection/assessment';
import { useCriteria } from '../../../protection/criteriaStore';
import { STATUS_APPEARANCE } from '../../../protection/statusAppearance';
import { formatQuantity, formatQuantityWithUnit, QUANTITY_KEYS } from '../quantities';
import { isOutsideCriteria } from '../summary';
import { ALERT_ICON_GAP, ALERT_ICON_SIZE, getColumnStyle } from '../tableLayout';

function ValueCell({ columnKey, text, alertTone, layout }) {
    const styles = useStyles();
    const { fontSize, isInline } = layout;
    const columnStyle = getColumnStyle(layout, columnKey);

    if (!alertTone) {
        return (
            <ThemedText variant="number" align="right" style={[columnStyle, { fontSize }]}>
                {text}
            </ThemedText>
        );
    }
    return (
        <View style={[columnStyle, isInline ? styles.inlineAlert : styles.stackedAlert]}>
            <ThemedText variant="number" tone={alertTone} style={[styles.alertText, { fontSize }]}>
                {text}
            </ThemedText>
            <ThemedIcon icon={TriangleAlert} tone={alertTone} size={ALERT_ICON_SIZE} />
        </View>
    );
}

export default function RecordRow({ record, layout }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatters = useFormatters();
    const status = getProtectionStatus(record.offMv, useCriteria());
    const alertTone = isOutsideCriteria(status) ? STATUS_APPEARANCE[status].tone : null;
    const date = new Date(record.unixSeconds * 1000);
    const timeText = formatters.formatTime(date);
    const dateText = formatters.formatDayMonth(date) + (layout.hasYear ? ` ${date.getFullYear()}` : '');

    function describeValue(key) {
        const valueText =
            record[key] === null
                ? t('archiveSession.notMeasured')
                : formatQuantityWithUnit(key, record[key], formatters);
        const statusText = key === 'offMv' && alertTone ? `, ${t(`protection.status.${status}`)}` : '';
        return `${t(`archiveSession.columns.${key}`)} ${valueText}${statusText}`;
    }

    return (
        <View
            accessible
            role="group"
            aria-label={[`${dateText} ${timeText}`, ...QUANTITY_KEYS.map(describeValue)].join(', ')}
            testID="record-row"
            style={[styles.row, { marginHorizontal: layout.padding }]}
        >
            <View style={[getColumnStyle(layout, 'unixSeconds'), styles.timeCell]}>
                <ThemedText variant="number" style={{ fontSize: layout.fontSize }}>
                    {timeText}
                </ThemedText>
                <ThemedText variant="small" tone="textSecondary">
                    {dateText}
                </ThemedText>
            </View>
            {QUANTITY_KEYS.map((key) => (
                <ValueCell
                    key={key}
                    columnKey={key}
                    text={formatQuantity(key, record[key], formatters)}
                    alertTone={key === 'offMv' ? alertTone : null}
                    layout={layout}
                />
            ))}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
    },
    inlineAlert: { flexDirection: 'row-reverse', alignItems: 'center', gap: ALERT_ICON_GAP },
    // The padding balances the icon, so that the value stays level with its neighbours.
    stackedAlert: { alignItems: 'flex-end', paddingTop: ALERT_ICON_SIZE },
    alertText: { fontFamily: FONT_FAMILY.semibold },
    timeCell: { paddingVertical: 6 },
}));
