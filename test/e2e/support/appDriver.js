import { expect } from '@playwright/test';

import testLogins from '../../../dev/testLogins.json';
import { createI18n } from '../../../locales/createI18n';

export const HEALTHY_SERIAL = 'CP-240117';

// A chart's canvas has its own renderer, which draws a few frames after the screen.
const REDRAW_FRAME_COUNT = 5;

/** Drives the preview as a user does. `t` gives the texts of the browser's `locale`. */
export function createAppDriver(page, locale) {
    const { t } = createI18n(locale.slice(0, 2));
    const getControl = (role, name) => page.getByRole(role, { name, exact: true });
    const pressButton = (name) => getControl('button', name).click();
    const openTab = (tabName) => getControl('tab', t(`common.tabs.${tabName}`)).click();

    // Inactive tabs stay in the document, under `aria-hidden`.
    const getText = (text) =>
        page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });

    async function submitSignIn({ username, password }) {
        await page.getByLabel(t('auth.username')).fill(username);
        await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
        await pressButton(t('auth.signIn'));
    }

    async function scanAndTapDevice(serial = HEALTHY_SERIAL) {
        await openTab('home');
        await pressButton(t('home.scan'));
        await page.getByTestId('nearby-devices').getByRole('button', { name: serial }).click();
    }

    return {
        t,
        getControl,
        getText,
        pressButton,
        openTab,
        submitSignIn,
        scanAndTapDevice,

        async signIn(role = 'engineer') {
            await submitSignIn(testLogins.find((login) => login.role === role));
            await expect(page.getByRole('tablist')).toBeVisible();
        },

        async connectDevice(serial) {
            await scanAndTapDevice(serial);
            await expect(page).toHaveURL('/live');
        },

        async emulateColorScheme(colorScheme) {
            await page.emulateMedia({ colorScheme });
            for (let frameIndex = 0; frameIndex < REDRAW_FRAME_COUNT; frameIndex += 1) {
                // Unlike `requestAnimationFrame`, an animation also runs while a test has paused the clock.
                await page.evaluate(() => document.body.animate(null, 1).finished);
            }
        },

        /** Calls a control of the simulator, such as `setBluetoothState`, and returns its result. */
        callSimulator: (method, ...args) =>
            page.evaluate((call) => globalThis.simulator[call.method](...call.args), { method, args }),

        /** Calls a control of a simulated device, such as `powerOff`, and returns its result. */
        callDevice: (serial, method, ...args) =>
            page.evaluate((call) => globalThis.simulator.getDevice(call.serial)[call.method](...call.args), {
                serial,
                method,
                args,
            }),
    };
}
