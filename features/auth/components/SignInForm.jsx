import User from 'lucide-react-native/icons/user';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import PasswordField from '../../../components/PasswordField';
import TextField from '../../../components/TextField';
import ThemedText from '../../../components/ThemedText';
import { SPACING } from '../../../constants/layout';
import { useAuthStore } from '../authStore';

export default function SignInForm() {
    const { t } = useTranslation();
    const { isSigningIn, error, signIn } = useAuthStore();
    const [username, setUsername] = useState('');
    const [password, setPassword] = useState('');
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const passwordInputRef = useRef(null);
    const isUsernameMissing = username.trim() === '';
    const isPasswordMissing = password === '';

    function submitForm() {
        setWasSubmitted(true);
        if (!isUsernameMissing && !isPasswordMissing) {
            Keyboard.dismiss();
            signIn({ username, password });
        }
    }

    return (
        <View style={styles.form}>
            <TextField
                label={t('auth.username')}
                icon={User}
                value={username}
                onChangeText={setUsername}
                errorText={wasSubmitted && isUsernameMissing ? t('auth.usernameRequired') : undefined}
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="username"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordInputRef.current.focus()}
            />
            <PasswordField
                ref={passwordInputRef}
                label={t('auth.password')}
                value={password}
                onChangeText={setPassword}
                errorText={wasSubmitted && isPasswordMissing ? t('auth.passwordRequired') : undefined}
                autoComplete="current-password"
                returnKeyType="go"
                onSubmitEditing={submitForm}
            />
            {error && <ErrorNotice error={error} />}
            <Button label={t('auth.signIn')} isBusy={isSigningIn} onPress={submitForm} style={styles.button} />
            <ThemedText variant="caption" tone="textSecondary" align="center">
                {t('auth.forgotPassword')}
            </ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: SPACING.gap },
    button: { marginVertical: 6 },
});
