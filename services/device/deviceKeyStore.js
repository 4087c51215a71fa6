import { decodeHex, encodeHex } from '../protocol/bytes';

const getItemKey = (serial) => `deviceKey.${serial}`;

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
