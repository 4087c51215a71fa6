import { formatQuantity } from '../../utils/numericInputText';

const POTENTIAL_LIMIT = { group: 'alarmLimits', quantity: 'potential', min: -3000, max: 0 };

/**
 * The `NumericRule` and form group of each numeric field. `hint` names a text that replaces the range under the label.
 * A template holds exactly these fields.
 */
export const NUMERIC_FIELD_RULES = {
    measureIntervalS: { group: 'intervals', quantity: 'seconds', min: 1, max: 3600 },
    archiveIntervalMin: { group: 'intervals', quantity: 'minutes', min: 1, max: 1440 },
    onMinMv: { ...POTENTIAL_LIMIT, hint: 'mostNegative' },
    onMaxMv: { ...POTENTIAL_LIMIT, hint: 'leastNegative' },
    offMinMv: { ...POTENTIAL_LIMIT, hint: 'mostNegative' },
    offMaxMv: { ...POTENTIAL_LIMIT, hint: 'leastNegative' },
    acMaxV: { group: 'alarmLimits', quantity: 'volts', min: 0, max: 100 },
    interruptOnS: { group: 'cycle', quantity: 'seconds', min: 0, max: 60 },
    interruptOffS: { group: 'cycle', quantity: 'seconds', min: 0, max: 60, hint: 'continuousOutput' },
};

export const NUMERIC_FIELDS = Object.keys(NUMERIC_FIELD_RULES);

export const CONFIG_FIELDS = [...NUMERIC_FIELDS, 'siteName'];

export const LIMIT_PAIRS = [
    ['onMinMv', 'onMaxMv'],
    ['offMinMv', 'offMaxMv'],
];

/** `value` is a configuration value, or its text as the change log stores it. */
export function formatConfigValue(field, value, { t, formatters }) {
    if (field === 'siteName') {
        return value || t('configuration.noSiteName');
    }
    return formatQuantity(Number(value), NUMERIC_FIELD_RULES[field].quantity, { t, formatters });
}
