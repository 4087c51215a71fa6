import { getInputFormat, parseNumericInput } from './numericInput';

function formatNumber(value, quantity, formatters) {
    return quantity === 'potential'
        ? formatters.formatPotential(value)
        : formatters.formatDecimal(value, getInputFormat(quantity).decimalCount);
}

export function formatUnit(quantity, { t, formatters }) {
    return t(`configuration.units.${getInputFormat(quantity, formatters.potentialUnit).unit}`);
}

/** Formats a value with its unit, such as "−850 mV". */
export function formatQuantity(value, quantity, { t, formatters }) {
    return `${formatNumber(value, quantity, formatters)}\u00A0${formatUnit(quantity, { t, formatters })}`;
}

/** Returns the `min` and `max` texts of a rule's range. Only `max` has the unit. */
export function formatRange({ quantity, min, max }, { t, formatters }) {
    return { min: formatNumber(min, quantity, formatters), max: formatQuantity(max, quantity, { t, formatters }) };
}

/** Drops the sign that `getInputText` supplies, so that a digit typed in front of it joins the number. */
export function createInputEntry(text, rule, { potentialUnit, language }) {
    return { text: rule.quantity === 'potential' ? text.replace('−', '') : text, potentialUnit, language };
}

/** Returns the text of a field that holds `entry`, or `savedValue` while it has no entry. */
export function getInputText({ entry, savedValue, rule }, formatters) {
    if (!entry) {
        return formatNumber(savedValue, rule.quantity, formatters);
    }
    const { value, error } = parseNumericInput(entry, rule);
    if (!error && (entry.potentialUnit !== formatters.potentialUnit || entry.language !== formatters.language)) {
        return formatNumber(value, rule.quantity, formatters);
    }
    // A number pad may have no minus key.
    return rule.quantity === 'potential' ? entry.text.replace(/^\s*-?(?=[\d.,])/, '−') : entry.text;
}

export function describeInputError({ error, entry, rule }, { t, formatters }) {
    const hasOtherUnit = rule.quantity === 'potential' && entry && entry.potentialUnit !== formatters.potentialUnit;
    // Invalid text cannot be converted, and may look valid beside the new unit.
    if (hasOtherUnit && parseNumericInput(entry, rule).error) {
        return t('configuration.inputErrors.unitChanged', { typedUnit: entry.potentialUnit });
    }
    return t(`configuration.inputErrors.${error.code}`, {
        ...formatRange(rule, { t, formatters }),
        decimalCount: error.decimalCount,
        limit: 'limit' in error && formatQuantity(error.limit, rule.quantity, { t, formatters }),
    });
}
