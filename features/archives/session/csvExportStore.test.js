import { parse } from 'papaparse';

import { filterRecords, getDayRange } from './filterRecords';
import { createColumns, createTimedColumns, FIRST_RECORD_MS } from '../../../test/support/archiveColumns';
import { advanceUntilSettled, launchTestStores } from '../../../test/support/storeHarness';
import { AppError } from '../../../utils/errors';

const SESSION = { deviceSerial: 'CP-240117', siteName: 'Gebze KM 42' };
const ONE_RECORD = createColumns([{ minute: 14 * 60 + 5 }], 17);
const MANY_RECORDS = createColumns(Array(5000).fill({}));

let app;

beforeEach(async () => {
    app = await launchTestStores();
});

afterEach(() => app.stopStores());

const setPreference = (name, value) => app.preferences.getState().setPreference(name, value);
const parseRows = ({ text }) => parse(text, { header: true, skipEmptyLines: true }).data;

async function exportFile(columns = ONE_RECORD, sessionFields = {}) {
    await advanceUntilSettled(app.csvExport.getState().exportCsv({ ...SESSION, ...sessionFields }, columns));
    return app.files.sharedFiles.at(-1);
}

test('writes commas and decimal points by default in English', async () => {
    expect((await exportFile()).text).toBe(
        '\uFEFFSerial,Site,Index,Time,Time zone,ON (mV),OFF (mV),Output (V),Output (A),AC (V)\r\n' +
            'CP-240117,Gebze KM 42,17,2027-01-08 14:05:00,UTC+03:00,-1350,-980,12.45,3.82,2.10\r\n',
    );
});

test('writes semicolons and decimal commas by default in Turkish', async () => {
    await setPreference('language', 'tr');

    expect((await exportFile()).text).toBe(
        '\uFEFFSeri no;Ölçüm noktası;Kayıt no;Zaman;Saat dilimi;ON (mV);OFF (mV);Çıkış (V);Çıkış (A);AC (V)\r\n' +
            'CP-240117;Gebze KM 42;17;08.01.2027 14:05:00;UTC+03:00;-1350;-980;12,45;3,82;2,10\r\n',
    );
});

test.each([
    ['semicolon', ';ON (V);OFF (V);', ';UTC+03:00;-1,350;-0,980;12,45;3,82;2,10\r\n'],
    ['comma', ',ON (V),OFF (V),', ',UTC+03:00,-1.350,-0.980,12.45,3.82,2.10\r\n'],
])(
    'writes potentials in volts as unguarded numbers in the %s format',
    async (csvFormat, expectedTitles, expectedCells) => {
        await setPreference('potentialUnit', 'V');
        await setPreference('csvFormat', csvFormat);

        const { text } = await exportFile();

        expect(text).toContain(expectedTitles);
        expect(text).toContain(expectedCells);
    },
);

test('leaves the cell of an unmeasured value empty', async () => {
    expect(parseRows(await exportFile(createColumns([{ offMv: null }])))).toMatchObject([{ 'OFF (mV)': '' }]);
});

// Europe/Istanbul had daylight saving time until 2016.
test.each([
    ['start', '2015-03-29T01:00:00Z', ['2015-03-29 02:30:00 UTC+02:00', '2015-03-29 04:30:00 UTC+03:00']],
    ['end', '2015-11-08T01:00:00Z', ['2015-11-08 03:30:00 UTC+03:00', '2015-11-08 03:30:00 UTC+02:00']],
])("writes each record's own UTC offset at the %s of daylight saving time", async (_, changeTime, expectedTimes) => {
    const columns = createColumns(
        [-1800, 1800].map((offsetS) => ({ unixSeconds: Date.parse(changeTime) / 1000 + offsetS })),
    );

    const rows = parseRows(await exportFile(columns));

    expect(rows.map((row) => `${row.Time} ${row['Time zone']}`)).toEqual(expectedTimes);
});

test("keeps the device's indexes for filtered records", async () => {
    const columns = filterRecords(createTimedColumns([0, -9000, 30]), getDayRange(FIRST_RECORD_MS, FIRST_RECORD_MS));

    expect(parseRows(await exportFile(columns))).toMatchObject([{ Index: '0' }, { Index: '2' }]);
});

test('writes each record of a large archive once', async () => {
    const indexes = parseRows(await exportFile(MANY_RECORDS)).map((row) => Number(row.Index));

    expect(indexes).toEqual([...Array(5000).keys()]);
});

test.each([
    ['=1+1', `"'=1+1"`],
    ['-2+3', `"'-2+3"`],
    ['a;"b', '"a;""b"'],
    ['../x', '../x'],
])('keeps the site name %s as text and out of the file name', async (siteName, expectedCell) => {
    await setPreference('csvFormat', 'semicolon');

    const { text, fileName } = await exportFile(ONE_RECORD, { siteName });

    expect(text).toContain(`CP-240117;${expectedCell};17;`);
    expect(fileName).toBe('CP-240117_2027-01-08_2027-01-08.csv');
});

test('names the file by its earliest and latest record', async () => {
    expect((await exportFile(createTimedColumns([0, 3000, -3000]))).fileName).toBe(
        'CP-240117_2027-01-05_2027-01-10.csv',
    );
});

test('keeps path characters of a serial out of the file name', async () => {
    expect((await exportFile(ONE_RECORD, { deviceSerial: '../x' })).fileName).toMatch(/^___x_2027/);
});

test('reports progress before a large export ends', async () => {
    const fractions = [];
    app.csvExport.subscribe(
        (state) => state.progressFraction,
        (fraction) => fractions.push(fraction),
    );

    await exportFile(MANY_RECORDS);

    expect(fractions).toEqual([0.4, 0.8, 1]);
});

test('shares nothing after Cancel', async () => {
    const pendingFile = exportFile(MANY_RECORDS);

    app.csvExport.getState().cancelExport();

    expect(await pendingFile).toBeUndefined();
    expect(app.csvExport.getState()).toMatchObject({ status: 'idle', error: null });
});

test('shares one file when Export is pressed twice', async () => {
    app.csvExport.getState().exportCsv(SESSION, ONE_RECORD);
    await exportFile();

    expect(app.files.sharedFiles).toHaveLength(1);
});

test('keeps the error of a failed share', async () => {
    jest.spyOn(app.files, 'shareTextFile').mockRejectedValue(new AppError('share_failed', 'disk is full'));

    await exportFile();

    expect(app.csvExport.getState()).toMatchObject({ status: 'idle', error: { code: 'share_failed' } });
});
