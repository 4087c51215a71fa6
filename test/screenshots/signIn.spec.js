import { expect, test } from './fixtures';

const LOGIN_URL = '**/auth/login';
const CREDENTIALS = { username: 'crew.north', password: 'not-the-password' };

test('form', async ({ app, page, captureState }) => {
    await captureState('sign-in', { includeTablet: true });
    await app.pressButton(app.t('auth.signIn'));
    await captureState('sign-in-empty-fields');

    await app.submitSignIn(CREDENTIALS);
    await expect(app.getText(app.t('errors.invalid_credentials.title'))).toBeVisible();
    await app.pressButton(app.t('common.showPassword'));
    await captureState('sign-in-invalid-credentials');
    await app.pressButton(app.t('common.hidePassword'));

    // A route that is never fulfilled stalls the request.
    await page.route(LOGIN_URL, () => undefined);
    await app.submitSignIn(CREDENTIALS);
    await captureState('sign-in-in-progress');
    await expect(app.getText(app.t('errors.request_timeout.title'))).toBeVisible();
    await captureState('sign-in-timeout');
});

test('refusals', async ({ app, page, captureState }) => {
    for (const [name, status, code] of [
        ['unreachable', 503, 'server_unreachable'],
        ['throttled', 429, 'too_many_attempts'],
        ['disabled', 403, 'account_disabled'],
    ]) {
        await page.route(LOGIN_URL, (route) => route.fulfill({ status, json: { code } }));
        await app.submitSignIn(CREDENTIALS);
        await expect(app.getText(app.t(`errors.${code}.title`))).toBeVisible();
        await captureState(`sign-in-${name}`);
    }
});

test('ended sessions and a failed launch', async ({ app, page, captureState }) => {
    async function captureLaunch(name, code) {
        await page.reload();
        await expect(app.getText(app.t(`errors.${code}.title`))).toBeVisible();
        await captureState(name);
    }

    for (const [name, code] of [
        ['sign-in-expired', 'session_expired'],
        ['sign-in-revoked', 'invalid_session'],
    ]) {
        await app.signIn();
        await page.route('**/me', (route) => route.fulfill({ status: 401, json: { code } }), { times: 1 });
        await captureLaunch(name, code);
    }

    await page.evaluate(() => localStorage.setItem('sessionMarker', 'true'));
    await captureLaunch('sign-in-session-unreadable', 'session_unreadable');
    await page.evaluate(() => localStorage.setItem('formatVersion', '999'));
    await captureLaunch('startup-failed', 'storage_too_new');
});
