import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import LiveDashboard from './components/LiveDashboard';
import { useFocusedLiveState } from './useFocusedLiveState';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import { playHaptic } from '../../services/platform/haptics';
import NotConnectedState from '../connection/components/NotConnectedState';
import TabScreen from '../connection/components/TabScreen';
import { useConnectionStore } from '../connection/connectionStore';
import { getDeviceTitle } from '../connection/deviceHistoryStore';
import { useFormatters } from '../preferences/useFormatters';

// Reconnect cannot resolve these failures, and `NotConnectedState` offers the actions that can.
const PAIRING_ERROR_CODES = ['authentication_failed', 'bond_lost'];

const AGE_UNITS_S = [86_400, 3600, 60, 1];

/** The latest values stay on screen after a link loss, but not after the user's Disconnect. */
function selectCanShowValues({ state, error }) {
    return ['connected', 'reconnecting', 'failed'].includes(state) && !PAIRING_ERROR_CODES.includes(error?.code);
}

/** Returns `ageMs` in seconds, rounded down to its largest unit and at least 1. */
function roundAgeS(ageMs) {
    const ageS = Math.max(ageMs / 1000, 1);
    const unitS = AGE_UNITS_S.find((lengthS) => lengthS <= ageS);
    return Math.floor(ageS / unitS) * unitS;
}

function PauseButton({ isPaused, setPaused }) {
    const { t } = useTranslation();

    function togglePause() {
        playHaptic('selection');
        setPaused(!isPaused);
    }

    return (
        <IconButton
            icon={isPaused ? Play : Pause}
            label={isPaused ? t('live.resume') : t('live.pause')}
            onPress={togglePause}
        />
    );
}

export default function LiveScreen() {
    const { t } = useTranslation();
    const { formatDuration } = useFormatters();
    const device = useConnectionStore((state) => state.device);
    const isConnected = useConnectionStore((state) => state.client !== null);
    const canShowValues = useConnectionStore(selectCanShowValues);
    const liveState = useFocusedLiveState(canShowValues);
    const { reading, isStale, ageMs, isPaused, setPaused } = liveState;

    if (!isConnected && !(canShowValues && reading)) {
        return (
            <TabScreen header={<ScreenHeader overline={t('live.overline.noDevice')} title={t('common.tabs.live')} />}>
                <ScrollContent>
                    <NotConnectedState message={t('live.notConnectedMessage')} />
                </ScrollContent>
            </TabScreen>
        );
    }

    const ageText = reading && isStale ? formatDuration(roundAgeS(ageMs)) : null;
    const currentOverline = reading ? t('live.overline.live') : t('live.overline.noReading');
    const header = (
        <ScreenHeader
            overline={ageText ? t('live.overline.stale', { age: ageText }) : currentOverline}
            overlineTone={ageText ? 'warning' : 'textSecondary'}
            title={getDeviceTitle(device)}
            action={isConnected && <PauseButton isPaused={isPaused} setPaused={setPaused} />}
        />
    );
    return (
        <TabScreen header={header}>
            <LiveDashboard key={device.serial} liveState={liveState} ageText={ageText} />
        </TabScreen>
    );
}
