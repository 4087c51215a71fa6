import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { fakeCrashlytics, recordError, resetFakeCrashlytics, setAttribute } from '../fakes/fakeCrashlytics';
import { emitUnhandledRejection, installFakeHermes } from '../fakes/fakeHermes';
import { createCancellationError, waitMs } from '../../utils/abort';
import { AppError } from '../../utils/errors';
import { createCrashReporter } from '../../services/platform/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => jest.requireActual('../fakes/fakeCrashlytics'));

const PRIVATE_MESSAGE = 'invalid sample\nonMv -950 at Gebze';
const handleDefaultError = jest.fn();

async function readReports() {
    await waitMs(0);
    return fakeCrashlytics.reports;
}

beforeEach(() => {
    jest.clearAllMocks();
    resetFakeCrashlytics();
    ErrorUtils.setGlobalHandler(handleDefaultError);
    installFakeHermes();
});

test('records the code and stack frames with the device serial', async () => {
    const reporter = createCrashReporter();

    reporter.setDeviceSerial('CP-240117');
    reporter.recordError(new AppError('link_lost', PRIVATE_MESSAGE));

    expect(await readReports()).toEqual([
        {
            message: 'link_lost',
            stack: expect.stringMatching(/^Error: link_lost\n {4}at .*crashReporter\.test/s),
            isFatal: false,
            attributes: { deviceSerial: 'CP-240117' },
        },
    ]);
});

test('clears the serial only after an earlier error is recorded', async () => {
    const reporter = createCrashReporter();
    reporter.setDeviceSerial('CP-240117');

    reporter.recordError(new AppError('link_lost', 'link lost'));
    reporter.setDeviceSerial(null);

    expect(await readReports()).toMatchObject([{ attributes: { deviceSerial: 'CP-240117' } }]);
    expect(fakeCrashlytics.attributes).toEqual({ deviceSerial: '' });
});

test('does not record a cancellation', async () => {
    createCrashReporter().recordError(createCancellationError());

    expect(await readReports()).toEqual([]);
});

test.each([
    ['a fatal error', true, (error) => ErrorUtils.reportFatalError(error)],
    ['a non-fatal error', false, (error) => ErrorUtils.reportError(error)],
    ['an unhandled rejection', false, emitUnhandledRejection],
])('reports %s without its message', async (description, isFatal, raiseError) => {
    createCrashReporter();

    raiseError(new Error(PRIVATE_MESSAGE));

    expect(await readReports()).toMatchObject([{ message: 'unexpected', isFatal }]);
    expect(JSON.stringify(fakeCrashlytics.reports)).not.toMatch(/onMv|Gebze/);
});

test('reports a render error outside every other boundary without its message', async () => {
    function BrokenScreen() {
        throw new Error(PRIVATE_MESSAGE);
    }
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const providerSpy = jest.spyOn(AppRegistry, 'setWrapperComponentProvider');
    createCrashReporter();
    const [getRootWrapper] = providerSpy.mock.lastCall;

    render(<BrokenScreen />, { wrapper: getRootWrapper() });

    expect(await readReports()).toMatchObject([{ message: 'unexpected', isFatal: true }]);
    consoleSpy.mockRestore();
});

test('leaves errors unchanged for LogBox when collection is off', () => {
    const error = new Error(PRIVATE_MESSAGE);
    fakeCrashlytics.isCrashlyticsCollectionEnabled = false;
    createCrashReporter();

    ErrorUtils.reportFatalError(error);

    expect(handleDefaultError).toHaveBeenCalledWith(error, true);
});

test('keeps working after the library throws or rejects', async () => {
    const reporter = createCrashReporter();
    setAttribute.mockRejectedValueOnce(new Error('native failure'));
    recordError.mockImplementationOnce(() => {
        throw new Error('native failure');
    });

    reporter.setDeviceSerial('CP-240117');
    reporter.recordError(new AppError('link_lost', 'link lost'));
    reporter.recordError(new AppError('scan_failed', 'scan failed'));

    expect(await readReports()).toMatchObject([{ message: 'scan_failed' }]);
});
