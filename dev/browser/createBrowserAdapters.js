import BrowserDatePicker from './BrowserDatePicker';
import { browserFiles, browserPrinter } from './browserFiles';
import { browserSecureStore } from './browserSecureStore';

/** Returns the stand-ins for adapters that need a phone. Importing this module touches no browser API. */
export function createBrowserAdapters() {
    return {
        secureStore: browserSecureStore,
        files: browserFiles,
        printer: browserPrinter,
        DatePicker: BrowserDatePicker,
    };
}
