import crc32 from 'crc/calculators/crc32';

import { createView, decodeAscii } from './bytes';
import { ProtocolError } from './protocolError';

export const FIRMWARE_SIGNATURE = 'CPFW';
export const FIRMWARE_HEADER_VERSION = 1;
export const FIRMWARE_HEADER_LENGTH = 32;

const MAX_IMAGE_LENGTH = 4 * 1024 * 1024;
export const MAX_FIRMWARE_FILE_LENGTH = FIRMWARE_HEADER_LENGTH + MAX_IMAGE_LENGTH;

// ZIP, gzip, RAR and 7z.
const COMPRESSED_FILE_SIGNATURES = ['PK\x03\x04', '\x1f\x8b', 'Rar!', '7z\xbc\xaf'];

/** Returns zlib's CRC32 of `bytes`, continuing from `previousCrc`, the result for the bytes before them. */
export function calculateCrc32(bytes, previousCrc = 0) {
    // The library takes a previous value of 0 as its raw register; undefined gives zlib's meaning of 0.
    return crc32(bytes, previousCrc === 0 ? undefined : previousCrc) >>> 0;
}

function hasSignature(bytes, signature) {
    return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}

/** Validates and decodes the header at the start of `bytes`. */
export function decodeFirmwareHeader(bytes) {
    if (!hasSignature(bytes, FIRMWARE_SIGNATURE)) {
        throw new ProtocolError('firmware_not_recognized', `file does not start with ${FIRMWARE_SIGNATURE}`);
    }
    if (bytes.length < FIRMWARE_HEADER_LENGTH) {
        throw new ProtocolError('firmware_truncated', `file length ${bytes.length} is less than the header length`);
    }
    if (bytes[4] !== FIRMWARE_HEADER_VERSION) {
        throw new ProtocolError('firmware_header_unsupported', `headerVersion ${bytes[4]} is not supported`);
    }
    const view = createView(bytes);
    if (calculateCrc32(bytes.subarray(0, 28)) !== view.getUint32(28, true)) {
        throw new ProtocolError('firmware_corrupt', 'headerCrc32 does not match the header');
    }
    const imageLength = view.getUint32(20, true);
    if (imageLength === 0) {
        throw new ProtocolError('firmware_empty', 'imageLength is 0');
    }
    if (imageLength > MAX_IMAGE_LENGTH) {
        throw new ProtocolError('firmware_too_large', `imageLength ${imageLength} exceeds ${MAX_IMAGE_LENGTH}`);
    }
    return {
        model: decodeAscii(bytes.subarray(5, 17)),
        version: bytes.subarray(17, 20).join('.'),
        imageLength,
        imageCrc32: view.getUint32(24, true),
    };
}

/**
 * Validates a firmware file's header and length, in constant time. It does not read the image: the caller compares
 * `calculateCrc32` of `image` with `imageCrc32`, in slices, so that a 4 MiB file does not block the UI.
 *
 * @param {Uint8Array} bytes
 * @returns {{ headerBytes: Uint8Array, model: string, version: string, imageLength: number, imageCrc32: number,
 *     image: Uint8Array }} `headerBytes` and `image` are views of `bytes`.
 */
export function parseFirmwareFile(bytes) {
    if (bytes.length === 0) {
        throw new ProtocolError('firmware_empty', 'file length is 0');
    }
    if (bytes.length > MAX_FIRMWARE_FILE_LENGTH) {
        throw new ProtocolError(
            'firmware_too_large',
            `file length ${bytes.length} exceeds ${MAX_FIRMWARE_FILE_LENGTH}`,
        );
    }
    if (COMPRESSED_FILE_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
        throw new ProtocolError('firmware_zipped', 'file has the signature of a compressed archive');
    }
    const header = decodeFirmwareHeader(bytes);
    const image = bytes.subarray(FIRMWARE_HEADER_LENGTH);
    if (image.length !== header.imageLength) {
        const code = image.length < header.imageLength ? 'firmware_truncated' : 'firmware_corrupt';
        throw new ProtocolError(code, `image has ${image.length} bytes, but imageLength is ${header.imageLength}`);
    }
    return { headerBytes: bytes.subarray(0, FIRMWARE_HEADER_LENGTH), ...header, image };
}
