import { fireEvent, screen, within } from '@testing-library/react-native';

import {
    advanceTimeMs,
    applyExternalChange,
    getBanner,
    pressButton,
    openTab,
    renderApp,
    renderConnectedApp,
    scanAndConnect,
    scanAndTapDevice,
} from '../support/appHarness';

test('acceptance check 1: Scan with Bluetooth off shows the message and a settings button, and no spinner', async () => {
    const { simulator } = await renderApp();
    await applyExternalChange(() => simulator.setBluetoothState('bluetooth_off'));

    await pressButton('Scan');

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.queryByTestId('scan-pulse')).toBeNull();
    expect(screen.queryByLabelText('In progress')).toBeNull();
});

test('acceptance check 2: tapping a scanned device connects within 15 s and opens Live', async () => {
    const { device } = await renderApp();

    await scanAndTapDevice(device);
    await advanceTimeMs(15_000);

    expect(screen).toHavePathname('/live');
    expect(getBanner().getByText('Connected')).toBeOnTheScreen();
    expect(getBanner().getByText('CP-240117')).toBeOnTheScreen();
});

test('acceptance check 3: Reconnect to a device without power makes 3 attempts and fails within 35 s', async () => {
    const { device } = await renderConnectedApp();
    await applyExternalChange(device.powerOff);
    await advanceTimeMs(31_000);

    await pressButton('Reconnect', getBanner());

    for (const attempt of [1, 2, 3]) {
        expect(getBanner().getByText(`Attempt ${attempt} of 3`)).toBeOnTheScreen();
        await advanceTimeMs(10_000);
    }
    expect(getBanner().getByText('Failed')).toBeOnTheScreen();
});

test.each([
    ['permission_denied', 'Bluetooth permission is needed'],
    ['location_off', 'Location is off'],
])('explains %s and opens the matching system settings', async (bluetoothState, title) => {
    const { simulator } = await renderApp();
    await applyExternalChange(() => simulator.setBluetoothState(bluetoothState));

    await pressButton('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(simulator.getState().openedSettings).toBe(bluetoothState);
});

test('shows tips when a scan finds no device', async () => {
    await renderApp({ devices: [] });

    await pressButton('Scan');
    await advanceTimeMs(10_000);

    expect(screen.getByText('No devices found')).toBeOnTheScreen();
    expect(screen.getByText('Check that the device has power.')).toBeOnTheScreen();
});

test('does not reorder the devices under a finger', async () => {
    const { simulator } = await renderApp();
    await pressButton('Scan');
    await advanceTimeMs(1000);
    const deviceList = screen.getByTestId('nearby-devices');

    fireEvent(deviceList, 'touchStart');
    simulator.getDevice('CP-231208').setRssi(-30);
    await advanceTimeMs(5000);

    expect(within(deviceList).getAllByText(/^CP-/)[0]).toHaveTextContent('CP-240117');
});

test('Cancel ends a connection attempt and stays on Home', async () => {
    const { device } = await renderApp();
    device.setConnectDelay(5000);
    await scanAndTapDevice(device);

    await pressButton('Cancel', getBanner());
    await advanceTimeMs(15_000);

    expect(getBanner().getByText('Not connected')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
});

test('offers Pair again after a wrong device proof, and connects once it is confirmed', async () => {
    const { device } = await renderApp();
    device.setWrongProof(true);
    await scanAndConnect(device);
    device.setWrongProof(false);

    await pressButton('Pair again');
    await pressButton('Replace the key');
    await advanceTimeMs(3000);

    expect(getBanner().getByText('Connected')).toBeOnTheScreen();
});

test('the Device tab says why it does not open without a connection', async () => {
    await renderApp();

    await openTab('Device');

    expect(screen.getByText('Connect to a device first')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
});

test('offers the system settings on the Device tab when Bluetooth is turned off', async () => {
    const { simulator } = await renderConnectedApp();
    await openTab('Device');
    await applyExternalChange(() => simulator.setBluetoothState('bluetooth_off'));

    await pressButton('Open settings');

    expect(simulator.getState().openedSettings).toBe('bluetooth_off');
});
