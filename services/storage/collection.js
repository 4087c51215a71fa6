/** Stores JSON items under `<name>/<id>`. Each has its own key, so an unreadable item affects no other. */
export function createCollection(storage, name) {
    const prefix = `${name}/`;

    return {
        /** Returns the readable items. Unreadable ones stay stored, and the first error goes to `onUnreadable`. */
        async readItems(onUnreadable) {
            const keys = await storage.listKeys(prefix);
            const results = await Promise.allSettled(keys.map((key) => storage.readJson(key)));
            const failure = results.find((result) => result.status === 'rejected');
            if (failure) {
                onUnreadable(failure.reason);
            }
            return results.map((result) => result.value).filter(Boolean);
        },

        writeItem: (id, item) => storage.writeJson(prefix + id, item),
        deleteItem: (id) => storage.deleteKeys([prefix + id]),
        deleteAllItems: async () => storage.deleteKeys(await storage.listKeys(prefix)),
    };
}
