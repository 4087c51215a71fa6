import { useTranslation } from 'react-i18next';

import { useConnectionStore } from './connectionStore';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptic } from '../../hooks/useHaptic';

const HAPTICS_BY_STATE = { connected: 'success', reconnecting: 'warning', failed: 'failure' };

/** Announces each connection change. Call it once for the app: every mounted screen has its own banner. */
export function useConnectionFeedback() {
    const { t } = useTranslation();
    const connectionState = useConnectionStore(({ state }) => state);
    const hasDevice = useConnectionStore(({ device }) => device !== null);

    useAnnouncement(hasDevice && t(`connection.states.${connectionState}`));
    useHaptic(HAPTICS_BY_STATE[connectionState]);
}
