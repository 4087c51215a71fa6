import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import { STATUS_APPEARANCE } from '../../protection/statusAppearance';
import { getVisitStatus } from '../visitFindings';
import { describeStatus } from '../visitText';

/** A visit's assessment. Without `visit`, it says that there is no reading. */
export default function VisitBadge({ visit }) {
    const { t } = useTranslation();
    const status = visit ? getVisitStatus(visit) : null;

    return <Badge {...STATUS_APPEARANCE[status ?? 'notMeasured']} label={describeStatus(status, t)} />;
}
