import { decodeHex, encodeHex } from '../../services/protocol/bytes';
import vectors from '../../test/fixtures/protocol-vectors.json';
import {
    encodeArchiveCount,
    encodeArchivePage,
    encodeClock,
    encodeFirmwareFile,
    encodeInfo,
    encodeLiveReading,
} from './deviceCodecs';

test.each([
    ['info', 1, (values) => encodeInfo(values, decodeHex(values.deviceNonceHex))],
    ['liveReading', 0, encodeLiveReading],
    ['archiveCount', 0, encodeArchiveCount],
    ['archivePage', 4, ({ samples }) => encodeArchivePage(samples)],
    ['clockRead', 0, encodeClock],
])('encodes the body of the %s vector', (name, correlationLength, encodeBody) => {
    const { values, responseHex } = vectors[name];

    expect(encodeBody(values)).toEqual(decodeHex(responseHex).slice(5 + correlationLength, -2));
});

test('encodes the firmware file of the vector', () => {
    const { model, version, fileHex } = vectors.firmwareStart.values;

    expect(encodeHex(encodeFirmwareFile({ model, version, image: decodeHex(fileHex).slice(32) }))).toBe(fileHex);
});
