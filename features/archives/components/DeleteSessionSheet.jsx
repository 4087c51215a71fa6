import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SessionCard from './SessionCard';
import ConfirmationSheet from '../../../components/ConfirmationSheet';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import { playHaptic } from '../../../services/platform/haptics';
import { getErrorInfo } from '../../../utils/errors';
import { useConnectionStore } from '../../connection/connectionStore';
import { useArchivesStore } from '../archivesStore';

/** After a deletion it calls `onClose`, then the optional `onDeleted`. A failure is shown in the sheet. */
export default function DeleteSessionSheet({ session, isOpen, onClose, onDeleted }) {
    const { t } = useTranslation();
    const deleteSession = useArchivesStore((state) => state.deleteSession);
    const activeOperation = useConnectionStore((state) => state.activeOperation);
    const [isDeleting, setIsDeleting] = useState(false);
    const [deleteError, setDeleteError] = useState(null);

    function closeSheet() {
        setDeleteError(null);
        onClose();
    }

    async function confirmDeletion() {
        setIsDeleting(true);
        setDeleteError(null);
        try {
            await deleteSession(session.id);
        } catch (error) {
            setDeleteError(getErrorInfo(error));
            return;
        } finally {
            setIsDeleting(false);
        }
        playHaptic('success');
        onClose();
        onDeleted?.();
    }

    return (
        <ConfirmationSheet
            isOpen={isOpen}
            title={t('archives.delete.title')}
            message={t('archives.delete.message')}
            confirmLabel={t('archives.delete.confirm')}
            isDestructive
            disabled={activeOperation !== null}
            isBusy={isDeleting}
            onConfirm={confirmDeletion}
            onClose={closeSheet}
        >
            <SessionCard session={session} />
            {activeOperation && (
                <Notice
                    icon={Hourglass}
                    tone="warning"
                    title={t('archives.delete.unavailable')}
                    message={t(`connection.operations.${activeOperation}`)}
                />
            )}
            {deleteError && <ErrorNotice error={deleteError} />}
        </ConfirmationSheet>
    );
}
