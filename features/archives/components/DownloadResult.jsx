import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Eraser from 'lucide-react-native/icons/eraser';
import Inbox from 'lucide-react-native/icons/inbox';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import DownloadHeading from './DownloadHeading';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHaptic } from '../../../hooks/useHaptic';
import { useFormatters } from '../../preferences/useFormatters';
import { getCountValues } from '../sessionText';

function describeResult({ outcome, newCount, isArchiveEmpty }, t, formatters) {
    const countValues = getCountValues(newCount, formatters);
    if (outcome !== 'complete') {
        const title = outcome === 'cancelled' ? t('archives.download.cancelled') : t('archives.download.failed');
        return { icon: CirclePause, tone: 'warning', title, message: t('archives.download.partlySaved', countValues) };
    }
    if (newCount > 0) {
        const title = t('archives.download.newRecords', countValues);
        return { icon: CircleCheck, tone: 'success', title, message: t('archives.download.saved') };
    }
    if (isArchiveEmpty) {
        const title = t('archives.download.deviceEmpty');
        return { icon: Inbox, title, message: t('archives.download.deviceEmptyMessage') };
    }
    const title = t('archives.download.upToDate');
    return { icon: CircleCheck, tone: 'success', title, message: t('archives.download.upToDateMessage') };
}

export default function DownloadResult({ result }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const heading = describeResult(result, t, formatters);
    const missedTitle =
        result.missedCount > 0 && t('archives.download.missed', getCountValues(result.missedCount, formatters));
    useAnnouncement(!result.error && [heading.title, missedTitle].filter(Boolean).join('. '));
    useHaptic(result.outcome === 'complete' ? 'success' : null);

    return (
        <>
            <DownloadHeading {...heading} />
            {result.error && <ErrorNotice error={result.error} />}
            {missedTitle && (
                <Notice
                    icon={TriangleAlert}
                    tone="warning"
                    title={missedTitle}
                    message={t('archives.download.missedMessage')}
                />
            )}
            {result.wasArchiveErased && (
                <Notice
                    icon={Eraser}
                    tone="warning"
                    title={t('archives.download.erased')}
                    message={t('archives.download.erasedMessage')}
                />
            )}
        </>
    );
}
