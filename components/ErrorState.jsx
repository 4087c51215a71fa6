import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';
import { translateError } from '../utils/translateError';

/** @param {{ error: import('../utils/errors').ErrorInfo, onRetry: () => void }} props `children` are further buttons. */
export default function ErrorState({ error, onRetry, children }) {
    const { t } = useTranslation();
    const { title, message } = translateError(error, t);

    return (
        <EmptyState icon={TriangleAlert} tone="danger" title={title} message={message}>
            {children}
            <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
    );
}
