import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import FloatingTabs from '../../../components/FloatingTabs';
import { useToastStore } from '../../../hooks/useStores';
import { playHaptic } from '../../../services/platform/haptics';
import { useConnectionStore } from '../../connection/connectionStore';
import { useConnectionFeedback } from '../../connection/useConnectionFeedback';
import { useFirmwareStore } from '../../firmware/firmwareStore';
import { useAlertFeedback } from '../../live/useAlertFeedback';

/** The tabs in order, by route name. */
export const TABS = {
    '(home)': { icon: House, labelKey: 'common.tabs.home' },
    live: { icon: Activity, labelKey: 'common.tabs.live' },
    archives: { icon: Archive, labelKey: 'common.tabs.archives' },
    device: { icon: SlidersHorizontal, labelKey: 'common.tabs.device' },
    settings: { icon: Settings, labelKey: 'common.tabs.settings' },
};

export default function MainTabs({ state: navigationState, navigation }) {
    const { t } = useTranslation();
    const showToast = useToastStore((state) => state.showToast);
    const isConnected = useConnectionStore((state) => state.client !== null);
    const hasFirmwareJob = useFirmwareStore((state) => state.job !== null);
    useConnectionFeedback();
    useAlertFeedback(navigationState.routes[navigationState.index].name === 'live');

    function openTab(route) {
        playHaptic('selection');
        // The selected tab's stack returns to its first screen on this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
    }

    function showDisabledReason() {
        const title = t('connection.deviceTabDisabled');
        showToast({ type: 'info', title, message: t('connection.deviceTabDisabledMessage') });
    }

    const tabs = navigationState.routes.map((route, index) => {
        const isSelected = index === navigationState.index;
        const isDisabled = route.name === 'device' && !isSelected && !isConnected && !hasFirmwareJob;
        return {
            key: route.key,
            icon: TABS[route.name].icon,
            label: t(TABS[route.name].labelKey),
            isSelected,
            disabledReason: isDisabled ? t('connection.deviceTabDisabled') : undefined,
            onPress: isDisabled ? showDisabledReason : () => openTab(route),
        };
    });

    return <FloatingTabs tabs={tabs} />;
}
