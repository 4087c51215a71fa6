import { parseISO } from 'date-fns/parseISO';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import NoContentState from './components/NoContentState';
import { useUserVisitsByDay } from './useUserVisitsByDay';
import { describeAttentionCount } from './visitText';
import CardList from '../../components/CardList';
import DetailHeader from '../../components/DetailHeader';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useNowMs } from '../../hooks/useNowMs';
import TabScreen from '../connection/components/TabScreen';
import { useFormatters } from '../preferences/useFormatters';

/** The days on which the signed-in user made visits. */
export default function DaysScreen() {
    const { t } = useTranslation();
    const router = useRouter();
    const { formatRelativeDay } = useFormatters();
    const nowMs = useNowMs();
    const days = [...useUserVisitsByDay()];

    function renderDay([day, visits]) {
        return (
            <ListGroup>
                <ListRow
                    icon={CalendarDays}
                    title={formatRelativeDay(parseISO(day), nowMs)}
                    subtitle={`${t('visits.visitCount', { count: visits.length })}\n${describeAttentionCount(visits, t)}`}
                    onPress={() => router.navigate(`/days/${day}`)}
                />
            </ListGroup>
        );
    }

    return (
        <TabScreen
            header={
                <DetailHeader
                    title={t('visits.days.title')}
                    subtitle={days.length > 0 && t('visits.days.count', { count: days.length })}
                />
            }
        >
            {days.length > 0 ? (
                <CardList data={days} keyExtractor={([day]) => day} renderCard={renderDay} />
            ) : (
                <NoContentState title={t('visits.days.emptyTitle')} message={t('visits.recordingHint')} />
            )}
        </TabScreen>
    );
}
