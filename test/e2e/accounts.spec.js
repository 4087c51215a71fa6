import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { runAdminCommand } from '../../dev/scripts/devServer.mjs';

/** Each test has its own user, so that the shared test logins stay usable. */
function createTechnician() {
    const credentials = { username: `crew-${randomUUID()}`, password: 'first password' };
    runAdminCommand(['create-user', credentials.username, '--display-name', 'İzmit Crew'], credentials);
    return credentials;
}

/** The browser's `AppState` reports a return to the foreground on this event. */
function returnToForeground(page) {
    return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test("the app follows an administrator's role change, and then the disabling of the user", async ({ app, page }) => {
    const credentials = createTechnician();
    await app.submitSignIn(credentials);
    await app.openTab('settings');
    await expect(app.getText('Technician')).toBeVisible();

    runAdminCommand(['set-role', credentials.username, 'engineer']);
    await returnToForeground(page);
    await expect(app.getText('Engineer')).toBeVisible();

    runAdminCommand(['disable-user', credentials.username]);
    await returnToForeground(page);
    await expect(page).toHaveURL('/sign-in');
    await expect(app.getText('Your account is disabled')).toBeVisible();
});

test('after a password change, only the new password signs in', async ({ app, page }) => {
    const { username, password } = createTechnician();
    const newPassword = 'ığüşöç İĞÜŞÖÇ 42';
    await app.submitSignIn({ username, password });
    await app.openTab('settings');

    await page.getByRole('button', { name: 'Change password' }).click();
    await page.getByLabel('Current password').fill(password);
    await page.getByLabel('New password').fill(newPassword);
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
