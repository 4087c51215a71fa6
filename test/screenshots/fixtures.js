import { expect, test as appTest } from '../e2e/support/fixtures';

const SCREENS = {
    390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
    320: { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 0 } },
    tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

// Longer than any transition.
const LAYOUT_DELAY_MS = 350;

/**
 * `captureState(name)` writes the current state in both themes and on both phones, to
 * `screenshots/<name>.<language>.<theme>.<screen>.png`. `{ includeTablet: true }` adds the tablet.
 */
export const test = appTest.extend({
    async captureState({ app, page, context }, provide, { project }) {
        const devtools = await context.newCDPSession(page);

        async function emulateScreen({ viewport, insets }) {
            await page.setViewportSize(viewport);
            await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        }

        await emulateScreen(SCREENS[390]);
        await provide(async (name, { includeTablet = false } = {}) => {
            for (const screenName of includeTablet ? ['390', '320', 'tablet'] : ['390', '320']) {
                await emulateScreen(SCREENS[screenName]);
                await page.waitForTimeout(LAYOUT_DELAY_MS);
                for (const colorScheme of ['dark', 'light']) {
                    await app.emulateColorScheme(colorScheme);
                    await page.screenshot({
                        path: `screenshots/${name}.${project.name}.${colorScheme}.${screenName}.png`,
                    });
                }
            }
            await emulateScreen(SCREENS[390]);
        });
    },
});

export { expect };
