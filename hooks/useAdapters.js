import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the entry point's adapters. Components need only `DatePicker`; the stores use the others. */
export function useAdapters() {
    return useContext(AdaptersContext);
}
