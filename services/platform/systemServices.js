import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState } from 'react-native';

/** `AppState` can be `unknown` at launch, which counts as active. */
function isActiveState(state) {
    return state !== 'background' && state !== 'inactive';
}

/** The operating system services that every entry point uses. An adapter of the same name replaces one. */
export const systemServices = {
    asyncStorage: AsyncStorage,

    appState: {
        isActive: () => isActiveState(AppState.currentState),

        /** Calls `listener(isActive)` on each state change, and returns the unsubscribe function. */
        subscribe(listener) {
            const subscription = AppState.addEventListener('change', (state) => listener(isActiveState(state)));
            return () => subscription.remove();
        },
    },

    /** Keeps the screen on while any tag is active. Best effort: neither method rejects. */
    keepAwake: {
        async activate(tag) {
            await Promise.allSettled([activateKeepAwakeAsync(tag)]);
        },
        async deactivate(tag) {
            await Promise.allSettled([deactivateKeepAwake(tag)]);
        },
    },

    /** Sets the scheme of native dialogs, pickers and the iOS keyboard to `dark`, `light` or `system`. */
    setColorScheme: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

    /** Sets the colour that shows behind screen transitions and the keyboard. Best effort: it never rejects. */
    async setRootViewColor(color) {
        await Promise.allSettled([setBackgroundColorAsync(color)]);
    },

    createUuid: () => randomUUID(),

    // expo-crypto's own `getRandomBytes` falls back to `Math.random` in development builds.
    getRandomBytes: (length) => getRandomValues(new Uint8Array(length)),

    /** Returns the ISO 639 code of the phone's preferred language, such as `tr`. */
    getLanguageCode: () => getLocales()[0].languageCode,
};
