import { AppError } from '../../utils/errors';
import { createTaskQueue } from '../../utils/taskQueue';

const SESSION_KEY = 'session';
const REVOCATION_QUEUE_KEY = 'revocationQueue';

// The iOS keychain survives a reinstall and AsyncStorage does not, so a session counts only while this key exists.
const SESSION_MARKER_KEY = 'sessionMarker';

/** @typedef {import('../../services/api/apiClient').SessionStatus & { token: string }} Session */

/** @returns {?Session} Null when `text` is not a complete session. */
function parseSession(text) {
    try {
        const session = JSON.parse(text);
        return session.token && session.user.role && Number.isFinite(session.expiresAt) ? session : null;
    } catch {
        return null;
    }
}

/** Stores the session, and the tokens of ended sessions until the server has revoked them. */
export function createSessionRepository({ secureStore, storage }) {
    // Without the queue, a slow write could restore a session after its deletion.
    const enqueueTask = createTaskQueue();

    // A token contains no space.
    const readQueue = async () => (await secureStore.getItem(REVOCATION_QUEUE_KEY))?.split(' ') ?? [];

    function writeQueue(tokens) {
        return tokens.length > 0
            ? secureStore.setItem(REVOCATION_QUEUE_KEY, tokens.join(' '))
            : secureStore.deleteItem(REVOCATION_QUEUE_KEY);
    }

    async function moveSessionToQueue() {
        try {
            const session = parseSession(await secureStore.getItem(SESSION_KEY));
            if (session) {
                await writeQueue([...(await readQueue()), session.token]);
            }
        } finally {
            await secureStore.deleteItem(SESSION_KEY);
        }
    }

    return {
        /** @type {() => Promise<Session | null>} */
        readSession: () =>
            enqueueTask(async () => {
                if (!(await storage.readText(SESSION_MARKER_KEY))) {
                    await moveSessionToQueue();
                    return null;
                }
                const session = parseSession(await secureStore.getItem(SESSION_KEY));
                if (!session) {
                    throw new AppError('session_unreadable', `secure item ${SESSION_KEY} is missing or malformed`);
                }
                return session;
            }),

        writeSession: (session) =>
            enqueueTask(async () => {
                await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
                await storage.writeText(SESSION_MARKER_KEY, 'true');
            }),

        // Either deletion ends the session, so neither waits for the other to succeed.
        deleteSession: () =>
            enqueueTask(() => Promise.all([storage.deleteKeys([SESSION_MARKER_KEY]), moveSessionToQueue()])),

        readRevocationQueue: () => enqueueTask(readQueue),

        removeFromRevocationQueue: (revokedToken) =>
            enqueueTask(async () => {
                await writeQueue((await readQueue()).filter((token) => token !== revokedToken));
            }),
    };
}
