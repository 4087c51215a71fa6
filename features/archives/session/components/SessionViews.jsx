import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChartView from './ChartView';
import DateFilter from './DateFilter';
import ExportSheet from './ExportSheet';
import RecordTable from './RecordTable';
import SessionHeader from './SessionHeader';
import SummaryView from './SummaryView';
import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import ScrollContent from '../../../../components/ScrollContent';
import SegmentedControl from '../../../../components/SegmentedControl';
import TabScreen from '../../../connection/components/TabScreen';
import { useFormatters } from '../../../preferences/useFormatters';
import { AllColumnsContext, FilteredColumnsContext } from '../columnContexts';
import { filterRecords } from '../filterRecords';

const VIEW_NAMES = ['table', 'chart', 'summary'];
const NO_FILTER = { type: 'all', range: null };
const NEWEST_FIRST = { key: 'unixSeconds', direction: 'descending' };

/** The screen of a loaded session: one date filter over its table, charts, summary and export. */
export default function SessionViews({ session }) {
    const { t } = useTranslation();
    const allColumns = useContext(AllColumnsContext);
    const { formatDate } = useFormatters();
    const [view, setView] = useState({ name: 'table', excursion: null });
    const [filter, setFilter] = useState(NO_FILTER);
    const [sort, setSort] = useState(NEWEST_FIRST);
    const [isExportOpen, setIsExportOpen] = useState(false);
    const { range } = filter;
    const columns = useMemo(() => (range ? filterRecords(allColumns, range) : allColumns), [allColumns, range]);
    const visibleViewName = columns.length > 0 ? view.name : 'empty';
    // Another range resets the view's scroll position and zoom.
    const rangeKey = JSON.stringify(range);

    function changeFilter(nextFilter) {
        setFilter(nextFilter);
        setView({ name: view.name, excursion: null });
    }

    return (
        <TabScreen
            header={
                <SessionHeader
                    session={session}
                    totalCount={allColumns.length}
                    filteredCount={columns.length}
                    onExport={columns.length > 0 ? () => setIsExportOpen(true) : undefined}
                />
            }
            toolbar={
                <>
                    <SegmentedControl
                        label={t('archiveSession.views.label')}
                        options={VIEW_NAMES.map((name) => ({ value: name, label: t(`archiveSession.views.${name}`) }))}
                        value={view.name}
                        onChange={(name) => setView({ name, excursion: null })}
                    />
                    <DateFilter session={session} filter={filter} onChange={changeFilter} />
                </>
            }
        >
            <FilteredColumnsContext value={columns}>
                {visibleViewName === 'table' && (
                    <RecordTable session={session} range={range} sort={sort} onSortChange={setSort} />
                )}
                {visibleViewName === 'chart' && <ChartView key={rangeKey} initialExcursion={view.excursion} />}
                {visibleViewName === 'summary' && (
                    <SummaryView
                        key={rangeKey}
                        session={session}
                        onExcursionPress={(excursion) => setView({ name: 'chart', excursion })}
                    />
                )}
                {visibleViewName === 'empty' ? (
                    <ScrollContent>
                        <EmptyState
                            icon={CalendarX}
                            title={t('archiveSession.filter.empty')}
                            message={t('archiveSession.filter.archiveRange', {
                                from: formatDate(session.fromTs),
                                to: formatDate(session.toTs),
                            })}
                        >
                            <Button
                                label={t('archiveSession.filter.showAll')}
                                onPress={() => changeFilter(NO_FILTER)}
                            />
                        </EmptyState>
                    </ScrollContent>
                ) : (
                    <ExportSheet session={session} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
                )}
            </FilteredColumnsContext>
        </TabScreen>
    );
}
