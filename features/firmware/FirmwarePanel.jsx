import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import FileReview from './components/FileReview';
import FileSelection from './components/FileSelection';
import InstalledFirmware from './components/InstalledFirmware';
import JobProgress from './components/JobProgress';
import JobResult from './components/JobResult';
import { isJobRunning } from './firmwareJob';
import { useFirmwareStore } from './firmwareStore';
import EmptyState from '../../components/EmptyState';
import ScrollContent from '../../components/ScrollContent';
import { usePermission } from '../auth/authStore';
import NotConnectedState from '../connection/components/NotConnectedState';
import { useConnectionStore } from '../connection/connectionStore';

function FirmwareContent() {
    const { t } = useTranslation();
    const canUpdate = usePermission('updateFirmware');
    const deviceInfo = useConnectionStore((state) => state.client?.info);
    const { file, job } = useFirmwareStore();

    if (job) {
        return isJobRunning(job) ? <JobProgress job={job} /> : <JobResult job={job} />;
    }
    if (!deviceInfo) {
        return <NotConnectedState message={file ? t('firmware.notConnectedWithFile') : t('firmware.notConnected')} />;
    }
    if (canUpdate && file) {
        return <FileReview file={file} deviceInfo={deviceInfo} />;
    }
    return (
        <>
            <InstalledFirmware deviceInfo={deviceInfo} />
            {canUpdate ? (
                <FileSelection model={deviceInfo.model} />
            ) : (
                <EmptyState icon={Lock} title={t('firmware.denied')} message={t('errors.not_permitted.message')} />
            )}
        </>
    );
}

export default function FirmwarePanel() {
    const scrollKey = useFirmwareStore(({ file, job }) => `${file?.imageCrc32}/${isJobRunning(job)}`);

    // The key resets the scroll offset for a new file, job or result, because versions and progress are at the top.
    return (
        <ScrollContent key={scrollKey}>
            <FirmwareContent />
        </ScrollContent>
    );
}
