import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

// Under-protected and with a drifting clock, so that the screens show their warning colours.
const SERIAL = 'CP-230377';

test('each main screen has no serious axe violation and no small control, in both themes', async ({ app, page }) => {
    test.slow();

    async function expectAccessibleScreen(visibleText) {
        await expect(app.getText(visibleText).first()).toBeVisible();
        for (const colorScheme of ['dark', 'light']) {
            await app.emulateColorScheme(colorScheme);
            expect.soft(await auditScreen(page), `${colorScheme} screen with "${visibleText}"`).toEqual([]);
        }
    }
    const selectSegment = (name) => app.getControl('radio', name).click();

    await expectAccessibleScreen('Sign in');
    await app.signIn();
    await app.connectDevice(SERIAL);
    await expectAccessibleScreen('Under-protected');

    await app.openTab('archives');
    await app.pressButton('Download');
    await expectAccessibleScreen('Open archive');
    await app.pressButton('Open archive');
    await expectAccessibleScreen('Time');
    await selectSegment('Chart');
    await expectAccessibleScreen('Potentials');
    await selectSegment('Summary');
    await expectAccessibleScreen('VALUES');

    await app.openTab('device');
    await expectAccessibleScreen('INTERVALS');
    await selectSegment('Clock');
    await expectAccessibleScreen('Difference');
    await selectSegment('Firmware');
    await expectAccessibleScreen('Choose a file');

    await app.openTab('home');
    await expectAccessibleScreen('RECENT');
    await page.getByTestId('recent-devices').getByRole('button', { name: SERIAL }).click();
    await expectAccessibleScreen('Forget device');

    await app.openTab('settings');
    await expectAccessibleScreen('PREFERENCES');
});
