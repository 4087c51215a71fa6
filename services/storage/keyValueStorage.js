import { AppError } from '../../utils/errors';

export class StorageError extends AppError {
    name = 'StorageError';
}

async function runRead(description, read) {
    try {
        return await read();
    } catch (cause) {
        throw new StorageError('storage_unreadable', `cannot read ${description}`, { cause });
    }
}

async function runWrite(description, write) {
    try {
        await write();
    } catch (cause) {
        throw new StorageError('storage_write_failed', `cannot write ${description}`, { cause });
    }
}

/** Wraps AsyncStorage so that each failure is a `StorageError`. Reading a missing key gives null. */
export function createKeyValueStorage(asyncStorage) {
    return {
        readText: (key) => runRead(key, () => asyncStorage.getItem(key)),
        readJson: (key) => runRead(key, async () => JSON.parse(await asyncStorage.getItem(key))),
        writeText: (key, text) => runWrite(key, () => asyncStorage.setItem(key, text)),
        writeJson: (key, value) => runWrite(key, () => asyncStorage.setItem(key, JSON.stringify(value))),

        async listKeys(prefix) {
            const keys = await runRead('the key list', () => asyncStorage.getAllKeys());
            return keys.filter((key) => key.startsWith(prefix));
        },

        async deleteKeys(keys) {
            // AsyncStorage rejects an empty key list on Android.
            if (keys.length > 0) {
                await runWrite(`the removal of ${keys.length} keys`, () => asyncStorage.multiRemove(keys));
            }
        },
    };
}
