import { useTranslation } from 'react-i18next';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { useFormatters } from '../../preferences/useFormatters';
import { STATUS_APPEARANCE } from '../statusAppearance';

const ASSESSED_STATUSES = ['underProtected', 'protected', 'overProtected'];

/** Shows which OFF potentials give each assessment under `criteria`. */
export default function CriteriaLegend({ criteria }) {
    const { t } = useTranslation();
    const { formatPotentialWithUnit } = useFormatters();
    const limits = { min: formatPotentialWithUnit(criteria.minMv), max: formatPotentialWithUnit(criteria.maxMv) };

    return (
        <ListGroup>
            {ASSESSED_STATUSES.map((status) => (
                <ListRow
                    key={status}
                    accessible
                    icon={STATUS_APPEARANCE[status].icon}
                    iconTone={STATUS_APPEARANCE[status].tone}
                    title={t(`protection.status.${status}`)}
                    subtitle={t(`configuration.criteria.ranges.${status}`, limits)}
                />
            ))}
        </ListGroup>
    );
}
