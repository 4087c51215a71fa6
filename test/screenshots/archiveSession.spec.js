import { expect, test } from './fixtures';
import { storeDeviceArchive } from './storeDeviceArchive';
import { HEALTHY_SERIAL } from '../e2e/support/appDriver';
import { createSamples } from '../support/archiveRecords';

const LARGE_ARCHIVE_SERIAL = 'CP-231208';

const selectOption = (app, key) => app.getControl('radio', app.t(`archiveSession.${key}`)).click();
const pressButton = (app, key) => app.pressButton(app.t(`archiveSession.${key}`));
const getOpenButton = (app) => app.getControl('button', app.t('archives.download.open'));
const scrollToTopEdge = (locator) => locator.evaluate((element) => element.scrollIntoView());

async function downloadArchive(app) {
    await app.signIn();
    await app.connectDevice();
    await app.openTab('archives');
    await app.pressButton(app.t('archives.download.start'));
    await expect(getOpenButton(app)).toBeVisible();
}

test('views and export of a large archive', async ({ app, page, captureState }) => {
    await storeDeviceArchive(page, LARGE_ARCHIVE_SERIAL);
    await app.signIn();
    await app.connectDevice(LARGE_ARCHIVE_SERIAL);
    await app.openTab('archives');
    await page.getByRole('button', { name: 'Hereke Vana 7' }).click();
    await selectOption(app, 'filter.month');
    await page.getByRole('button', { name: /^OFF mV/ }).dblclick();
    await captureState('session-table', { includeTablet: true });
    await selectOption(app, 'filter.all');
    await selectOption(app, 'views.chart');
    await captureState('session-chart', { includeTablet: true });
    await scrollToTopEdge(app.getText(app.t('archiveSession.chart.potentials')));
    await captureState('session-chart-statistics');
    await scrollToTopEdge(app.getText(app.t('protection.quantities.outA')));
    await captureState('session-chart-output');

    await selectOption(app, 'views.summary');
    await captureState('session-summary', { includeTablet: true });
    await scrollToTopEdge(page.getByRole('heading', { name: app.t('archiveSession.summary.excursions') }));
    await captureState('session-summary-excursions');
    await scrollToTopEdge(app.getControl('button', app.t('archives.delete.action')));
    await captureState('session-summary-gaps');
    await page
        .getByRole('button', { name: app.t('protection.status.underProtected') })
        .first()
        .click();
    await captureState('session-chart-excursion');

    await pressButton(app, 'export.open');
    await captureState('session-export');
    await page.evaluate(() => {
        // Slows the export, which yields with a zero timeout, and makes the download at its end fail.
        const startTimer = globalThis.setTimeout;
        globalThis.setTimeout = (callback, delayMs) => startTimer(callback, delayMs === 0 ? 150 : delayMs);
        URL.createObjectURL = null;
    });
    await pressButton(app, 'export.start');
    await captureState('session-export-progress');
    await expect(app.getText(app.t('errors.share_failed.title'))).toBeVisible();
    await captureState('session-export-failed');
});

test('an old archive in volts with a clock jump, and its date filter', async ({ app, page, captureState }) => {
    await page.evaluate(() =>
        localStorage.setItem('preference/potentialUnit', JSON.stringify({ name: 'potentialUnit', value: 'V' })),
    );
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Katovolt' })).toBeVisible();
    const samples = createSamples(60, (row) => ({
        unixSeconds: Date.parse('2024-05-28') / 1000 + (row < 30 ? row : row - 100) * 900,
        offMv: [-1350, -980, -700, -1010, null][row % 5],
    }));
    await app.callDevice(HEALTHY_SERIAL, 'replaceArchive', samples);
    await downloadArchive(app);
    await getOpenButton(app).click();
    await captureState('session-table-volts');
    await selectOption(app, 'filter.week');
    await captureState('session-filter-empty');
    await selectOption(app, 'filter.dates');
    await page.getByRole('button', { name: app.t('archiveSession.filter.firstDay') }).click();
    await captureState('session-dates');
    await pressButton(app, 'filter.apply');
    await selectOption(app, 'views.chart');
    await captureState('session-chart-volts');
});

test('loading, unreadable and deleted', async ({ app, page, captureState }) => {
    await downloadArchive(app);
    await page.evaluate(() => {
        Storage.prototype.getItem = () =>
            new Promise((resolve) => {
                globalThis.resolveRead = resolve;
            });
    });
    await getOpenButton(app).click();
    await captureState('session-loading');
    await page.evaluate(() => globalThis.resolveRead('corrupt'));
    await captureState('session-unreadable');
    await page.goto('/archives/deleted-id');
    await expect(app.getText(app.t('errors.archive_not_found.title'))).toBeVisible();
    await captureState('session-deleted');
});
