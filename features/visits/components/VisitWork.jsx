import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import FactRow from './FactRow';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import { useArchivesStore } from '../../archives/archivesStore';
import { getCountValues } from '../../archives/sessionText';
import ChangeRow from '../../configuration/components/ChangeRow';
import { useFormatters } from '../../preferences/useFormatters';
import { useOpenSession } from '../useOpenSession';
import { describeClock, describeCriteria } from '../visitText';

function DownloadRow({ range: { sessionId, startIndex, endIndex } }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const openSession = useOpenSession();
    const isStored = useArchivesStore((state) => state.sessions.some(({ id }) => id === sessionId));

    return (
        <ListRow
            accessible
            icon={Archive}
            title={t('visits.visit.downloadCount', getCountValues(endIndex - startIndex, formatters))}
            subtitle={isStored ? t('archives.download.open') : t('visits.visit.archiveDeleted')}
            onPress={isStored ? () => openSession(sessionId) : undefined}
        />
    );
}

/** A visit's details, downloads and changes. */
export default function VisitWork({ visit }) {
    const { t } = useTranslation();
    const context = { t, formatters: useFormatters() };

    return (
        <>
            <SectionHeader title={t('visits.visit.details')} />
            <ListGroup>
                <FactRow label={t('visits.visitedBy')} value={visit.userName} />
                <FactRow label={t('visits.criteria')} value={describeCriteria(visit.criteria, context)} />
                <FactRow label={t('visits.clockAsFound')} value={describeClock(visit, context)} />
                {visit.archiveRanges.length === 0 && <FactRow label={t('visits.downloadedRecords')} value="0" />}
                {visit.archiveRanges.map((range) => (
                    <DownloadRow key={`${range.sessionId}/${range.startIndex}`} range={range} />
                ))}
            </ListGroup>
            {visit.changes.length > 0 && (
                <>
                    <SectionHeader title={t('visits.visit.changes')} />
                    <ListGroup>
                        {visit.changes.map((change) => (
                            <ChangeRow key={change.id} change={change} showAuthor={false} />
                        ))}
                    </ListGroup>
                </>
            )}
        </>
    );
}
