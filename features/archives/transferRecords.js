import { getEndIndex } from './archiveSession';
import { runPipeline } from '../../services/device/runPipeline';
import { MAX_PAGE_RECORD_COUNT } from '../../services/protocol/commands';
import { AppError } from '../../utils/errors';

// Up to 170 pages arrive each second, which is more than storage can write one by one.
const WRITE_INTERVAL_MS = 500;

/**
 * Reads the records that `session` lacks over one connection, and stores them in order. When the transfer fails or is
 * cancelled, the pages before the first missing one are stored before it rejects.
 *
 * @param {object} options
 * @param {import('../../services/device/DeviceClient').DeviceClient} options.client
 * @param {import('./archiveSession').ArchiveSession} options.session
 * @param {(samples: object[]) => Promise<void>} options.storeSamples
 * @param {(readCount: number) => void} options.onProgress Called for each page.
 * @param {AbortSignal} options.signal
 */
export async function transferRecords({ client, session, storeSamples, onProgress, signal }) {
    const totalCount = session.expectedRecordCount - session.recordCount;
    const unstoredSamples = [];
    let readCount = 0;
    let lastWriteAtMs = Date.now();

    async function readPage(pageIndex, options) {
        const precedingCount = pageIndex * MAX_PAGE_RECORD_COUNT;
        const offset = getEndIndex(session) + precedingCount;
        const count = Math.min(MAX_PAGE_RECORD_COUNT, totalCount - precedingCount);
        const samples = await client.readArchivePage(offset, count, options);
        if (samples.length < count) {
            throw new AppError('archive_inconsistent', `page ${offset} holds ${samples.length} of ${count} records`);
        }
        return samples;
    }

    async function flushSamples() {
        if (unstoredSamples.length > 0) {
            await storeSamples(unstoredSamples.splice(0));
            lastWriteAtMs = Date.now();
        }
    }

    async function consumePage(samples) {
        unstoredSamples.push(...samples);
        readCount += samples.length;
        onProgress(readCount);
        // The absolute value keeps the interval bounded when the phone's clock is set back.
        if (Math.abs(Date.now() - lastWriteAtMs) >= WRITE_INTERVAL_MS) {
            await flushSamples();
        }
    }

    try {
        await runPipeline({
            requestCount: Math.ceil(totalCount / MAX_PAGE_RECORD_COUNT),
            windowSize: client.info.windowSize,
            sendRequest: readPage,
            consumeResult: consumePage,
            signal,
        });
    } finally {
        await flushSamples();
    }
}
