import { createDeadlineTimer } from '../../utils/deadlineTimer';
import { getErrorCode } from '../../utils/errors';
import { LinkError } from './linkError';

const WRITE_TIMEOUT_MS = 2000;
const ATT_HEADER_LENGTH = 3;
const MAX_FRAGMENT_LENGTH = 512;

/**
 * Writes frames to a connection, one fragment at a time.
 *
 * @param {object} options
 * @param {import('./transport').TransportConnection} options.connection
 * @param {() => ?Uint8Array} options.takeFrame Returns the next frame to write, or null when there is none.
 * @param {() => void} options.onFrameWritten The write of the last taken frame has ended.
 * @param {(error: Error) => void} options.onError The connection is unusable.
 */
export function createFrameWriter({ connection, takeFrame, onFrameWritten, onError }) {
    const writeTimer = createDeadlineTimer(WRITE_TIMEOUT_MS, () =>
        onError(new LinkError(`write did not complete within ${WRITE_TIMEOUT_MS} ms`)),
    );
    let isPaired = false;
    let isWriting = false;
    let isStopped = false;

    async function writeFrame(frame) {
        const maxLength = Math.min(connection.getMtu() - ATT_HEADER_LENGTH, MAX_FRAGMENT_LENGTH);
        for (let offset = 0; offset < frame.length && !isStopped; offset += maxLength) {
            // The first write makes the OS pair, which needs a write with response and may wait for the user.
            if (isPaired) {
                writeTimer.restart();
            }
            const withResponse = !isPaired || !connection.supportsWriteWithoutResponse;
            await connection.write(frame.subarray(offset, offset + maxLength), { withResponse });
            isPaired = true;
        }
    }

    async function writeFrames() {
        isWriting = true;
        for (let frame = takeFrame(); frame; frame = takeFrame()) {
            try {
                await writeFrame(frame);
            } catch (error) {
                // `write_failed` counts as a lost frame. If its cause is link loss, the transport reports that next.
                if (getErrorCode(error) !== 'write_failed') {
                    onError(error);
                }
            }
            onFrameWritten();
        }
        writeTimer.stop();
        isWriting = false;
    }

    return {
        /** Writes until `takeFrame` returns null. */
        startWriting() {
            if (!isWriting) {
                writeFrames();
            }
        },
        stop() {
            isStopped = true;
            writeTimer.stop();
        },
    };
}
