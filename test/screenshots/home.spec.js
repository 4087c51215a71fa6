import { expect, test } from './fixtures';
import { SEEDED_DEVICES } from '../../dev/simulator/seededDevices';
import { HEALTHY_SERIAL } from '../e2e/support/appDriver';

const waitForText = (app, key) => expect(app.getText(app.t(key)).first()).toBeVisible();

test.beforeEach(({ app }) => app.signIn());

test('Bluetooth states', async ({ app, captureState }) => {
    await captureState('home-first-launch');
    for (const bluetoothState of ['bluetooth_off', 'permission_denied', 'location_off', 'bluetooth_unsupported']) {
        await app.callSimulator('setBluetoothState', bluetoothState);
        await waitForText(app, `errors.${bluetoothState}.title`);
        await captureState(`home-${bluetoothState.replace('_', '-')}`);
    }
    await app.openTab('device');
    await captureState('home-device-tab-disabled');
});

test('scan without a result', async ({ app, captureState }) => {
    for (const { serial } of SEEDED_DEVICES) {
        await app.callDevice(serial, 'powerOff');
    }
    await app.pressButton(app.t('home.scan'));
    await captureState('home-scanning');
    await waitForText(app, 'home.noDevices.title');
    await captureState('home-no-devices');

    await app.callSimulator('failNextScan');
    await app.pressButton(app.t('home.scan'));
    await waitForText(app, 'errors.scan_failed.title');
    await captureState('home-scan-failed');
});

test('pairing failures', async ({ app, captureState }) => {
    await app.callDevice(HEALTHY_SERIAL, 'setPairingMode', false);
    await app.scanAndTapDevice();
    await waitForText(app, 'errors.pairing_mode_required.title');
    await captureState('home-pairing-mode-required');

    await app.callDevice(HEALTHY_SERIAL, 'failNextPairing', { code: 'bond_lost' });
    await app.pressButton(app.t('connection.reconnect'));
    await waitForText(app, 'errors.bond_lost.title');
    await captureState('home-bond-lost');
});

test('connection states', async ({ app, captureState }) => {
    await app.callDevice(HEALTHY_SERIAL, 'setPairingDelay', 8000);
    await app.callDevice(HEALTHY_SERIAL, 'setWrongProof', true);
    await app.scanAndTapDevice();
    await waitForText(app, 'connection.states.handshaking');
    await captureState('home-handshaking');
    await waitForText(app, 'errors.authentication_failed.title');
    await captureState('home-connection-failed');
    await app.pressButton(app.t('connection.pairAgain.action'));
    await captureState('home-pair-again');

    await app.callDevice(HEALTHY_SERIAL, 'clearFaults');
    await app.pressButton(app.t('connection.pairAgain.confirm'));
    await waitForText(app, 'connection.states.connected');
    await captureState('home-connected', { includeTablet: true });
    await app.callDevice(HEALTHY_SERIAL, 'powerOff');
    await captureState('home-reconnecting');
});
