import { expect, test } from './fixtures';
import { FIRMWARE_SAMPLES } from '../../dev/sampleFirmware';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import { HEALTHY_SERIAL } from '../e2e/support/appDriver';
import { chooseFirmwareFile, openDeviceSection } from '../e2e/support/deviceTab';

const callDevice = (app, ...args) => app.callDevice(HEALTHY_SERIAL, ...args);
const waitForText = (app, key) => expect(app.getText(app.t(key))).toBeVisible({ timeout: 90_000 });

/** Starts a slow transfer, and makes the device answer busy once a third of it is acknowledged. */
async function startStalledTransfer(app) {
    const progressBar = app.getControl('progressbar', app.t('firmware.progressLabel'));
    const getPercent = async () => Number(await progressBar.getAttribute('aria-valuenow'));
    await callDevice(app, 'setResponseDelay', 800);
    await app.pressButton(app.t('firmware.start'));
    await expect.poll(getPercent, { intervals: [100], timeout: 60_000 }).toBeGreaterThan(33);
    await callDevice(app, 'forceStatus', STATUS.BUSY, { command: COMMAND.FIRMWARE_CHUNK, count: Infinity });
}

test('file selection and a cancelled transfer', async ({ app, page, captureState }) => {
    const { t } = app;
    await openDeviceSection(app, 'firmware');
    await captureState('firmware-no-file');
    await chooseFirmwareFile(page, app, FIRMWARE_SAMPLES.wrongModel);
    await waitForText(app, 'errors.firmware_wrong_model.title');
    await captureState('firmware-wrong-model');
    await chooseFirmwareFile(page, app, FIRMWARE_SAMPLES.older);
    await app.pressButton(t('firmware.start'));
    await captureState('firmware-older-confirmation');
    await app.pressButton(t('common.cancel'));
    await chooseFirmwareFile(page, app, { ...FIRMWARE_SAMPLES.newer, imageLength: 24_000 });
    await waitForText(app, 'firmware.relations.newer');
    await captureState('firmware-ready');

    await startStalledTransfer(app);
    await captureState('firmware-transferring', { includeTablet: true });
    await app.pressButton(t('firmware.cancel'));
    await captureState('firmware-cancelled');
});

test('a completed firmware update', async ({ app, page, captureState }) => {
    await openDeviceSection(app, 'firmware');
    await chooseFirmwareFile(page, app, FIRMWARE_SAMPLES.newer);
    await callDevice(app, 'setRebootDuration', 35_000);
    await app.pressButton(app.t('firmware.start'));
    await waitForText(app, 'firmware.stages.rebooting.active');
    await captureState('firmware-rebooting');

    await callDevice(app, 'powerOn');
    await waitForText(app, 'firmware.done.title');
    await captureState('firmware-done');
});

test('failed firmware updates', async ({ app, page, captureState }) => {
    const { t } = app;

    async function captureFailure(name, buttonKey, errorCode) {
        await app.pressButton(t(buttonKey));
        await waitForText(app, `errors.${errorCode}.title`);
        await captureState(name);
    }

    await openDeviceSection(app, 'firmware');
    await chooseFirmwareFile(page, app, FIRMWARE_SAMPLES.newer);
    await callDevice(app, 'setBattery', 25);
    await captureFailure('firmware-battery-low', 'firmware.start', 'firmware_battery_low');

    await callDevice(app, 'setBattery', 86);
    await callDevice(app, 'dropLinkAtFirmwareOffset', 1000);
    await captureFailure('firmware-link-lost', 'firmware.restart', 'link_lost');

    await callDevice(app, 'setRebootDuration', 500);
    await callDevice(app, 'setRebootOutcome', 'old_image');
    await captureFailure('firmware-old-image', 'firmware.restart', 'firmware_not_installed');

    await callDevice(app, 'setRebootOutcome', 'never_returns');
    await callDevice(app, 'dropNextResponse', { command: COMMAND.FIRMWARE_FINISH });
    await captureFailure('firmware-unconfirmed', 'firmware.restart', 'firmware_unconfirmed');
    await app.getText(t('firmware.stageStatuses.failed')).evaluate((element) => element.scrollIntoView());
    await captureState('firmware-unconfirmed-stages');

    await app.pressButton(t('firmware.close'));
    await captureState('firmware-not-connected');
});

test('a technician opens Firmware', async ({ app, captureState }) => {
    await openDeviceSection(app, 'firmware', { role: 'technician' });
    await captureState('firmware-technician');
});
