import * as fc from 'fast-check';

import { encodeFirmwareFile } from '../../dev/simulator/deviceCodecs';
import vectors from '../../test/fixtures/protocol-vectors.json';
import { concatBytes, decodeHex, encodeAscii } from './bytes';
import { calculateCrc32, MAX_FIRMWARE_FILE_LENGTH, parseFirmwareFile } from './firmwareFile';

const { fileHex, ...EXPECTED_HEADER } = vectors.firmwareStart.values;
const FILE = decodeHex(fileHex);

const replaceByte = (index, value) => FILE.slice().fill(value, index, index + 1);
const createFile = (imageLength) =>
    encodeFirmwareFile({ model: 'CP-100', version: '1.0.0', image: new Uint8Array(imageLength) });

test('parses the vector', () => {
    expect(parseFirmwareFile(FILE)).toEqual({
        ...EXPECTED_HEADER,
        headerBytes: FILE.slice(0, 32),
        image: FILE.slice(32),
    });
});

test('parses a file that is a view into a larger buffer', () => {
    expect(parseFirmwareFile(concatBytes([[1, 2, 3], FILE]).subarray(3))).toMatchObject(EXPECTED_HEADER);
});

test.each([1, 4 * 1024 * 1024])('accepts an image of %i bytes', (imageLength) => {
    expect(parseFirmwareFile(createFile(imageLength)).imageLength).toBe(imageLength);
});

test.each([
    ['an empty file', 'firmware_empty', new Uint8Array(0)],
    ['a header without an image', 'firmware_empty', createFile(0)],
    ['an oversized file', 'firmware_too_large', new Uint8Array(MAX_FIRMWARE_FILE_LENGTH + 1)],
    ['a ZIP archive', 'firmware_zipped', concatBytes([[0x50, 0x4b, 3, 4], FILE])],
    ['a gzip file', 'firmware_zipped', concatBytes([[0x1f, 0x8b], FILE])],
    ['a PDF', 'firmware_not_recognized', encodeAscii('%PDF-1.7')],
    ['header version 2', 'firmware_header_unsupported', replaceByte(4, 2)],
    ['a truncated header', 'firmware_truncated', FILE.subarray(0, 31)],
    ['a truncated image', 'firmware_truncated', FILE.subarray(0, -1)],
    ['a changed header', 'firmware_corrupt', replaceByte(17, 9)],
    ['trailing bytes', 'firmware_corrupt', concatBytes([FILE, [0]])],
])('rejects %s with %s', (_description, code, bytes) => {
    expect(() => parseFirmwareFile(bytes)).toThrow(expect.objectContaining({ code }));
});

test("calculates the vector's image CRC", () => {
    expect(calculateCrc32(FILE.subarray(32))).toBe(EXPECTED_HEADER.imageCrc32);
});

test('calculates the same CRC in slices, empty ones included', () => {
    const property = fc.property(fc.array(fc.uint8Array()), (slices) => {
        expect(slices.reduce((crc, slice) => calculateCrc32(slice, crc), 0)).toBe(calculateCrc32(concatBytes(slices)));
    });
    fc.assert(property, { seed: 5 });
});
