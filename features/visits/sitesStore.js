import { createStoreHook } from '../../hooks/useStores';
import { createSelectorStore } from '../../utils/store';

export const useSitesStore = createStoreHook('sites');

export function createSitesStore({ connection, deviceHistory }) {
    return createSelectorStore(() => ({
        /** Disconnects the device, then removes its key and history entry. Rejects during an operation on it. */
        async forgetSite(serial) {
            const { device, assertNoActiveOperation, resetConnection } = connection.getState();
            if (device?.serial === serial) {
                assertNoActiveOperation();
                resetConnection();
            }
            await deviceHistory.getState().forgetDevice(serial);
        },
    }));
}
