import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useLifecycleStore } from './useStores';

/** Returns the current Unix time in milliseconds, refreshed every `intervalMs` while the screen is visible. */
export function useNowMs(intervalMs = 60_000) {
    const isActive = useLifecycleStore((state) => state.isActive);
    const [nowMs, setNowMs] = useState(Date.now);

    useFocusEffect(
        useCallback(() => {
            if (!isActive) {
                return undefined;
            }
            setNowMs(Date.now());
            const timerId = setInterval(() => setNowMs(Date.now()), intervalMs);
            return () => clearInterval(timerId);
        }, [intervalMs, isActive]),
    );

    return nowMs;
}
