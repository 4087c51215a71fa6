import { useMemo } from 'react';

import { groupUserVisitsByDay } from './visit';
import { useVisitsStore } from './visitsStore';
import { useAuthStore } from '../auth/authStore';

/** Returns a map from each local day, newest first, to the signed-in user's visits. */
export function useUserVisitsByDay() {
    const userId = useAuthStore((state) => state.user?.id);
    const visits = useVisitsStore((state) => state.visits);
    return useMemo(() => groupUserVisitsByDay(visits, userId), [visits, userId]);
}
