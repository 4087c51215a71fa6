import { useTranslation } from 'react-i18next';

import ChangePasswordForm from './components/ChangePasswordForm';
import DetailHeader from '../../components/DetailHeader';
import ScrollContent from '../../components/ScrollContent';
import ThemedText from '../../components/ThemedText';
import TabScreen from '../connection/components/TabScreen';

export default function ChangePasswordScreen() {
    const { t } = useTranslation();

    return (
        <TabScreen header={<DetailHeader title={t('settings.password.title')} />}>
            <ScrollContent>
                <ThemedText tone="textSecondary">{t('settings.password.explanation')}</ThemedText>
                <ChangePasswordForm />
            </ScrollContent>
        </TabScreen>
    );
}
