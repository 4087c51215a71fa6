import { getStageStatus, hasOldFirmware } from './firmwareJob';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import {
    getFirmwareCommands,
    getJob,
    launchWithFirmwareFile,
    runUpdate,
    runUpdateUntil,
} from '../../test/support/firmwareHarness';
import { advanceUntil, advanceUntilSettled, restartStores } from '../../test/support/storeHarness';

const getChanges = ({ changeLog }) => changeLog.getState().changes;

function demoteEngineer({ server, auth }) {
    Object.values(server.users).find(({ role }) => role === 'engineer').role = 'technician';
    return auth.getState().refreshSession();
}

function revokeSession({ server, auth }) {
    server.sessions.clear();
    return auth.getState().refreshSession();
}

function expireSession({ auth }) {
    auth.setState({ expiresAt: Date.now() });
    return auth.getState().endExpiredSession();
}

test('a job passes through each stage, also when the reboot takes 20 s', async () => {
    const app = await launchWithFirmwareFile();
    const jobStates = new Set();
    app.firmware.subscribe(({ job }) => jobStates.add(job.state));
    app.device.setRebootDuration(20_000);

    await runUpdate(app);

    expect([...jobStates]).toEqual(['validating', 'transferring', 'verifying', 'rebooting', 'done']);
    expect(app.device.getState().firmwareVersion).toBe('2.4.0');
    expect(getChanges(app)).toMatchObject([{ field: 'firmware', oldValue: '2.3.1', newValue: '2.4.0', result: 'ok' }]);
});

test('a transfer reports its bytes and time left, and nothing else is sent meanwhile', async () => {
    const app = await launchWithFirmwareFile({ imageLength: 256 * 1024 });
    await runUpdateUntil(app, 'transferring');
    app.device.clearCommandLog();

    await advanceUntil(() => getJob(app).bytesSent > 170_000);

    expect(getJob(app)).toMatchObject({ state: 'transferring', bytesTotal: 262_144, remainingS: 2 });
    expect(app.device.getCommandLog()).toHaveLength(getFirmwareCommands(app.device).length);
});

test('the screen stays awake through the reboot, and no longer', async () => {
    const app = await launchWithFirmwareFile();

    await runUpdateUntil(app, 'rebooting');
    expect(app.keepAwake.activeTags.size).toBe(1);

    await advanceUntil(() => getJob(app).state === 'done');
    expect(app.keepAwake.activeTags.size).toBe(0);
});

test('a battery that has fallen to 29% refuses the update with its level', async () => {
    const app = await launchWithFirmwareFile();
    app.device.setBattery(29);

    await runUpdate(app);

    expect(getJob(app).error).toMatchObject({ code: 'firmware_battery_low', details: { batteryPct: 29 } });
    expect(getFirmwareCommands(app.device)).toEqual([]);
});

test('a battery of 30% is enough', async () => {
    const app = await launchWithFirmwareFile();
    app.device.setBattery(30);

    await runUpdate(app);

    expect(getJob(app).state).toBe('done');
});

test('nothing is sent when the change cannot be logged', async () => {
    const app = await launchWithFirmwareFile();
    app.asyncStorage.failWritesFrom(1);

    await runUpdate(app);

    expect(getJob(app).error.code).toBe('storage_write_failed');
    expect(getFirmwareCommands(app.device)).toEqual([]);
});

test('a second start does not disturb the running job', async () => {
    const app = await launchWithFirmwareFile();
    await runUpdateUntil(app, 'transferring');

    await runUpdateUntil(app, 'done');

    expect(app.device.getCommandCount(COMMAND.FIRMWARE_START)).toBe(1);
});

test('Cancel during the transfer sends no finish command and restores the link priority', async () => {
    const app = await launchWithFirmwareFile();
    await runUpdateUntil(app, 'transferring');

    app.firmware.getState().cancelUpdate();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getJob(app)).toMatchObject({ state: 'failed', error: { code: 'cancelled' } });
    expect(app.device.getCommandCount(COMMAND.FIRMWARE_FINISH)).toBe(0);
    expect(app.device.getState().isHighPriority).toBe(false);
});

test.each(['verifying', 'rebooting'])('Cancel is ignored while %s', async (jobState) => {
    const app = await launchWithFirmwareFile();
    app.device.delayNextResponse(500, { command: COMMAND.FIRMWARE_FINISH });
    await runUpdateUntil(app, jobState);

    app.firmware.getState().cancelUpdate();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getJob(app).state).toBe('done');
});

test('link loss fails the job, and the device keeps its firmware', async () => {
    const app = await launchWithFirmwareFile();
    app.device.dropLinkAtFirmwareOffset(10_000);

    await runUpdate(app);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getJob(app)).toMatchObject({ state: 'failed', failedStage: 'transferring', error: { code: 'link_lost' } });
    expect(getChanges(app)).toMatchObject([{ result: 'failed', errorCode: 'link_lost' }]);
    expect(app.device.getState().firmwareVersion).toBe('2.3.1');
});

