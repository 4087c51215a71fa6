import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHaptic } from '../../../hooks/useHaptic';
import { translateError } from '../../../utils/translateError';
import { useFirmwareStore } from '../firmwareStore';

/** Asks for a file, or says why the last one was refused. */
export default function FileSelection({ model }) {
    const { t } = useTranslation();
    const { isLoadingFile, fileError, pickFile } = useFirmwareStore();
    const refusal = fileError && !isLoadingFile ? translateError(fileError, t) : null;
    useAnnouncement(refusal && `${refusal.title}. ${refusal.message}`);
    useHaptic(refusal && 'failure');

    if (refusal) {
        return (
            <EmptyState icon={FileX} tone="danger" {...refusal}>
                <Button label={t('firmware.chooseAnotherFile')} onPress={pickFile} />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon={FileUp}
            title={t('firmware.selection.title')}
            message={t('firmware.selection.message', { model })}
        >
            <Button
                label={isLoadingFile ? t('firmware.checkingFile') : t('firmware.chooseFile')}
                isBusy={isLoadingFile}
                onPress={pickFile}
            />
        </EmptyState>
    );
}
