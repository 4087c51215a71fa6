import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { runNativeOperation } from './runNativeOperation';

// Items never move to another phone, and stay readable when the screen locks during a reconnect.
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The library allows only letters, digits, `.`, `-` and `_` in a key; a serial can hold other characters. */
function escapeKey(key) {
    return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function runStoreOperation(methodName, operation) {
    return runNativeOperation('secure_store_failed', `secure store ${methodName} failed`, operation);
}

/** Short secrets in the iOS keychain or under an Android keystore key. Fails with `secure_store_failed`. */
export const secureStore = {
    /** @type {(key: string) => Promise<?string>} Resolves with `null` for an unknown key. */
    getItem: (key) => runStoreOperation('getItem', () => getItemAsync(escapeKey(key), STORE_OPTIONS)),

    /** @type {(key: string, text: string) => Promise<void>} */
    setItem: (key, text) => runStoreOperation('setItem', () => setItemAsync(escapeKey(key), text, STORE_OPTIONS)),

    /** @type {(key: string) => Promise<void>} */
    deleteItem: (key) => runStoreOperation('deleteItem', () => deleteItemAsync(escapeKey(key), STORE_OPTIONS)),
};
