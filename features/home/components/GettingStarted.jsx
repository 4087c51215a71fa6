import KeyRound from 'lucide-react-native/icons/key-round';
import Radar from 'lucide-react-native/icons/radar';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import TipList from './TipList';
import EmptyState from '../../../components/EmptyState';

/** Fills Home until the first device is found. */
export default function GettingStarted() {
    const { t } = useTranslation();
    const tips = [
        { icon: KeyRound, text: t('home.gettingStarted.pairingTip') },
        { icon: Radar, text: t('home.gettingStarted.scanTip') },
        { icon: ShieldCheck, text: t('home.gettingStarted.liveTip') },
    ];

    return <EmptyState icon={Radio} title={t('home.gettingStarted.title')} details={<TipList tips={tips} />} />;
}
