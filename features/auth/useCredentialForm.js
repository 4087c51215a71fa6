import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { CREDENTIAL_LIMITS } from './credentialRules';
import { playHaptic } from '../../services/platform/haptics';

/** Holds a form's texts. Field errors show from the first submission on, and `onSubmit` gets only valid values. */
export function useCredentialForm({ initialValues, validateValues, onSubmit }) {
    const { t } = useTranslation();
    const [values, setValues] = useState(initialValues);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const errorKeys = validateValues(values);

    function getFieldProps(name) {
        return {
            value: values[name],
            // A password manager fills several fields before the next render.
            onChangeText: (text) => setValues((currentValues) => ({ ...currentValues, [name]: text })),
            errorText: wasSubmitted && errorKeys[name] ? t(errorKeys[name], CREDENTIAL_LIMITS) : undefined,
        };
    }

    function submitForm() {
        setWasSubmitted(true);
        const firstErrorKey = Object.values(errorKeys).find(Boolean);
        if (firstErrorKey) {
            playHaptic('failure');
            AccessibilityInfo.announceForAccessibility(t(firstErrorKey, CREDENTIAL_LIMITS));
        } else {
            Keyboard.dismiss();
            onSubmit(values);
        }
    }

    return { getFieldProps, submitForm };
}
