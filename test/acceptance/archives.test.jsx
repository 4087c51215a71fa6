import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakeAndroidDatePicker } from '../fakes/fakeAndroidDatePicker';
import {
    advanceTimeMs,
    applyExternalChange,
    mountApp,
    openTab,
    pressButton,
    pressControl,
    renderApp,
    renderConnectedApp,
} from '../support/appHarness';
import { downloadArchive, launchWithArchive } from '../support/archiveHarness';
import { createSamples } from '../support/archiveRecords';
import { TEST_START_MS } from '../support/storeHarness';

/** Returns one sample a day; the last is from today, 8 January 2027. */
function createDailySamples(offValues) {
    return createSamples(offValues.length, (row) => ({
        unixSeconds: TEST_START_MS / 1000 - (offValues.length - 1 - row) * 86_400,
        offMv: offValues[row],
    }));
}

const TEN_DAYS = createDailySamples([-700, -901, -902, -903, -904, -905, -906, -907, -908, -909]);

/** Downloads `samples` without the screens. Returns the test environment and the session's route. */
async function storeSamples(samples) {
    const app = await launchWithArchive(samples);
    const { sessionId } = await downloadArchive(app);
    app.stopStores();
    return { environment: app.environment, sessionUrl: `/archives/${sessionId}` };
}

async function openSession(samples) {
    const { environment, sessionUrl } = await storeSamples(samples);
    return mountApp(environment, sessionUrl);
}

const selectOption = (name) => pressControl('radio', name);

const getOffTexts = () =>
    screen.getAllByTestId('record-row').map((row) => within(row).getAllByText(/^−\d+$/)[1].props.children);

async function pickDate(label, date) {
    await pressButton(new RegExp(`^${label}`));
    await applyExternalChange(() =>
        Platform.OS === 'android'
            ? fakeAndroidDatePicker.confirmDate(date)
            : screen.getByLabelText(label).props.onChange({ nativeEvent: { timestamp: date.getTime() } }),
    );
}

test('acceptance check 6: tapping the OFF header twice sorts ascending, then descending', async () => {
    await openSession(createDailySamples([-980, -1100, -700, -1005]));

    await pressButton('OFF mV');
    expect(getOffTexts()).toEqual(['−1100', '−1005', '−980', '−700']);

    await pressButton('OFF mV, sorted ascending');
    expect(getOffTexts()).toEqual(['−700', '−980', '−1005', '−1100']);
});

test('the table and the summary use the stored criteria, without a device', async () => {
    const { environment, sessionUrl } = await storeSamples(createDailySamples([-900, -1000]));
    await environment.asyncStorage.setItem('criteria', JSON.stringify({ minMv: -1200, maxMv: -950 }));
    await mountApp(environment, sessionUrl);

    expect(screen.getByLabelText(/OFF −900 mV, Under-protected/)).toBeOnTheScreen();
    await selectOption('Summary');
    expect(screen.getByRole('button', { name: /worst −900 mV/ })).toBeOnTheScreen();
});

test('the date filter applies to the charts, the summary and the export', async () => {
    const { files } = await openSession(TEN_DAYS);

    await selectOption('7 days');

    await selectOption('Chart');
    expect(screen.getByLabelText(/OFF potential: minimum −909 mV, average −906 mV, maximum −903 mV/)).toBeOnTheScreen();
    await selectOption('Summary');
    expect(screen.getByText('No record is outside the criteria.')).toBeOnTheScreen();
    await pressButton('Export CSV');
    await pressButton('Export');
    expect(files.sharedFiles).toMatchObject([{ fileName: 'CP-240117_2027-01-02_2027-01-08.csv' }]);
});

test('a range from the date picker includes its first and last day', async () => {
    await openSession(TEN_DAYS);

    await selectOption('Dates');
    await pickDate('First day', new Date(2027, 0, 3, 23));
    await pickDate('Last day', new Date(2027, 0, 5, 1));
    await pressButton('Show records');

    expect(getOffTexts()).toEqual(['−906', '−905', '−904']);
});

test('a filter without records disables Export and offers all records', async () => {
    await openSession(createSamples(2));

    await selectOption('7 days');
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();

    await pressButton('Show all records');
    expect(getOffTexts()).toHaveLength(2);
});

test.each([
    ['one-point', createSamples(1)],
    ['flat', createSamples(30)],
    ['empty', createSamples(3, () => ({ onMv: null, offMv: null, outV: null, outA: null, acV: null }))],
])('the charts render %s series', async (_, samples) => {
    await openSession(samples);

    await selectOption('Chart');
    const charts = screen.getAllByRole('img', { name: /chart from/ });
    for (const view of charts.flatMap((chart) =>
        chart.findAll(({ type, props }) => type === 'View' && props.onLayout),
    )) {
        fireEvent(view, 'layout', { nativeEvent: { layout: { width: 270, height: 100 } } });
    }
    await advanceTimeMs(100);

    expect(screen.getAllByRole('img', { name: /chart from/ })).toHaveLength(4);
    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
});

test('tapping an excursion opens the zoomed chart at its worst record', async () => {
    await openSession(createSamples(200, (row) => (row === 40 ? { offMv: -700 } : {})));
    await selectOption('Summary');

    await pressButton(/worst −700 mV/);

    expect(screen.getByText('−700 mV')).toBeOnTheScreen();
    expect(screen.getByLabelText('The charts show 3 h')).toBeOnTheScreen();
});

test('the cursor shows the worst record when an earlier record has the same timestamp', async () => {
    const samples = createSamples(8);
    await openSession([...samples, { ...samples[4], offMv: -700 }]);
    await selectOption('Summary');

    await pressButton(/worst −700 mV/);

    expect(screen.getByText('−700 mV')).toBeOnTheScreen();
});

test('an open session shows the records that its download adds', async () => {
    const { device } = await renderConnectedApp({ linkProfile: 'legacy' });
    device.replaceArchive(1000);
    await openTab('Archives');
    await pressButton('Download');
    await advanceTimeMs(2000);
    await pressButton(/of 1,000 records/);

    for (let step = 0; step < 5; step += 1) {
        await advanceTimeMs(4000);
    }

    expect(screen.getByText(/^CP-240117( ·)? 1,000 records$/)).toBeOnTheScreen();
});

test('an unreadable session says so and can be deleted', async () => {
    const { environment, sessionUrl } = await storeSamples(createSamples(5));
    const { asyncStorage } = environment;
    const chunkKey = [...asyncStorage.entries.keys()].find((key) => key.startsWith('archiveChunk/'));
    asyncStorage.entries.set(chunkKey, 'corrupt');

    await mountApp(environment, sessionUrl);
    expect(screen.getByText('The saved archive is damaged')).toBeOnTheScreen();

    await pressButton('Delete archive');
    await pressButton('Delete');
    expect(screen).toHavePathname('/archives');
});

test('a link to a deleted session leads back to the list', async () => {
    await renderApp({ initialUrl: '/archives/deleted-id' });

    await pressButton('Back to archives');

    expect(screen).toHavePathname('/archives');
});
