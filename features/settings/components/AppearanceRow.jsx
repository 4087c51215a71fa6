import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import ThemedIcon from '../../../components/ThemedIcon';
import { playHaptic } from '../../../services/platform/haptics';
import { usePreferencesStore } from '../../preferences/preferencesStore';

const ICONS_BY_APPEARANCE = { dark: Moon, light: Sun, system: Smartphone };

export default function AppearanceRow() {
    const { t } = useTranslation();
    const { appearance, setPreference } = usePreferencesStore();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function selectAppearance(value) {
        playHaptic('selection');
        setPreference('appearance', value);
        setIsSheetOpen(false);
    }

    return (
        <>
            <ListRow
                icon={SunMoon}
                title={t('settings.appearance.title')}
                subtitle={t(`settings.appearance.options.${appearance}.title`)}
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('settings.appearance.title')}
                message={t('settings.appearance.message')}
            >
                <ListGroup role="radiogroup" aria-label={t('settings.appearance.title')}>
                    {Object.entries(ICONS_BY_APPEARANCE).map(([value, icon]) => (
                        <ListRow
                            key={value}
                            role="radio"
                            aria-checked={value === appearance}
                            icon={icon}
                            title={t(`settings.appearance.options.${value}.title`)}
                            subtitle={t(`settings.appearance.options.${value}.hint`)}
                            trailing={
                                value === appearance ? (
                                    <ThemedIcon icon={CircleCheck} tone="accent" size={22} />
                                ) : (
                                    <ThemedIcon icon={Circle} tone="textDisabled" size={22} />
                                )
                            }
                            onPress={() => selectAppearance(value)}
                        />
                    ))}
                </ListGroup>
            </Sheet>
        </>
    );
}
