import * as fc from 'fast-check';

import { createFormatters } from './formatters';
import { evaluateNumericForm, parseNumericInput } from './numericInput';
import { createInputEntry, describeInputError, getInputText } from './numericInputText';
import { createI18n } from '../locales/createI18n';

const POTENTIAL = { quantity: 'potential', min: -3000, max: 0 };
const AC_LIMIT = { quantity: 'volts', min: 0, max: 100 };
const INTERVAL = { quantity: 'seconds', min: 1, max: 3600 };

const createEntry = (text, potentialUnit = 'mV', language = 'en') => ({ text, potentialUnit, language });

function createContext(potentialUnit, language = 'en') {
    const { t } = createI18n(language);
    return { t, formatters: createFormatters({ language, potentialUnit, t }) };
}

function describeEntryError(entry, rule, context = createContext(entry.potentialUnit)) {
    return describeInputError({ error: parseNumericInput(entry, rule).error, entry, rule }, context);
}

describe('a potential in millivolts', () => {
    test.each(['850', '-850', '−850', ' 850 ', '0850'])('%j is -850 mV', (text) => {
        expect(parseNumericInput(createEntry(text), POTENTIAL)).toEqual({ value: -850 });
    });

    test.each(['0', '-0'])('%j is positive zero', (text) => {
        expect(parseNumericInput(createEntry(text), POTENTIAL).value).toBe(0);
    });

    test.each(['1.200', '0,85'])('%j is refused for its separator', (text) => {
        expect(describeEntryError(createEntry(text), POTENTIAL)).toBe('Enter whole millivolts, with no separator');
    });

    test('an explicit plus sign is not turned into a minus', () => {
        expect(parseNumericInput(createEntry('+850'), POTENTIAL).error.code).toBe('outOfRange');
    });
});

describe('a potential in volts', () => {
    test.each([
        ['0,85', -850],
        ['.85', -850],
        ['-0.850', -850],
        ['1.005', -1005],
        ['3', -3000],
    ])('%j is %i mV', (text, value) => {
        expect(parseNumericInput(createEntry(text, 'V'), POTENTIAL)).toEqual({ value });
    });

    test('850 is refused with the range in volts', () => {
        expect(describeEntryError(createEntry('850', 'V'), POTENTIAL)).toBe('Enter −3.000 to 0.000\u00A0V');
    });
});

test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['1.15', 1.15],
    ['12.', 12],
    ['100', 100],
])('the AC limit %j is %d V', (text, value) => {
    expect(parseNumericInput(createEntry(text), AC_LIMIT)).toEqual({ value });
});

test.each([
    ['', 'Enter a value'],
    [' ', 'Enter a value'],
    ['abc', 'This is not a number'],
    ['1e3', 'This is not a number'],
    ['1.2.3', 'This is not a number'],
    ['1 2', 'This is not a number'],
    ['1.155', 'Use at most 2\u00A0decimals'],
    ['-1', 'Enter 0.00 to 100.00\u00A0V'],
    ['100.01', 'Enter 0.00 to 100.00\u00A0V'],
])('%j is refused with %j', (text, expectedText) => {
    expect(describeEntryError(createEntry(text), AC_LIMIT)).toBe(expectedText);
});

test('an interval with a separator is refused', () => {
    expect(describeEntryError(createEntry('1.200'), INTERVAL)).toBe('Enter a whole number, with no separator');
});

test.each([
    ['mV', 'en'],
    ['V', 'en'],
    ['V', 'tr'],
])('each potential shown in %s and %s parses back to itself', (unit, language) => {
    const { formatters } = createContext(unit, language);

    fc.assert(
        fc.property(fc.integer({ min: -3000, max: 0 }), (savedValue) => {
            const text = getInputText({ savedValue, rule: POTENTIAL }, formatters);
            expect(parseNumericInput(createInputEntry(text, POTENTIAL, formatters), POTENTIAL).value).toBe(savedValue);
        }),
        { seed: 1 },
    );
});

describe('the text of a potential field', () => {
    const getText = (entry, ...preferences) =>
        getInputText({ entry, rule: POTENTIAL }, createContext(...preferences).formatters);

    test('supplies the minus sign', () => {
        expect(getText(createEntry('850'), 'mV')).toBe('−850');
    });

    test('keeps the sign in front when a digit is typed before it', () => {
        const entry = createInputEntry('1−950', POTENTIAL, createContext('mV').formatters);

        expect(getText(entry, 'mV')).toBe('−1950');
    });

    test('follows a change of unit', () => {
        expect(getText(createEntry('850'), 'V')).toBe('−0.850');
    });

    test('follows a change of language', () => {
        expect(getText(createEntry('1.2', 'V'), 'V', 'tr')).toBe('−1,200');
    });

    test('stays invalid after a change to a unit in which it would be valid', () => {
        expect(describeEntryError(createEntry('850', 'V'), POTENTIAL, createContext('mV'))).toBe(
            'This was typed in V. Enter it again',
        );
    });
});

describe('a pair of limits', () => {
    const evaluateLimits = (entries) =>
        evaluateNumericForm({
            rules: { minMv: POTENTIAL, maxMv: POTENTIAL },
            limitPairs: [['minMv', 'maxMv']],
            savedValues: { minMv: -1200, maxMv: -850 },
            entries,
        });

    test('refuses a minimum that equals the maximum', () => {
        expect(evaluateLimits({ minMv: createEntry('850') }).errors).toEqual({
            minMv: { code: 'notBelowMaximum', limit: -850 },
        });
    });

    test('puts the error on an edited maximum', () => {
        expect(evaluateLimits({ maxMv: createEntry('1300') }).errors).toEqual({
            maxMv: { code: 'notAboveMinimum', limit: -1200 },
        });
    });

    test('accepts limits that are 1 mV apart', () => {
        expect(evaluateLimits({ minMv: createEntry('851') }).errors).toEqual({});
    });

    test('does not count the saved value, typed again, as an edit', () => {
        expect(evaluateLimits({ maxMv: createEntry('0,85', 'V') }).editedFields).toEqual([]);
    });
});
