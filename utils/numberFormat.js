const DECIMAL_MARKS = { en: '.', tr: ',' };
const MINUS_SIGN = '−';

/** Shown in place of a value that the device did not measure. */
export const MISSING_VALUE = '—';

/** Formats `value` with an ASCII minus and no thousands separator. A value that rounds to zero has no sign. */
export function formatPlainDecimal(value, decimalCount, decimalMark) {
    const digits = Math.abs(value).toFixed(decimalCount);
    const sign = value < 0 && Number(digits) !== 0 ? '-' : '';
    return sign + digits.replace('.', decimalMark);
}

/** Returns the on-screen number formatters for a language and a potential unit. */
export function createNumberFormatters({ language, potentialUnit }) {
    const countFormat = new Intl.NumberFormat(language);

    function formatDecimal(value, decimalCount) {
        if (value === null) {
            return MISSING_VALUE;
        }
        return formatPlainDecimal(value, decimalCount, DECIMAL_MARKS[language]).replace('-', MINUS_SIGN);
    }

    function formatPotential(millivolts) {
        if (millivolts === null) {
            return MISSING_VALUE;
        }
        return potentialUnit === 'V' ? formatDecimal(millivolts / 1000, 3) : formatDecimal(millivolts, 0);
    }

    function formatPercent(percent, decimalCount = 0) {
        const digits = formatDecimal(percent, decimalCount);
        return language === 'tr' ? `%${digits}` : `${digits}%`;
    }

    function formatByteCount(byteCount) {
        return byteCount < 999_000
            ? `${Math.ceil(byteCount / 1000)}\u00A0kB`
            : `${formatDecimal(byteCount / 1_000_000, 1)}\u00A0MB`;
    }

    return {
        formatDecimal,
        formatPotential,
        formatPotentialWithUnit: (millivolts) => `${formatPotential(millivolts)}\u00A0${potentialUnit}`,
        formatPercent,
        formatByteCount,
        formatCount: (count) => countFormat.format(count),
    };
}
