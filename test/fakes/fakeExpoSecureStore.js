// For `jest.mock('expo-secure-store', …)`. Each function calls through, so the library validates its arguments.
const library = jest.requireActual('expo-secure-store');

/** The stored texts by key. */
export const keychainEntries = new Map();

export const { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } = library;

export const getItemAsync = jest.fn(async (key, options) => {
    await library.getItemAsync(key, options);
    return keychainEntries.get(key) ?? null;
});

export const setItemAsync = jest.fn(async (key, text, options) => {
    await library.setItemAsync(key, text, options);
    keychainEntries.set(key, text);
});

export const deleteItemAsync = jest.fn(async (key, options) => {
    await library.deleteItemAsync(key, options);
    keychainEntries.delete(key);
});
