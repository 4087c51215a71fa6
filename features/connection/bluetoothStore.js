import { createStoreHook } from '../../hooks/useStores';
import { createSelectorStore } from '../../utils/store';

export const useBluetoothStore = createStoreHook('bluetooth');

export function createBluetoothStore({ transport, showError, lifecycle, auth }) {
    let latestRefreshId = 0;

    const store = createSelectorStore((set, get) => ({
        /** @type {import('../../services/ble/transport').BluetoothState | null} Null until the first result. */
        state: null,

        /**
         * Keeps `state` current while a user is signed in, and returns the function that stops that. iOS shows its
         * permission prompt at the transport's first use, which therefore must not be on Sign-in.
         */
        startMonitoring() {
            let stopListening = null;
            const unsubscribeAuth = auth.subscribe(
                ({ user }) => user !== null,
                (isSignedIn) => {
                    stopListening?.();
                    stopListening = isSignedIn ? startListening() : null;
                },
                { fireImmediately: true },
            );
            return () => {
                unsubscribeAuth();
                stopListening?.();
            };
        },

        async refreshState() {
            latestRefreshId += 1;
            const refreshId = latestRefreshId;
            const state = await transport.getState();
            if (refreshId === latestRefreshId) {
                set({ state });
            }
            return state;
        },

        /** Prompts for missing permissions, then resolves with the Bluetooth state. */
        async requestAccess() {
            await transport.requestPermissions().catch(showError);
            return get().refreshState();
        },

        openSettings: (state) => transport.openSettings(state).catch(showError),
    }));

    function startListening() {
        const { refreshState } = store.getState();
        const unsubscribers = [
            transport.onStateChange(refreshState),
            lifecycle.subscribe(
                ({ isActive }) => isActive,
                (isActive) => isActive && refreshState(),
            ),
        ];
        refreshState();
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }

    return store;
}
