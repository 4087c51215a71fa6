import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useFormatters } from '../../preferences/useFormatters';
import { assessReading } from '../../protection/assessment';
import ShockHazardWarning from '../../protection/components/ShockHazardWarning';
import { STATUS_APPEARANCE } from '../../protection/statusAppearance';
import { describeFinding } from '../describeFinding';
import { getVisitStatus, hasShockHazard, listFindings } from '../visitFindings';

/** The conclusion of a visit: its shock hazard, its assessment, then whatever else needs attention. */
export default function VisitFindings({ visit }) {
    const { t } = useTranslation();
    const formatters = useFormatters();

    return (
        <>
            {hasShockHazard(visit) && <ShockHazardWarning acV={visit.peakAcV} />}
            {getVisitStatus(visit) === 'protected' && (
                <Notice
                    accessible
                    {...STATUS_APPEARANCE.protected}
                    title={t('protection.status.protected')}
                    message={t('protection.margin.protected', {
                        margin: formatters.formatPotentialWithUnit(
                            assessReading(visit.assessedReading, visit.criteria).marginMv,
                        ),
                    })}
                />
            )}
            {listFindings(visit)
                .filter(({ type }) => type !== 'shockHazard')
                .map((finding) => {
                    const description = describeFinding(finding, { t, formatters });
                    const icon = STATUS_APPEARANCE[finding.type]?.icon ?? TriangleAlert;
                    return <Notice key={description.title} accessible icon={icon} {...description} />;
                })}
        </>
    );
}
