import { createKeyValueStorage } from '../services/storage/keyValueStorage';
import { migrateStorage } from '../services/storage/migrations';
import { getErrorInfo } from '../utils/errors';

const SESSION_CHECK_INTERVAL_MS = 60_000;

/** Refreshes the state that can change while the app is closed or in the background. */
function refreshExternalState({ auth }) {
    auth.getState().refreshSession();
    checkSession(auth);
}

function checkSession(auth) {
    auth.getState().endExpiredSession();
    auth.getState().retryRevocations();
}

/** Migrates storage, then calls `loadStoredData` on each store that has it. Launch never waits for the network. */
export async function loadStores(stores, { asyncStorage, crashReporter }) {
    try {
        await migrateStorage(createKeyValueStorage(asyncStorage));
        await Promise.all(Object.values(stores).map((store) => store.getState().loadStoredData?.()));
    } catch (error) {
        crashReporter.recordError(error);
        stores.lifecycle.setState({ status: 'failed', error: getErrorInfo(error) });
        return;
    }
    stores.lifecycle.setState({ status: 'ready', error: null });
    refreshExternalState(stores);
}

/** Loads the stores and feeds them the system's events. Returns the function that ends all their activity. */
export function startStores(stores, { appState, asyncStorage, crashReporter }) {
    const { lifecycle, auth, bluetooth, connection, scan } = stores;
    const unsubscribeAppState = appState.subscribe((isActive) => {
        lifecycle.setState({ isActive });
        if (isActive) {
            refreshExternalState(stores);
        }
    });
    const stopBluetoothMonitoring = bluetooth.getState().startMonitoring();
    const sessionTimerId = setInterval(() => checkSession(auth), SESSION_CHECK_INTERVAL_MS);
    loadStores(stores, { asyncStorage, crashReporter });

    return function stopStores() {
        unsubscribeAppState();
        stopBluetoothMonitoring();
        clearInterval(sessionTimerId);
        scan.getState().resetScan();
        connection.getState().resetConnection();
    };
}
