import { FIRMWARE_SAMPLES } from '../../dev/sampleFirmware';
import { concatBytes, encodeAscii } from '../../services/protocol/bytes';
import {
    createSmallFirmware,
    getFirmwareCommands,
    getJob,
    launchWithFirmwareFile,
    pickFile,
    runUpdate,
} from '../../test/support/firmwareHarness';
import { advanceUntilSettled, connectTestDevice, launchConnectedStores } from '../../test/support/storeHarness';
import { waitMs } from '../../utils/abort';

const { bytes: VALID_BYTES } = createSmallFirmware();

/** Opens a picker that returns a valid file after 20 s. */
function openSlowPicker({ files, firmware }) {
    const pickedFile = { name: 'a.bin', size: VALID_BYTES.length, readBytes: async () => VALID_BYTES };
    jest.spyOn(files, 'pickFile').mockReturnValue(waitMs(20_000).then(() => pickedFile));
    return firmware.getState().pickFile();
}

test.each([
    ['firmware_empty', new Uint8Array(0)],
    ['firmware_truncated', VALID_BYTES.subarray(0, -1)],
    ['firmware_corrupt', createSmallFirmware({ ...FIRMWARE_SAMPLES.corrupt, imageLength: 200_000 }).bytes],
    ['firmware_zipped', concatBytes([[0x50, 0x4b, 3, 4], VALID_BYTES])],
    ['firmware_not_recognized', encodeAscii('%PDF-1.7')],
    ['firmware_wrong_model', createSmallFirmware(FIRMWARE_SAMPLES.wrongModel).bytes],
])('after a file that fails with %s, nothing is sent, not even the previous file', async (expectedCode, bytes) => {
    const app = await launchWithFirmwareFile();

    await pickFile(app, { name: 'cp100-2.4.0.bin', bytes });
    await runUpdate(app);

    expect(app.firmware.getState().fileError.code).toBe(expectedCode);
    expect(getFirmwareCommands(app.device)).toEqual([]);
});

test('an oversized file is refused without being read', async () => {
    const { files, firmware } = await launchConnectedStores();
    const readBytes = jest.fn();
    jest.spyOn(files, 'pickFile').mockResolvedValue({ name: 'video.mp4', size: 2e9, readBytes });

    await firmware.getState().pickFile();

    expect(firmware.getState().fileError.code).toBe('firmware_too_large');
    expect(readBytes).not.toHaveBeenCalled();
});

test.each(['FW.BIN', 'firmware', 'Yazılım güncellemesi İĞŞ (1).bin'])('accepts %s by its content', async (name) => {
    const app = await launchConnectedStores();

    await pickFile(app, { name, bytes: VALID_BYTES });

    expect(app.firmware.getState().file).toMatchObject({ name, version: '2.4.0' });
});

test('cancelling the picker keeps the selected file', async () => {
    const { firmware } = await launchWithFirmwareFile();

    await firmware.getState().pickFile();

    expect(firmware.getState()).toMatchObject({ isLoadingFile: false, file: { version: '2.4.0' } });
});

test('the previous file is not sent while its replacement is being picked', async () => {
    const app = await launchWithFirmwareFile();
    openSlowPicker(app);

    await runUpdate(app);

    expect(getFirmwareCommands(app.device)).toEqual([]);
});

test('a file that arrives after the link dropped is installed after reconnecting', async () => {
    const app = await launchConnectedStores();
    const picking = openSlowPicker(app);

    app.appState.setActive(false);
    app.device.powerOff();
    await advanceUntilSettled(picking);
    app.appState.setActive(true);
    app.device.powerOn();
    await advanceUntilSettled(app.connection.getState().waitForClient());
    await runUpdate(app);

    expect(getJob(app).state).toBe('done');
});

test('a file picked for one device is never sent to another', async () => {
    const app = await launchWithFirmwareFile();
    const otherDevice = app.simulator.devices[1];

    await connectTestDevice(app, otherDevice);
    await runUpdate(app);

    expect(getFirmwareCommands(otherDevice)).toEqual([]);
});

test('a file is discarded when the device changes while the picker is open', async () => {
    const app = await launchConnectedStores();
    const picking = openSlowPicker(app);

    await connectTestDevice(app, app.simulator.devices[1]);
    await advanceUntilSettled(picking);

    expect(app.firmware.getState()).toMatchObject({ file: null, fileError: null, isLoadingFile: false });
});

test('2.10.0 is newer than 2.9.0, and needs no confirmation', async () => {
    const app = await launchConnectedStores({ devices: [{ serial: 'CP-000001', firmwareVersion: '2.9.0' }] });
    await pickFile(app, createSmallFirmware({ version: '2.10.0' }));

    await runUpdate(app);

    expect(getJob(app)).toMatchObject({ relation: 'newer', state: 'done' });
});

describe.each([
    ['older', '2.1.0'],
    ['sameVersion', '2.3.1'],
])('a file whose relation is %s', (relation, version) => {
    test('is not sent without confirmation', async () => {
        const app = await launchWithFirmwareFile({ version });

        await runUpdate(app);

        expect(getFirmwareCommands(app.device)).toEqual([]);
    });

    test('is installed after confirmation', async () => {
        const app = await launchWithFirmwareFile({ version });

        await runUpdate(app, { isVersionConfirmed: true });

        expect(getJob(app)).toMatchObject({ relation, state: 'done' });
    });
});

test('the installed image can be installed again', async () => {
    const app = await launchWithFirmwareFile();
    await runUpdate(app);

    await runUpdate(app, { isVersionConfirmed: true });

    expect(getJob(app)).toMatchObject({ relation: 'identical', fromVersion: '2.4.0', state: 'done' });
});

test('a technician cannot pick a file', async () => {
    const app = await launchConnectedStores({ role: 'technician' });

    await pickFile(app, createSmallFirmware());

    expect(app.firmware.getState()).toMatchObject({ file: null, fileError: { code: 'not_permitted' } });
});
