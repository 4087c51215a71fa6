import { useNavigation } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import PasswordField from '../../../components/PasswordField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHaptic } from '../../../hooks/useHaptic';
import { useToastStore } from '../../../hooks/useStores';
import { getErrorInfo } from '../../../utils/errors';
import { useAuthStore } from '../../auth/authStore';
import { CREDENTIAL_LIMITS, validatePasswordChange } from '../../auth/credentialRules';
import { useCredentialForm } from '../../auth/useCredentialForm';

const NEW_PASSWORD_PROPS = {
    icon: KeyRound,
    autoComplete: 'new-password',
    // iOS generates its suggested password from these rules.
    passwordRules: `minlength: ${CREDENTIAL_LIMITS.minPasswordLength}; maxlength: ${CREDENTIAL_LIMITS.maxPasswordLength};`,
};

export default function ChangePasswordForm() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showToast, showError } = useToastStore();
    const changePassword = useAuthStore((state) => state.changePassword);
    const [isSaving, setIsSaving] = useState(false);
    const [isSaved, setIsSaved] = useState(false);
    const [failure, setFailure] = useState(null);
    const newPasswordRef = useRef(null);
    const repeatedPasswordRef = useRef(null);
    const { getFieldProps, submitForm } = useCredentialForm({
        initialValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
        validateValues: validatePasswordChange,
        onSubmit: savePassword,
    });

    async function savePassword(values) {
        if (isSaving) {
            return;
        }
        setIsSaving(true);
        setFailure(null);
        try {
            await changePassword(values);
            showToast({ type: 'success', title: t('settings.password.done') });
            setIsSaved(true);
        } catch (error) {
            setFailure({ error: getErrorInfo(error), currentPassword: values.currentPassword });
            if (!navigation.isFocused()) {
                showError(error);
            }
        }
        setIsSaving(false);
    }

    // An effect does not run when the user has already gone back during the request.
    useEffect(() => {
        if (isSaved) {
            navigation.goBack();
        }
    }, [isSaved, navigation]);

    const currentPasswordProps = getFieldProps('currentPassword');
    const isFieldFailure = failure?.error.code === 'wrong_password';
    const wrongPasswordText =
        isFieldFailure && failure.currentPassword === currentPasswordProps.value
            ? t('errors.wrong_password.message')
            : undefined;
    useAnnouncement(wrongPasswordText);
    useHaptic(isFieldFailure ? 'failure' : null);

    return (
        <>
            <PasswordField
                label={t('settings.password.current')}
                {...currentPasswordProps}
                errorText={currentPasswordProps.errorText ?? wrongPasswordText}
                autoComplete="current-password"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => newPasswordRef.current.focus()}
            />
            <PasswordField
                ref={newPasswordRef}
                label={t('settings.password.new')}
                {...getFieldProps('newPassword')}
                {...NEW_PASSWORD_PROPS}
                hint={t('settings.password.lengthHint', CREDENTIAL_LIMITS)}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => repeatedPasswordRef.current.focus()}
            />
            <PasswordField
                ref={repeatedPasswordRef}
                label={t('settings.password.repeat')}
                {...getFieldProps('repeatedPassword')}
                {...NEW_PASSWORD_PROPS}
                returnKeyType="done"
                onSubmitEditing={submitForm}
            />
            {failure && !isFieldFailure && <ErrorNotice error={failure.error} />}
            <Button label={t('settings.password.save')} isBusy={isSaving} onPress={submitForm} />
        </>
    );
}
