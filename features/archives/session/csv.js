import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';

import { getArchiveIndex } from './filterRecords';
import { getQuantityUnit, isPotential, QUANTITY_KEYS } from './quantities';
import { getTimeRange } from './timeline';
import { formatUtcOffset } from '../../../utils/dateFormat';
import { formatPlainDecimal } from '../../../utils/numberFormat';
import { NOT_MEASURED } from '../recordColumns';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

// Excel reads a CSV file by the computer's region.
const CSV_FORMATS = {
    semicolon: {
        delimiter: ';',
        decimalMark: ',',
        formatDate: (isoText) => `${isoText.slice(8, 10)}.${isoText.slice(5, 7)}.${isoText.slice(0, 4)}`,
    },
    comma: { delimiter: ',', decimalMark: '.', formatDate: (isoText) => isoText.slice(0, 10) },
};

/** Selects the user's CSV format from the preferences, or the usual one for the language. */
export function selectCsvFormat({ csvFormat, language }) {
    return csvFormat ?? (language === 'tr' ? 'semicolon' : 'comma');
}

/** An archive repeats few distinct values, so each is formatted once. */
function memoizeFormatter(formatValue) {
    const texts = new Map();
    return (value) => texts.get(value) ?? texts.set(value, formatValue(value)).get(value);
}

function createCellFormatter(key, potentialUnit, decimalMark) {
    const potentialDecimalCount = potentialUnit === 'V' ? 3 : 0;
    const decimalCount = isPotential(key) ? potentialDecimalCount : 2;
    return memoizeFormatter((value) =>
        value === NOT_MEASURED ? '' : formatPlainDecimal(value / 10 ** decimalCount, decimalCount, decimalMark),
    );
}

/** Returns the file's `header` and `formatRows(startRow, endRow)`, which gives the lines of those rows. */
export function createCsvFormatter({ session, columns, csvFormat, potentialUnit, t }) {
    const { delimiter, decimalMark, formatDate } = CSV_FORMATS[csvFormat];
    // Only text cells are guarded against formulas, since every potential starts with a minus.
    const formatTextCells = (cells) => unparse([cells], { delimiter, escapeFormulae: FORMULA_PATTERN });
    const titles = [
        ...['serial', 'site', 'index', 'unixSeconds', 'timeZone'].map((key) => t(`archiveSession.columns.${key}`)),
        ...QUANTITY_KEYS.map(
            (key) => `${t(`archiveSession.columns.${key}`)} (${getQuantityUnit(key, { potentialUnit })})`,
        ),
    ];
    const deviceCells = formatTextCells([session.deviceSerial, session.siteName]);
    const cellFormatters = QUANTITY_KEYS.map((key) => createCellFormatter(key, potentialUnit, decimalMark));
    const formatOffset = memoizeFormatter(formatUtcOffset);

    function formatRow(row) {
        const timeMs = columns.unixSeconds[row] * 1000;
        const offsetMinutes = -new Date(timeMs).getTimezoneOffset();
        const localIsoText = new Date(timeMs + offsetMinutes * 60_000).toISOString();
        const cells = [
            deviceCells,
            getArchiveIndex(columns, row),
            `${formatDate(localIsoText)} ${localIsoText.slice(11, 19)}`,
            formatOffset(offsetMinutes),
        ];
        QUANTITY_KEYS.forEach((key, index) => cells.push(cellFormatters[index](columns[key][row])));
        return cells.join(delimiter) + LINE_END;
    }

    return {
        header: BYTE_ORDER_MARK + formatTextCells(titles) + LINE_END,
        formatRows: (startRow, endRow) =>
            Array.from({ length: endRow - startRow }, (_, offset) => formatRow(startRow + offset)).join(''),
    };
}

/** Returns a name such as `CP-240117_2026-12-10_2027-01-08.csv`. `columns` holds at least one record. */
export function getCsvFileName(session, columns) {
    const { startMs, endMs } = getTimeRange(columns);
    const dates = [startMs, endMs].map((timeMs) => lightFormat(timeMs, 'yyyy-MM-dd'));
    return `${session.deviceSerial.replace(/[^\w-]/g, '_')}_${dates.join('_')}.csv`;
}
