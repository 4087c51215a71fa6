import { extendSession, getEndIndex } from './archiveSession';
import { calculateEncodedLength, copyRecords, decodeChunk, encodeChunk } from './recordChunk';
import { allocateRecordColumns } from './recordColumns';
import { createCollection } from '../../services/storage/collection';
import { StorageError } from '../../services/storage/keyValueStorage';

const SESSION_COLLECTION = 'archiveSession';
const CHUNK_PREFIX = 'archiveChunk/';
const CHUNK_RECORD_COUNT = 1000;

const getSessionId = (key) => key.split('/')[1];

/** Lists the chunks that hold the session's records `[startIndex, endIndex)`; the last is cut off at `endIndex`. */
function listChunks(session, startIndex, endIndex) {
    const chunks = [];
    for (let index = startIndex; index < endIndex; index = chunks.at(-1).endIndex) {
        const chunkIndex = Math.floor((index - session.firstIndex) / CHUNK_RECORD_COUNT);
        const chunkStartIndex = session.firstIndex + chunkIndex * CHUNK_RECORD_COUNT;
        chunks.push({
            key: `${CHUNK_PREFIX}${session.id}/${chunkIndex}`,
            startIndex: chunkStartIndex,
            endIndex: Math.min(chunkStartIndex + CHUNK_RECORD_COUNT, endIndex),
        });
    }
    return chunks;
}

/** Returns the total length of a session's stored chunks. */
export function calculateChunkByteCount(session) {
    const chunks = listChunks(session, session.firstIndex, getEndIndex(session));
    return chunks.reduce((sum, { startIndex, endIndex }) => sum + calculateEncodedLength(endIndex - startIndex), 0);
}

/**
 * Stores each session as one JSON value, and its records in chunks. Only a single write is atomic, so a session is
 * written after its chunks and deleted before them. Records beyond a session's `recordCount` are never read.
 */
export function createArchiveRepository(storage) {
    const sessions = createCollection(storage, SESSION_COLLECTION);

    async function readChunk({ key, startIndex, endIndex }) {
        const text = await storage.readText(key);
        try {
            return decodeChunk(text ?? '', startIndex, endIndex - startIndex);
        } catch (cause) {
            throw new StorageError('archive_unreadable', `chunk ${key} is missing or corrupt`, { cause });
        }
    }

    async function readRecords(session, startIndex, endIndex) {
        const columns = allocateRecordColumns(endIndex - startIndex, startIndex);
        const chunks = listChunks(session, startIndex, endIndex);
        await Promise.all(chunks.map(async (chunk) => copyRecords(await readChunk(chunk), columns)));
        return columns;
    }

    return {
        readSessions: sessions.readItems,
        readRecords,

        /** Stores `columns`, which start at the session's end index, and returns the extended session. */
        async appendRecords(session, columns) {
            const storedEndIndex = getEndIndex(session);
            const chunks = listChunks(session, storedEndIndex, storedEndIndex + columns.length);
            const partialChunk = await readRecords(session, chunks[0].startIndex, storedEndIndex);
            for (const { key, startIndex, endIndex } of chunks) {
                await storage.writeText(key, encodeChunk([partialChunk, columns], startIndex, endIndex));
            }
            const extendedSession = extendSession(session, columns, Date.now());
            await sessions.writeItem(session.id, extendedSession);
            return extendedSession;
        },

        /** These two leave the chunks to `deleteOrphanedChunks`. */
        deleteSession: sessions.deleteItem,
        deleteAllSessions: sessions.deleteAllItems,

        /** Deletes the chunks that have no session. Those of an unreadable session stay. */
        async deleteOrphanedChunks() {
            const chunkKeys = await storage.listKeys(CHUNK_PREFIX);
            const sessionIds = new Set((await storage.listKeys(`${SESSION_COLLECTION}/`)).map(getSessionId));
            await storage.deleteKeys(chunkKeys.filter((key) => !sessionIds.has(getSessionId(key))));
        },
    };
}
