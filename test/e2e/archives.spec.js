import { readFile } from 'node:fs/promises';

import { parse } from 'papaparse';

import { HEALTHY_SERIAL } from './support/appDriver';
import { expect, test } from './support/fixtures';

const RECORD_COUNT = 3000;

const getIstanbulDay = ({ unixSeconds }) => new Date((unixSeconds + 3 * 3600) * 1000).toISOString().slice(0, 10);
const getOffLabelPattern = (offMv) => new RegExp(`OFF −${-offMv}\\smV`);

function parseRecord(row) {
    return {
        unixSeconds: Date.parse(row.Time.replace(' ', 'T') + row['Time zone'].replace('UTC', '')) / 1000,
        onMv: Number(row['ON (mV)']),
        offMv: Number(row['OFF (mV)']),
        outV: Number(row['Output (V)']),
        outA: Number(row['Output (A)']),
        acV: Number(row['AC (V)']),
    };
}

/** Moves fingers across the first chart. Each step lists their offsets from the chart's centre. */
async function dragOverChart(page, steps) {
    const { x, y, width, height } = await page.getByRole('img', { name: /^Potentials chart/ }).boundingBox();
    const devtools = await page.context().newCDPSession(page);
    for (const [stepIndex, offsets] of steps.entries()) {
        await devtools.send('Input.dispatchTouchEvent', {
            type: stepIndex === 0 ? 'touchStart' : 'touchMove',
            touchPoints: offsets.map((offset, id) => ({ id, x: x + width / 2 + offset, y: y + height / 2 })),
        });
    }
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ app }) => {
    await app.signIn('technician');
    await app.callDevice(HEALTHY_SERIAL, 'replaceArchive', RECORD_COUNT);
    await app.connectDevice();
    await app.openTab('archives');
    await app.pressButton('Download');
    await app.pressButton('Open archive');
});

test("a downloaded, sorted and filtered archive exports the device's records", async ({ app, page }) => {
    const deviceRecords = await app.callDevice(HEALTHY_SERIAL, 'getArchiveRecords');
    const [firstDay, lastDay] = [deviceRecords[300], deviceRecords[2700]].map(getIstanbulDay);
    const expectedRecords = deviceRecords.filter(
        (record) => getIstanbulDay(record) >= firstDay && getIstanbulDay(record) <= lastDay,
    );

    await app.pressButton('OFF mV');
    await app.getControl('radio', 'Dates').click();
    for (const [label, day] of Object.entries({ 'First day': firstDay, 'Last day': lastDay })) {
        await page.getByRole('button', { name: label }).click();
        await page.getByLabel(label, { exact: true }).fill(day);
    }
    await app.pressButton('Show records');
    const lowestOffMv = Math.min(...expectedRecords.map(({ offMv }) => offMv));
    await expect(page.getByTestId('record-row').first()).toHaveAccessibleName(getOffLabelPattern(lowestOffMv));

    await app.pressButton('Export CSV');
    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Export')]);

    const { data: rows } = parse(await readFile(await download.path(), 'utf8'), { header: true, skipEmptyLines: true });
    expect(download.suggestedFilename()).toBe(`${HEALTHY_SERIAL}_${firstDay}_${lastDay}.csv`);
    expect(rows.map(parseRecord)).toEqual(expectedRecords);
});

test('the table scrolls to the oldest record, and a filter returns it to the top', async ({ app, page }) => {
    const newestLabel = await page.getByTestId('record-row').first().getAttribute('aria-label');
    await app.pressButton('Time, sorted descending');
    const oldestLabel = await page.getByTestId('record-row').first().getAttribute('aria-label');
    await app.pressButton('Time, sorted ascending');
    await page.getByTestId('record-row').first().hover();

    await expect(async () => {
        await page.mouse.wheel(0, 50_000);
        await expect(page.getByLabel(oldestLabel)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 30_000 });

    await app.getControl('radio', app.t('archiveSession.filter.week')).click();
    await expect(page.getByLabel(newestLabel)).toBeInViewport();
});

test('a pinch zooms the charts, and a two-finger drag moves them', async ({ app, page }) => {
    await app.getControl('radio', 'Chart').click();

    await dragOverChart(
        page,
        [20, 30, 40, 50, 60, 70].map((offset) => [-offset, offset]),
    );
    await expect(app.getControl('button', 'Zoom out')).toBeEnabled();

    const lastChart = page.getByRole('img', { name: /^AC induced voltage chart/ });
    const zoomedLabel = await lastChart.getAttribute('aria-label');
    await dragOverChart(
        page,
        [0, 20, 40, 60].map((offset) => [offset - 60, offset]),
    );
    await expect(lastChart).not.toHaveAttribute('aria-label', zoomedLabel);
});

test('a drag moves the cursor of all four charts', async ({ app, page }) => {
    await app.getControl('radio', 'Chart').click();
    const cursorTime = app.getText(/^\d+ \w+ \d{4} \d\d:\d\d$/).first();
    const newestTime = await cursorTime.textContent();

    await dragOverChart(page, [[0], [10], [20], [30]]);

    await expect(cursorTime).not.toHaveText(newestTime);
    await expect(app.getText(await cursorTime.textContent())).toHaveCount(4);
});
