import { createStoreHook } from '../../hooks/useStores';
import { createCollection } from '../../services/storage/collection';
import { createSelectorStore } from '../../utils/store';

export const usePreferencesStore = createStoreHook('preferences');

export function createPreferencesStore({ storage, i18n, showError }) {
    const collection = createCollection(storage, 'preference');

    const store = createSelectorStore((set) => ({
        /** @type {'tr' | 'en'} */
        language: i18n.language,
        /** @type {'mV' | 'V'} */
        potentialUnit: 'mV',
        /** @type {'dark' | 'light' | 'system'} */
        appearance: 'dark',
        /** @type {'semicolon' | 'comma' | null} Null until the user chooses; the format then follows the language. */
        csvFormat: null,

        async loadStoredData() {
            const items = await collection.readItems(showError);
            set(Object.fromEntries(items.map(({ name, value }) => [name, value])));
        },

        async setPreference(name, value) {
            set({ [name]: value });
            await collection.writeItem(name, { name, value }).catch(showError);
        },
    }));

    store.subscribe(
        (state) => state.language,
        (language) => i18n.changeLanguage(language),
    );
    return store;
}
