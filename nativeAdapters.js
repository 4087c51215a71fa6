import NativeDatePicker from './components/NativeDatePicker';
import { createApiClient } from './services/api/apiClient';
import { createBlePlxTransport } from './services/ble/blePlxTransport';
import { getApiUrl } from './services/platform/buildConfig';
import { createCrashReporter } from './services/platform/crashReporter';
import { files } from './services/platform/files';
import { printer } from './services/platform/printer';
import { secureStore } from './services/platform/secureStore';

/** The production entry's adapters. The dev entry and the tests pass stand-ins with the same interfaces. */
export function createNativeAdapters() {
    return {
        // First, so that its handlers see an error in the other adapters.
        crashReporter: createCrashReporter(),
        transport: createBlePlxTransport(),
        apiClient: createApiClient({ baseUrl: getApiUrl() }),
        secureStore,
        files,
        printer,
        DatePicker: NativeDatePicker,
    };
}
