import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** @returns {ReturnType<import('../../utils/formatters').createFormatters>} */
export function useFormatters() {
    return useContext(FormattersContext);
}
