import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserAdapters } from './browser/createBrowserAdapters';
import NativeDatePicker from '../components/NativeDatePicker';
import { createApiClient } from '../services/api/apiClient';
import { files } from '../services/platform/files';
import { printer } from '../services/platform/printer';
import { secureStore } from '../services/platform/secureStore';

const consoleCrashReporter = {
    setDeviceSerial: (serial) => console.debug('Crash report key deviceSerial:', serial),
    recordError: (error) => console.info('Crash report:', error),
};

/** Bluetooth is simulated and the server is real. A phone uses its own files, keychain and date picker. */
export function createDevAdapters(simulator) {
    const isBrowser = Platform.OS === 'web';
    const { hostname } = isBrowser ? window.location : new URL(`http://${Constants.expoConfig.hostUri}`);
    return {
        ...(isBrowser ? createBrowserAdapters() : { secureStore, files, printer, DatePicker: NativeDatePicker }),
        transport: simulator.transport,
        apiClient: createApiClient({ baseUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}` }),
        crashReporter: consoleCrashReporter,
    };
}
