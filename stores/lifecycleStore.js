import { createSelectorStore } from '../utils/store';

/** Written by `startStores`; features only read it. */
export function createLifecycleStore({ appState }) {
    return createSelectorStore(() => ({
        /** @type {'loading' | 'ready' | 'failed'} */
        status: 'loading',
        error: null,
        /** False in the background, and while a system dialog covers the app. */
        isActive: appState.isActive(),
    }));
}
