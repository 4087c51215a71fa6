// Import this module before @react-native-community/datetimepicker, which needs its Android modules when it loads.
import { NativeModules } from 'react-native';

let resolveDialog;

export const fakeAndroidDatePicker = {
    open: jest.fn(
        () =>
            new Promise((resolve) => {
                resolveDialog = resolve;
            }),
    ),
    /** Also stands for Cancel, the back button and a tap outside the dialog. */
    dismiss: jest.fn(async () => resolveDialog({ action: 'dismissedAction' })),
    confirmDate: async (date) => resolveDialog({ action: 'dateSetAction', timestamp: date.getTime(), utcOffset: 180 }),
};

Object.assign(NativeModules, {
    RNCDatePicker: fakeAndroidDatePicker,
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
});
