/** In-memory AsyncStorage. `entries` holds the stored texts by key. */
export function createFakeAsyncStorage() {
    const entries = new Map();
    let remainingWriteCount = Infinity;

    function countWrite() {
        if (remainingWriteCount <= 0) {
            throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        }
        remainingWriteCount -= 1;
    }

    async function removeKeys(keys) {
        countWrite();
        keys.forEach((key) => entries.delete(key));
    }

    return {
        entries,

        /** Makes every write and removal fail from the `writeNumber`th on; 1 is the next one. */
        failWritesFrom(writeNumber) {
            remainingWriteCount = writeNumber - 1;
        },
        restoreWrites() {
            remainingWriteCount = Infinity;
        },

        getItem: async (key) => entries.get(key) ?? null,
        multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
        getAllKeys: async () => [...entries.keys()],
        async setItem(key, text) {
            countWrite();
            entries.set(key, text);
        },
        removeItem: (key) => removeKeys([key]),
        multiRemove: removeKeys,
    };
}
