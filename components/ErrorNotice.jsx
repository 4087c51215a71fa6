import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import Notice from './Notice';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHaptic } from '../hooks/useHaptic';
import { translateError } from '../utils/translateError';

/** @param {{ error: import('../utils/errors').ErrorInfo }} props */
export default function ErrorNotice({ error, children }) {
    const { t } = useTranslation();
    const { title, message } = translateError(error, t);
    useAnnouncement(`${title}. ${message}`);
    useHaptic('failure');

    return (
        <Notice icon={CircleAlert} tone="danger" title={title} message={message}>
            {children}
        </Notice>
    );
}
