import { expect, test } from './fixtures';
import { HEALTHY_SERIAL } from '../e2e/support/appDriver';

test('scan and connect', async ({ app, captureState }) => {
    await captureState('sign-in', { includeTablet: true });
    await app.signIn();
    await captureState('home-first-launch');
    await app.connectDevice();
    await app.openTab('home');
    await captureState('home-connected', { includeTablet: true });
    await app.callSimulator('setBluetoothState', 'bluetooth_off');
    await expect(app.getText(HEALTHY_SERIAL)).toBeVisible();
    await captureState('home-bluetooth-off');
});
