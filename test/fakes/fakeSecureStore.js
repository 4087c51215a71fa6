/** In-memory services/platform/secureStore.js. `entries` holds the stored texts by key. */
export function createFakeSecureStore() {
    const entries = new Map();
    return {
        entries,
        getItem: async (key) => entries.get(key) ?? null,
        async setItem(key, text) {
            entries.set(key, text);
        },
        async deleteItem(key) {
            entries.delete(key);
        },
    };
}
