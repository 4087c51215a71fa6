import { useEffect } from 'react';

import { playHaptic } from '../services/platform/haptics';

/** Plays `feedbackType` each time it changes to a value other than null or undefined. */
export function useHaptic(feedbackType) {
    useEffect(() => {
        if (feedbackType) {
            playHaptic(feedbackType);
        }
    }, [feedbackType]);
}
