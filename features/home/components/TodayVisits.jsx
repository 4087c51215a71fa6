import { useRouter } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/layout';
import { useNowMs } from '../../../hooks/useNowMs';
import { useConnectionStore } from '../../connection/connectionStore';
import { getSiteTitle } from '../../connection/deviceHistoryStore';
import ReportButton from '../../visits/components/ReportButton';
import { useUserVisitsByDay } from '../../visits/useUserVisitsByDay';
import { getLocalDay } from '../../visits/visit';
import { describeAttentionCount } from '../../visits/visitText';

function DaySummary({ day, visits }) {
    const { t } = useTranslation();
    const router = useRouter();
    const currentSerial = useConnectionStore((state) => state.device?.serial);
    const currentVisit = visits.find(({ deviceSerial }) => deviceSerial === currentSerial);

    return (
        <ListGroup>
            <ListRow
                icon={ClipboardList}
                title={t('visits.visitCount', { count: visits.length })}
                subtitle={describeAttentionCount(visits, t)}
                onPress={() => router.navigate(`/days/${day}`)}
            />
            {currentVisit && (
                <ListRow
                    icon={PencilLine}
                    title={currentVisit.note === '' ? t('visits.note.add') : t('visits.note.edit')}
                    subtitle={getSiteTitle(currentVisit)}
                    onPress={() => router.navigate(`/visits/${currentVisit.id}`)}
                />
            )}
            <ReportButton
                day={day}
                label={t('report.shareDay')}
                variant="secondary"
                size="medium"
                style={styles.button}
            />
        </ListGroup>
    );
}

/** Renders nothing until the signed-in user has made a first visit. */
export default function TodayVisits() {
    const { t } = useTranslation();
    const router = useRouter();
    const today = getLocalDay(useNowMs());
    const visitsByDay = useUserVisitsByDay();

    if (visitsByDay.size === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader
                title={t('visits.today.title')}
                actionLabel={t('visits.today.allDays')}
                onActionPress={() => router.navigate('/days')}
            />
            {visitsByDay.has(today) ? (
                <DaySummary day={today} visits={visitsByDay.get(today)} />
            ) : (
                <ListGroup>
                    <ListRow
                        accessible
                        icon={ClipboardList}
                        title={t('visits.today.emptyTitle')}
                        subtitle={t('visits.recordingHint')}
                    />
                </ListGroup>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: { marginVertical: SPACING.gap },
});
