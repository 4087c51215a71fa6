import { runPipeline } from '../../services/device/runPipeline';
import { FIRMWARE_CHUNK_LENGTH } from '../../services/protocol/commands';
import { estimateRemainingS } from '../../utils/estimateRemainingS';
import { throttleProgress } from '../../utils/throttleProgress';

/**
 * Sends a file's header and image to the device's inactive slot. The device runs its old firmware until the finish
 * command, so this can stop at any point.
 *
 * @param {{ signal: AbortSignal, onProgress: (progress: { bytesSent: number, remainingS: ?number }) => void }} options
 */
export async function transferImage(client, { headerBytes, image }, { signal, onProgress }) {
    await client.startFirmware(headerBytes, { signal });
    const startedAtMs = Date.now();
    const publishProgress = throttleProgress(onProgress);

    function reportProgress(_result, chunkIndex) {
        const bytesSent = Math.min((chunkIndex + 1) * FIRMWARE_CHUNK_LENGTH, image.length);
        const remainingCount = image.length - bytesSent;
        const elapsedMs = Date.now() - startedAtMs;
        const remainingS = estimateRemainingS({ completedCount: bytesSent, remainingCount, elapsedMs });
        publishProgress({ bytesSent, remainingS }, { isImmediate: remainingCount === 0 });
    }

    await runPipeline({
        requestCount: Math.ceil(image.length / FIRMWARE_CHUNK_LENGTH),
        windowSize: client.info.windowSize,
        sendRequest: (index, options) => client.writeFirmwareChunk(image, index * FIRMWARE_CHUNK_LENGTH, options),
        consumeResult: reportProgress,
        signal,
    });
}
