import { useEffect } from 'react';

import { useAdapters } from './useAdapters';
import { useLifecycleStore } from './useStores';

/** Applies the `appearance` preference to the views that the system draws, once the stored preference has loaded. */
export function useNativeAppearance(appearance, backgroundColor) {
    const { setColorScheme, setRootViewColor } = useAdapters();
    const isLoaded = useLifecycleStore((state) => state.status !== 'loading');

    useEffect(() => {
        if (isLoaded) {
            setColorScheme(appearance);
            setRootViewColor(backgroundColor);
        }
    }, [appearance, backgroundColor, isLoaded, setColorScheme, setRootViewColor]);
}
