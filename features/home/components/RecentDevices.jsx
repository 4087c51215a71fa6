import { useTranslation } from 'react-i18next';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import { useNowMs } from '../../../hooks/useNowMs';
import { getDeviceTitle, useDeviceHistoryStore } from '../../connection/deviceHistoryStore';
import { useOpenDevice } from '../../connection/useOpenDevice';
import { useFormatters } from '../../preferences/useFormatters';

const MAX_ROW_COUNT = 5;

export default function RecentDevices() {
    const { t } = useTranslation();
    const { formatRelativeDay, formatTime } = useFormatters();
    const nowMs = useNowMs();
    const openDevice = useOpenDevice();
    const devices = useDeviceHistoryStore((state) => state.devices);

    if (devices.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={t('home.recent')} />
            <ListGroup testID="recent-devices">
                {devices.slice(0, MAX_ROW_COUNT).map((device) => (
                    <ListRow
                        key={device.serial}
                        title={getDeviceTitle(device)}
                        subtitle={`${device.serial} · ${formatRelativeDay(device.lastSeenAt, nowMs)} ${formatTime(device.lastSeenAt)}`}
                        onPress={() => openDevice(device)}
                    />
                ))}
            </ListGroup>
        </>
    );
}
