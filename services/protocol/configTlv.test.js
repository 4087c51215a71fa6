import * as fc from 'fast-check';

import { decodeConfigTlvs, encodeConfigTlvs } from './configTlv';

test('decodes any encoded subset of the fields', () => {
    const potential = fc.integer({ min: -32768, max: 32767 });
    const fieldArbitraries = {
        measureIntervalS: fc.nat(65535),
        archiveIntervalMin: fc.nat(65535),
        onMinMv: potential,
        onMaxMv: potential,
        offMinMv: potential,
        offMaxMv: potential,
        acMaxV: fc.nat(65535).map((hundredths) => hundredths / 100),
        interruptOnS: fc.nat(255),
        interruptOffS: fc.nat(255),
        siteName: fc.string({ maxLength: 20, size: 'max' }),
    };
    const property = fc.property(fc.record(fieldArbitraries, { requiredKeys: [] }), (fields) => {
        expect(decodeConfigTlvs(encodeConfigTlvs(fields))).toEqual(fields);
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
});

test('skips an unknown tag', () => {
    expect(decodeConfigTlvs(Uint8Array.of(99, 3, 8, 1, 7, 9, 1, 3))).toEqual({ interruptOffS: 3 });
});

test('marks a site name byte that is not ASCII', () => {
    expect(decodeConfigTlvs(Uint8Array.of(10, 2, 0x41, 0xfd))).toEqual({ siteName: 'A\ufffd' });
});

test.each([
    ['a missing length', [1]],
    ['a truncated value', [1, 2, 30]],
    ['a wrong length', [1, 1, 30]],
    ['a repeated tag', [8, 1, 4, 8, 1, 12]],
])('rejects %s', (_description, bytes) => {
    expect(() => decodeConfigTlvs(Uint8Array.from(bytes))).toThrow(
        expect.objectContaining({ code: 'invalid_response' }),
    );
});

test.each([
    ['measureIntervalS', 65_596],
    ['interruptOnS', -1],
    ['onMinMv', NaN],
    ['onMaxMv', null],
    ['siteName', 'Iğdır'],
    ['siteName', 'x'.repeat(21)],
])('refuses to encode %s = %p', (field, value) => {
    expect(() => encodeConfigTlvs({ [field]: value })).toThrow(
        expect.objectContaining({ code: 'out_of_range', details: { field } }),
    );
});
