import { isCancellation } from '../utils/abort';
import { getErrorInfo } from '../utils/errors';
import { createSelectorStore } from '../utils/store';
import { translateError } from '../utils/translateError';

export function createToastStore({ i18n }) {
    return createSelectorStore((set) => ({
        /** @type {{ type: 'info' | 'success' | 'error', title: string, message?: string } | null} */
        toast: null,

        showToast: (toast) => set({ toast }),

        /** Reports a failure that no screen has a state for. A cancellation shows nothing. */
        showError(error) {
            if (!isCancellation(error)) {
                set({ toast: { type: 'error', ...translateError(getErrorInfo(error), i18n.t) } });
            }
        },

        dismissToast: () => set({ toast: null }),
    }));
}
