import { calculateCrc32, MAX_FIRMWARE_FILE_LENGTH, parseFirmwareFile } from '../../services/protocol/firmwareFile';
import { yieldToEventLoop } from '../../utils/abort';
import { AppError } from '../../utils/errors';

// A few milliseconds of work without a JIT, which leaves the rest of a frame for rendering.
const CRC_SLICE_LENGTH = 32 * 1024;

async function calculateImageCrc32(image, signal) {
    let crc = 0;
    for (let offset = 0; offset < image.length; offset += CRC_SLICE_LENGTH) {
        await yieldToEventLoop(signal);
        crc = calculateCrc32(image.subarray(offset, offset + CRC_SLICE_LENGTH), crc);
    }
    return crc;
}

/**
 * Reads a picked file and validates its content for `deviceModel`. The file name plays no part.
 *
 * @typedef {ReturnType<typeof parseFirmwareFile> & { name: string }} FirmwareFile
 * @param {import('../../services/platform/files').PickedFile} pickedFile
 * @returns {Promise<FirmwareFile>}
 */
export async function loadFirmwareFile({ name, size, readBytes }, deviceModel, signal) {
    if (size > MAX_FIRMWARE_FILE_LENGTH) {
        throw new AppError('firmware_too_large', `file size ${size} exceeds ${MAX_FIRMWARE_FILE_LENGTH}`);
    }
    const file = parseFirmwareFile(await readBytes());
    if ((await calculateImageCrc32(file.image, signal)) !== file.imageCrc32) {
        throw new AppError('firmware_corrupt', 'imageCrc32 does not match the image');
    }
    if (file.model !== deviceModel) {
        throw new AppError('firmware_wrong_model', `file model ${file.model} differs from ${deviceModel}`, {
            details: { fileModel: file.model, deviceModel },
        });
    }
    return { ...file, name };
}
