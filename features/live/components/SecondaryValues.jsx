import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ThemedIcon from '../../../components/ThemedIcon';
import ValueTile from '../../../components/ValueTile';
import { MISSING_VALUE } from '../../../utils/numberFormat';
import { useFormatters } from '../../preferences/useFormatters';
import { describeValue } from '../describeValue';
import { useLiveLayout } from '../useLiveLayout';

const MIN_MEDIUM_BATTERY_PCT = 30;
const MIN_FULL_BATTERY_PCT = 70;

function getBatteryTile(batteryPct, { formatPercent, t }) {
    if (batteryPct === null) {
        return { value: MISSING_VALUE };
    }
    const value = formatPercent(batteryPct);
    if (batteryPct < MIN_MEDIUM_BATTERY_PCT) {
        return { value, icon: BatteryLow, tone: 'warning', label: t('live.tiles.lowBattery') };
    }
    return { value, icon: batteryPct < MIN_FULL_BATTERY_PCT ? BatteryMedium : BatteryFull };
}

function QuantityTile({ quantity, label, value, unit, icon, tone, isStale, ageText }) {
    const { t } = useTranslation();
    const visibleTone = isStale ? 'textSecondary' : tone;

    return (
        <ValueTile
            role="group"
            aria-label={describeValue({ quantity, value, unit, ageText }, t)}
            testID={`live-${quantity}`}
            label={label ?? t(`protection.quantities.${quantity}`)}
            value={value}
            unit={unit}
            tone={visibleTone}
            style={styles.tile}
        >
            {icon && (
                <View style={styles.icon}>
                    <ThemedIcon icon={icon} tone={visibleTone} size={16} />
                </View>
            )}
        </ValueTile>
    );
}

/** Two columns of a row: the rectifier's output above the device's battery and temperature. */
export default function SecondaryValues({ reading, ...tileProps }) {
    const { t } = useTranslation();
    const { gap, isCompact } = useLiveLayout();
    const { formatDecimal, formatPercent } = useFormatters();
    const columns = [
        [
            { quantity: 'outV', label: t('live.tiles.outV'), value: formatDecimal(reading.outV, 2), unit: 'V' },
            { quantity: 'batteryPct', ...getBatteryTile(reading.batteryPct, { formatPercent, t }) },
        ],
        [
            { quantity: 'outA', label: t('live.tiles.outA'), value: formatDecimal(reading.outA, 2), unit: 'A' },
            { quantity: 'tempC', value: formatDecimal(reading.tempC, 1), unit: '°C', icon: !isCompact && Thermometer },
        ],
    ];

    return columns.map((tiles, columnIndex) => (
        <View key={columnIndex} style={[styles.column, { gap }]}>
            {tiles.map((tile) => (
                <QuantityTile key={tile.quantity} {...tile} {...tileProps} />
            ))}
        </View>
    ));
}

const styles = StyleSheet.create({
    column: { flex: 1 },
    // `ValueTile` has `flex: 1` for a row; in a column that would ignore the height of its content.
    tile: { flex: undefined, flexGrow: 1, paddingVertical: 7 },
    icon: { position: 'absolute', right: 8, bottom: 12 },
});
