import { describeOutcome } from './describeOutcome';
import { createI18n } from '../../locales/createI18n';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import { decodeConfigTlvs } from '../../services/protocol/configTlv';
import {
    advanceUntil,
    advanceUntilSettled,
    connectTestDevice,
    launchConnectedStores,
    restartStores,
} from '../../test/support/storeHarness';

const { t } = createI18n('en');
const WRITE = { command: COMMAND.CONFIG_WRITE };

const reviewDraft = (app) => advanceUntilSettled(app.configWrite.getState().reviewDraft());
const confirmWrite = (app) => advanceUntilSettled(app.configWrite.getState().confirmWrite());
const getChanges = (app) => app.changeLog.getState().changes;
const getOutcomeTitle = (app) => describeOutcome(app.configWrite.getState().outcome, t).title;
const getSentWrites = (app) =>
    app.device.getCommandLog(COMMAND.CONFIG_WRITE).map(({ payload }) => decodeConfigTlvs(payload));

async function launchWithDraft(textsByField = { measureIntervalS: '60' }) {
    const app = await launchConnectedStores();
    for (const [field, text] of Object.entries(textsByField)) {
        app.configDraft.getState().editField(field, { text, potentialUnit: 'mV' });
    }
    return app;
}

async function launchWithTemplate() {
    const app = await launchConnectedStores();
    app.configDraft.getState().applyTemplate({ values: { ...app.device.getState().config, measureIntervalS: 60 } });
    return app;
}

async function launchWithReview(textsByField) {
    const app = await launchWithDraft(textsByField);
    await reviewDraft(app);
    return app;
}

/** Confirms the write, and returns once the device has applied it and its response is lost. */
async function startUnacknowledgedWrite(app) {
    app.device.dropNextResponse(WRITE);
    app.configWrite.getState().confirmWrite();
    await advanceUntil(() => getSentWrites(app).length > 0);
}

const waitForOutcome = (app) => advanceUntil(() => app.configWrite.getState().stage === 'finished');

describe('the review', () => {
    test('shows the current old value when the device changed after the form loaded', async () => {
        const app = await launchWithDraft();
        app.device.setConfig({ measureIntervalS: 45 });

        await reviewDraft(app);

        expect(app.configWrite.getState().review.changes).toEqual([
            { field: 'measureIntervalS', oldValue: 45, newValue: 60 },
        ]);
    });

    test('includes a template value that the device held only when the form loaded', async () => {
        const app = await launchWithTemplate();
        app.device.setConfig({ archiveIntervalMin: 5 });

        await reviewDraft(app);

        expect(app.configWrite.getState().review.changes).toMatchObject([
            { newValue: 60 },
            { oldValue: 5, newValue: 15 },
        ]);
    });

    test('is refused when the edits conflict with a value that changed on the device', async () => {
        const app = await launchWithDraft({ onMinMv: '1000' });
        app.device.setConfig({ onMaxMv: -1100 });

        await reviewDraft(app);

        expect(app.configWrite.getState().stage).toBe('idle');
        expect(app.toasts.getState().toast.title).toBe('Check the marked values');
    });

    test('is skipped when the device already holds the edits', async () => {
        const app = await launchWithDraft();
        app.device.setConfig({ measureIntervalS: 60 });

        await reviewDraft(app);

        expect(app.toasts.getState().toast.title).toBe('Nothing to write');
    });

    test('warns about the cycle that the edits give with the current device values', async () => {
        const app = await launchWithDraft({ interruptOnS: '8' });
        app.device.setConfig({ interruptOffS: 8 });

        await reviewDraft(app);

        expect(app.configWrite.getState().review.cycleWarning).toBe('mostlyOff');
    });

    test('cannot be confirmed on a later connection', async () => {
        const app = await launchWithReview();
        app.device.dropLink();
        await jest.advanceTimersByTimeAsync(5000);

        await confirmWrite(app);

        expect(getSentWrites(app)).toEqual([]);
    });

    test('cannot be confirmed after a demotion', async () => {
        const app = await launchWithReview();
        app.server.users.engineer.role = 'technician';
        await app.auth.getState().refreshSession();

        await confirmWrite(app);

        expect(getSentWrites(app)).toEqual([]);
    });

    test('is refused for a technician, and nothing is sent', async () => {
        const app = await launchConnectedStores({ role: 'technician' });
        app.configDraft.setState({ entries: { siteName: { text: 'Vana 7' } } });

        await reviewDraft(app);
        await confirmWrite(app);

        expect(app.toasts.getState().toast.title).toBe('Only engineers can do this');
        expect(getSentWrites(app)).toEqual([]);
    });
});

