import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import DeleteSessionButton from './DeleteSessionButton';
import EventList from './EventList';
import ProtectionShares from './ProtectionShares';
import StatisticsTable from './StatisticsTable';
import ListRow from '../../../../components/ListRow';
import ScrollContent from '../../../../components/ScrollContent';
import SectionHeader from '../../../../components/SectionHeader';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { useFormatters } from '../../../preferences/useFormatters';
import { useCriteria } from '../../../protection/criteriaStore';
import { STATUS_APPEARANCE } from '../../../protection/statusAppearance';
import { FilteredColumnsContext } from '../columnContexts';
import { summarizeRecords } from '../summary';

const DISCONTINUITY_ICONS = { gap: CalendarOff, clockJump: ClockAlert };

export default function SummaryView({ session, onExcursionPress }) {
    const columns = useContext(FilteredColumnsContext);
    const { t } = useTranslation();
    const { formatDateTime, formatDuration, formatPotentialWithUnit } = useFormatters();
    const isCompact = useIsCompactLayout();
    const criteria = useCriteria();
    const summary = useMemo(() => summarizeRecords(columns, criteria), [columns, criteria]);

    function renderExcursion(excursion) {
        const { status, row, startMs, durationS, worstMv } = excursion;
        const worstText = t('archiveSession.summary.worstValue', { value: formatPotentialWithUnit(worstMv) });
        const details = [formatDuration(durationS), worstText].join(isCompact ? '\n' : ' · ');
        return (
            <ListRow
                key={row}
                icon={STATUS_APPEARANCE[status].icon}
                iconTone={STATUS_APPEARANCE[status].tone}
                title={t(`protection.status.${status}`)}
                subtitle={`${formatDateTime(startMs)}\n${details}`}
                accessibilityHint={t('archiveSession.summary.excursionHint')}
                onPress={() => onExcursionPress(excursion)}
            />
        );
    }

    function renderDiscontinuity({ type, row, fromMs, toMs }) {
        return (
            <ListRow
                key={row}
                accessible
                icon={DISCONTINUITY_ICONS[type]}
                title={t(`archiveSession.summary.${type}`, {
                    duration: formatDuration(Math.abs(toMs - fromMs) / 1000),
                })}
                subtitle={t('archiveSession.summary.discontinuityDetails', {
                    from: formatDateTime(fromMs),
                    to: formatDateTime(toMs),
                })}
            />
        );
    }

    return (
        <ScrollContent>
            <ProtectionShares summary={summary} criteria={criteria} />
            <EventList
                title={t('archiveSession.summary.excursions')}
                emptyText={t('archiveSession.summary.noExcursions')}
                events={summary.excursions}
                renderEvent={renderExcursion}
            />
            <SectionHeader title={t('archiveSession.summary.values')} />
            <StatisticsTable statistics={summary.statistics} />
            <EventList
                title={t('archiveSession.summary.discontinuities')}
                emptyText={t('archiveSession.summary.noDiscontinuities')}
                events={[...summary.gaps, ...summary.clockJumps].sort((first, second) => first.row - second.row)}
                renderEvent={renderDiscontinuity}
            />
            <DeleteSessionButton session={session} />
        </ScrollContent>
    );
}
