import { expect, test } from './fixtures';
import { FIRMWARE_SAMPLES } from '../../dev/sampleFirmware';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import { HEALTHY_SERIAL } from '../e2e/support/appDriver';
import { chooseFirmwareFile, openDeviceSection } from '../e2e/support/deviceTab';

const callDevice = (app, ...args) => app.callDevice(HEALTHY_SERIAL, ...args);
const holdCommand = (app, command) => callDevice(app, 'forceStatus', STATUS.BUSY, { command, count: 100_000 });
const waitForText = (app, key) => expect(app.getText(app.t(key))).toBeVisible({ timeout: 120_000 });

test('a firmware update', async ({ app, page, captureState }) => {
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
    await chooseFirmwareFile(page, app, FIRMWARE_SAMPLES.newer);
    await waitForText(app, 'firmware.relations.newer');
    await captureState('firmware-ready');

    await callDevice(app, 'setRebootDuration', 20_000);
    await app.pressButton(t('firmware.start'));
    const progressBar = app.getControl('progressbar', t('firmware.progressLabel'));
    const getPercent = async () => Number(await progressBar.getAttribute('aria-valuenow'));
    await expect.poll(getPercent, { intervals: [100], timeout: 120_000 }).toBeGreaterThan(50);
    await holdCommand(app, COMMAND.FIRMWARE_CHUNK);
    await captureState('firmware-transferring', { includeTablet: true });
    await callDevice(app, 'clearFaults');
    await waitForText(app, 'firmware.stages.rebooting.active');
    await captureState('firmware-rebooting');
    await waitForText(app, 'firmware.done.title');
    await captureState('firmware-done');
});

test('failed firmware updates', async ({ app, page, captureState }) => {
    const { t } = app;
    await openDeviceSection(app, 'firmware');
    await chooseFirmwareFile(page, app, { imageLength: 20_000 });
    await callDevice(app, 'setBattery', 25);
    await app.pressButton(t('firmware.start'));
    await waitForText(app, 'errors.firmware_battery_low.title');
    await captureState('firmware-battery-low');

    await callDevice(app, 'setBattery', 86);
    await holdCommand(app, COMMAND.FIRMWARE_CHUNK);
    await app.pressButton(t('firmware.restart'));
    await waitForText(app, 'firmware.stages.transferring.active');
    await app.pressButton(t('firmware.cancel'));
    await captureState('firmware-cancelled');

    await callDevice(app, 'clearFaults');
    for (const [name, errorCode, fault] of [
        ['link-lost', 'link_lost', ['dropLinkAtFirmwareOffset', 10_000]],
        ['old-image', 'firmware_not_installed', ['setRebootOutcome', 'old_image']],
        ['unconfirmed', 'firmware_unconfirmed', ['setRebootOutcome', 'never_returns']],
    ]) {
        await callDevice(app, ...fault);
        await app.pressButton(t('firmware.restart'));
        await waitForText(app, `errors.${errorCode}.title`);
        await captureState(`firmware-${name}`);
    }
    await app.pressButton(t('firmware.close'));
    await captureState('firmware-not-connected');
});

test('a technician opens Firmware', async ({ app, captureState }) => {
    await openDeviceSection(app, 'firmware', { role: 'technician' });
    await captureState('firmware-technician');
});