describe('the write', () => {
    test('holds only the edited fields, also when the device changed others', async () => {
        const app = await launchWithDraft({ measureIntervalS: '60', archiveIntervalMin: '15' });
        app.device.setConfig({ archiveIntervalMin: 5, acMaxV: 20 });
        await reviewDraft(app);

        await confirmWrite(app);

        expect(getSentWrites(app)).toEqual([{ measureIntervalS: 60 }]);
    });

    test('is sent once for two taps', async () => {
        const app = await launchWithReview();

        app.configWrite.getState().confirmWrite();
        app.configWrite.getState().confirmWrite();
        await waitForOutcome(app);

        expect(getSentWrites(app)).toHaveLength(1);
    });

    test('of 1.15 V matches its read-back', async () => {
        const app = await launchWithReview({ acMaxV: '1.15' });

        await confirmWrite(app);

        expect([...app.device.getCommandLog(COMMAND.CONFIG_WRITE)[0].payload]).toEqual([7, 2, 115, 0]);
        expect(getChanges(app)).toMatchObject([{ result: 'ok', storedValue: '1.15' }]);
    });

    test('is not sent when it cannot be logged first', async () => {
        const app = await launchWithReview();
        app.asyncStorage.failWritesFrom(1);

        await confirmWrite(app);

        expect(getSentWrites(app)).toEqual([]);
        expect(getOutcomeTitle(app)).toBe('Nothing was sent');
    });
});

describe('the result', () => {
    test('is ok when the write is applied and its acknowledgement is lost', async () => {
        const app = await launchWithReview();

        await startUnacknowledgedWrite(app);
        await waitForOutcome(app);

        expect(getChanges(app)).toMatchObject([{ result: 'ok' }]);
    });

    test('is ok when the write is applied and its resend is refused', async () => {
        const app = await launchWithReview();

        await startUnacknowledgedWrite(app);
        app.device.forceStatus(STATUS.OUT_OF_RANGE, WRITE);
        await waitForOutcome(app);

        expect(getOutcomeTitle(app)).toBe('Written and verified');
        expect(app.configDraft.getState().rejectedField).toBeNull();
    });

    test('is a mismatch, with both values, when the device stores another value', async () => {
        const app = await launchWithReview({ measureIntervalS: '61', onMinMv: '1500' });
        app.device.setStoredValueOverrides({ measureIntervalS: 60 });

        await confirmWrite(app);

        expect(getChanges(app)).toMatchObject([
            { result: 'mismatch', newValue: '61', storedValue: '60' },
            { result: 'ok' },
        ]);
        expect(getOutcomeTitle(app)).toBe('The device stored another value');
    });

    test('removes only the verified fields from the draft', async () => {
        const app = await launchWithReview({ measureIntervalS: '61', onMinMv: '1500' });
        app.device.setStoredValueOverrides({ measureIntervalS: 60 });

        await confirmWrite(app);

        expect(Object.keys(app.configDraft.getState().entries)).toEqual(['measureIntervalS']);
    });

    test('leaves no value of a written template in the draft', async () => {
        const app = await launchWithTemplate();
        await reviewDraft(app);

        await confirmWrite(app);

        expect(app.configDraft.getState().entries).toEqual({});
    });

    test('is a stored mismatch when a field that was not sent differs in the read-back', async () => {
        const app = await launchWithReview();
        app.device.setConfig({ interruptOnS: 0 });

        await confirmWrite(app);

        expect(getOutcomeTitle(app)).toBe('The device stored another value');
        expect(getChanges(await restartStores(app))).toMatchObject([
            { field: 'measureIntervalS', result: 'ok' },
            { field: 'interruptOnS', result: 'mismatch', oldValue: '12', storedValue: '0' },
        ]);
    });

    test('is unverified, and the form is read again, when the read-back is refused', async () => {
        const app = await launchWithReview();
        app.device.forceStatus(STATUS.REJECTED, { command: COMMAND.CONFIG_READ });

        await confirmWrite(app);
        await jest.advanceTimersByTimeAsync(1000);

        expect(getOutcomeTitle(app)).toBe('The write is not verified');
        expect(app.deviceConfig.getState().config.measureIntervalS).toBe(60);
    });

    test('is a verified failure when the device stays busy', async () => {
        const app = await launchWithReview();
        app.device.forceStatus(STATUS.BUSY, { ...WRITE, count: Infinity });

        await confirmWrite(app);

        expect(getChanges(app)).toMatchObject([{ result: 'failed', isVerified: true, errorCode: 'device_busy' }]);
        expect(getOutcomeTitle(app)).toBe('Nothing was changed');
    });

    test('is unverified, and never replayed, when the link drops before the read-back', async () => {
        const app = await launchWithReview();

        await startUnacknowledgedWrite(app);
        app.device.dropLink();
        await jest.advanceTimersByTimeAsync(30_000);

        expect(getChanges(app)).toMatchObject([{ result: 'failed', isVerified: false }]);
        expect(getOutcomeTitle(app)).toBe('The write is not verified');
        expect(getSentWrites(app)).toHaveLength(1);
    });

    test('is unverified, and never replayed, when the app is killed before the read-back', async () => {
        const app = await launchWithReview();

        await startUnacknowledgedWrite(app);
        const restartedApp = await restartStores(app);
        await connectTestDevice(restartedApp);

        expect(getChanges(restartedApp)).toMatchObject([{ result: 'failed', isVerified: false }]);
        expect(getSentWrites(app)).toHaveLength(1);
    });

    test('is shown, with the storage error, when it cannot be stored', async () => {
        const app = await launchWithReview();
        app.asyncStorage.failWritesFrom(2);

        await confirmWrite(app);

        expect(getOutcomeTitle(app)).toBe('Written and verified');
        expect(app.toasts.getState().toast.title).toBe('Could not save on this phone');
    });
});
