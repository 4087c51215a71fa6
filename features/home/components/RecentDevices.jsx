import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../../components/ListGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useNowMs } from '../../../hooks/useNowMs';
import { useDeviceHistoryStore } from '../../connection/deviceHistoryStore';
import SiteRow from '../../visits/components/SiteRow';

const MAX_ROW_COUNT = 5;

export default function RecentDevices() {
    const { t } = useTranslation();
    const router = useRouter();
    const nowMs = useNowMs();
    const devices = useDeviceHistoryStore((state) => state.devices);

    if (devices.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader
                title={t('home.recent')}
                actionLabel={t('visits.sites.seeAll')}
                onActionPress={() => router.navigate('/sites')}
            />
            <ListGroup testID="recent-devices">
                {devices.slice(0, MAX_ROW_COUNT).map((device) => (
                    <SiteRow key={device.serial} device={device} nowMs={nowMs} />
                ))}
            </ListGroup>
        </>
    );
}
