import { createStoreHook } from '../../hooks/useStores';
import { createCollection } from '../../services/storage/collection';
import { createSelectorStore } from '../../utils/store';

/**
 * @typedef {object} Device
 * @property {string} serial
 * @property {string} bleId
 * @property {?string} name The site name; null or empty when the device has none.
 * @property {string} model
 * @property {string} firmwareVersion
 * @property {number} lastSeenAt Unix milliseconds
 * @property {?number} lastRssi
 */

export const useDeviceHistoryStore = createStoreHook('deviceHistory');

export function getDeviceTitle({ name, serial, bleId }) {
    return name || serial || bleId;
}

/** Returns the title of an archive session or a visit, each of which keeps the site name from its own time. */
export function getSiteTitle({ siteName, deviceSerial }) {
    return siteName || deviceSerial;
}

const sortNewestFirst = (devices) => devices.sort((first, second) => second.lastSeenAt - first.lastSeenAt);

export function createDeviceHistoryStore({ storage, keyStore, showError }) {
    const collection = createCollection(storage, 'device');

    return createSelectorStore((set, get) => {
        const getOtherDevices = (serial) => get().devices.filter((device) => device.serial !== serial);

        return {
            /** @type {Device[]} Every device that has been connected, most recent first. */
            devices: [],

            async loadStoredData() {
                set({ devices: sortNewestFirst(await collection.readItems(showError)) });
            },

            async saveDevice(device) {
                set({ devices: sortNewestFirst([device, ...getOtherDevices(device.serial)]) });
                await collection.writeItem(device.serial, device).catch(showError);
            },

            /** Removes the device key and the history entry. Rejects when either stays stored. */
            async forgetDevice(serial) {
                await keyStore.deleteKey(serial);
                await collection.deleteItem(serial);
                set({ devices: getOtherDevices(serial) });
            },

            async clearLocalData() {
                await collection.deleteAllItems();
                set({ devices: [] });
            },
        };
    });
}
