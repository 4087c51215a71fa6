import Footprints from 'lucide-react-native/icons/footprints';
import Power from 'lucide-react-native/icons/power';
import SearchX from 'lucide-react-native/icons/search-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import TipList from './TipList';
import EmptyState from '../../../components/EmptyState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export default function NoDevicesFound() {
    const { t } = useTranslation();
    const title = t('home.noDevices.title');
    const tips = [
        { icon: Footprints, text: t('home.noDevices.distanceTip') },
        { icon: Power, text: t('home.noDevices.powerTip') },
        { icon: Smartphone, text: t('home.noDevices.otherPhoneTip') },
    ];
    useAnnouncement(title);

    return <EmptyState icon={SearchX} title={title} details={<TipList tips={tips} />} />;
}
