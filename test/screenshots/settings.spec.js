import { millisecondsInDay } from 'date-fns/constants';

import { expect, test } from './fixtures';
import { HEALTHY_SERIAL } from '../e2e/support/appDriver';
import { openDeviceSection } from '../e2e/support/deviceTab';

const LARGE_ARCHIVE_SERIAL = 'CP-231208';
const PASSWORD_URL = '**/me/password';

// A row's accessible name continues with its subtitle.
const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

test('rows, appearance and About', async ({ app, page, captureState }) => {
    await app.signIn('technician');
    await app.openTab('settings');
    await captureState('settings-technician');
    await getRow(page, app.t('settings.appearance.title')).click();
    await captureState('settings-appearance');
    await page.getByRole('radio', { name: app.t('settings.appearance.options.system.title') }).click();

    await getRow(page, app.t('settings.localData.title')).click();
    await captureState('settings-local-data-empty');
    await app.pressButton(app.t('common.back'));

    await getRow(page, app.t('settings.about.title')).click();
    await captureState('settings-about', { includeTablet: true });
    await app.getText(app.t('settings.crashReports.account')).scrollIntoViewIfNeeded();
    await captureState('settings-about-crash-reports');
});

test('local data and sign-out', async ({ app, page, captureState }) => {
    const signOutRow = getRow(page, app.t('settings.signOut.action'));
    await app.signIn();
    await app.connectDevice();
    await app.openTab('archives');
    await app.pressButton(app.t('archives.download.start'));
    await expect(app.getControl('button', app.t('archives.download.open'))).toBeVisible();
    await app.openTab('settings');
    await captureState('settings', { includeTablet: true });
    await signOutRow.scrollIntoViewIfNeeded();
    await captureState('settings-end');
    await signOutRow.click();
    await captureState('settings-sign-out');
    await app.pressButton(app.t('common.cancel'));

    await getRow(page, app.t('settings.localData.title')).click();
    await captureState('settings-local-data', { includeTablet: true });
    await app.pressButton(app.t('settings.clear.action'));
    await captureState('settings-clear');
    await app.pressButton(app.t('settings.clear.confirm'));
    await expect(app.getText(app.t('settings.clear.done'))).toBeVisible();
    await captureState('settings-cleared');
});

test('during a download', async ({ app, page, captureState }) => {
    await app.signIn();
    await app.connectDevice(LARGE_ARCHIVE_SERIAL);
    await app.callDevice(LARGE_ARCHIVE_SERIAL, 'setResponseDelay', 500);
    await app.openTab('archives');
    await app.pressButton(app.t('archives.download.start'));
    await app.openTab('settings');

    await getRow(page, app.t('settings.signOut.action')).click();
    await captureState('settings-sign-out-downloading');
    await app.pressButton(app.t('common.cancel'));
    await captureState('settings-downloading');
    await getRow(page, app.t('settings.localData.title')).click();
    await captureState('settings-local-data-downloading');
});

test('during a write', async ({ app, page, captureState }) => {
    await openDeviceSection(app, 'clock', { serial: HEALTHY_SERIAL });
    await app.callDevice(HEALTHY_SERIAL, 'setResponseDelay', 1800);
    await app.pressButton(app.t('clock.set'));
    await app.openTab('settings');
    await getRow(page, app.t('settings.signOut.action')).scrollIntoViewIfNeeded();
    await captureState('settings-writing');
});

test('change password', async ({ app, page, captureState }) => {
    async function submitPasswords(textsByField) {
        for (const [field, text] of Object.entries(textsByField)) {
            await page.getByLabel(app.t(`settings.password.${field}`), { exact: true }).fill(text);
        }
        await app.pressButton(app.t('settings.password.save'));
    }

    await app.signIn();
    await app.openTab('settings');
    await getRow(page, app.t('settings.password.title')).click();
    await captureState('settings-password', { includeTablet: true });
    await submitPasswords({ new: 'short', repeat: 'other' });
    await captureState('settings-password-invalid');
    await submitPasswords({ current: 'not-the-password', new: 'a longer password', repeat: 'a longer password' });
    await expect(app.getText(app.t('errors.wrong_password.message'))).toBeVisible();
    await captureState('settings-password-wrong');

    // A route that is never fulfilled stalls the request.
    await page.route(PASSWORD_URL, () => undefined);
    await submitPasswords({});
    await captureState('settings-password-in-progress');
    await expect(app.getText(app.t('errors.request_timeout.title'))).toBeVisible();

    await page.route(PASSWORD_URL, (route) => route.abort());
    await submitPasswords({});
    await expect(app.getText(app.t('errors.server_unreachable.title'))).toBeVisible();
    await captureState('settings-password-offline');

    // The real password stays, because other tests use this login.
    await page.route(PASSWORD_URL, (route) => route.fulfill({ status: 204 }));
    await submitPasswords({});
    await expect(page).toHaveURL('/settings');
    await captureState('settings-password-changed');
});

test('session expiry', async ({ app, page, captureState }) => {
    await app.signIn();
    await page.route('**/me', (route) => route.abort());
    await page.clock.setSystemTime(Date.now() + 27 * millisecondsInDay);
    await page.reload();
    await expect(app.getControl('button', app.t('auth.expiry.renew'))).toBeVisible();
    await captureState('session-expiry');

    await page.route('**/me', async (route) => {
        const { user } = await (await route.fetch()).json();
        const expiresAt = new Date(Date.now() + 28 * millisecondsInDay);
        await route.fulfill({ json: { user, expiresAt, isExpiryFinal: true } });
    });
    await app.pressButton(app.t('auth.expiry.renew'));
    await expect(app.getText(app.t('auth.expiry.inDays', { count: 1 }))).toBeVisible();
    await captureState('session-expiry-not-renewable');
});
