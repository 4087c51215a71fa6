import { expect, test } from './support/fixtures';

test('an engineer writes a configuration and finds it in the change log', async ({ app, page }) => {
    await app.signIn();
    await app.connectDevice();
    await app.openTab('device');

    await app.getControl('textbox', 'Measurement interval').fill('60');
    const limitInput = app.getControl('textbox', 'ON minimum');
    await limitInput.clear();
    await limitInput.pressSequentially('1500');
    await expect(limitInput).toHaveValue('−1500');
    await app.pressButton('Write 2 changes');
    await app.pressButton('Write to device');
    await expect(app.getText('Written and verified')).toBeVisible();
    await app.pressButton('Done');

    const config = await page.evaluate(() => globalThis.simulator.devices[0].getState().config);
    expect(config).toMatchObject({ measureIntervalS: 60, onMinMv: -1500 });

    await page.getByRole('button', { name: 'Change log' }).click();
    await expect(app.getText('Verified')).toHaveCount(2);
});
