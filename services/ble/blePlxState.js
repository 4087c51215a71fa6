import { AppState, Linking, Platform } from 'react-native';
import { State } from 'react-native-ble-plx';

import { hasAndroidPermissions, requestAndroidPermissions } from './androidPermissions';

const STABLE_STATE_TIMEOUT_MS = 3000;
const TRANSIENT_ADAPTER_STATES = [State.Unknown, State.Resetting];

const STATE_BY_ADAPTER_STATE = {
    [State.PoweredOn]: 'on',
    [State.PoweredOff]: 'bluetooth_off',
    [State.Resetting]: 'bluetooth_off',
    [State.Unsupported]: 'bluetooth_unsupported',
    [State.Unauthorized]: 'permission_denied',
    // iOS stays in this state until the user answers its permission prompt.
    [State.Unknown]: 'permission_denied',
};

const ANDROID_SETTINGS_ACTIONS = {
    bluetooth_off: 'android.settings.BLUETOOTH_SETTINGS',
    location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Resolves with the first stable adapter state, or with the latest transient one at the timeout. */
function readAdapterState(manager) {
    return new Promise((resolve) => {
        let latestState = State.Unknown;
        const timerId = setTimeout(finishReading, STABLE_STATE_TIMEOUT_MS);
        const subscription = manager.onStateChange((adapterState) => {
            latestState = adapterState;
            if (!TRANSIENT_ADAPTER_STATES.includes(adapterState)) {
                finishReading();
            }
        }, true);

        function finishReading() {
            clearTimeout(timerId);
            subscription.remove();
            resolve(latestState);
        }
    });
}

/** iOS can open only the app's own settings. */
export async function openSettings(state) {
    const action = Platform.OS === 'android' ? ANDROID_SETTINGS_ACTIONS[state] : undefined;
    await (action ? Linking.sendIntent(action) : Linking.openSettings());
}

/** Combines the adapter state, permissions and location services into the transport's `BluetoothState`. */
export function createStateMonitor(getManager) {
    const listeners = new Set();
    let isLocationOff = false;

    function notifyListeners() {
        listeners.forEach((listener) => listener());
    }

    /** Returns the state without regard to location services, which only a scan needs. */
    async function getRadioState() {
        const state = STATE_BY_ADAPTER_STATE[await readAdapterState(getManager())];
        // Android's adapter state does not reflect permissions.
        if (Platform.OS === 'android' && state !== 'bluetooth_unsupported' && !(await hasAndroidPermissions())) {
            return 'permission_denied';
        }
        return state;
    }

    async function getState() {
        const state = await getRadioState();
        return state === 'on' && isLocationOff ? 'location_off' : state;
    }

    function onStateChange(listener) {
        listeners.add(listener);
        const subscriptions = [
            getManager().onStateChange(() => listener()),
            // A permission can change in the background without any event.
            AppState.addEventListener('change', (appState) => appState === 'active' && listener()),
        ];
        return () => {
            listeners.delete(listener);
            subscriptions.forEach((subscription) => subscription.remove());
        };
    }

    async function requestPermissions() {
        // iOS prompts by itself when the manager is created.
        await (Platform.OS === 'android' ? requestAndroidPermissions() : readAdapterState(getManager()));
        notifyListeners();
    }

    /**
     * Only a failed scan shows that location services are off. That holds until the app regains focus, as it does
     * after the settings app or the quick settings panel.
     */
    function markLocationOff() {
        isLocationOff = true;
        const subscription = AppState.addEventListener('focus', () => {
            subscription.remove();
            isLocationOff = false;
            notifyListeners();
        });
        notifyListeners();
    }

    return { getRadioState, getState, onStateChange, requestPermissions, markLocationOff };
}
