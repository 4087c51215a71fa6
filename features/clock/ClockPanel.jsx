import { useTranslation } from 'react-i18next';

import ClockHints from './components/ClockHints';
import ClockTiles from './components/ClockTiles';
import DriftCard from './components/DriftCard';
import SetClockAction from './components/SetClockAction';
import { useClockStore } from './clockStore';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import ScrollContent from '../../components/ScrollContent';
import NotConnectedState from '../connection/components/NotConnectedState';
import { useConnectionStore } from '../connection/connectionStore';

function ClockContent() {
    const { t } = useTranslation();
    const isConnected = useConnectionStore((state) => state.client !== null);
    const { measurement, readError, refreshClock } = useClockStore();

    if (!isConnected) {
        return <NotConnectedState message={t('clock.notConnected')} />;
    }
    if (readError) {
        return <ErrorState error={readError} onRetry={refreshClock} />;
    }
    if (!measurement) {
        return <EmptyState isBusy title={t('clock.reading')} message={t('connection.waitingMessage')} />;
    }
    return (
        <>
            <DriftCard driftS={measurement.driftS} />
            <ClockTiles measurement={measurement} />
            <SetClockAction />
            <ClockHints measurement={measurement} />
        </>
    );
}

export default function ClockPanel() {
    return (
        <ScrollContent>
            <ClockContent />
        </ScrollContent>
    );
}
