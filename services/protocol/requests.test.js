import vectors from '../../test/fixtures/protocol-vectors.json';
import { decodeHex, encodeHex } from './bytes';
import { COMMAND } from './commands';
import { encodeConfigTlvs } from './configTlv';
import { parseFirmwareFile } from './firmwareFile';
import { encodeFrame } from './frame';
import * as requests from './requests';

const { phoneNonceHex, phoneProofHex } = vectors.authenticate.values;
const firmware = parseFirmwareFile(decodeHex(vectors.firmwareStart.values.fileHex));

test.each([
    ['info', COMMAND.HANDSHAKE, requests.encodeInfoRequest()],
    ['provision', COMMAND.HANDSHAKE, requests.encodeProvisionRequest()],
    [
        'authenticate',
        COMMAND.HANDSHAKE,
        requests.encodeAuthenticateRequest(decodeHex(phoneNonceHex), decodeHex(phoneProofHex)),
    ],
    ['liveReading', COMMAND.LIVE_READING, requests.EMPTY_PAYLOAD],
    ['archiveCount', COMMAND.ARCHIVE_COUNT, requests.EMPTY_PAYLOAD],
    ['archivePage', COMMAND.ARCHIVE_PAGE, requests.encodeArchivePageRequest(240, 2)],
    ['archivePageOverwritten', COMMAND.ARCHIVE_PAGE, requests.encodeArchivePageRequest(20, 20)],
    ['configRead', COMMAND.CONFIG_READ, requests.EMPTY_PAYLOAD],
    ['configWrite', COMMAND.CONFIG_WRITE, encodeConfigTlvs(vectors.configWrite.values)],
    ['clockRead', COMMAND.CLOCK_READ, requests.EMPTY_PAYLOAD],
    ['clockSet', COMMAND.CLOCK_SET, requests.encodeClockSetRequest(vectors.clockSet.values)],
    ['firmwareStart', COMMAND.FIRMWARE_START, firmware.headerBytes],
    ['firmwareLastChunk', COMMAND.FIRMWARE_CHUNK, requests.encodeFirmwareChunkRequest(firmware.image, 180)],
    ['firmwareFinish', COMMAND.FIRMWARE_FINISH, requests.encodeFirmwareFinishRequest(firmware.imageCrc32)],
])('encodes the %s vector', (name, command, payload) => {
    expect(encodeHex(encodeFrame(command, payload))).toBe(vectors[name].requestHex);
});

test.each([
    ['a negative offset', () => requests.encodeArchivePageRequest(-1, 20)],
    ['a page of 21 records', () => requests.encodeArchivePageRequest(0, 21)],
    ['a time in milliseconds', () => requests.encodeClockSetRequest({ unixSeconds: 1.8e12, utcOffsetMinutes: 0 })],
    ['a chunk past the image', () => requests.encodeFirmwareChunkRequest(firmware.image, 200)],
])('refuses to encode %s', (_description, encodeRequest) => {
    expect(encodeRequest).toThrow(expect.objectContaining({ code: 'out_of_range' }));
});
