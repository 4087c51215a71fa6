import { evaluateDraft } from './configDraft';
import { NUMERIC_FIELDS } from './configFields';
import { createStoreHook } from '../../hooks/useStores';
import { createSelectorStore } from '../../utils/store';
import { hasPermission } from '../auth/permissions';

const EMPTY_DRAFT = {
    /** The `InputEntry` of each filled-in field. The site name's has only `text`; a template's has `isFromTemplate`. */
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
                    { text: String(values[field]), potentialUnit: 'mV', isFromTemplate: true },
                ]);
                mergeEntries(Object.fromEntries(entries));
            },

            /** Keeps only the entries that the device does not hold after a write. */
            finishWrite(rejectedField) {
                const { editedFields } = evaluateDraft(deviceConfig.getState().config, get().entries);
                const entries = Object.fromEntries(editedFields.map((field) => [field, get().entries[field]]));
                set({ entries, rejectedField });
            },

            discardDraft: () => set(EMPTY_DRAFT),
        };
    });

    /**
     * When a device value changes, drops the entry that equals the new value, and the typed entry that equals the old
     * one, which was no edit. A template's value is requested whatever the device held.
     */
    function dropObsoleteEntries(config, previousConfig) {
        if (!config || !previousConfig) {
            return;
        }
        const { entries } = store.getState();
        const { values } = evaluateDraft(config, entries);
        const wasNoEdit = (field) => values[field] === previousConfig[field] && !entries[field].isFromTemplate;
        const isObsolete = (field) =>
            config[field] !== previousConfig[field] && (values[field] === config[field] || wasNoEdit(field));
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
