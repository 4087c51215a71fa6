import * as fc from 'fast-check';

import vectors from '../../test/fixtures/protocol-vectors.json';
import { decodeHex } from './bytes';
import { decodeConfigTlvs } from './configTlv';
import { parseFirmwareFile } from './firmwareFile';
import { createFrameDecoder, encodeFrame } from './frame';
import { ProtocolError } from './protocolError';
import * as responses from './responses';

const INPUT_COUNT = 100_000;

const getFrame = (name) => decodeHex(vectors[name].responseHex);
const getPayload = (name) => getFrame(name).slice(4, -2);

const PAYLOAD_CASES = [
    [responses.decodeInfoResponse, getPayload('info')],
    [responses.decodeProvisionResponse, getPayload('provision')],
    [responses.decodeAuthenticateResponse, getPayload('authenticate')],
    [responses.decodeLiveReadingResponse, getPayload('liveReading')],
    [responses.decodeArchiveCountResponse, getPayload('archiveCount')],
    [responses.decodeArchivePageResponse, getPayload('archivePage')],
    [responses.decodeConfigReadResponse, getPayload('configRead')],
    [responses.decodeRejectedConfigField, getPayload('configWriteOutOfRange')],
    [responses.decodeClockReadResponse, getPayload('clockRead')],
];

// Generating inputs costs more than decoding them, so the tests share one seeded sample.
const RANDOM_WORDS = Int32Array.from(fc.sample(fc.noBias(fc.integer()), { seed: 6, numRuns: 2 * INPUT_COUNT }));
const RANDOM_BYTES = new Uint8Array(RANDOM_WORDS.buffer);
const MUTATIONS = Array.from({ length: INPUT_COUNT }, (_, index) => {
    const bytes = RANDOM_BYTES.subarray(8 * index, 8 * (index + 1));
    return { kind: ['replace', 'edit', 'resize'][bytes[0] % 3], noise: bytes.subarray(2, 4 + 2 * (bytes[1] % 3)) };
});

/** Returns noise of about the same length, `validBytes` with up to three edits, or `validBytes` at another length. */
function mutateBytes(validBytes, { kind, noise }) {
    if (kind === 'edit') {
        const bytes = validBytes.slice();
        for (let index = 1; index < noise.length; index += 2) {
            bytes[noise[index - 1] % bytes.length] = noise[index];
        }
        return bytes;
    }
    const bytes = new Uint8Array(kind === 'resize' ? noise[0] : validBytes.length - 1 + (noise[0] % 3));
    for (let index = 0; index < bytes.length; index += 1) {
        bytes[index] = noise[index % noise.length] * (index + 1) + noise[1];
    }
    if (kind === 'resize') {
        bytes.set(validBytes.subarray(0, bytes.length));
    }
    return bytes;
}

/** Returns the first mutation for which `decodeMutation` neither returns a value nor throws a `ProtocolError`. */
function findCounterexample(decodeMutation) {
    return MUTATIONS.find((mutation, index) => {
        try {
            return decodeMutation(mutation, index) === undefined;
        } catch (error) {
            return !(error instanceof ProtocolError);
        }
    });
}

// Capturing a stack trace for each rejected input costs more than decoding it.
beforeEach(() => jest.replaceProperty(Error, 'stackTraceLimit', 0));
afterEach(() => jest.restoreAllMocks());

test('the frame decoder emits only frames that its input holds', () => {
    jest.useFakeTimers();
    const frames = Object.keys(vectors).map(getFrame);
    const stream = Buffer.concat(
        MUTATIONS.map((mutation, index) => mutateBytes(frames[index % frames.length], mutation)),
    );
    const frameOffsets = [];
    const decoder = createFrameDecoder({
        onFrame: (command, payload) =>
            frameOffsets.push(stream.indexOf(encodeFrame(command, payload), (frameOffsets.at(-1) ?? -1) + 1)),
        onBadCrc: () => undefined,
    });

    for (let offset = 0; offset < stream.length; offset += 244) {
        decoder.pushBytes(stream.subarray(offset, offset + 244));
    }
    jest.advanceTimersByTime(200);

    expect(frameOffsets.length).toBeGreaterThan(INPUT_COUNT / 10);
    expect(frameOffsets).not.toContain(-1);
});

test('the payload decoders return a value or a named error', () => {
    const counterexample = findCounterexample((mutation, index) => {
        const [decodeResponse, payload] = PAYLOAD_CASES[index % PAYLOAD_CASES.length];
        return decodeResponse(mutateBytes(payload, mutation));
    });

    expect(counterexample).toBeUndefined();
});

test.each([
    ['TLV parser', decodeConfigTlvs, getPayload('configRead').slice(1)],
    ['firmware parser', parseFirmwareFile, decodeHex(vectors.firmwareStart.values.fileHex)],
])('the %s returns a value or a named error', (_name, parseBytes, validBytes) => {
    expect(findCounterexample((mutation) => parseBytes(mutateBytes(validBytes, mutation)))).toBeUndefined();
});
