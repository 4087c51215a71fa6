import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';
import { useNowMs } from '../../../hooks/useNowMs';
import { useTheme } from '../../../hooks/useTheme';
import { useAuthStore } from '../../auth/authStore';
import { usePreferencesStore } from '../../preferences/preferencesStore';

function getGreetingKey(hour) {
    if (hour >= 5 && hour < 12) {
        return 'home.greeting.morning';
    }
    return hour >= 12 && hour < 18 ? 'home.greeting.afternoon' : 'home.greeting.evening';
}

export default function HomeHeader() {
    const { t } = useTranslation();
    const nowMs = useNowMs();
    const isDark = useTheme().colorScheme === 'dark';
    const displayName = useAuthStore((state) => state.user?.displayName ?? '');
    const setPreference = usePreferencesStore((state) => state.setPreference);

    return (
        <ScreenHeader
            overline={t(getGreetingKey(new Date(nowMs).getHours()))}
            title={displayName}
            action={
                <IconButton
                    icon={isDark ? Sun : Moon}
                    label={isDark ? t('home.useLightTheme') : t('home.useDarkTheme')}
                    onPress={() => setPreference('appearance', isDark ? 'light' : 'dark')}
                />
            }
        />
    );
}
