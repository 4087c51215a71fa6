import { useFocusEffect } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radio from 'lucide-react-native/icons/radio';
import { useCallback, useContext, useState } from 'react';

import { StoresContext } from '../../hooks/useStores';
import { calculateStoredByteCount } from '../archives/archivesStore';
import { memoizeByReference } from '../../utils/memoizeByReference';

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

// Items are immutable, and a phone can hold thousands, so each is serialized only once.
const measureJson = memoizeByReference((item) => new TextEncoder().encode(JSON.stringify(item)).length);

/** By store name. `field` is the store's list of items, and `settings.localData.categories` has each title. */
const CATEGORIES = {
    archives: { field: 'sessions', icon: Archive, measureItem: calculateStoredByteCount },
    visits: { field: 'visits', icon: MapPin, measureItem: measureJson },
    changeLog: { field: 'changes', icon: ClipboardList, measureItem: measureJson },
    templates: { field: 'templates', icon: LayoutTemplate, measureItem: measureJson },
    deviceHistory: { field: 'devices', icon: Radio, measureItem: measureJson },
};

function measureUsage(stores) {
    const categories = Object.entries(CATEGORIES).map(([name, { field, icon, measureItem }]) => {
        const items = stores[name].getState()[field];
        return { name, icon, itemCount: items.length, byteCount: sumBy(items, measureItem) };
    });
    const { sessions } = stores.archives.getState();
    return {
        categories,
        byteCount: sumBy(categories, (category) => category.byteCount),
        archiveCount: sessions.length,
        recordCount: sumBy(sessions, (session) => session.recordCount),
    };
}

/** Returns the counts and sizes of the data that Clear deletes. They update only while the screen is visible. */
export function useLocalDataUsage() {
    const stores = useContext(StoresContext);
    const [usage, setUsage] = useState(() => measureUsage(stores));

    useFocusEffect(
        useCallback(() => {
            const updateUsage = () => setUsage(measureUsage(stores));
            const unsubscribers = Object.entries(CATEGORIES).map(([name, { field }]) =>
                stores[name].subscribe((state) => state[field], updateUsage),
            );
            updateUsage();
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
        }, [stores]),
    );

    return usage;
}
