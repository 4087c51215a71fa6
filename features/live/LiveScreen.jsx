import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../components/ScreenHeader';
import TabScreen from '../connection/components/TabScreen';

export default function LiveScreen() {
    const { t } = useTranslation();

    return <TabScreen header={<ScreenHeader overline="Katovolt" title={t('common.tabs.live')} />} />;
}
