import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import NoContentState from './components/NoContentState';
import ReadingsTable from './components/ReadingsTable';
import ReportButton from './components/ReportButton';
import VisitFindings from './components/VisitFindings';
import VisitNote from './components/VisitNote';
import VisitWork from './components/VisitWork';
import { useFlushOnFocus } from './useFlushOnFocus';
import { useVisitsStore } from './visitsStore';
import { formatTimeSpan } from './visitText';
import DetailHeader from '../../components/DetailHeader';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import TabScreen from '../connection/components/TabScreen';
import { getSiteTitle } from '../connection/deviceHistoryStore';
import { useFormatters } from '../preferences/useFormatters';

export default function VisitScreen() {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { visitId } = useLocalSearchParams();
    const visit = useVisitsStore((state) => state.visits.find(({ id }) => id === visitId));
    useFlushOnFocus();

    if (!visit) {
        return (
            <TabScreen header={<DetailHeader title={t('visits.visit.title')} />}>
                <NoContentState title={t('visits.visit.unknownTitle')} message={t('visits.recordingHint')} />
            </TabScreen>
        );
    }
    const subtitle = `${formatters.formatDate(visit.startedAt)} · ${formatTimeSpan(visit, formatters)}`;
    return (
        <TabScreen header={<DetailHeader title={getSiteTitle(visit)} subtitle={subtitle} />}>
            <ScrollContent>
                <VisitFindings visit={visit} />
                <VisitNote visit={visit} />
                <ReportButton visitId={visit.id} label={t('report.shareVisit')} />
                {visit.lastReading && (
                    <>
                        <SectionHeader title={t('visits.visit.readings')} />
                        <ReadingsTable visit={visit} />
                    </>
                )}
                <VisitWork visit={visit} />
            </ScrollContent>
        </TabScreen>
    );
}
