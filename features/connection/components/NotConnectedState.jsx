import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { useTranslation } from 'react-i18next';

import ConnectionFailure from './ConnectionFailure';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { selectIsConnecting, useConnectionStore } from '../connectionStore';
import { useFindDevice } from '../useFindDevice';

/** The body of a screen that needs a device and has none. `message` says what a connection would show. */
export default function NotConnectedState({ message }) {
    const { t } = useTranslation();
    const connection = useConnectionStore();
    const findDevice = useFindDevice();

    if (selectIsConnecting(connection)) {
        return (
            <EmptyState
                isBusy
                title={t(`connection.states.${connection.state}`)}
                message={t('connection.waitingMessage')}
            />
        );
    }
    return (
        <>
            <ConnectionFailure />
            <EmptyState icon={BluetoothSearching} title={t('connection.noDevice')} message={message}>
                <Button label={t('connection.findDevice')} onPress={findDevice} />
            </EmptyState>
        </>
    );
}
