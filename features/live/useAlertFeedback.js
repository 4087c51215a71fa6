import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useLiveStore } from './liveStore';
import { useToastStore } from '../../hooks/useStores';
import { playHaptic } from '../../services/platform/haptics';
import { useFormatters } from '../preferences/useFormatters';

function translateAlert(alert, t) {
    return alert === 'shockHazard'
        ? t('protection.shockHazard.title')
        : t('live.alarmAnnouncement', { quantity: t(`protection.quantities.${alert}`) });
}

/**
 * Announces each new alarm or shock hazard once, with a haptic. Outside Live a toast does both, and stays until it
 * expires or Live opens. Call it once for the app.
 */
export function useAlertFeedback(isLiveSelected) {
    const { t } = useTranslation();
    const { formatDecimal } = useFormatters();
    const alertEvent = useLiveStore((state) => state.alertEvent);
    const showToast = useToastStore((state) => state.showToast);
    const dismissToast = useToastStore((state) => state.dismissToast);
    const hasAlertToast = useToastStore(({ toast }) => Boolean(toast?.isLiveAlert));

    const reportAlerts = useEffectEvent(({ alerts, acV }) => {
        const titles = alerts.map((alert) => translateAlert(alert, t));
        const isHazard = alerts.includes('shockHazard');
        if (isLiveSelected) {
            AccessibilityInfo.announceForAccessibility(titles.join('. '));
            playHaptic(isHazard ? 'failure' : 'warning');
            return;
        }
        const message = isHazard
            ? t('protection.shockHazard.message', { voltage: formatDecimal(acV, 2) })
            : t('live.alarmMessage');
        showToast({ type: isHazard ? 'hazard' : 'error', title: titles[0], message, isLiveAlert: true });
    });

    useEffect(() => {
        if (alertEvent) {
            reportAlerts(alertEvent);
        }
    }, [alertEvent]);

    useEffect(() => {
        if (isLiveSelected && hasAlertToast) {
            dismissToast();
        }
    }, [isLiveSelected, hasAlertToast, dismissToast]);
}
