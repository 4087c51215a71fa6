import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useVisitsStore } from './visitsStore';

/** Publishes the latest reading when the screen comes into view, so that it agrees with what Live last showed. */
export function useFlushOnFocus() {
    const flushVisits = useVisitsStore((state) => state.flushVisits);

    useFocusEffect(
        useCallback(() => {
            flushVisits();
        }, [flushVisits]),
    );
}
