import { createSimulator } from '../../dev/simulator/createSimulator';
import testLogins from '../../dev/testLogins.json';
import { createSessionRepository } from '../../features/auth/sessionRepository';
import { createApiClient } from '../../services/api/apiClient';
import { createKeyValueStorage } from '../../services/storage/keyValueStorage';
import { createStores } from '../../stores/createStores';
import { startStores } from '../../stores/startStores';
import { waitForState } from '../../utils/store';
import { createFakeAccountsServer } from '../fakes/fakeAccountsServer';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createFakePrinter } from '../fakes/fakePrinter';
import { createFakeSecureStore } from '../fakes/fakeSecureStore';
import { createFakeSystemServices } from '../fakes/fakeSystemServices';
import { noOpCrashReporter } from '../fakes/noOpCrashReporter';

// The benchmarks use this module too, so it depends on neither Jest nor React Native.

/**
 * Creates all that outlives an app restart: the phone's services and storage, the server and the simulated devices.
 * The phone holds a session for `role` unless that is null. `device` is the first simulated device.
 */
export async function createTestEnvironment({ role = 'engineer', languageCode, ...simulatorOptions } = {}) {
    const simulator = createSimulator(simulatorOptions);
    const server = createFakeAccountsServer();
    const environment = {
        ...createFakeSystemServices({ languageCode }),
        simulator,
        server,
        device: simulator.devices[0],
        transport: simulator.transport,
        apiClient: createApiClient({ baseUrl: 'https://accounts.test', adapter: server.adapter }),
        secureStore: createFakeSecureStore(),
        files: createFakeFiles(),
        printer: createFakePrinter(),
        crashReporter: { ...noOpCrashReporter },
    };
    if (role) {
        await storeSession(environment, role);
    }
    return environment;
}

async function storeSession({ apiClient, secureStore, asyncStorage }, role) {
    const { username, password } = testLogins.find((login) => login.role === role);
    const session = await apiClient.createSession({ username, password });
    await createSessionRepository({ secureStore, storage: createKeyValueStorage(asyncStorage) }).writeSession(session);
}

/** Launches the app without its screens. Returns `environment` with each store by name, and `stopStores`. */
export async function launchStores(environment) {
    const { stores } = createStores(environment);
    const stopStores = startStores(stores, environment);
    await waitForState(stores.lifecycle, ({ status }) => status !== 'loading');
    return { ...environment, ...stores, environment, stopStores };
}

/** Starts a connection to a simulated device, as a tap on its row does. Resolves with true once connected. */
export function startConnection({ connection }, { bleId, serial }) {
    return connection.getState().connectToDevice({ bleId, serial, name: null, lastRssi: -60 });
}
