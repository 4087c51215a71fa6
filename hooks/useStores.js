import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Returns a zustand selector hook for the store that `createStores` registers as `storeName`. */
export function createStoreHook(storeName) {
    return function useNamedStore(selector) {
        return useStore(useContext(StoresContext)[storeName], selector);
    };
}

export const useLifecycleStore = createStoreHook('lifecycle');

export const useToastStore = createStoreHook('toasts');
