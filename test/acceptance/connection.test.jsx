import { screen } from '@testing-library/react-native';

import {
    advanceTimeMs,
    applyExternalChange,
    getBanner,
    pressButton,
    renderApp,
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
