import { StorageError } from './keyValueStorage';

const FORMAT_VERSION_KEY = 'formatVersion';

/** The function at index n upgrades format version n + 1. Each must be safe to run again after an interruption. */
const MIGRATIONS = [];

/** Upgrades stored data to the current format version. Refuses data that a newer app version wrote. */
export async function migrateStorage(storage, migrations = MIGRATIONS) {
    const currentVersion = migrations.length + 1;
    const storedVersion = await storage.readJson(FORMAT_VERSION_KEY);
    if (storedVersion === null) {
        await storage.writeJson(FORMAT_VERSION_KEY, currentVersion);
        return;
    }
    if (storedVersion > currentVersion) {
        throw new StorageError('storage_too_new', `format version ${storedVersion} exceeds ${currentVersion}`);
    }
    for (let version = storedVersion; version < currentVersion; version += 1) {
        await migrations[version - 1](storage);
        await storage.writeJson(FORMAT_VERSION_KEY, version + 1);
    }
}
