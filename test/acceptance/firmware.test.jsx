import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FIRMWARE_SAMPLES } from '../../dev/sampleFirmware';
import {
    advanceTimeMs,
    applyExternalChange,
    openTab,
    pressButton,
    pressControl,
    renderConnectedApp,
} from '../support/appHarness';
import { createSmallFirmware, getFirmwareCommands } from '../support/firmwareHarness';

const queryButton = (name) => screen.queryByRole('button', { name });

async function renderWithFile(sampleOptions) {
    const environment = await renderConnectedApp();
    await openTab('Device');
    await pressControl('radio', 'Firmware');
    environment.files.setNextPickedFile(createSmallFirmware({ imageLength: 60_000, ...sampleOptions }));
    await pressButton('Choose a file');
    return environment;
}

test('acceptance check 10: at 25% battery the update is refused with a message, and nothing is sent', async () => {
    const { device } = await renderWithFile();
    device.setBattery(25);

    await pressButton('Start update');
    await advanceTimeMs(1000);

    expect(screen.getByText('The device’s battery is too low')).toBeOnTheScreen();
    expect(screen.getByText(/It is at 25%, and an update needs 30%/)).toBeOnTheScreen();
    expect(getFirmwareCommands(device)).toEqual([]);
});

test('the screen follows an update through the reboot, and offers Cancel only during the transfer', async () => {
    await renderWithFile();

    await pressButton('Start update');
    await advanceTimeMs(500);
    expect(screen.getByText('Sending')).toBeOnTheScreen();
    expect(queryButton('Cancel update')).toBeOnTheScreen();
    expect(queryButton('Disconnect')).toBeNull();

    await advanceTimeMs(2000);
    expect(screen.getByText('Restarting')).toBeOnTheScreen();
    expect(queryButton(/Cancel/)).toBeNull();

    await advanceTimeMs(6000);
    expect(screen.getByText('Firmware updated')).toBeOnTheScreen();
    expect(screen.getByText('CP-100 · firmware 2.4.0')).toBeOnTheScreen();
});

test('a file for another model is refused with both models', async () => {
    await renderWithFile(FIRMWARE_SAMPLES.wrongModel);

    expect(screen.getByText('It is made for CP-200. Choose a file for CP-100.')).toBeOnTheScreen();
    expect(queryButton('Start update')).toBeNull();
});

test('an older version is sent only after a confirmation', async () => {
    const { device } = await renderWithFile(FIRMWARE_SAMPLES.older);

    await pressButton('Start update');
    expect(screen.getByText('Install an older version?')).toBeOnTheScreen();
    expect(getFirmwareCommands(device)).toEqual([]);

    await pressButton('Install 2.1.0');
    await advanceTimeMs(9000);
    expect(device.getState().firmwareVersion).toBe('2.1.0');
});

test('link loss says that the device keeps its firmware, and the update can start again', async () => {
    const { device } = await renderWithFile();
    device.dropLinkAtFirmwareOffset(10_000);

    await pressButton('Start update');
    await advanceTimeMs(4000);
    expect(screen.getByText('The device keeps firmware 2.3.1')).toBeOnTheScreen();

    await pressButton('Start again');
    await advanceTimeMs(9000);
    expect(screen.getByText('Firmware updated')).toBeOnTheScreen();
});

test('when the device never returns, the Device tab keeps the result until it is dismissed', async () => {
    const { device } = await renderWithFile();
    device.setRebootOutcome('never_returns');
    await pressButton('Start update');
    await advanceTimeMs(50_000);

    await openTab('Home');
    await openTab('Device');
    expect(screen.getByText('The device did not come back')).toBeOnTheScreen();

    await pressButton('Close');
    await openTab('Home');
    await openTab('Device');
    expect(screen).toHavePathname('/');
});

test('a result that arrives on another tab is shown as a toast', async () => {
    await renderWithFile();
    await pressButton('Start update');

    await openTab('Home');
    await advanceTimeMs(8000);

    expect(screen.getByText('Firmware updated')).toBeOnTheScreen();
});

test('a technician’s deep link shows the installed version and no way to update', async () => {
    await renderConnectedApp({ role: 'technician' });

    await applyExternalChange(() => router.navigate('/device?section=firmware'));

    expect(screen.getByText('2.3.1')).toBeOnTheScreen();
    expect(screen.getByText('Only engineers can update firmware')).toBeOnTheScreen();
    expect(queryButton('Choose a file')).toBeNull();
});
