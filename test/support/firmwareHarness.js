import { advanceUntil, advanceUntilSettled, launchConnectedStores } from './storeHarness';
import { createSampleFirmware } from '../../dev/sampleFirmware';
import { isFirmwareCommand } from '../../services/protocol/commands';

/** Like `createSampleFirmware`, with an image that transfers in well under a second. */
export const createSmallFirmware = (options) => createSampleFirmware({ imageLength: 20_000, ...options });

export const getJob = ({ firmware }) => firmware.getState().job;

export const getFirmwareCommands = (device) =>
    device.getCommandLog().filter(({ command }) => isFirmwareCommand(command));

export function pickFile({ files, firmware }, pickedFile) {
    files.setNextPickedFile(pickedFile);
    return advanceUntilSettled(firmware.getState().pickFile());
}

/** Launches connected stores and picks a file; `options` are `createSampleFirmware`'s. */
export async function launchWithFirmwareFile(options) {
    const app = await launchConnectedStores();
    await pickFile(app, createSmallFirmware(options));
    return app;
}

export const runUpdate = ({ firmware }, options) => advanceUntilSettled(firmware.getState().startUpdate(options));

export function runUpdateUntil(app, jobState) {
    app.firmware.getState().startUpdate();
    return advanceUntil(() => getJob(app).state === jobState);
}
