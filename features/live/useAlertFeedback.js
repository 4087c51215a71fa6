import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { createAlertDetector } from './alerts';
import { playHaptic } from '../../services/platform/haptics';

function translateAlert(alert, t) {
    return alert === 'shockHazard'
        ? t('protection.shockHazard.title')
        : t('live.alarmAnnouncement', { quantity: t(`protection.quantities.${alert}`) });
}

/** Announces each new alarm or shock hazard once, with a haptic, while the screen is focused. */
export function useAlertFeedback({ reading, isStale, hasShockHazard }) {
    const { t } = useTranslation();
    const isEnabled = useIsFocused() && !isStale;
    const [detectNewAlerts] = useState(createAlertDetector);

    useEffect(() => {
        const alerts = isEnabled ? detectNewAlerts(reading, hasShockHazard) : [];
        if (alerts.length > 0) {
            AccessibilityInfo.announceForAccessibility(alerts.map((alert) => translateAlert(alert, t)).join('. '));
            playHaptic(alerts.includes('shockHazard') ? 'failure' : 'warning');
        }
    }, [detectNewAlerts, hasShockHazard, isEnabled, reading, t]);
}
