import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import JobStages from './JobStages';
import StartUpdateButton from './StartUpdateButton';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { usePermission } from '../../auth/authStore';
import ConnectionFailure from '../../connection/components/ConnectionFailure';
import { useConnectionStore } from '../../connection/connectionStore';
import { describeJobResult, hasOldFirmware, isJobUnconfirmed } from '../firmwareJob';
import { useFirmwareStore } from '../firmwareStore';

const APPEARANCES = {
    success: { icon: CircleCheck, tone: 'success' },
    info: { icon: CircleStop },
    error: { icon: TriangleAlert, tone: 'danger' },
};

/** Returns true when the job's result already says what the connection's error would. */
function coversConnectionError(job, connectionErrorCode) {
    return connectionErrorCode === (isJobUnconfirmed(job) ? 'connect_timeout' : job.error?.code);
}

export default function JobResult({ job }) {
    const { t } = useTranslation();
    const canUpdate = usePermission('updateFirmware');
    const dismissJob = useFirmwareStore((state) => state.dismissJob);
    const connectionErrorCode = useConnectionStore((state) => state.error?.code);
    const { type, title, message } = describeJobResult(job, t);
    const canRestart = canUpdate && job.state === 'failed' && !isJobUnconfirmed(job);
    const oldFirmwareText = t('firmware.keepsOldFirmware', { version: job.fromVersion });

    return (
        <>
            <EmptyState
                {...APPEARANCES[type]}
                title={title}
                message={message}
                details={hasOldFirmware(job) && <Badge icon={ShieldCheck} label={oldFirmwareText} />}
            >
                {job.state === 'done' ? (
                    <Button label={t('firmware.done.action')} onPress={dismissJob} />
                ) : (
                    <Button variant="secondary" label={t('firmware.close')} onPress={dismissJob} />
                )}
                {canRestart && <StartUpdateButton label={t('firmware.restart')} />}
            </EmptyState>
            {!coversConnectionError(job, connectionErrorCode) && <ConnectionFailure />}
            <JobStages job={job} />
        </>
    );
}
