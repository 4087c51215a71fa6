import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useNowMs } from '../../../hooks/useNowMs';
import { useToastStore } from '../../../hooks/useStores';
import { isSessionRefusal } from '../../../services/api/apiClient';
import { useFormatters } from '../../preferences/useFormatters';
import { useAuthStore } from '../authStore';
import { getWarningDayCount } from '../sessionExpiry';

function RenewButton() {
    const { t } = useTranslation();
    const refreshSession = useAuthStore((state) => state.refreshSession);
    const showError = useToastStore((state) => state.showError);
    const [isRenewing, setIsRenewing] = useState(false);

    async function renewSession() {
        setIsRenewing(true);
        const error = await refreshSession();
        setIsRenewing(false);
        // Sign-in explains a refusal.
        if (error && !isSessionRefusal(error)) {
            showError(error);
        }
    }

    return (
        <Button
            size="small"
            variant="secondary"
            icon={RefreshCw}
            label={t('auth.expiry.renew')}
            isBusy={isRenewing}
            onPress={renewSession}
        />
    );
}

/** Warns during the last days in which the app opens without the server. */
export default function SessionExpiryNotice() {
    const { t } = useTranslation();
    const router = useRouter();
    const { formatDateTime } = useFormatters();
    const { expiresAt, isExpiryFinal } = useAuthStore();
    const dayCount = getWarningDayCount(expiresAt, useNowMs());
    if (dayCount === null) {
        return null;
    }

    const deadline = formatDateTime(expiresAt).replaceAll(' ', '\u00A0');
    const noticeProps = {
        icon: CalendarClock,
        tone: 'warning',
        title: dayCount === 0 ? t('auth.expiry.today') : t('auth.expiry.inDays', { count: dayCount }),
    };
    if (isExpiryFinal) {
        const message = t('auth.expiry.signInMessage', { deadline });
        return <Notice {...noticeProps} message={message} onPress={() => router.navigate('/settings')} />;
    }
    return (
        <Notice {...noticeProps} message={t('auth.expiry.renewMessage', { deadline })}>
            <RenewButton />
        </Notice>
    );
}
