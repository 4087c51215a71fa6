import { createContext } from 'react';

// `RecordColumns` must not be passed as props. React's development build lists every element of a changed prop for its
// performance track, which takes seconds with 100,000 records.

/** All records of the open session. */
export const AllColumnsContext = createContext(null);

/** The records within the date filter. */
export const FilteredColumnsContext = createContext(null);
