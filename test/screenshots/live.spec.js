import { expect, test as screenshotTest } from './fixtures';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import { HEALTHY_SERIAL } from '../e2e/support/appDriver';

const HIGH_AC_SERIAL = 'CP-240093';
const LARGE_ARCHIVE_SERIAL = 'CP-231208';
const EVERY_POLL = { command: COMMAND.LIVE_READING, count: Infinity };

const test = screenshotTest.extend({
    async context({ context }, provide) {
        await context.clock.install();
        await provide(context);
    },
});

const expectText = (app, key) => expect(app.getText(app.t(key)).first()).toBeVisible({ timeout: 45_000 });
const setValues = (app, values) => app.callDevice(HEALTHY_SERIAL, 'setLiveOverrides', values);

/** Advances the time on Home, where readings cause no rendering. */
async function fillChart(app, page, durationMs) {
    await app.openTab('home');
    await page.clock.runFor(durationMs);
    await app.openTab('live');
}

test('assessments', async ({ app, page, captureState }) => {
    await app.signIn();
    await app.connectDevice();
    await fillChart(app, page, 10_000);
    await captureState('live-first-seconds');
    await fillChart(app, page, 290_000);
    await expectText(app, 'protection.status.protected');
    await captureState('live-protected', { includeTablet: true });

    await app.pressButton(app.t('live.pause'));
    await fillChart(app, page, 14_000);
    await captureState('live-paused');
    await app.pressButton(app.t('live.resume'));

    await setValues(app, { onMv: -700, offMv: -642 });
    await fillChart(app, page, 30_000);
    await page.getByTestId('live-chart').click();
    await captureState('live-alarm-cursor');
    await app.pressButton(app.t('live.chart.hideCursor'));

    await setValues(app, { onMv: 310, offMv: null, outV: 24, outA: 0 });
    await expectText(app, 'protection.status.notMeasured');
    await captureState('live-hints');

    await app.openTab('home');
    await setValues(app, { acV: 18.4 });
    await expectText(app, 'protection.shockHazard.title');
    await captureState('live-hazard-on-home');
});

test('connection states', async ({ app, page, captureState }) => {
    await app.signIn();
    await app.openTab('live');
    await captureState('live-not-connected');

    await app.callDevice(HEALTHY_SERIAL, 'forceStatus', STATUS.BUSY, EVERY_POLL);
    await app.connectDevice();
    await captureState('live-waiting');
    await app.callDevice(HEALTHY_SERIAL, 'clearFaults');
    await expectText(app, 'protection.status.protected');

    await app.callDevice(HEALTHY_SERIAL, 'forceStatus', STATUS.REJECTED, EVERY_POLL);
    await expectText(app, 'errors.device_rejected.title');
    await captureState('live-refused');

    await app.callDevice(HEALTHY_SERIAL, 'powerOff');
    await captureState('live-reconnecting');
    await fillChart(app, page, 35_000);
    await expectText(app, 'errors.connect_timeout.title');
    await captureState('live-failed');
});

test('during a download', async ({ app, captureState }) => {
    await app.signIn();
    await app.connectDevice(LARGE_ARCHIVE_SERIAL);
    await expectText(app, 'protection.status.protected');
    await app.openTab('archives');
    await app.pressButton(app.t('archives.download.start'));
    await app.openTab('live');
    await expectText(app, 'live.status.operation');
    await captureState('live-during-download');
});

test('shock hazard in volts', async ({ app, page, captureState }) => {
    await page.evaluate(() =>
        localStorage.setItem('preference/potentialUnit', JSON.stringify({ name: 'potentialUnit', value: 'V' })),
    );
    await page.reload();
    await app.signIn();
    await app.callDevice(HIGH_AC_SERIAL, 'setLiveOverrides', { onMv: -1580, offMv: -1264 });
    await app.connectDevice(HIGH_AC_SERIAL);
    await expectText(app, 'protection.shockHazard.title');
    await captureState('live-hazard-volts');

    await page.setViewportSize({ width: 320, height: 640 });
    await page.getByTestId('live-acV').evaluate((card) => card.scrollIntoView());
    await page.screenshot({ path: `screenshots/live-hazard-scrolled.${test.info().project.name}.light.320.png` });
});

test('simulator panel', async ({ app, page }) => {
    const capturePanel = (name) =>
        page.screenshot({ path: `screenshots/panel-${name}.${test.info().project.name}.png` });
    await page.setViewportSize({ width: 1440, height: 900 });
    await page.goto('/?panel=on');
    await expect(app.getControl('button', app.t('auth.signIn'))).toBeVisible();
    await capturePanel('sign-in');
    await app.signIn();
    await app.connectDevice();
    for (const sectionName of ['Device', 'Link', 'Faults', 'Archive']) {
        await app.getControl('radio', sectionName).click();
        await capturePanel(sectionName.toLowerCase());
    }

    await page.setViewportSize({ width: 390, height: 844 });
    await expect(app.getControl('button', 'Simulator')).toBeVisible();
    await capturePanel('narrow-closed');
    await app.pressButton('Simulator');
    await capturePanel('narrow-open');
});
