import { HEALTHY_SERIAL } from './support/appDriver';
import { expect, test } from './support/fixtures';

const CARD_NAMES = ['onMv', 'offMv', 'status', 'chart', 'outV', 'outA', 'acV', 'batteryPct', 'tempC'];

const getCardBoxes = (page) => Promise.all(CARD_NAMES.map((name) => page.getByTestId(`live-${name}`).boundingBox()));

test('a technician signs in, connects and watches Live, where all values fit and no card moves', async ({
    app,
    page,
    context,
}) => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });

    await app.signIn('technician');
    await app.connectDevice();
    await expect(app.getText('Protected')).toBeVisible();
    const cardBoxes = await getCardBoxes(page);
    const tabBarBox = await page.getByRole('tablist').boundingBox();
    expect(Math.max(...cardBoxes.map(({ y, height }) => y + height))).toBeLessThan(tabBarBox.y);

    await app.callDevice(HEALTHY_SERIAL, 'setLiveOverrides', { onMv: -700, offMv: -642, alarmFlags: 0b111 });
    await expect(app.getText('Under-protected')).toBeVisible();
    expect(await getCardBoxes(page)).toEqual(cardBoxes);

    await app.pressButton('Pause');
    await expect(app.getText('Paused')).toBeVisible();
    expect(await getCardBoxes(page)).toEqual(cardBoxes);

    await page.getByTestId('live-chart').click();
    await expect(app.getControl('button', 'Hide the chart cursor')).toBeVisible();
    expect(await getCardBoxes(page)).toEqual(cardBoxes);
});

test('the simulator panel controls the connected device, beside the app and above it', async ({ app, page }) => {
    const panel = page.getByTestId('simulator-panel');
    await page.setViewportSize({ width: 1280, height: 900 });
    await page.goto('/?panel=on');
    await app.signIn();
    await app.connectDevice('CP-230377');

    await panel.getByLabel('ON potential (mV)').fill('-700');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('live-onMv')).toContainText(/−700.*Out of limits/);

    await panel.getByRole('radio', { name: 'Device', exact: true }).click();
    await app.pressButton('Change the key');
    await app.getControl('radio', 'Link').click();
    await app.pressButton('Drop the link now');
    await app.pressButton('Pair again');
    expect(await page.getByRole('dialog').boundingBox()).toMatchObject({ width: 390, height: 844 });
    await app.pressButton('Replace the key');
    await expect(app.getText('Under-protected').first()).toBeVisible();

    await page.setViewportSize({ width: 390, height: 844 });
    await app.pressButton('Simulator');
    await app.getControl('radio', 'Off').click();
    await expect(app.getText('Bluetooth is off')).toBeVisible();
});
