import { createCollection } from './collection';
import { createKeyValueStorage } from './keyValueStorage';
import { migrateStorage } from './migrations';
import { createFakeAsyncStorage } from '../../test/fakes/fakeAsyncStorage';

let asyncStorage;
let storage;

beforeEach(() => {
    asyncStorage = createFakeAsyncStorage();
    storage = createKeyValueStorage(asyncStorage);
});

test('reports a failed write with a stable code', async () => {
    jest.spyOn(asyncStorage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

    await expect(storage.writeJson('key', 1)).rejects.toMatchObject({ code: 'storage_write_failed' });
});

describe('a collection with one unreadable item', () => {
    let collection;

    beforeEach(async () => {
        collection = createCollection(storage, 'device');
        await collection.writeItem('a', { serial: 'a' });
        asyncStorage.entries.set('device/b', '{"serial":');
    });

    test('returns the other items', async () => {
        expect(await collection.readItems(jest.fn())).toEqual([{ serial: 'a' }]);
    });

    test('reports the item and keeps it', async () => {
        const onUnreadable = jest.fn();

        await collection.readItems(onUnreadable);

        expect(onUnreadable).toHaveBeenCalledWith(expect.objectContaining({ code: 'storage_unreadable' }));
        expect(asyncStorage.entries.get('device/b')).toBe('{"serial":');
    });
});

test("deleting a collection keeps the keys that only share its name's prefix", async () => {
    await storage.writeJson('device/a', 1);
    await storage.writeJson('deviceKey/a', 2);

    await createCollection(storage, 'device').deleteAllItems();

    expect([...asyncStorage.entries.keys()]).toEqual(['deviceKey/a']);
});

describe('migrateStorage', () => {
    test('stamps empty storage with the current version and runs no migration', async () => {
        const migration = jest.fn();

        await migrateStorage(storage, [migration]);

        expect(await storage.readJson('formatVersion')).toBe(2);
        expect(migration).not.toHaveBeenCalled();
    });

    test('runs only the migrations after the stored version', async () => {
        const migrations = [jest.fn(), jest.fn()];
        await storage.writeJson('formatVersion', 2);

        await migrateStorage(storage, migrations);

        expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
    });

    test('refuses data from a newer app version', async () => {
        await storage.writeJson('formatVersion', 2);

        await expect(migrateStorage(storage, [])).rejects.toMatchObject({ code: 'storage_too_new' });
    });
});
