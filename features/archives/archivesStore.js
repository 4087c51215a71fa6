import { calculateChunkByteCount, createArchiveRepository } from './archiveRepository';
import { getEndIndex } from './archiveSession';
import { createRecordColumns } from './recordColumns';
import { createStoreHook } from '../../hooks/useStores';
import { AppError } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';
import { createTaskQueue } from '../../utils/taskQueue';

export const useArchivesStore = createStoreHook('archives');

/** Returns the storage that a session and its records occupy. */
export function calculateStoredByteCount(session) {
    return calculateChunkByteCount(session) + JSON.stringify(session).length;
}

function sortNewestFirst(sessions) {
    return sessions.sort(
        (first, second) => second.downloadedAt - first.downloadedAt || second.sequenceNumber - first.sequenceNumber,
    );
}

export function createArchivesStore({ storage, connection, showError }) {
    const repository = createArchiveRepository(storage);
    const enqueueDeletion = createTaskQueue();

    return createSelectorStore((set, get) => {
        const getOtherSessions = (sessionId) => get().sessions.filter(({ id }) => id !== sessionId);

        return {
            /** @type {import('./archiveSession').ArchiveSession[]} Newest download first. Only what is stored. */
            sessions: [],

            async loadStoredData() {
                set({ sessions: sortNewestFirst(await repository.readSessions(showError)) });
                await repository.deleteOrphanedChunks().catch(showError);
            },

            /**
             * Returns the session's records whose device indexes lie in `[startIndex, endIndex)`; by default all.
             *
             * @returns {Promise<import('./recordColumns').RecordColumns>}
             */
            async loadRecords(sessionId, { startIndex = 0, endIndex = Infinity } = {}) {
                const session = get().sessions.find(({ id }) => id === sessionId);
                if (!session) {
                    throw new AppError('archive_not_found', `session ${sessionId} is not stored`);
                }
                const firstIndex = Math.max(startIndex, session.firstIndex);
                const recordCount = Math.max(Math.min(endIndex, getEndIndex(session)) - firstIndex, 0);
                return repository.readRecords(session, firstIndex, firstIndex + recordCount);
            },

            /** Stores `samples` after the last record of `session`, and returns the extended session. */
            async appendSamples(session, samples) {
                const columns = createRecordColumns(samples, getEndIndex(session));
                const extendedSession = await repository.appendRecords(session, columns);
                set({ sessions: sortNewestFirst([extendedSession, ...getOtherSessions(session.id)]) });
                return extendedSession;
            },

            /** Rejects while an operation is active, and when the session stays stored. */
            async deleteSession(sessionId) {
                connection.getState().assertNoActiveOperation();
                await enqueueDeletion(async () => {
                    await repository.deleteSession(sessionId);
                    await repository.deleteOrphanedChunks().catch(showError);
                    set({ sessions: getOtherSessions(sessionId) });
                });
            },

            async clearLocalData() {
                await repository.deleteAllSessions();
                set({ sessions: [] });
                await repository.deleteOrphanedChunks();
            },

            /** A download waits for this, so that it never extends a session that is being deleted. */
            waitForDeletions: () => enqueueDeletion(() => undefined),
        };
    });
}
