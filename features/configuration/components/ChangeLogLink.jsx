import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow';
import { useConnectionStore } from '../../connection/connectionStore';

export default function ChangeLogLink() {
    const { t } = useTranslation();
    const router = useRouter();
    const serial = useConnectionStore((state) => state.device?.serial);

    return (
        <ListRow
            icon={History}
            title={t('configuration.changeLog.title')}
            subtitle={t('configuration.changeLog.summary')}
            onPress={() => router.navigate({ pathname: '/device/change-log', params: serial ? { serial } : {} })}
        />
    );
}
