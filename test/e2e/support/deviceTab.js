import { createSampleFirmware } from '../../../dev/sampleFirmware';

// The browser simulates the link in real time, so on a slow machine each chunk delays the test.
const IMAGE_LENGTH = 4000;

/** Signs in, connects and opens the Device tab's `section`. */
export async function openDeviceSection(app, section, { role, serial } = {}) {
    await app.signIn(role);
    await app.connectDevice(serial);
    await app.openTab('device');
    await app.getControl('radio', app.t(`device.sections.${section}`)).click();
}

/** Picks a sample file on the Firmware screen; `sampleOptions` are `createSampleFirmware`'s. */
export async function chooseFirmwareFile(page, { t, getControl }, sampleOptions) {
    const { name, bytes } = createSampleFirmware({ imageLength: IMAGE_LENGTH, ...sampleOptions });
    const button = getControl('button', t('firmware.chooseFile')).or(
        getControl('button', t('firmware.chooseAnotherFile')),
    );
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
    await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}
