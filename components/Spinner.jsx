import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../hooks/useTheme';

export default function Spinner({ tone = 'accent' }) {
    const { t } = useTranslation();
    const { colors } = useTheme();

    return <ActivityIndicator color={colors[tone]} aria-label={t('common.inProgress')} />;
}
