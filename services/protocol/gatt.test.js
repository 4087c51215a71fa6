import { concatBytes, encodeAscii } from './bytes';
import { decodeAdvertisedSerial } from './gatt';

test.each([9, 12])('decodes a serial in %i bytes', (length) => {
    expect(decodeAdvertisedSerial(concatBytes([[0xff, 0xff], encodeAscii('CP-240117', length)]))).toBe('CP-240117');
});

test.each([
    ['absent data', null],
    ['another company id', concatBytes([[0x4c, 0x00], encodeAscii('CP-240117')])],
    ['an empty serial', Uint8Array.of(0xff, 0xff)],
    ['binary data', Uint8Array.of(0xff, 0xff, 0x01, 0x90)],
    ['a serial above 12 characters', concatBytes([[0xff, 0xff], encodeAscii('CP-2401170000')])],
])('returns null for %s', (_description, manufacturerData) => {
    expect(decodeAdvertisedSerial(manufacturerData)).toBeNull();
});
