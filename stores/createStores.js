import { createLifecycleStore } from './lifecycleStore';
import { createToastStore } from './toastStore';
import { createArchivesStore } from '../features/archives/archivesStore';
import { createDownloadStore } from '../features/archives/downloadStore';
import { createCsvExportStore } from '../features/archives/session/csvExportStore';
import { createAuthStore } from '../features/auth/authStore';
import { createClockStore } from '../features/clock/clockStore';
import { createChangeLogStore } from '../features/configuration/changeLogStore';
import { createConfigDraftStore } from '../features/configuration/configDraftStore';
import { createConfigWriteStore } from '../features/configuration/configWriteStore';
import { createDeviceConfigStore } from '../features/configuration/deviceConfigStore';
import { createTemplatesStore } from '../features/configuration/templatesStore';
import { createBluetoothStore } from '../features/connection/bluetoothStore';
import { createConnectionStore } from '../features/connection/connectionStore';
import { createDeviceHistoryStore } from '../features/connection/deviceHistoryStore';
import { selectIsChangingDevice } from '../features/connection/operationSlice';
import { createScanStore } from '../features/connection/scanStore';
import { createFirmwareStore } from '../features/firmware/firmwareStore';
import { createLiveStore } from '../features/live/liveStore';
import { createPreferencesStore } from '../features/preferences/preferencesStore';
import { createCriteriaStore } from '../features/protection/criteriaStore';
import { createLocalDataStore } from '../features/settings/localDataStore';
import { createReportStore } from '../features/visits/report/reportStore';
import { createSitesStore } from '../features/visits/sitesStore';
import { createVisitsStore } from '../features/visits/visitsStore';
import { createI18n } from '../locales/createI18n';
import { createDeviceKeyStore } from '../services/device/deviceKeyStore';
import { createKeyValueStorage } from '../services/storage/keyValueStorage';
import { waitForState } from '../utils/store';

// Each factory receives the services and the stores on earlier lines, by name.
const STORE_FACTORIES = {
    lifecycle: createLifecycleStore,
    toasts: createToastStore,
    preferences: createPreferencesStore,
    auth: createAuthStore,
    bluetooth: createBluetoothStore,
    deviceHistory: createDeviceHistoryStore,
    connection: createConnectionStore,
    scan: createScanStore,
    criteria: createCriteriaStore,
    deviceConfig: createDeviceConfigStore,
    changeLog: createChangeLogStore,
    templates: createTemplatesStore,
    configDraft: createConfigDraftStore,
    configWrite: createConfigWriteStore,
    live: createLiveStore,
    archives: createArchivesStore,
    download: createDownloadStore,
    csvExport: createCsvExportStore,
    clock: createClockStore,
    firmware: createFirmwareStore,
    visits: createVisitsStore,
    sites: createSitesStore,
    report: createReportStore,
    localData: createLocalDataStore,
};

/** Creates every store from the entry point's adapters and the system services. `startStores` then loads them. */
export function createStores(dependencies) {
    const stores = {};
    const services = {
        ...dependencies,
        i18n: createI18n(dependencies.getLanguageCode()),
        storage: createKeyValueStorage(dependencies.asyncStorage),
        keyStore: createDeviceKeyStore(dependencies.secureStore),
        showError: (error) => stores.toasts.getState().showError(error),
        waitUntilInterruptible: () => waitForState(stores.connection, (state) => !selectIsChangingDevice(state)),
    };
    for (const [name, createStore] of Object.entries(STORE_FACTORIES)) {
        stores[name] = createStore({ ...services, ...stores });
    }
    disconnectOnSignOut(stores);
    return { stores, i18n: services.i18n };
}

/** The features drop their in-memory device state when the connection's device changes, so this clears it all. */
function disconnectOnSignOut({ auth, connection, scan }) {
    auth.subscribe(
        (state) => state.user === null,
        (isSignedOut) => {
            if (isSignedOut) {
                scan.getState().resetScan();
                connection.getState().resetConnection();
            }
        },
    );
}
