import Cpu from 'lucide-react-native/icons/cpu';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import ThemedText from '../../../components/ThemedText';

export default function InstalledFirmware({ deviceInfo }) {
    const { t } = useTranslation();

    return (
        <ListGroup>
            <ListRow
                accessible
                icon={Cpu}
                title={t('firmware.installedVersion')}
                subtitle={deviceInfo.model}
                trailing={<ThemedText variant="value">{deviceInfo.firmwareVersion}</ThemedText>}
            />
        </ListGroup>
    );
}
