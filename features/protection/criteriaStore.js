import { DEFAULT_CRITERIA } from './assessment';
import { createStoreHook } from '../../hooks/useStores';
import { createSelectorStore } from '../../utils/store';

const CRITERIA_KEY = 'criteria';

export const useCriteriaStore = createStoreHook('criteria');

export function useCriteria() {
    return useCriteriaStore((state) => state.criteria);
}

export function createCriteriaStore({ storage, showError, auth }) {
    return createSelectorStore((set) => ({
        criteria: DEFAULT_CRITERIA,

        async loadStoredData() {
            const criteria = await storage.readJson(CRITERIA_KEY).catch(showError);
            if (criteria) {
                set({ criteria });
            }
        },

        /** Rejects, and keeps the current criteria, when the role may not edit them or they cannot be stored. */
        async saveCriteria(criteria) {
            auth.getState().assertPermission('editCriteria');
            await storage.writeJson(CRITERIA_KEY, criteria);
            set({ criteria });
        },
    }));
}
