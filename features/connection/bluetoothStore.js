import { createStoreHook } from '../../hooks/useStores';
import { createSelectorStore } from '../../utils/store';

export const useBluetoothStore = createStoreHook('bluetooth');

export function createBluetoothStore({ transport, showError }) {
    let latestRefreshId = 0;

    return createSelectorStore((set, get) => ({
        /** @type {import('../../services/ble/transport').BluetoothState | null} Null until the first result. */
        state: null,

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
}
