import Activity from 'lucide-react-native/icons/activity';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useTranslation } from 'react-i18next';

import AssessmentRow from './AssessmentRow';
import FactRow from './FactRow';
import Button from '../../../components/Button';
import ListGroup from '../../../components/ListGroup';
import ConnectionFailure from '../../connection/components/ConnectionFailure';
import { selectIsConnecting, useConnectionStore } from '../../connection/connectionStore';
import { useOpenDevice } from '../../connection/useOpenDevice';
import { useFormatters } from '../../preferences/useFormatters';
import { useAssessedVisit } from '../visitsStore';

export default function SiteDetails({ device }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const openDevice = useOpenDevice();
    const visit = useAssessedVisit(device.serial);
    const connection = useConnectionStore();
    const isCurrent = connection.device?.serial === device.serial;
    const isConnected = isCurrent && connection.state === 'connected';

    return (
        <>
            {isCurrent && <ConnectionFailure />}
            <Button
                icon={isConnected ? Activity : Bluetooth}
                label={isConnected ? t('visits.site.openLive') : t('visits.site.connect')}
                isBusy={isCurrent && selectIsConnecting(connection)}
                onPress={() => openDevice(device)}
            />
            <ListGroup>
                {visit && (
                    <AssessmentRow
                        title={t('visits.site.lastAssessment')}
                        subtitle={formatDateTime(visit.assessedReading.receivedAtMs)}
                        visit={visit}
                    />
                )}
                <FactRow label={t('visits.site.model')} value={device.model} />
                <FactRow label={t('configuration.fields.firmware')} value={device.firmwareVersion} />
                <FactRow label={t('visits.site.lastConnection')} value={formatDateTime(device.lastSeenAt)} />
            </ListGroup>
        </>
    );
}
