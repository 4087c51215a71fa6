import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import DownloadHeading from './DownloadHeading';
import { selectIsConnecting, useConnectionStore } from '../../connection/connectionStore';
import { useFormatters } from '../../preferences/useFormatters';
import { findLatestSession, isSessionComplete } from '../archiveSession';
import { useArchivesStore } from '../archivesStore';
import { describeDownloadScope } from '../sessionText';

/** Says what Download would transfer, or why it is unavailable. */
export default function DownloadPrompt({ nowMs }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const connection = useConnectionStore();
    const latestSession = useArchivesStore((state) => findLatestSession(state.sessions, connection.device?.serial));

    function getMessage() {
        if (connection.activeOperation) {
            return t(`connection.operations.${connection.activeOperation}`);
        }
        if (selectIsConnecting(connection)) {
            return t('archives.download.waitingForDevice');
        }
        if (!connection.client) {
            return t('archives.download.notConnected');
        }
        if (latestSession && !isSessionComplete(latestSession)) {
            return t('archives.download.remainingRecords');
        }
        return describeDownloadScope(latestSession?.toTs ?? null, { nowMs, t, formatters });
    }

    return <DownloadHeading icon={Download} title={t('archives.download.title')} message={getMessage()} />;
}
