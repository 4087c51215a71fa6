import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useNowMs } from '../../../hooks/useNowMs';
import { countDriftYears } from '../clockDrift';
import { getPhoneUtcOffsetMinutes } from '../wallClock';

export default function ClockHints({ measurement: { driftS, utcOffsetMinutes } }) {
    const { t } = useTranslation();
    const phoneUtcOffsetMinutes = getPhoneUtcOffsetMinutes(useNowMs());

    return (
        <>
            {countDriftYears(driftS) > 0 && (
                <Notice
                    icon={Info}
                    tone="accent"
                    title={t('clock.resetHint.title')}
                    message={t('clock.resetHint.message')}
                />
            )}
            {utcOffsetMinutes !== phoneUtcOffsetMinutes && (
                <Notice
                    icon={Globe}
                    tone="accent"
                    title={t('clock.zoneHint.title')}
                    message={t('clock.zoneHint.message')}
                />
            )}
        </>
    );
}
