import { evaluateDraft } from './configDraft';
import { NUMERIC_FIELDS } from './configFields';
import { createStoreHook } from '../../hooks/useStores';
import { createSelectorStore } from '../../utils/store';
import { hasPermission } from '../auth/permissions';

const EMPTY_DRAFT = {
    /** The `InputEntry` of each field that was typed in. The site name's has only `text`. */
    entries: {},
    /** The field whose value the device refused in the last write. */
    rejectedField: null,
};

export const useConfigDraftStore = createStoreHook('configDraft');

/** Holds the unwritten edits for the current device. They outlive the form and a link drop. */
export function createConfigDraftStore({ i18n, toasts, auth, connection, deviceConfig }) {
    const store = createSelectorStore((set, get) => {
        function mergeEntries(entries) {
            auth.getState().assertPermission('writeConfig');
            const { rejectedField } = get();
            set({
                entries: { ...get().entries, ...entries },
                rejectedField: rejectedField in entries ? null : rejectedField,
            });
        }

        return {
            ...EMPTY_DRAFT,

            editField: (field, entry) => mergeEntries({ [field]: entry }),

            applyTemplate({ values }) {
                const entries = NUMERIC_FIELDS.map((field) => [
                    field,
                    { text: String(values[field]), potentialUnit: 'mV' },
                ]);
                mergeEntries(Object.fromEntries(entries));
            },

            setRejectedField: (rejectedField) => set({ rejectedField }),

            discardDraft: () => set(EMPTY_DRAFT),
        };
    });

    /** When a device value changes, an entry that equals the old one was no edit, and one that equals the new is done. */
    function dropObsoleteEntries(config, previousConfig) {
        if (!config || !previousConfig) {
            return;
        }
        const { entries } = store.getState();
        const { values } = evaluateDraft(config, entries);
        const isObsolete = (field) =>
            config[field] !== previousConfig[field] && [config[field], previousConfig[field]].includes(values[field]);
        store.setState({
            entries: Object.fromEntries(Object.entries(entries).filter(([field]) => !isObsolete(field))),
        });
    }

    function discardForbiddenDraft() {
        const { config } = deviceConfig.getState();
        const hasEdits = config && evaluateDraft(config, store.getState().entries).editedFields.length > 0;
        if (hasEdits && auth.getState().user) {
            toasts.getState().showToast({
                type: 'info',
                title: i18n.t('configuration.demotion.title'),
                message: i18n.t('configuration.demotion.message'),
            });
        }
        store.getState().discardDraft();
    }

    connection.subscribe((state) => state.device?.serial, store.getState().discardDraft);
    deviceConfig.subscribe((state) => state.config, dropObsoleteEntries);
    auth.subscribe(
        (state) => hasPermission(state.user, 'writeConfig'),
        (canWrite) => !canWrite && discardForbiddenDraft(),
    );
    return store;
}
