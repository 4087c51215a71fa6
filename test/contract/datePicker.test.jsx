import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakeAndroidDatePicker } from '../fakes/fakeAndroidDatePicker';
import NativeDatePicker from '../../components/NativeDatePicker';

const CHOSEN_DATE = new Date(2026, 2, 5);
const MAXIMUM_DATE = new Date(2026, 2, 31);

function createProps() {
    return {
        value: new Date(2026, 2, 1),
        maximumDate: MAXIMUM_DATE,
        language: 'tr',
        colorScheme: 'dark',
        accessibilityLabel: 'Başlangıç tarihi',
        onChange: jest.fn(),
        onDismiss: jest.fn(),
    };
}

function renderPicker(renderElement = render) {
    const props = createProps();
    renderElement(<NativeDatePicker {...props} />);
    return props;
}

if (Platform.OS === 'ios') {
    test('shows an inline calendar in the language and theme of the app', () => {
        renderPicker();

        expect(screen.getByLabelText('Başlangıç tarihi').props).toMatchObject({
            displayIOS: 'inline',
            locale: 'tr',
            themeVariant: 'dark',
            maximumDate: MAXIMUM_DATE.getTime(),
        });
    });

    test('reports a changed date without closing', () => {
        const { onChange, onDismiss } = renderPicker();

        screen.getByLabelText('Başlangıç tarihi').props.onChange({ nativeEvent: { timestamp: CHOSEN_DATE.getTime() } });

        expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
        expect(onDismiss).not.toHaveBeenCalled();
    });
} else {
    beforeEach(() => {
        jest.clearAllMocks();
    });

    test('does not reopen the dialog on a re-render', () => {
        renderPicker();
        renderPicker(screen.rerender);

        expect(fakeAndroidDatePicker.open.mock.calls).toMatchObject([[{ maximumDate: MAXIMUM_DATE.getTime() }]]);
    });

    test('reports the confirmed date to the latest callback', async () => {
        renderPicker();
        const { onChange } = renderPicker(screen.rerender);

        await act(() => fakeAndroidDatePicker.confirmDate(CHOSEN_DATE));

        expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
    });

    test('reports that the dialog has closed after a confirmation', async () => {
        const { onDismiss } = renderPicker();

        await act(() => fakeAndroidDatePicker.confirmDate(CHOSEN_DATE));

        expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test('reports a dismissal without a change', async () => {
        const { onChange, onDismiss } = renderPicker();

        await act(() => fakeAndroidDatePicker.dismiss());

        expect(onDismiss).toHaveBeenCalledTimes(1);
        expect(onChange).not.toHaveBeenCalled();
    });

    test('reports a dialog that cannot open as dismissed', async () => {
        fakeAndroidDatePicker.open.mockRejectedValueOnce(new Error('not attached to an activity'));

        const { onDismiss } = renderPicker();

        await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
    });

    test('closes the dialog on unmount without a callback', async () => {
        const { onDismiss } = renderPicker();

        await screen.unmountAsync();

        expect(fakeAndroidDatePicker.dismiss).toHaveBeenCalledTimes(1);
        expect(onDismiss).not.toHaveBeenCalled();
    });
}
