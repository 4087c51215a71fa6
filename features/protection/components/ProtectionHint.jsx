import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';

/** `hint` is one of an assessment's `hints`. */
export default function ProtectionHint({ hint, isStale }) {
    const { t } = useTranslation();

    return (
        <Notice
            accessible
            icon={Wrench}
            tone={isStale ? 'textSecondary' : 'warning'}
            title={t(`protection.hints.${hint}.title`)}
            message={t(`protection.hints.${hint}.message`)}
        />
    );
}
