import { useIsFocused } from 'expo-router';
import { useContext, useEffect, useSyncExternalStore } from 'react';

import { StoresContext, useLifecycleStore } from '../../hooks/useStores';

const AGE_REFRESH_INTERVAL_MS = 1000;

const skipSubscription = () => () => {};

/**
 * Returns the live store's state. Only while the screen is focused and `isEnabled` does it re-render for a change,
 * and advance the age of a stale reading.
 */
export function useFocusedLiveState(isEnabled) {
    const { subscribe, getState } = useContext(StoresContext).live;
    const isSubscribed = useIsFocused() && isEnabled;
    const isActive = useLifecycleStore((state) => state.isActive);
    const liveState = useSyncExternalStore(isSubscribed ? subscribe : skipSubscription, getState);
    const { reading, isStale, refreshTime } = liveState;
    const isAgeVisible = isSubscribed && isActive && isStale && reading !== null;

    useEffect(() => {
        if (!isAgeVisible) {
            return undefined;
        }
        refreshTime();
        const timerId = setInterval(refreshTime, AGE_REFRESH_INTERVAL_MS);
        return () => clearInterval(timerId);
    }, [isAgeVisible, refreshTime]);

    return liveState;
}
