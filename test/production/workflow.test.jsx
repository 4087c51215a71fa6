import { ARCHIVE_VALUES, LIVE_VALUES, RECORD_COUNT, runWorkflow, SITE_NAME, WRITTEN_INTERVAL_S } from './runWorkflow';
import testLogins from '../../dev/testLogins.json';

jest.mock('@react-native-firebase/crashlytics', () => jest.requireActual('../fakes/fakeCrashlytics'));
jest.mock('expo-document-picker', () => jest.requireActual('../fakes/fakeExpoDocumentPicker'));
jest.mock('expo-keep-awake', () => jest.requireActual('../fakes/fakeExpoKeepAwake'));
jest.mock('expo-secure-store', () => jest.requireActual('../fakes/fakeExpoSecureStore'));
jest.mock('expo-sharing', () => jest.requireActual('../fakes/fakeExpoSharing'));
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://accounts.test' } } },
}));

const { username, password } = testLogins.find(({ role }) => role === 'engineer');

// The network APIs that could send data without passing through axios.
const networkApis = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };

let workflow;

const getDeviceKey = () => Buffer.from(workflow.device.getState().deviceKey);
const getToken = () => workflow.server.requests.at(-1).token;

/** Leaves out the project's path and the source positions of stack frames, whose digits could equal a value. */
function serializeUploads(uploadsName) {
    return JSON.stringify(workflow[uploadsName])
        .replaceAll(process.cwd(), '')
        .replace(/(\.[cm]?[jt]sx?):\d+:\d+/g, '$1');
}

function findUploadedValues(uploadsName, values) {
    const uploadedText = serializeUploads(uploadsName);
    return values.filter((value) => uploadedText.includes(value));
}

beforeAll(async () => {
    Object.assign(globalThis, networkApis);
    workflow = await runWorkflow();
});

describe('workflow', () => {
    test('Bluetooth, whose start shows the iOS permission prompt, starts only after sign-in', () => {
        expect(workflow.stateAfter.launch).toMatchObject({ pathname: '/sign-in', isBluetoothStarted: false });
        expect(workflow.stateAfter.signIn).toMatchObject({ pathname: '/', isBluetoothStarted: true });
    });

    test('signing in stores the token in the keychain', () => {
        expect(workflow.stateAfter.signIn.keychainTexts).toEqual([expect.stringContaining(getToken())]);
    });

    test('pairing with a scanned device stores its key in the keychain', () => {
        expect(workflow.stateAfter.pair.keychainTexts).toContain(getDeviceKey().toString('hex'));
    });

    test('Live shows the readings of the paired device', () => {
        expect(workflow.stateAfter.pair).toMatchObject({
            pathname: '/live',
            mountedTexts: expect.arrayContaining([SITE_NAME, '−1342', '−1018', '12.45', '3.82']),
        });
    });

    test('the download completes after a link loss', () => {
        expect(workflow.stateAfter.download.mountedTexts).toContain(`${RECORD_COUNT} new records`);
    });

    test('the shared CSV file holds every record', () => {
        const recordLines = workflow.csvText.split('\n').filter((line) => line.includes('-1467,-1093,17.31,4.96'));

        expect(new Set(recordLines).size).toBe(RECORD_COUNT);
    });

    test('the written value is on the device', () => {
        expect(workflow.device.getState().config.measureIntervalS).toBe(WRITTEN_INTERVAL_S);
    });

    test('the device runs the picked firmware', () => {
        expect(workflow.stateAfter.updateEnd.mountedTexts).toContain('Firmware updated');
        expect(workflow.device.getState().firmwareVersion).toBe('2.4.0');
    });

    test('the screen stays awake until the firmware update ends', () => {
        expect(workflow.stateAfter.updateStart.isScreenKeptAwake).toBe(true);
        expect(workflow.stateAfter.updateEnd.isScreenKeptAwake).toBe(false);
    });

    test('signing out revokes the session and deletes its token', () => {
        expect(workflow.stateAfter.signOut.pathname).toBe('/sign-in');
        expect(workflow.server.sessions.size).toBe(0);
        expect(workflow.stateAfter.signOut.keychainTexts.join()).not.toContain(getToken());
    });

    test('signing out releases Bluetooth', () => {
        expect(workflow.stateAfter.updateEnd.connectionCount).toBe(1);
        expect(workflow.stateAfter.signOut).toMatchObject({ connectionCount: 0, bleListenerCount: 0 });
    });
});

describe('privacy', () => {
    test('the only HTTP requests are the sign-in and the sign-out', () => {
        expect(workflow.httpRequests).toMatchObject([
            { url: 'https://accounts.test/auth/login', body: JSON.stringify({ username, password }) },
            { url: 'https://accounts.test/auth/logout', body: undefined },
        ]);
    });

    test.each(Object.keys(networkApis))('nothing calls %s directly', (apiName) => {
        expect(networkApis[apiName]).not.toHaveBeenCalled();
    });

    test('the link failure, the unhandled rejection and the unhandled error are reported with the serial', () => {
        const attributes = { deviceSerial: workflow.device.serial };
        const stack = expect.stringMatching(/^Error: \w+\n {4}at /);

        expect(workflow.crashReports).toEqual([
            { message: 'link_lost', isFatal: false, attributes, stack },
            { message: 'unexpected', isFatal: false, attributes, stack },
            { message: 'unexpected', isFatal: true, attributes, stack },
        ]);
    });

    describe.each(['httpRequests', 'crashReports'])('%s', (uploadsName) => {
        test('hold no reading', () => {
            const magnitudes = [LIVE_VALUES, ARCHIVE_VALUES].flatMap(Object.values).map(Math.abs);

            expect(findUploadedValues(uploadsName, magnitudes)).toEqual([]);
        });

        test('hold no configuration field or value', () => {
            const { config } = workflow.device.getState();
            const magnitudes = [config.measureIntervalS, config.onMinMv, config.offMinMv].map(Math.abs);

            expect(findUploadedValues(uploadsName, [...Object.keys(config), ...magnitudes])).toEqual([]);
        });

        test('hold no site name', () => {
            // An advertisement can shorten the name.
            const [firstWord] = SITE_NAME.split(' ');

            expect(findUploadedValues(uploadsName, [firstWord])).toEqual([]);
        });

        test('hold no device key', () => {
            const key = getDeviceKey();
            const encodings = [key.toString('hex'), key.toString('base64'), key.join(), JSON.stringify({ ...key })];

            expect(findUploadedValues(uploadsName, encodings)).toEqual([]);
        });
    });

    test('crash reports hold no token or password', () => {
        expect(findUploadedValues('crashReports', [getToken(), password])).toEqual([]);
    });

    test('the search finds the token and the password in the HTTP requests, which do hold them', () => {
        expect(findUploadedValues('httpRequests', [getToken(), password])).toEqual([getToken(), password]);
    });
});
