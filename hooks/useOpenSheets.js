import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenSheetStore = create(() => ({ sheetCount: 0 }));

function changeSheetCount(change) {
    useOpenSheetStore.setState(({ sheetCount }) => ({ sheetCount: sheetCount + change }));
}

/** Makes `useIsAnySheetOpen` return true while `isOpen`. */
export function useSheetRegistration(isOpen) {
    useEffect(() => {
        if (!isOpen) {
            return undefined;
        }
        changeSheetCount(1);
        return () => changeSheetCount(-1);
    }, [isOpen]);
}

export function useIsAnySheetOpen() {
    return useOpenSheetStore(({ sheetCount }) => sheetCount > 0);
}
