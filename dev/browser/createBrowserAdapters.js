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
        // react-native-web has no `Appearance.setColorScheme`, and a page cannot theme the browser's dialogs.
        setColorScheme() {},
    };
}
