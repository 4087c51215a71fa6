import { Platform } from 'react-native';

/** `?panel=on` or `?panel=off` decides. Without either, only browser automation hides the panel. */
export function isPanelEnabled() {
    if (Platform.OS !== 'web') {
        return true;
    }
    const panelParameter = new URLSearchParams(window.location.search).get('panel');
    return panelParameter === 'on' || (panelParameter !== 'off' && !navigator.webdriver);
}
