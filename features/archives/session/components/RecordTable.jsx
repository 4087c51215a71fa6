import { FlashList } from '@shopify/flash-list';
import { millisecondsInDay } from 'date-fns/constants';
import { useCallback, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import RecordRow from './RecordRow';
import TableHeader from './TableHeader';
import { SIZE } from '../../../../constants/layout';
import { MAX_FONT_SCALE } from '../../../../constants/typography';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useTabBarInsets } from '../../../../hooks/useTabBarInsets';
import { createStylesHook } from '../../../../hooks/useTheme';
import { useFormatters } from '../../../preferences/useFormatters';
import { getRecord } from '../../recordColumns';
import { AllColumnsContext, FilteredColumnsContext } from '../columnContexts';
import { formatQuantity } from '../quantities';
import { sortRows } from '../sortRows';
import { calculateStatistics } from '../statistics';
import { getTableLayout } from '../tableLayout';

// FlashList computes a layout for every item of `data`, visible or not, so it receives the rows in batches.
const BATCH_ROW_COUNT = 1000;

// Within this span of today, a day and a month identify a date.
const MAX_SPAN_WITHOUT_YEAR_MS = 360 * millisecondsInDay;

/** Sizes the columns for the whole session, so that they do not move when the filter changes. */
function useTableLayout({ fromTs, toTs }) {
    const allColumns = useContext(AllColumnsContext);
    const formatters = useFormatters();
    const { width, fontScale } = useWindowDimensions();
    const nowMs = useNowMs();
    const hasYear = Math.max(toTs, nowMs) - Math.min(fromTs, nowMs) > MAX_SPAN_WITHOUT_YEAR_MS;

    return useMemo(() => {
        const extremeEntries = Object.entries(calculateStatistics(allColumns)).map(([key, { min, max }]) => [
            key,
            [min, max].map((value) => formatQuantity(key, value, formatters)),
        ]);
        return getTableLayout({
            extremeTexts: Object.fromEntries(extremeEntries),
            hasYear,
            availableWidth: Math.min(width, SIZE.maxColumnWidth),
            fontScale: Math.min(fontScale, MAX_FONT_SCALE),
        });
    }, [allColumns, formatters, hasYear, width, fontScale]);
}

function RecordList({ range, sort, layout }) {
    const columns = useContext(FilteredColumnsContext);
    const { contentBottom } = useTabBarInsets();
    const [lastBatch, setLastBatch] = useState(null);
    // Another range or order starts again with one batch.
    const rowLimit = lastBatch?.sort === sort && lastBatch.range === range ? lastBatch.rowLimit : BATCH_ROW_COUNT;
    const sortedRows = useMemo(() => sortRows(columns, sort), [columns, sort]);
    const rows = useMemo(() => Array.from(sortedRows.subarray(0, rowLimit)), [sortedRows, rowLimit]);
    const renderRow = useCallback(
        ({ item: row }) => <RecordRow record={getRecord(columns, row)} layout={layout} />,
        [columns, layout],
    );
    const listRef = useRef(null);

    useEffect(() => {
        listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [range, sort]);

    return (
        <FlashList
            ref={listRef}
            tabIndex={0}
            data={rows}
            renderItem={renderRow}
            onEndReached={() => setLastBatch({ range, sort, rowLimit: rows.length + BATCH_ROW_COUNT })}
            onEndReachedThreshold={20}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: contentBottom }}
        />
    );
}

/** Shows the filtered records, from the first row whenever the filter's `range` or the `sort` changes. */
export default function RecordTable({ session, range, sort, onSortChange }) {
    const styles = useStyles();
    const layout = useTableLayout(session);

    return (
        <ScrollView horizontal bounces={false} persistentScrollbar style={styles.table}>
            <View style={{ width: layout.width }}>
                <TableHeader layout={layout} sort={sort} onSortChange={onSortChange} />
                <RecordList range={range} sort={sort} layout={layout} />
            </View>
        </ScrollView>
    );
}

const useStyles = createStylesHook((colors) => ({
    table: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
