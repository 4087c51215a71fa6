import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmationSheet from '../../../components/ConfirmationSheet';
import ErrorNotice from '../../../components/ErrorNotice';
import { useBluetoothStore } from '../bluetoothStore';
import { useConnectionStore } from '../connectionStore';
import { getDeviceTitle } from '../deviceHistoryStore';

// The Bluetooth state whose system settings screen resolves each error.
const SETTINGS_STATE_BY_CODE = {
    bluetooth_off: 'bluetooth_off',
    bond_lost: 'bluetooth_off',
    permission_denied: 'permission_denied',
};

/** Says why the connection failed, with the action that Reconnect does not cover. Renders nothing otherwise. */
export default function ConnectionFailure() {
    const { t } = useTranslation();
    const { error, device, connectToDevice } = useConnectionStore();
    const openSettings = useBluetoothStore((state) => state.openSettings);
    const [isConfirming, setIsConfirming] = useState(false);

    function pairAgain() {
        setIsConfirming(false);
        connectToDevice(device, { replaceKey: true });
    }

    if (!error) {
        return null;
    }
    return (
        <>
            <ErrorNotice error={error}>
                {error.code === 'authentication_failed' && (
                    <Button
                        size="medium"
                        label={t('connection.pairAgain.action')}
                        onPress={() => setIsConfirming(true)}
                    />
                )}
                {error.code in SETTINGS_STATE_BY_CODE && (
                    <Button
                        size="medium"
                        label={t('connection.openSettings')}
                        onPress={() => openSettings(SETTINGS_STATE_BY_CODE[error.code])}
                    />
                )}
            </ErrorNotice>
            <ConfirmationSheet
                isOpen={isConfirming}
                title={t('connection.pairAgain.title')}
                message={t('connection.pairAgain.message', { device: getDeviceTitle(device) })}
                confirmLabel={t('connection.pairAgain.confirm')}
                onConfirm={pairAgain}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
