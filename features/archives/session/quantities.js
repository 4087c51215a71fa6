import { NOT_MEASURED } from '../recordColumns';

export const QUANTITY_KEYS = ['onMv', 'offMv', 'outV', 'outA', 'acV'];
export const COLUMN_KEYS = ['unixSeconds', ...QUANTITY_KEYS];

const FIXED_UNITS = { outV: 'V', outA: 'A', acV: 'V' };

export const isPotential = (key) => key === 'onMv' || key === 'offMv';

/** Converts a value of the column `key` to millivolts, volts or amperes; null when it was not measured. */
export function decodeQuantity(key, storedValue) {
    if (storedValue === NOT_MEASURED) {
        return null;
    }
    return isPotential(key) ? storedValue : storedValue / 100;
}

export function getQuantityUnit(key, { potentialUnit }) {
    return FIXED_UNITS[key] ?? potentialUnit;
}

export function formatQuantity(key, value, formatters) {
    return isPotential(key) ? formatters.formatPotential(value) : formatters.formatDecimal(value, 2);
}

export function formatQuantityWithUnit(key, value, formatters) {
    const text = formatQuantity(key, value, formatters);
    return value === null ? text : `${text}\u00A0${getQuantityUnit(key, formatters)}`;
}
