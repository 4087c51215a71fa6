import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import VersionCard from './VersionCard';
import Button from '../../../components/Button';
import ConfirmationSheet from '../../../components/ConfirmationSheet';
import { useConnectionStore } from '../../connection/connectionStore';
import { useFirmwareStore } from '../firmwareStore';
import { getFirmwareRelation } from '../firmwareVersion';

/** Starts the update with the store's file, after a confirmation unless the file is newer. */
export default function StartUpdateButton({ label }) {
    const { t } = useTranslation();
    const { client, activeOperation } = useConnectionStore();
    const { file, isLoadingFile, startUpdate } = useFirmwareStore();
    const [isConfirming, setIsConfirming] = useState(false);

    function confirmUpdate() {
        setIsConfirming(false);
        startUpdate({ isVersionConfirmed: true });
    }

    if (!client || activeOperation || isLoadingFile) {
        return <Button label={label} disabled />;
    }
    const relation = getFirmwareRelation(file, client.info);
    if (relation === 'newer') {
        return <Button label={label} onPress={() => startUpdate()} />;
    }
    return (
        <>
            <Button label={label} onPress={() => setIsConfirming(true)} />
            <ConfirmationSheet
                isOpen={isConfirming}
                title={t(`firmware.confirmations.${relation}.title`)}
                message={t(`firmware.confirmations.${relation}.message`, { serial: client.info.serial })}
                confirmLabel={t('firmware.installVersion', { version: file.version })}
                isDestructive={relation === 'older'}
                onConfirm={confirmUpdate}
                onClose={() => setIsConfirming(false)}
            >
                <VersionCard fromVersion={client.info.firmwareVersion} toVersion={file.version} fileName={file.name} />
            </ConfirmationSheet>
        </>
    );
}
