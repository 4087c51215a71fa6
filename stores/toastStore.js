import { isCancellation } from '../utils/abort';
import { getErrorInfo } from '../utils/errors';
import { createSelectorStore } from '../utils/store';
import { translateError } from '../utils/translateError';

/**
 * @typedef {object} Toast
 * @property {'info' | 'success' | 'error' | 'hazard'} type
 * @property {string} title
 * @property {string} [message]
 * @property {boolean} [isLiveAlert] Marks an alarm or a shock hazard. Opening Live, which shows it too, dismisses it.
 */

export function createToastStore({ i18n }) {
    return createSelectorStore((set) => ({
        /** @type {?Toast} */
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
