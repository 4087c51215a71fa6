import UserRound from 'lucide-react-native/icons/user-round';

import ChangeRow from './ChangeRow';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { useDeviceHistoryStore } from '../../connection/deviceHistoryStore';
import { useFormatters } from '../../preferences/useFormatters';

/** The changes that were sent together, under their author, time and device. */
export default function ChangeBatchCard({ changes }) {
    const { formatDateTime } = useFormatters();
    const [{ userName, at, deviceSerial }] = changes;
    const siteName = useDeviceHistoryStore(
        (state) => state.devices.find(({ serial }) => serial === deviceSerial)?.name,
    );
    const deviceText = siteName ? `${siteName} · ${deviceSerial}` : deviceSerial;

    return (
        <ListGroup>
            <ListRow accessible icon={UserRound} title={userName} subtitle={`${formatDateTime(at)}\n${deviceText}`} />
            {changes.map((change) => (
                <ChangeRow key={change.field} change={change} showAuthor={false} />
            ))}
        </ListGroup>
    );
}
