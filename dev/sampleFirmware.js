import { encodeFirmwareFile } from './simulator/deviceCodecs';
import { flipBit } from './simulator/faults';
import { generateBytes } from './simulator/random';
import { encodeAscii } from '../services/protocol/bytes';
import { calculateCrc32 } from '../services/protocol/firmwareFile';

/** Options for `createSampleFirmware`. Newer and older hold for every seeded device. */
export const FIRMWARE_SAMPLES = {
    newer: { version: '2.4.0' },
    older: { version: '2.1.0' },
    wrongModel: { model: 'CP-200' },
    corrupt: { isCorrupt: true },
};

/** Returns the `name` and `bytes` of a firmware file. Its image is pseudo-random, and only the simulator can run it. */
export function createSampleFirmware({
    model = 'CP-100',
    version = '2.4.0',
    imageLength = 256 * 1024,
    isCorrupt = false,
} = {}) {
    const image = generateBytes(calculateCrc32(encodeAscii(model + version)), imageLength);
    const bytes = encodeFirmwareFile({ model, version, image });
    const baseName = `${model.replace('-', '').toLowerCase()}-${version}`;
    return isCorrupt
        ? { name: `${baseName}-corrupt.bin`, bytes: flipBit(bytes, bytes.length * 8 - 1) }
        : { name: `${baseName}.bin`, bytes };
}