test.each([
    ['firmware_refused', COMMAND.FIRMWARE_START],
    ['firmware_verification_failed', COMMAND.FIRMWARE_FINISH],
])('the job fails with %s when the device rejects command %i', async (code, command) => {
    const app = await launchWithFirmwareFile();
    app.device.forceStatus(STATUS.REJECTED, { command });

    await runUpdate(app);

    expect(getJob(app)).toMatchObject({ state: 'failed', error: { code } });
});

test('the job is done when the finish acknowledgement is lost and the device returns with the new image', async () => {
    const app = await launchWithFirmwareFile();
    app.device.dropNextResponse({ command: COMMAND.FIRMWARE_FINISH });

    await runUpdate(app);

    expect(getJob(app).state).toBe('done');
});

test('the job is done when the device refuses the finish command but returns with the new image', async () => {
    const app = await launchWithFirmwareFile();
    app.device.forceStatus(STATUS.REJECTED, { command: COMMAND.FIRMWARE_FINISH });
    await runUpdate(app);

    app.device.installFirmware(app.firmware.getState().file);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getJob(app).state).toBe('done');
    expect(getChanges(app)).toMatchObject([{ result: 'ok', errorCode: null }]);
});

test.each([
    ['complete', 0],
    ['unacknowledged', 1],
])('during the reboot, the verifying stage is %s after %i lost acknowledgements', async (expectedStatus, count) => {
    const app = await launchWithFirmwareFile();
    app.device.dropNextResponse({ command: COMMAND.FIRMWARE_FINISH, count });

    await runUpdateUntil(app, 'rebooting');

    expect(getStageStatus(getJob(app), 'verifying')).toBe(expectedStatus);
});

test('a device that returns with a third image is not reported as keeping its firmware', async () => {
    const app = await launchWithFirmwareFile();
    await runUpdateUntil(app, 'rebooting');
    await advanceUntil(() => app.device.getState().isRebooting);

    app.device.setState({ firmwareVersion: '1.0.0', imageCrc32: 1 });
    await advanceUntil(() => getJob(app).state === 'failed');

    expect(getJob(app).error).toEqual({ code: 'firmware_unexpected_image', details: { version: '1.0.0' } });
    expect(hasOldFirmware(getJob(app))).toBe(false);
});

test.each(['2.4.0', '2.3.1'])('installing %s fails when the device returns with its old image', async (version) => {
    const app = await launchWithFirmwareFile({ version });
    app.device.setRebootOutcome('old_image');

    await runUpdate(app, { isVersionConfirmed: true });

    expect(getJob(app)).toMatchObject({ state: 'failed', error: { code: 'firmware_not_installed' } });
    expect(getChanges(app)).toMatchObject([{ result: 'mismatch', storedValue: '2.3.1' }]);
});

describe('a device that does not return', () => {
    async function launchWithUnconfirmedJob() {
        const app = await launchWithFirmwareFile();
        app.device.setRebootDuration(60_000);
        await runUpdateUntil(app, 'rebooting');
        await jest.advanceTimersByTimeAsync(46_000);
        return app;
    }

    test('fails the job after 45 s, and leaves the change unverified', async () => {
        const app = await launchWithUnconfirmedJob();

        expect(getJob(app)).toMatchObject({ state: 'failed', error: { code: 'firmware_unconfirmed' } });
        expect(getChanges(app)).toMatchObject([{ result: 'failed', isVerified: false }]);
        expect(app.connection.getState().activeOperation).toBeNull();
    });

    test('still completes the job on a later connection that shows the new image', async () => {
        const app = await launchWithUnconfirmedJob();

        await advanceUntilSettled(app.connection.getState().reconnectDevice());

        expect(getJob(app)).toMatchObject({ state: 'done', error: null });
        expect(getChanges(app)).toMatchObject([{ result: 'ok', isVerified: true }]);
    });
});

test('an app restart during the reboot leaves the change unverified', async () => {
    const app = await launchWithFirmwareFile();

    await runUpdateUntil(app, 'rebooting');

    expect(getChanges(await restartStores(app))).toMatchObject([{ result: 'failed', isVerified: false }]);
});

test('a user who became a technician after picking a file is refused, and nothing is sent', async () => {
    const app = await launchWithFirmwareFile();
    await demoteEngineer(app);

    await runUpdate(app);

    expect(app.toasts.getState().toast.title).toBe('Only engineers can do this');
    expect(getFirmwareCommands(app.device)).toEqual([]);
});

test.each([
    ['a 401', revokeSession, null],
    ['an expiry', expireSession, null],
    ['a demotion', demoteEngineer, { role: 'technician' }],
])('%s takes effect only after the update has finished', async (_description, changeSession, expectedUser) => {
    const app = await launchWithFirmwareFile();
    await runUpdateUntil(app, 'transferring');

    await advanceUntilSettled(changeSession(app));

    expect(getChanges(app)).toMatchObject([{ result: 'ok', storedValue: '2.4.0' }]);
    expect(app.auth.getState()).toMatchObject({ user: expectedUser });
});
