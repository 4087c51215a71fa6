import { StorageError } from '../../services/storage/keyValueStorage';
import { createFakeSystemServices } from '../fakes/fakeSystemServices';

const ASYNC_STORAGE_METHODS = ['getItem', 'multiGet', 'getAllKeys', 'setItem', 'removeItem', 'multiRemove'];
const SECURE_STORE_METHODS = ['getItem', 'setItem', 'deleteItem'];

const createPendingPromise = () => new Promise(() => {});

/**
 * Creates the adapters of one app process over `environment`. After `kill` they neither store nor send, and no call
 * settles, so the app's cleanup code has no effect. Storage calls complete in order, each after `storageLatencyMs`.
 */
export function createAppProcess(environment, storageLatencyMs) {
    const { transport } = environment;
    const { appState, keepAwake } = createFakeSystemServices();
    // What the operating system does for a killed process.
    const killHandlers = [];
    const state = { isKilled: false, startedStorageCallCount: 0, endedStorageCallCount: 0 };
    let failingStorageCallCount = 0;

    async function callUnlessKilled(callAdapter) {
        if (state.isKilled) {
            return createPendingPromise();
        }
        return callAdapter().finally(() => (state.isKilled ? createPendingPromise() : undefined));
    }

    async function runStorageCall(callStorage, createError) {
        state.startedStorageCallCount += 1;
        await new Promise((resolve) => setTimeout(resolve, storageLatencyMs));
        state.endedStorageCallCount += 1;
        if (failingStorageCallCount > 0) {
            failingStorageCallCount -= 1;
            throw createError();
        }
        return callUnlessKilled(callStorage);
    }

    function wrapStorage(storage, methodNames, createError) {
        const entries = methodNames.map((name) => [
            name,
            (...args) => callUnlessKilled(() => runStorageCall(() => storage[name](...args), createError)),
        ]);
        return Object.fromEntries(entries);
    }

    async function openConnection(bleId, { signal, ...options }) {
        const controller = new AbortController();
        killHandlers.push(() => controller.abort());
        const connection = await transport.connect(bleId, {
            ...options,
            signal: AbortSignal.any([signal, controller.signal]),
        });
        killHandlers.push(connection.disconnect);
        return { ...connection, write: (...args) => callUnlessKilled(() => connection.write(...args)) };
    }

    return {
        state,
        adapters: {
            ...environment,
            appState,
            keepAwake,
            asyncStorage: wrapStorage(
                environment.asyncStorage,
                ASYNC_STORAGE_METHODS,
                () => new Error('disk I/O error (code 10 SQLITE_IOERR)'),
            ),
            secureStore: wrapStorage(
                environment.secureStore,
                SECURE_STORE_METHODS,
                () => new StorageError('secure_store_failed', 'injected secure store failure'),
            ),
            transport: {
                ...transport,
                connect: (bleId, options) => callUnlessKilled(() => openConnection(bleId, options)),
                onStateChange(listener) {
                    const unsubscribe = transport.onStateChange(listener);
                    killHandlers.push(unsubscribe);
                    return unsubscribe;
                },
            },
        },

        /** Makes the next `callCount` reads and writes fail, in AsyncStorage and the secure store alike. */
        failStorageCalls(callCount) {
            failingStorageCallCount = callCount;
        },

        kill() {
            state.isKilled = true;
            killHandlers.forEach((handleKill) => handleKill());
        },
    };
}
