import { describeChange } from './describeChange';
import { createI18n } from '../../locales/createI18n';
import { createFormatters } from '../../utils/formatters';

const VERIFIED_CHANGE = { field: 'onMinMv', oldValue: '-1600', newValue: '-1500', result: 'ok', isVerified: true };

function describeOverrides(overrides, { language = 'en', potentialUnit = 'mV' } = {}) {
    const { t } = createI18n(language);
    return describeChange(
        { ...VERIFIED_CHANGE, ...overrides },
        { t, formatters: createFormatters({ language, potentialUnit, t }) },
    );
}

test.each([
    ['archiveIntervalMin', '5', 'Archive interval', '5\u00A0min'],
    ['acMaxV', '1.5', 'AC maximum', '1.50\u00A0V'],
    ['siteName', '0042', 'Site name', '0042'],
    ['siteName', '', 'Site name', '(no name)'],
    ['clock', '-300', 'Clock drift', '−300\u00A0s'],
    ['clock', '75', 'Clock drift', '+75\u00A0s'],
    ['firmware', '2.10.0', 'Firmware', '2.10.0'],
])('describes the %s value %j', (field, newValue, label, newText) => {
    expect(describeOverrides({ field, newValue })).toMatchObject({ label, newText });
});

test('shows the stored value of a field that changed without being sent', () => {
    expect(describeOverrides({ result: 'mismatch', newValue: '-1600', storedValue: '-1490' })).toMatchObject({
        newText: '−1490\u00A0mV',
        detailText: 'Changed on the device without being sent',
    });
});

test('uses the language and the unit', () => {
    expect(describeOverrides({}, { language: 'tr', potentialUnit: 'V' })).toMatchObject({
        oldText: '−1,600\u00A0V',
        resultText: 'Doğrulandı',
    });
});

test.each([
    ['Verified', null, {}],
    ['Mismatch', 'The device holds −1490\u00A0mV', { result: 'mismatch', storedValue: '-1490' }],
    ['Unverified', 'Not read back from the device', { result: 'failed', isVerified: false }],
    ['Rejected', null, { result: 'failed', errorCode: 'out_of_range' }],
    ['Cancelled', null, { result: 'failed', errorCode: 'cancelled' }],
    ['Failed', 'The device is busy', { result: 'failed', errorCode: 'device_busy' }],
])('describes the result %s', (resultText, detailText, overrides) => {
    expect(describeOverrides(overrides)).toMatchObject({ resultText, detailText });
});
