import { useRouter } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmationSheet from '../../../components/ConfirmationSheet';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import { playHaptic } from '../../../services/platform/haptics';
import { getErrorInfo } from '../../../utils/errors';
import { useConnectionStore } from '../../connection/connectionStore';
import { useSitesStore } from '../sitesStore';

/** Leaves the site's page once the device is forgotten. A failure is shown in the sheet. */
export default function ForgetDeviceSheet({ serial, isOpen, onClose }) {
    const { t } = useTranslation();
    const router = useRouter();
    const forgetSite = useSitesStore((state) => state.forgetSite);
    const { device, client, activeOperation } = useConnectionStore();
    const [attempt, setAttempt] = useState({});
    const isCurrent = device?.serial === serial;
    const isInUse = isCurrent && activeOperation !== null;

    function closeSheet() {
        setAttempt({});
        onClose();
    }

    async function confirmForget() {
        setAttempt({ isPending: true });
        try {
            await forgetSite(serial);
        } catch (error) {
            setAttempt({ error: getErrorInfo(error) });
            return;
        }
        playHaptic('success');
        closeSheet();
        router.back();
    }

    return (
        <ConfirmationSheet
            isOpen={isOpen}
            title={t('visits.forget.title', { serial })}
            message={t('visits.forget.message')}
            confirmLabel={t('visits.forget.confirm')}
            isDestructive
            disabled={isInUse}
            isBusy={attempt.isPending}
            onConfirm={confirmForget}
            onClose={closeSheet}
        >
            {isInUse && (
                <Notice
                    icon={Hourglass}
                    tone="warning"
                    title={t('errors.operation_in_progress.title')}
                    message={t('errors.operation_in_progress.message')}
                />
            )}
            {isCurrent && client && !isInUse && (
                <Notice icon={Unplug} tone="warning" title={t('visits.forget.disconnects')} />
            )}
            {attempt.error && <ErrorNotice error={attempt.error} />}
        </ConfirmationSheet>
    );
}
