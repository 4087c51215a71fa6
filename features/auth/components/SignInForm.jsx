import User from 'lucide-react-native/icons/user';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import PasswordField from '../../../components/PasswordField';
import TextField from '../../../components/TextField';
import ThemedText from '../../../components/ThemedText';
import { SPACING } from '../../../constants/layout';
import { useAuthStore } from '../authStore';
import { validateSignIn } from '../credentialRules';
import { useCredentialForm } from '../useCredentialForm';

export default function SignInForm() {
    const { t } = useTranslation();
    const { isSigningIn, error, signIn } = useAuthStore();
    const { getFieldProps, submitForm } = useCredentialForm({
        initialValues: { username: '', password: '' },
        validateValues: validateSignIn,
        onSubmit: signIn,
    });
    const passwordInputRef = useRef(null);

    return (
        <View style={styles.form}>
            <TextField
                label={t('auth.username')}
                icon={User}
                {...getFieldProps('username')}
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
                {...getFieldProps('password')}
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
