import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the entry point's adapters and the system services. Components use only those that affect the UI. */
export function useAdapters() {
    return useContext(AdaptersContext);
}
