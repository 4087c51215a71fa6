import { expect, test } from './fixtures';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import { openDeviceSection } from '../e2e/support/deviceTab';

const SERIAL = 'CP-230377';

const forceStatus = (app, status, command) => app.callDevice(SERIAL, 'forceStatus', status, { command, count: 1000 });

test('setting the clock', async ({ app, captureState }) => {
    const { t } = app;
    await openDeviceSection(app, 'clock', { serial: SERIAL });
    await captureState('clock-drift', { includeTablet: true });
    await app.openTab('home');
    await captureState('clock-home-warning');
    await app.getText(t('clock.driftWarning')).click();

    await forceStatus(app, STATUS.BUSY, COMMAND.CLOCK_SET);
    await app.pressButton(t('clock.set'));
    await captureState('clock-setting');
    await expect(app.getText(t('errors.device_busy.title'))).toBeVisible({ timeout: 20_000 });
    await captureState('clock-set-failed');

    await app.callDevice(SERIAL, 'clearFaults');
    await app.callDevice(SERIAL, 'dropNextResponse', { command: COMMAND.CLOCK_SET, count: 3 });
    await app.pressButton(t('clock.set'));
    await app.pressButton(t('connection.reconnect'));
    await expect(app.getText(t('errors.clock_unverified.title'))).toBeVisible();
    await captureState('clock-unverified');

    await app.pressButton(t('clock.set'));
    await expect(app.getText(t('clock.synchronized'))).toBeVisible();
    await captureState('clock-synchronized');
    await app.pressButton(t('connection.disconnect'));
    await captureState('clock-not-connected');
});

test('a technician reads a clock that restarted from 1970', async ({ app, captureState }) => {
    const { t } = app;
    await app.callDevice(SERIAL, 'setState', {
        clockOffsetS: 9000 - Math.floor(Date.now() / 1000),
        utcOffsetMinutes: 0,
    });
    await forceStatus(app, STATUS.BUSY, COMMAND.CLOCK_READ);
    await openDeviceSection(app, 'clock', { role: 'technician', serial: SERIAL });
    await expect(app.getText(t('errors.device_busy.title'))).toBeVisible({ timeout: 20_000 });
    await captureState('clock-read-failed');
    await app.pressButton(t('common.tryAgain'));
    await captureState('clock-loading');

    await app.callDevice(SERIAL, 'clearFaults');
    // The next connection reads the clock, whether or not the retry has timed out.
    await app.callDevice(SERIAL, 'dropLink');
    await expect(app.getText(t('clock.denied.title'))).toBeVisible();
    await captureState('clock-technician');
});
