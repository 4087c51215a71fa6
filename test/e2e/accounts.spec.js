import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

async function runAdminCommand(commandArguments, options) {
    // Playwright compiles this file to CommonJS, where a static import of an ES module fails.
    const devServer = await import('../../dev/scripts/devServer.mjs');
    devServer.runAdminCommand(commandArguments, options);
}

/** Each test has its own user, so that the shared test logins stay usable. */
async function createTechnician() {
    const credentials = { username: `crew-${randomUUID()}`, password: 'first password' };
    await runAdminCommand(['create-user', credentials.username, '--display-name', 'İzmit Crew'], credentials);
    return credentials;
}

/** The browser's `AppState` reports a return to the foreground on this event. */
function returnToForeground(page) {
    return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test("the app follows an administrator's role change, and then the disabling of the user", async ({ app, page }) => {
    const credentials = await createTechnician();
    await app.submitSignIn(credentials);
    await app.openTab('settings');
    await expect(app.getText('Technician')).toBeVisible();

    await runAdminCommand(['set-role', credentials.username, 'engineer']);
    await returnToForeground(page);
    await expect(app.getText('Engineer')).toBeVisible();

    await runAdminCommand(['disable-user', credentials.username]);
    await returnToForeground(page);
    await expect(page).toHaveURL('/sign-in');
    await expect(app.getText('Your account is disabled')).toBeVisible();
});

test('after a password change, only the new password signs in', async ({ app, page }) => {
    const { username, password } = await createTechnician();
    const newPassword = 'ığüşöç İĞÜŞÖÇ 42';
    await app.submitSignIn({ username, password });
    await app.openTab('settings');

    await page.getByRole('button', { name: 'Change password' }).click();
    await page.getByLabel('Current password').fill(password);
    await page.getByLabel('New password', { exact: true }).fill(newPassword);
    await page.getByLabel('Repeat password').fill(newPassword);
    await app.pressButton('Save new password');
    await app.pressButton('Password changed');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await app.pressButton('Yes, sign out');

    await app.submitSignIn({ username, password });
    await expect(app.getText('Wrong username or password')).toBeVisible();
    await app.submitSignIn({ username: ` ${username.toUpperCase()} `, password: newPassword });
    await expect(app.getControl('heading', 'İzmit Crew')).toBeVisible();
});
