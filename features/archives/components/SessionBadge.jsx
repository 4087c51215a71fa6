import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import { useFormatters } from '../../preferences/useFormatters';
import { calculateProtectedPercent } from '../../protection/assessment';
import { useCriteria } from '../../protection/criteriaStore';
import { STATUS_APPEARANCE } from '../../protection/statusAppearance';
import { isSessionComplete } from '../archiveSession';
import { useDownloadStore } from '../downloadStore';
import { countRecordsByStatus } from '../offHistogram';
import { formatShare } from '../sessionText';

const STATUSES_WORST_FIRST = ['underProtected', 'overProtected', 'protected'];

/** The protected share of a complete session, in the colour of its worst record; otherwise why it has none. */
export default function SessionBadge({ session }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const criteria = useCriteria();
    const isDownloading = useDownloadStore((state) => state.progress?.sessionId === session.id);
    const isPaused = useDownloadStore((state) => state.progress?.phase === 'reconnecting');

    if (isDownloading && isPaused) {
        return <Badge icon={CirclePause} tone="warning" label={t('archives.download.paused')} />;
    }
    if (isDownloading) {
        return <Badge icon={Download} tone="seriesOff" label={t('archives.download.downloading')} />;
    }
    if (!isSessionComplete(session)) {
        return <Badge icon={CirclePause} tone="warning" label={t('archives.card.incomplete')} />;
    }
    const recordCounts = countRecordsByStatus(session.offHistogram, criteria);
    const protectedPercent = calculateProtectedPercent(recordCounts);
    if (protectedPercent === null) {
        return <Badge {...STATUS_APPEARANCE.notMeasured} label={t('protection.status.notMeasured')} />;
    }
    const worstStatus = STATUSES_WORST_FIRST.find((status) => recordCounts[status] > 0);
    const percent = formatShare(protectedPercent, formatters);
    return <Badge {...STATUS_APPEARANCE[worstStatus]} label={t('archives.card.protectedShare', { percent })} />;
}
