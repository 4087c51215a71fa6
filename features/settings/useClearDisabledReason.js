import { useTranslation } from 'react-i18next';

import { selectIsClearing } from './localDataStore';
import { useConnectionStore } from '../connection/connectionStore';

/** Returns the text that says why Clear is unavailable, or null when no device operation blocks it. */
export function useClearDisabledReason() {
    const { t } = useTranslation();
    const operation = useConnectionStore((state) => (selectIsClearing(state) ? null : state.activeOperation));

    return operation && t(`connection.operations.${operation}`);
}
