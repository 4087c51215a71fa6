/**
 * @typedef {'potential' | 'volts' | 'seconds' | 'minutes'} Quantity The value of a potential is always in millivolts.
 * @typedef {{ quantity: Quantity, min: number, max: number }} NumericRule
 * @typedef {{ text: string, potentialUnit: 'mV' | 'V', language?: string }} InputEntry Typed text, with the
 *     preferences under which it was typed.
 * @typedef {{ code: string }} InputError Its other properties are values for the translated text.
 */

// A step is one unit of the last decimal.
const INPUT_FORMATS = {
    mV: { unit: 'mV', decimalCount: 0, stepsPerValue: 1 },
    V: { unit: 'V', decimalCount: 3, stepsPerValue: 1 },
    volts: { unit: 'V', decimalCount: 2, stepsPerValue: 100 },
    seconds: { unit: 's', decimalCount: 0, stepsPerValue: 1 },
    minutes: { unit: 'min', decimalCount: 0, stepsPerValue: 1 },
};

const NUMBER_PATTERN = /^([-−–+]?)\s*(\d*)([.,]?)(\d*)$/;
const MAX_TEXT_LENGTH = 32;

export function getInputFormat(quantity, potentialUnit) {
    return INPUT_FORMATS[quantity === 'potential' ? potentialUnit : quantity];
}

function validateRange(value, { min, max }) {
    return value >= min && value <= max ? { value } : { error: { code: 'outOfRange' } };
}

/**
 * Parses an entry in the unit in which it was typed. Either decimal mark is accepted, and a potential without a sign
 * is negative.
 *
 * @param {InputEntry} entry
 * @param {NumericRule} rule
 * @returns {{ value: number } | { error: InputError }}
 */
export function parseNumericInput({ text, potentialUnit }, rule) {
    const { unit, decimalCount, stepsPerValue } = getInputFormat(rule.quantity, potentialUnit);
    const match = text.length <= MAX_TEXT_LENGTH && NUMBER_PATTERN.exec(text.trim());
    if (!match) {
        return { error: { code: 'notNumber' } };
    }
    const [, sign, wholeDigits, decimalMark, decimalDigits] = match;
    if (wholeDigits + decimalDigits === '') {
        return { error: { code: 'empty' } };
    }
    if (decimalMark && decimalCount === 0) {
        return { error: { code: unit === 'mV' ? 'notWholeMillivolts' : 'notInteger' } };
    }
    if (decimalDigits.length > decimalCount) {
        return { error: { code: 'tooManyDecimals', decimalCount } };
    }
    const magnitude = Number(wholeDigits + decimalDigits.padEnd(decimalCount, '0')) / stepsPerValue;
    const isNegative = sign ? sign !== '+' : rule.quantity === 'potential';
    return validateRange(isNegative && magnitude !== 0 ? -magnitude : magnitude, rule);
}

/** The errors are on the edited limits, or on the minimum when neither was edited. */
function validateLimitOrder(values, [minField, maxField], editedFields) {
    const errors = {};
    if (minField in values && maxField in values && values[minField] >= values[maxField]) {
        if (editedFields.includes(maxField)) {
            errors[maxField] = { code: 'notAboveMinimum', limit: values[minField] };
        }
        if (editedFields.includes(minField) || !editedFields.includes(maxField)) {
            errors[minField] = { code: 'notBelowMaximum', limit: values[maxField] };
        }
    }
    return errors;
}

/**
 * Merges `entries` into `savedValues` and validates the result. A field is edited unless its entry gives the saved
 * value. `limitPairs` lists the `[minField, maxField]` of each range whose minimum must be below its maximum.
 *
 * @returns {{ values: Record<string, number>, errors: Record<string, InputError>, editedFields: string[] }}
 */
export function evaluateNumericForm({ rules, limitPairs, savedValues, entries }) {
    const values = {};
    const errors = {};
    for (const [field, rule] of Object.entries(rules)) {
        const { value, error } = entries[field]
            ? parseNumericInput(entries[field], rule)
            : validateRange(savedValues[field], rule);
        if (error) {
            errors[field] = error;
        } else {
            values[field] = value;
        }
    }
    const editedFields = Object.keys(rules).filter((field) => entries[field] && values[field] !== savedValues[field]);
    Object.assign(errors, ...limitPairs.map((limitPair) => validateLimitOrder(values, limitPair, editedFields)));
    return { values, errors, editedFields };
}
