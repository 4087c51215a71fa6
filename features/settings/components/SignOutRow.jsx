import LogOut from 'lucide-react-native/icons/log-out';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmationSheet from '../../../components/ConfirmationSheet';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import { useAuthStore } from '../../auth/authStore';
import { useConnectionStore } from '../../connection/connectionStore';
import { selectIsChangingDevice } from '../../connection/operationSlice';

export default function SignOutRow() {
    const { t } = useTranslation();
    const signOut = useAuthStore((state) => state.signOut);
    const connection = useConnectionStore();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { activeOperation, client } = connection;
    const isDisabled = selectIsChangingDevice(connection);
    const consequences = [
        client && t('settings.signOut.disconnects'),
        activeOperation === 'download' && t('settings.signOut.stopsDownload'),
        t('settings.signOut.keepsData'),
    ];

    return (
        <>
            <ListRow
                icon={LogOut}
                iconTone={isDisabled ? 'textSecondary' : 'danger'}
                title={t('settings.signOut.action')}
                titleTone="danger"
                subtitle={isDisabled ? t(`connection.operations.${activeOperation}`) : t('settings.signOut.summary')}
                trailing={null}
                disabled={isDisabled}
                onPress={() => setIsSheetOpen(true)}
            />
            <ConfirmationSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('settings.signOut.title')}
                message={consequences.filter(Boolean).join(' ')}
                confirmLabel={t('settings.signOut.confirm')}
                isDestructive
                onConfirm={signOut}
            >
                <Notice
                    icon={Wifi}
                    tone="warning"
                    title={t('settings.signOut.networkTitle')}
                    message={t('settings.signOut.networkMessage')}
                />
            </ConfirmationSheet>
        </>
    );
}
