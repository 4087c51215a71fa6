const SESSION_KEY = 'session';
const REVOCATION_QUEUE_KEY = 'revocationQueue';

// The iOS keychain survives a reinstall and AsyncStorage does not, so a session counts only while this key exists.
const SESSION_MARKER_KEY = 'sessionMarker';

/**
 * Stores the session, and the tokens of ended sessions until the server has revoked them.
 *
 * @typedef {import('../../services/api/schema').components['schemas']['LoginResponse']} Session
 */
export function createSessionRepository({ secureStore, storage }) {
    let lastTask = Promise.resolve();

    /** Runs tasks in call order, so that a slow write cannot restore a session after its deletion. */
    function enqueueTask(task) {
        lastTask = lastTask.then(task, task);
        return lastTask;
    }

    const readSecret = async (key) => JSON.parse(await secureStore.getItem(key));
    const writeSecret = (key, value) => secureStore.setItem(key, JSON.stringify(value));
    const readQueue = async () => (await readSecret(REVOCATION_QUEUE_KEY)) ?? [];

    async function moveSessionToQueue() {
        const session = await readSecret(SESSION_KEY);
        if (session) {
            await secureStore.deleteItem(SESSION_KEY);
            await writeSecret(REVOCATION_QUEUE_KEY, [...(await readQueue()), session.token]);
        }
    }

    return {
        /** @type {() => Promise<Session | null>} */
        readSession: () =>
            enqueueTask(async () => {
                if (await storage.readJson(SESSION_MARKER_KEY)) {
                    return readSecret(SESSION_KEY);
                }
                await moveSessionToQueue();
                return null;
            }),

        writeSession: (session) =>
            enqueueTask(async () => {
                await writeSecret(SESSION_KEY, session);
                await storage.writeJson(SESSION_MARKER_KEY, true);
            }),

        // Either deletion ends the session, so neither waits for the other to succeed.
        deleteSession: () =>
            enqueueTask(() => Promise.all([storage.deleteKeys([SESSION_MARKER_KEY]), moveSessionToQueue()])),

        readRevocationQueue: () => enqueueTask(readQueue),

        removeFromRevocationQueue: (revokedToken) =>
            enqueueTask(async () => {
                const remainingTokens = (await readQueue()).filter((token) => token !== revokedToken);
                await writeSecret(REVOCATION_QUEUE_KEY, remainingTokens);
            }),
    };
}
