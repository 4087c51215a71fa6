import MapPin from 'lucide-react-native/icons/map-pin';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import TextField from '../../../components/TextField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatConfigValue } from '../configFields';
import { MAX_SITE_NAME_LENGTH } from '../../../services/protocol/configTlv';

export default function SiteNameField({ savedName, text, error, onChangeText }) {
    const { t } = useTranslation();
    const errorText = error && t(`configuration.inputErrors.${error.code}`, { maxLength: MAX_SITE_NAME_LENGTH });
    const hint =
        text.trim() === savedName.trim()
            ? t('configuration.hints.siteName', { maxLength: MAX_SITE_NAME_LENGTH })
            : t('configuration.previousValue', { value: formatConfigValue('siteName', savedName, { t }) });
    useAnnouncement(errorText);

    return (
        <>
            <TextField
                label={t('configuration.fields.siteName')}
                icon={MapPin}
                value={text}
                onChangeText={onChangeText}
                errorText={errorText}
                hint={hint}
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="done"
            />
            {Boolean(error?.suggestion) && (
                <Button
                    label={t('configuration.useSuggestion', { name: error.suggestion })}
                    icon={WandSparkles}
                    variant="secondary"
                    size="small"
                    onPress={() => onChangeText(error.suggestion)}
                />
            )}
        </>
    );
}
