import { HEALTHY_SERIAL } from './support/appDriver';
import { chooseFirmwareFile, openDeviceSection } from './support/deviceTab';
import { expect, test } from './support/fixtures';
import { FIRMWARE_SAMPLES } from '../../dev/sampleFirmware';
import { COMMAND } from '../../services/protocol/commands';

test('an engineer follows the drift warning and sets the clock', async ({ app, page }) => {
    await openDeviceSection(app, 'firmware', { serial: 'CP-230377' });
    await app.openTab('home');
    await app.getText('Clock drift').click();
    await expect(page).toHaveURL('/device?section=clock');

    await app.pressButton('Set to phone time');

    await expect(app.getText('In sync with the phone')).toBeVisible();
    await app.openTab('home');
    await expect(app.getText('Clock drift')).toBeHidden();
});

test('an engineer completes a firmware update', async ({ app, page }) => {
    await openDeviceSection(app, 'firmware');
    await app.callDevice(HEALTHY_SERIAL, 'setRebootDuration', 500);
    await chooseFirmwareFile(page, app, FIRMWARE_SAMPLES.newer);

    await app.pressButton('Start update');

    await expect(app.getText('Firmware updated')).toBeVisible({ timeout: 60_000 });
    await expect(app.getText('CP-100 · firmware 2.4.0')).toBeVisible();
    expect(await app.callDevice(HEALTHY_SERIAL, 'getCommandCount', COMMAND.FIRMWARE_FINISH)).toBe(1);
});
