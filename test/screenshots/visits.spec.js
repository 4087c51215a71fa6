import { expect, test } from './fixtures';
import { MOTION_DURATION_MS } from '../../constants/layout';
import { MAX_NOTE_LENGTH } from '../../features/visits/visit';

const UNDER_PROTECTED_SERIAL = 'CP-230377';
const HAZARDOUS_SERIAL = 'CP-240093';

const pressRow = (page, name) => page.getByRole('button', { name }).click();

async function visitDevice(page, app, serial) {
    await app.connectDevice(serial);
    await page.waitForTimeout(1200);
    await app.openTab('home');
}

async function openSite(page, app, serial) {
    await app.openTab('home');
    await pressRow(page.getByTestId('recent-devices'), serial);
}

async function scrollToEnd(page) {
    await page.mouse.move(10, 400);
    await page.mouse.wheel(0, 3000);
}

test('a day of visits', async ({ app, page, captureState }) => {
    const { t } = app;
    await app.signIn();
    await visitDevice(page, app);
    await visitDevice(page, app, HAZARDOUS_SERIAL);
    await visitDevice(page, app, UNDER_PROTECTED_SERIAL);
    await app.getText(t('clock.driftWarning')).click();
    await app.pressButton(t('clock.set'));
    await expect(app.getText(t('clock.synchronized'))).toBeVisible();
    await app.openTab('archives');
    await app.pressButton(t('archives.download.start'));
    await expect(app.getText(t('archives.download.open'))).toBeVisible({ timeout: 60_000 });
    await page.goto('/');
    await expect(page.getByTestId('recent-devices')).toBeVisible();
    await captureState('visits-home', { includeTablet: true });

    await app.pressButton(t('visits.sites.seeAll'));
    await captureState('visits-sites');
    await page.getByLabel(t('visits.sites.search')).fill('Ankara');
    await captureState('visits-sites-no-match');
    await app.pressButton(t('visits.sites.clearSearch'));
    await pressRow(page, UNDER_PROTECTED_SERIAL);
    await captureState('visits-site', { includeTablet: true });
    for (const section of ['archives', 'changes']) {
        await app.getControl('radio', t(`visits.site.${section}.label`)).click();
        await captureState(`visits-site-${section}`);
    }

    await page.goto('/');
    await app.pressButton(t('visits.today.allDays'));
    await captureState('visits-days');
    await pressRow(page, t('common.today'));
    await captureState('visits-day');
    await pressRow(page, UNDER_PROTECTED_SERIAL);
    await captureState('visits-visit', { includeTablet: true });
    await scrollToEnd(page);
    await captureState('visits-visit-work');
});

test('a note and a report, with their failures', async ({ app, page, captureState }) => {
    const { t } = app;
    const noteField = app.getControl('textbox', t('visits.note.label'));
    await page.clock.install();
    await app.signIn();
    await visitDevice(page, app, HAZARDOUS_SERIAL);
    await scrollToEnd(page);
    await captureState('visits-home-connected');
    await app.pressButton(t('connection.disconnect'));
    await pressRow(page, t('visits.note.add'));
    await noteField.fill('AC 18 V. '.repeat(MAX_NOTE_LENGTH).slice(0, MAX_NOTE_LENGTH));
    await captureState('visits-note-limit');

    await page.evaluate(() => {
        URL.createObjectURL = () => {
            throw new Error('printing failed');
        };
    });
    await page.clock.pauseAt(Date.now() + 5000);
    await app.getControl('button', t('report.shareVisit')).dispatchEvent('click');
    await expect(app.getText(t('report.preparing'))).toBeVisible();
    await captureState('visits-report-busy');
    await page.clock.resume();
    await expect(app.getText(t('errors.print_failed.title'))).toBeVisible();
    await page.waitForTimeout(MOTION_DURATION_MS);
    await captureState('visits-report-failed');

    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new Error('disk is full');
        };
    });
    await noteField.fill('AC 18 V.');
    await captureState('visits-note-unsaved');
});

test('a visit that ends without an OFF potential and in alarm', async ({ app, page, captureState }) => {
    const { t } = app;
    await app.signIn();
    await app.connectDevice(UNDER_PROTECTED_SERIAL);
    await expect(app.getText(t('protection.status.underProtected')).first()).toBeVisible();
    await page.waitForTimeout(1200);
    await app.callDevice(UNDER_PROTECTED_SERIAL, 'setLiveOverrides', { onMv: -1700, offMv: null });
    await expect(app.getText(t('protection.status.notMeasured'))).toBeVisible();
    await app.openTab('home');
    await pressRow(page, t('visits.note.add'));
    await captureState('visits-visit-findings');
    await app.getText(t('visits.visit.readings')).evaluate((element) => element.scrollIntoView());
    await captureState('visits-visit-three-readings');
});

test('forgetting a device', async ({ app, page, captureState }) => {
    const { t } = app;
    const serial = 'CP-231208';
    await app.signIn('technician');
    await visitDevice(page, app, serial);
    await app.openTab('archives');
    await app.pressButton(t('archives.download.start'));
    await openSite(page, app, serial);
    await app.getControl('radio', t('visits.site.changes.label')).click();
    await captureState('visits-site-no-changes');
    await app.pressButton(t('visits.forget.action'));
    await captureState('visits-forget-in-use');
    await app.pressButton(t('common.cancel'));

    await app.callSimulator('setBluetoothState', 'bluetooth_off');
    await captureState('visits-site-offline');
    await app.callSimulator('setBluetoothState', 'on');
    await app.pressButton(t('connection.reconnect'));
    await app.pressButton(t('visits.forget.action'));
    await expect(app.getText(t('visits.forget.disconnects'))).toBeVisible();
    await captureState('visits-forget');
    await app.pressButton(t('visits.forget.confirm'));
    await expect(page).toHaveURL('/');

    await page.clock.setSystemTime(Date.now() + 86_400_000);
    await page.reload();
    await expect(app.getText(t('visits.today.emptyTitle'))).toBeVisible();
    await captureState('visits-home-next-day');
});

test('screens without content', async ({ app, page, captureState }) => {
    await app.signIn();
    const paths = {
        sites: '/sites',
        site: '/sites/CP-000000',
        days: '/days',
        day: '/days/2020-01-01',
        visit: '/visits/0',
    };
    for (const [name, path] of Object.entries(paths)) {
        await page.goto(path);
        await expect(app.getControl('button', app.t('connection.findDevice'))).toBeVisible();
        await captureState(`visits-${name}-empty`);
    }
    await app.pressButton(app.t('connection.findDevice'));
    await expect(page).toHaveURL('/');
});
