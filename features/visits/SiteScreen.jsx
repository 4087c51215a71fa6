import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ForgetDeviceSheet from './components/ForgetDeviceSheet';
import NoContentState from './components/NoContentState';
import SiteDetails from './components/SiteDetails';
import SiteHistory from './components/SiteHistory';
import Button from '../../components/Button';
import DetailHeader from '../../components/DetailHeader';
import TabScreen from '../connection/components/TabScreen';
import { useDeviceHistoryStore } from '../connection/deviceHistoryStore';

export default function SiteScreen() {
    const { t } = useTranslation();
    const { serial } = useLocalSearchParams();
    const device = useDeviceHistoryStore((state) => state.devices.find((candidate) => candidate.serial === serial));
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <TabScreen header={<DetailHeader title={device?.name || serial} subtitle={device?.name && serial} />}>
            {device ? (
                <SiteHistory
                    serial={serial}
                    header={<SiteDetails device={device} />}
                    footer={
                        <Button
                            variant="danger"
                            label={t('visits.forget.action')}
                            onPress={() => setIsSheetOpen(true)}
                        />
                    }
                />
            ) : (
                <NoContentState title={t('visits.site.unknownTitle')} message={t('visits.site.unknownMessage')} />
            )}
            <ForgetDeviceSheet serial={serial} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </TabScreen>
    );
}
