import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import SessionCard from './SessionCard';
import SectionHeader from '../../../components/SectionHeader';
import ThemedIcon from '../../../components/ThemedIcon';
import { useFormatters } from '../../preferences/useFormatters';

function SessionListItem({ session, isFirstOfDay, nowMs, isDeleteMode, onOpen, onDelete }) {
    const { t } = useTranslation();
    const { formatRelativeDay, language } = useFormatters();

    return (
        <>
            {isFirstOfDay && (
                <SectionHeader title={formatRelativeDay(session.downloadedAt, nowMs).toLocaleUpperCase(language)} />
            )}
            <SessionCard
                session={session}
                accessory={isDeleteMode ? <ThemedIcon icon={Trash} tone="danger" /> : null}
                accessibilityHint={isDeleteMode ? t('archives.delete.action') : undefined}
                onPress={() => (isDeleteMode ? onDelete(session) : onOpen(session.id))}
                onLongPress={() => onDelete(session)}
                accessibilityActions={[{ name: 'delete', label: t('archives.delete.action') }]}
                onAccessibilityAction={() => onDelete(session)}
            />
        </>
    );
}

// A download replaces one session twice a second; the other rows do not render again.
export default memo(SessionListItem);
