import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/**
 * @typedef {object} DatePickerProps
 * @property {Date} value
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {'tr' | 'en'} language
 * @property {'dark' | 'light'} colorScheme
 * @property {string} accentColor
 * @property {string} accessibilityLabel
 * @property {(date: Date) => void} onChange Receives a time within the chosen local day. iOS also calls it for each turn
 *     of its month or year wheel.
 * @property {() => void} onDismiss The picker has closed, with or without a change.
 */

function InlineCalendar({ language, colorScheme, onChange, ...pickerProps }) {
    return (
        <DateTimePicker
            {...pickerProps}
            mode="date"
            display="inline"
            locale={language}
            themeVariant={colorScheme}
            onValueChange={(event, date) => onChange(date)}
            style={styles.calendar}
        />
    );
}

/** Uses the imperative API, because the library's component resets the dialog whenever a callback prop changes. */
function CalendarDialog({ value, minimumDate, maximumDate, onChange, onDismiss }) {
    const handleResult = useEffectEvent((date) => {
        if (date) {
            onChange(date);
        }
        onDismiss();
    });
    const openDialog = useEffectEvent((onResult) =>
        DateTimePickerAndroid.open({
            mode: 'date',
            value,
            minimumDate,
            maximumDate,
            onValueChange: (event, date) => onResult(date),
            onDismiss: () => onResult(null),
            onError: () => onResult(null),
        }),
    );

    useEffect(() => {
        let isOpen = true;
        openDialog((date) => {
            if (isOpen) {
                isOpen = false;
                handleResult(date);
            }
        });
        return () => {
            if (isOpen) {
                isOpen = false;
                DateTimePickerAndroid.dismiss('date');
            }
        };
    }, []);

    return null;
}

/**
 * An inline calendar on iOS, and on Android the system dialog, which uses the system's language. Mount it while a date
 * is being chosen, and unmount it on `onDismiss`.
 *
 * @param {DatePickerProps} props
 */
export default function NativeDatePicker(props) {
    return Platform.OS === 'android' ? <CalendarDialog {...props} /> : <InlineCalendar {...props} />;
}

const styles = StyleSheet.create({
    calendar: { alignSelf: 'center' },
});
