import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import TextField from './TextField';
import ThemedIcon from './ThemedIcon';
import TouchTarget from './TouchTarget';

export default function PasswordField(fieldProps) {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);

    return (
        <TextField
            icon={Lock}
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
                <TouchTarget
                    aria-label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
                    onPress={() => setIsVisible(!isVisible)}
                    style={styles.toggle}
                >
                    <ThemedIcon icon={isVisible ? EyeOff : Eye} />
                </TouchTarget>
            }
            {...fieldProps}
        />
    );
}

const styles = StyleSheet.create({
    toggle: { alignItems: 'center' },
});
