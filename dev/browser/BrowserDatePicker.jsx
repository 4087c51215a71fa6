import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Bounds keep a partly typed year, such as 0020, invalid.
const EARLIEST_DATE = new Date(1970, 0, 1);
const LATEST_DATE = new Date(9999, 11, 31);

function formatInputValue(date) {
    return lightFormat(date, 'yyyy-MM-dd');
}

/**
 * Stand-in for components/NativeDatePicker.jsx.
 *
 * @param {import('../../components/NativeDatePicker').DatePickerProps} props
 */
export default function BrowserDatePicker({
    value,
    minimumDate,
    maximumDate,
    language,
    colorScheme,
    accentColor,
    accessibilityLabel,
    onChange,
    onDismiss,
}) {
    function handleChange({ target }) {
        if (target.validity.valid) {
            onChange(parseISO(target.value));
            onDismiss();
        }
    }

    return (
        <input
            type="date"
            required
            lang={language}
            aria-label={accessibilityLabel}
            defaultValue={formatInputValue(value)}
            min={formatInputValue(minimumDate ?? EARLIEST_DATE)}
            max={formatInputValue(maximumDate ?? LATEST_DATE)}
            onChange={handleChange}
            onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
            style={{ ...inputStyle, colorScheme, accentColor, borderColor: accentColor, outlineColor: accentColor }}
        />
    );
}

const inputStyle = {
    boxSizing: 'border-box',
    width: '100%',
    height: 56,
    padding: '0 16px',
    borderWidth: 1,
    borderStyle: 'solid',
    borderRadius: 14,
    background: 'transparent',
    fontFamily: 'Sora_400Regular, sans-serif',
    fontSize: 16,
};
