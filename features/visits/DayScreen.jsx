import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import NoContentState from './components/NoContentState';
import ReportButton from './components/ReportButton';
import VisitCard from './components/VisitCard';
import { useUserVisitsByDay } from './useUserVisitsByDay';
import { formatTimeSpan } from './visitText';
import CardList from '../../components/CardList';
import DetailHeader from '../../components/DetailHeader';
import TabScreen from '../connection/components/TabScreen';
import { getSiteTitle } from '../connection/deviceHistoryStore';
import { useFormatters } from '../preferences/useFormatters';

/** The signed-in user's visits of one day, with that day's report. */
export default function DayScreen() {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { day } = useLocalSearchParams();
    const visits = useUserVisitsByDay().get(day);

    if (!visits) {
        return (
            <TabScreen header={<DetailHeader title={t('visits.days.title')} />}>
                <NoContentState title={t('visits.days.emptyDayTitle')} message={t('visits.recordingHint')} />
            </TabScreen>
        );
    }
    return (
        <TabScreen
            header={
                <DetailHeader
                    title={formatters.formatDate(parseISO(day))}
                    subtitle={t('visits.visitCount', { count: visits.length })}
                />
            }
        >
            <CardList
                data={visits}
                keyExtractor={({ id }) => id}
                header={<ReportButton day={day} label={t('report.shareDay')} />}
                renderCard={(visit) => (
                    <VisitCard
                        visit={visit}
                        title={getSiteTitle(visit)}
                        subtitle={`${visit.deviceSerial} · ${formatTimeSpan(visit, formatters)}`}
                    />
                )}
            />
        </TabScreen>
    );
}
