// AsyncStorage shares localStorage in a browser.
const KEY_PREFIX = 'secure-store/';

/** Stand-in for services/platform/secureStore.js. It does not encrypt. */
export const browserSecureStore = {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, text) => localStorage.setItem(KEY_PREFIX + key, text),
    deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
