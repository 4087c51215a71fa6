import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';

/** Chromium's own messages, such as a failed request or a GPU note, have no arguments. */
function isScriptWarning(message) {
    return ['warning', 'error'].includes(message.type()) && message.args().length > 0;
}

/** `app` drives the preview, which starts on Sign-in. An uncaught error or a console warning fails the test. */
export const test = baseTest.extend({
    async context({ context }, provide) {
        // With this appearance the app follows the emulated colour scheme.
        await context.addInitScript(() => {
            localStorage.setItem('preference/appearance', JSON.stringify({ name: 'appearance', value: 'system' }));
        });
        await provide(context);
    },

    async app({ page, locale }, provide) {
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        page.on('console', (message) => isScriptWarning(message) && pageErrors.push(message.text()));
        await page.goto('/');
        await expect(page.getByRole('heading', { name: 'Katovolt' })).toBeVisible();

        await provide(createAppDriver(page, locale));

        expect(pageErrors).toEqual([]);
    },
});

export { expect };
