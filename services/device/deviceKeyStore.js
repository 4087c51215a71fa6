import { decodeHex, encodeHex } from '../protocol/bytes';

// A secure store key allows only letters, digits, `.`, `-` and `_`. Escaping `_` too keeps distinct serials distinct.
function getItemKey(serial) {
    const escapeCharacter = (character) => `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
    return `deviceKey.${serial.replace(/[^A-Za-z0-9-]/g, escapeCharacter)}`;
}

/**
 * Keeps each device's key in the phone's secure store.
 *
 * @param {{ getItem: (key: string) => Promise<?string>, setItem: (key: string, text: string) => Promise<void>,
 *     deleteItem: (key: string) => Promise<void> }} secureStore
 */
export function createDeviceKeyStore(secureStore) {
    return {
        /** @returns {Promise<?Uint8Array>} */
        async readKey(serial) {
            const hex = await secureStore.getItem(getItemKey(serial));
            return hex ? decodeHex(hex) : null;
        },
        writeKey: (serial, key) => secureStore.setItem(getItemKey(serial), encodeHex(key)),
        deleteKey: (serial) => secureStore.deleteItem(getItemKey(serial)),
    };
}
