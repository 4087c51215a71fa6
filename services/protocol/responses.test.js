import * as fc from 'fast-check';

import { encodeArchivePage } from '../../dev/simulator/deviceCodecs';
import vectors from '../../test/fixtures/protocol-vectors.json';
import { concatBytes, decodeHex } from './bytes';
import * as responses from './responses';

const getPayload = (name) => decodeHex(vectors[name].responseHex).slice(4, -2);
const matchCode = (code) => expect.objectContaining({ code });

describe.each([
    ['liveReading', responses.decodeLiveReadingResponse, vectors.liveReading.values],
    ['archiveCount', responses.decodeArchiveCountResponse, vectors.archiveCount.values],
    ['archivePage', responses.decodeArchivePageResponse, vectors.archivePage.values.samples],
    ['configRead', responses.decodeConfigReadResponse, vectors.configRead.values],
    ['clockRead', responses.decodeClockReadResponse, vectors.clockRead.values],
    ['provision', responses.decodeProvisionResponse, decodeHex(vectors.provision.values.deviceKeyHex)],
    ['authenticate', responses.decodeAuthenticateResponse, decodeHex(vectors.authenticate.values.deviceProofHex)],
    [
        'info',
        responses.decodeInfoResponse,
        {
            serial: 'CP-240117',
            model: 'CP-100',
            firmwareVersion: '2.3.1',
            imageCrc32: 3421780262,
            windowSize: 12,
            deviceNonce: decodeHex(vectors.info.values.deviceNonceHex),
        },
    ],
])('%s response', (name, decodeResponse, expected) => {
    test('decodes the vector', () => {
        expect(decodeResponse(getPayload(name))).toEqual(expected);
    });

    test('rejects every truncation', () => {
        const payload = getPayload(name);
        for (let length = 0; length < payload.length; length += 1) {
            expect(() => decodeResponse(payload.subarray(0, length))).toThrow(matchCode('invalid_response'));
        }
    });
});

test('decodes the field that a config write response rejects', () => {
    expect(responses.decodeRejectedConfigField(getPayload('configWriteOutOfRange'))).toBe('acMaxV');
});

test('rejects another protocol version, whatever its length', () => {
    expect(() => responses.decodeInfoResponse(Uint8Array.of(0, 0, 2, 9))).toThrow(matchCode('unsupported_protocol'));
});

test.each([0x00, 0xff])('rejects a serial of bytes %i', (byte) => {
    expect(() => responses.decodeInfoResponse(getPayload('info').fill(byte, 3, 15))).toThrow(
        matchCode('invalid_response'),
    );
});

test('decodes any page that a device encodes', () => {
    const wireValue = fc.integer({ min: -32767, max: 32767 });
    const potential = fc.option(wireValue);
    const hundredths = fc.option(wireValue.map((value) => value / 100));
    const sample = fc.record({
        unixSeconds: fc.nat(0xffffffff),
        onMv: potential,
        offMv: potential,
        outV: hundredths,
        outA: hundredths,
        acV: hundredths,
    });
    const property = fc.property(fc.array(sample, { maxLength: 20 }), (samples) => {
        const payload = concatBytes([new Uint8Array(5), encodeArchivePage(samples)]);

        expect(responses.decodeArchivePageResponse(payload)).toEqual(samples);
    });
    fc.assert(property, { seed: 3 });
});
