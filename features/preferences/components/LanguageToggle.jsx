import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../../components/SegmentedControl';
import { usePreferencesStore } from '../preferencesStore';

// Each language is named in itself, so that a user finds it whichever one is active.
const LANGUAGE_OPTIONS = [
    { value: 'tr', label: 'TR', accessibilityLabel: 'Türkçe' },
    { value: 'en', label: 'EN', accessibilityLabel: 'English' },
];

export default function LanguageToggle() {
    const { t } = useTranslation();
    const { language, setPreference } = usePreferencesStore();

    return (
        <SegmentedControl
            label={t('common.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => setPreference('language', value)}
        />
    );
}
