import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import LocalDataRow from './components/LocalDataRow';
import PreferenceRows from './components/PreferenceRows';
import ProfileCard from './components/ProfileCard';
import SignOutRow from './components/SignOutRow';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import { getAppVersion } from '../../services/platform/buildConfig';
import TabScreen from '../connection/components/TabScreen';

export default function SettingsScreen() {
    const { t } = useTranslation();
    const router = useRouter();

    return (
        <TabScreen header={<ScreenHeader overline={`Katovolt ${getAppVersion()}`} title={t('common.tabs.settings')} />}>
            <ScrollContent>
                <ProfileCard />
                <SectionHeader title={t('settings.sections.preferences')} />
                <PreferenceRows />
                <SectionHeader title={t('settings.sections.app')} />
                <ListGroup>
                    <LocalDataRow />
                    <ListRow
                        icon={Info}
                        title={t('settings.about.title')}
                        subtitle={t('settings.about.summary')}
                        onPress={() => router.navigate('/settings/about')}
                    />
                </ListGroup>
                <SectionHeader title={t('settings.sections.account')} />
                <ListGroup>
                    <ListRow
                        icon={KeyRound}
                        title={t('settings.password.title')}
                        subtitle={t('settings.password.summary')}
                        onPress={() => router.navigate('/settings/password')}
                    />
                    <SignOutRow />
                </ListGroup>
            </ScrollContent>
        </TabScreen>
    );
}
