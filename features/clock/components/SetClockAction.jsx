import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import ThemedText from '../../../components/ThemedText';
import { useToastStore } from '../../../hooks/useStores';
import { usePermission } from '../../auth/authStore';
import { useConnectionStore } from '../../connection/connectionStore';
import { useClockStore } from '../clockStore';

export default function SetClockAction() {
    const { t } = useTranslation();
    const canSetClock = usePermission('setClock');
    const activeOperation = useConnectionStore((state) => state.activeOperation);
    const showToast = useToastStore((state) => state.showToast);
    const { isWriting, writeError, setToPhoneTime } = useClockStore();
    const isBlocked = activeOperation !== null && !isWriting;

    async function setClock() {
        if (await setToPhoneTime()) {
            showToast({ type: 'success', title: t('clock.verified.title'), message: t('clock.verified.message') });
        }
    }

    if (!canSetClock) {
        return <Notice icon={Lock} tone="accent" title={t('clock.denied.title')} message={t('clock.denied.message')} />;
    }
    return (
        <>
            {writeError && <ErrorNotice error={writeError} />}
            <Button
                icon={Clock}
                label={isWriting ? t('clock.setting') : t('clock.set')}
                isBusy={isWriting}
                disabled={isBlocked}
                onPress={setClock}
            />
            <ThemedText variant="caption" tone="textSecondary" align="center">
                {isBlocked ? t(`connection.operations.${activeOperation}`) : t('clock.archiveNote')}
            </ThemedText>
        </>
    );
}
