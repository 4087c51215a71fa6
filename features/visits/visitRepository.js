import { createCollection } from '../../services/storage/collection';
import { createTaskQueue } from '../../utils/taskQueue';

/**
 * Stores each batch of visits, normally one day's, under one key, so that launch reads hundreds of values a year and
 * not thousands. A batch has a random id, so a new one never overwrites an unreadable one of the same day.
 */
export function createVisitRepository(storage) {
    const collection = createCollection(storage, 'visitBatch');
    const unsavedBatches = new Map();
    const enqueueWrite = createTaskQueue();

    return {
        readVisits: async (onUnreadable) => (await collection.readItems(onUnreadable)).flat(),

        /** Replaces what the next `writeStagedBatches` stores for `batchId`. */
        stageBatch: (batchId, visits) => unsavedBatches.set(batchId, visits),

        /** A batch stays staged until it is stored, so a later call retries a failed write. */
        writeStagedBatches: () =>
            enqueueWrite(async () => {
                for (const [batchId, visits] of [...unsavedBatches]) {
                    await collection.writeItem(batchId, visits);
                    if (unsavedBatches.get(batchId) === visits) {
                        unsavedBatches.delete(batchId);
                    }
                }
            }),

        /** Calls `onDeleted` before any later write starts. */
        deleteAllVisits: (onDeleted) =>
            enqueueWrite(async () => {
                await collection.deleteAllItems();
                unsavedBatches.clear();
                onDeleted();
            }),
    };
}
