import * as fc from 'fast-check';

import { concatBytes } from './bytes';
import { createFrameDecoder, encodeFrame } from './frame';

const MESSAGE = { command: 0x90, payload: Uint8Array.of(0, 0xa5, 2) };
const FRAME = encodeFrame(MESSAGE.command, MESSAGE.payload);

const messageArbitrary = fc.record({ command: fc.nat(255), payload: fc.uint8Array({ maxLength: 512, size: 'max' }) });
const corruptCrc = (frame) => frame.slice().fill(0, -2);

function decodeParts(parts) {
    const messages = [];
    const onBadCrc = jest.fn();
    const decoder = createFrameDecoder({
        onFrame: (command, payload) => messages.push({ command, payload }),
        onBadCrc,
    });
    parts.forEach((part) => decoder.pushBytes(part));
    return { decoder, messages, onBadCrc };
}

beforeEach(() => jest.useFakeTimers());

test('decodes any frames under any fragmentation', () => {
    const property = fc.property(fc.array(messageArbitrary), fc.integer({ min: 1, max: 2000 }), (expected, length) => {
        const stream = concatBytes(expected.map(({ command, payload }) => encodeFrame(command, payload)));
        const parts = Array.from({ length: Math.ceil(stream.length / length) }, (_, index) =>
            stream.subarray(index * length, (index + 1) * length),
        );

        expect(decodeParts(parts).messages).toEqual(expected);
    });
    fc.assert(property, { seed: 1 });
});

test('decodes only the next frame after any single bit error', () => {
    const property = fc.property(messageArbitrary, fc.nat(), fc.nat(7), ({ command, payload }, position, bit) => {
        const corruptFrame = encodeFrame(command, payload);
        corruptFrame[position % corruptFrame.length] ^= 1 << bit;

        const { messages } = decodeParts([corruptFrame, FRAME]);
        jest.advanceTimersByTime(200);

        expect(messages).toEqual([MESSAGE]);
    });
    fc.assert(property, { seed: 2, numRuns: 1000 });
});

test('refuses to encode a payload above 512 bytes', () => {
    expect(() => encodeFrame(0x31, new Uint8Array(513))).toThrow('payload length 513 exceeds 512');
});

test('skips a header with an invalid length without waiting', () => {
    expect(decodeParts([Uint8Array.of(0xa5, 0x90, 0x01, 0x02), FRAME]).messages).toEqual([MESSAGE]);
});

test('recovers the frame behind a corrupt length after 200 ms without bytes', () => {
    const { messages } = decodeParts([Uint8Array.of(0xa5, 0x90, 0x00, 0x02), FRAME]);

    jest.advanceTimersByTime(199);
    expect(messages).toEqual([]);
    jest.advanceTimersByTime(1);
    expect(messages).toEqual([MESSAGE]);
});

test('keeps an incomplete frame while its bytes keep arriving', () => {
    const { decoder, messages } = decodeParts([]);

    for (const byte of FRAME) {
        jest.advanceTimersByTime(150);
        decoder.pushBytes(Uint8Array.of(byte));
    }

    expect(messages).toEqual([MESSAGE]);
});

test('reports a corrupt frame once when its payload resembles other frames', () => {
    const frame = encodeFrame(0xa1, concatBytes([corruptCrc(FRAME), corruptCrc(FRAME)]));

    expect(decodeParts([corruptCrc(frame)]).onBadCrc.mock.calls).toEqual([[0xa1]]);
});

test('reports each of many consecutive corrupt frames', () => {
    expect(decodeParts(Array(300).fill(corruptCrc(FRAME))).onBadCrc).toHaveBeenCalledTimes(300);
});

test('leaves no timer after a complete frame', () => {
    decodeParts([FRAME.subarray(0, 3), FRAME.subarray(3)]);

    expect(jest.getTimerCount()).toBe(0);
});
