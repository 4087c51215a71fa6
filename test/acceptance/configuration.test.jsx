import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { COMMAND, STATUS } from '../../services/protocol/commands';
import {
    advanceTimeMs,
    applyExternalChange,
    openTab,
    pressButton,
    pressControl,
    renderApp,
    renderConnectedApp,
    restartApp,
} from '../support/appHarness';

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const getButton = (name) => screen.getByRole('button', { name });

async function openRoute(href) {
    await applyExternalChange(() => router.navigate(href));
    await advanceTimeMs(300);
}

async function openConfiguration(options) {
    const environment = await renderConnectedApp(options);
    await openTab('Device');
    return environment;
}

async function pressAndWait(buttonName) {
    await pressButton(buttonName);
    await advanceTimeMs(500);
}

async function openCriteria() {
    await openTab('Settings');
    await openRoute('/settings/criteria');
}

test('acceptance check 7: a technician sees read-only values and no Write button', async () => {
    await openConfiguration({ role: 'technician' });

    expect(screen.getByText('Only engineers can change the configuration.')).toBeOnTheScreen();
    expect(screen.getByText('−1600 mV')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(/./)).toBeNull();
    expect(screen.queryByRole('button', { name: /Write|Templates/ })).toBeNull();
});

test('acceptance check 8: an interval of 0 is refused inline, and 60 is written, read back and logged as ok', async () => {
    const { device } = await openConfiguration();

    typeText('Measurement interval', '0');
    expect(screen.getByText('Enter 1 to 3600 s')).toBeOnTheScreen();
    expect(getButton('Write 1 change')).toBeDisabled();

    typeText('Measurement interval', '60');
    await pressAndWait('Write 1 change');
    expect(screen.getByLabelText('From 30 s to 60 s')).toBeOnTheScreen();
    await pressAndWait('Write to device');
    await pressButton('Done');

    expect(device.getState().config.measureIntervalS).toBe(60);
    expect(screen.getByLabelText('Measurement interval')).toHaveDisplayValue('60');
    expect(getButton('Write changes')).toBeDisabled();

    await pressButton(/Change log/);
    expect(screen.getByText('Field Engineer')).toBeOnTheScreen();
    expect(screen.getByText('Verified')).toBeOnTheScreen();
});

test('status 0x04 highlights the rejected field', async () => {
    const { device } = await openConfiguration();
    device.forceStatus(STATUS.OUT_OF_RANGE, { command: COMMAND.CONFIG_WRITE, field: 'acMaxV' });
    typeText('Measurement interval', '60');
    typeText('AC maximum', '90');

    await pressAndWait('Write 2 changes');
    await pressAndWait('Write to device');
    await pressButton('Done');

    expect(screen.getByHintText(/The device refused this value/)).toHaveAccessibleName('AC maximum');
});

test('a draft survives a switch of section, and Discard asks before it is lost', async () => {
    await openConfiguration();
    typeText('Site name', 'Iğdır Şube');
    await pressButton('Use “Igdir Sube”');
    await pressControl('radio', 'Clock');
    await pressControl('radio', 'Configuration');

    await pressButton('Discard');
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Igdir Sube');

    await pressButton('Discard edits');
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Gebze KM 42');
});

test('a saved template fills the draft and goes through the confirmation, with its cycle warning', async () => {
    await openConfiguration();
    typeText('ON time', '0');
    await pressButton(/Templates/);
    await pressButton('Save current values');
    typeText('Template name', 'Depolarization');
    await pressButton('Save');
    typeText('ON time', '12');

    await pressButton(/Depolarization/);
    await pressButton('Fill in the form');
    await pressAndWait('Write 1 change');

    expect(screen.getByLabelText('From 12 s to 0 s')).toBeOnTheScreen();
    expect(screen.getByText('The output will stay off')).toBeOnTheScreen();
});

test('the change log opens without a device or a network', async () => {
    const { server } = await renderApp();
    server.network = 'offline';

    await openRoute('/device/change-log');

    expect(screen.getByText('No changes yet')).toBeOnTheScreen();
});

test('saved criteria survive a restart and can be reset', async () => {
    const environment = await renderApp();
    await openCriteria();
    typeText('Protection limit', '950');
    await pressButton('Save');

    await restartApp(environment);
    await openCriteria();
    expect(screen.getByLabelText('Protection limit')).toHaveDisplayValue('−950');

    await pressButton('Reset');
    await pressButton('Reset to defaults');
    expect(screen.getByLabelText('Protection limit')).toHaveDisplayValue('−850');
});

test('reversed criteria cannot be saved, and leaving asks before they are lost', async () => {
    await renderApp();
    await openCriteria();
    typeText('Protection limit', '1300');
    expect(getButton('Save')).toBeDisabled();

    await pressButton('Back');
    expect(screen).toHavePathname('/settings/criteria');

    await pressButton('Discard edits');
    expect(screen).toHavePathname('/settings');
});

test('a technician sees the criteria read-only, with the reason', async () => {
    await renderApp({ role: 'technician' });

    await openCriteria();

    expect(screen.getByText('Only engineers can change the criteria.')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(/./)).toBeNull();
    expect(screen.queryByRole('button', { name: /Save|Reset/ })).toBeNull();
});
