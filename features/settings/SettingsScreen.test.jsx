import { fireEvent, screen } from '@testing-library/react-native';

import {
    advanceTimeMs,
    openTab,
    pressButton,
    pressControl,
    renderApp,
    renderConnectedApp,
} from '../../test/support/appHarness';

jest.mock('../../services/platform/buildConfig', () => ({ getAppVersion: () => '3.2.1' }));

const NEW_PASSWORD = ' spaces are kept ';

const renderSettings = (path = '') => renderApp({ initialUrl: `/settings${path}` });

async function submitPasswords({ current = 'engineer-dev', next = NEW_PASSWORD, repeated = next } = {}) {
    fireEvent.changeText(screen.getByLabelText('Current password'), current);
    fireEvent.changeText(screen.getByLabelText('New password'), next);
    fireEvent.changeText(screen.getByLabelText('Repeat password'), repeated);
    await pressButton('Save new password');
}

const getFieldHint = (label) => screen.getByLabelText(label).props.accessibilityHint;

test('the profile shows the name, the role and the offline validity', async () => {
    await renderSettings();

    expect(screen.getByText('Field Engineer')).toBeOnTheScreen();
    expect(screen.getByText('Engineer')).toBeOnTheScreen();
    expect(screen.getByText('Works offline until 7 Feb')).toBeOnTheScreen();
});

test('the criteria row follows the potential unit', async () => {
    await renderSettings();
    expect(screen.getByText('OFF −850 to −1200 mV')).toBeOnTheScreen();

    await pressControl('radio', 'Volts (V)');

    expect(screen.getByText('OFF −0.850 to −1.200 V')).toBeOnTheScreen();
});

test('About shows the version and what a crash report contains', async () => {
    await renderSettings();

    await pressButton(/^About/);

    expect(screen.getByText('Version 3.2.1')).toBeOnTheScreen();
    expect(screen.getByText('The connected device’s serial number')).toBeOnTheScreen();
});

describe('change password', () => {
    test('sends the new password as typed and returns to Settings', async () => {
        const { server } = await renderSettings();
        await pressButton(/^Change password/);

        await submitPasswords();

        expect(server.users.engineer.password).toBe(NEW_PASSWORD);
        expect(screen).toHavePathname('/settings');
        expect(screen.getByText('Password changed')).toBeOnTheScreen();
    });

    test('shows each error at its field, and sends nothing', async () => {
        const { server } = await renderSettings('/password');

        await submitPasswords({ current: '', next: 'short', repeated: 'other' });

        expect(getFieldHint('Current password')).toBe('Enter your password.');
        expect(getFieldHint('New password')).toBe('Use at least 10 characters.');
        expect(getFieldHint('Repeat password')).toBe('The two new passwords do not match.');
        expect(server.requests.map(({ url }) => url)).not.toContain('/me/password');
    });

    test('shows a wrong current password at its field until it is edited', async () => {
        await renderSettings('/password');

        await submitPasswords({ current: 'wrong' });
        expect(getFieldHint('Current password')).toBe('The current password is wrong.');

        fireEvent.changeText(screen.getByLabelText('Current password'), 'edited');
        expect(getFieldHint('Current password')).toBeUndefined();
    });

    test('keeps the typed text when the server is unreachable', async () => {
        const { server } = await renderSettings('/password');
        server.network = 'offline';

        await submitPasswords();

        expect(screen.getByText('Cannot reach the server')).toBeOnTheScreen();
        expect(screen.getByLabelText('New password')).toHaveProp('value', NEW_PASSWORD);
    });

    test('closes the form without leaving the tab that the user has opened meanwhile', async () => {
        const { server } = await renderSettings('/password');
        server.responseDelayMs = 3000;
        await submitPasswords();

        await openTab('Live');
        await advanceTimeMs(3000);
        expect(screen).toHavePathname('/live');

        await openTab('Settings');
        expect(screen).toHavePathname('/settings');
    });
});

describe('during a device operation', () => {
    test('a download disables Clear with the reason, and its records are counted afterwards', async () => {
        const { device } = await renderConnectedApp();
        await openTab('Archives');
        device.setResponseDelay(1500);
        await pressButton('Download');

        await openTab('Settings');
        expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled();
        expect(screen.getByText('An archive download is in progress.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();

        device.clearFaults();
        await advanceTimeMs(10_000);
        expect(screen.getByRole('button', { name: 'Clear' })).toBeEnabled();
        await pressButton(/^1 archive · \d+ kB$/);
        expect(screen.getByText(/^250 records · \d+ kB$/)).toBeOnTheScreen();
    });

    test('a write disables Sign out with the reason', async () => {
        const { device } = await renderConnectedApp();
        await openTab('Device');
        await pressControl('radio', 'Clock');
        device.setResponseDelay(1500);
        await pressButton('Set to phone time');

        await openTab('Settings');

        const signOutRow = screen.getByRole('button', { name: 'Sign out' });
        expect(signOutRow).toBeDisabled();
        expect(signOutRow).toHaveTextContent(/A change is being written to the device/);
    });
});

describe('local data', () => {
    test('Clear deletes only after its confirmation', async () => {
        await renderConnectedApp();
        await openTab('Settings');
        await pressButton(/^Local data/);

        await pressButton('Clear local data');
        expect(screen.getByText('What stays')).toBeOnTheScreen();
        await pressButton('Cancel');
        expect(screen.getByTestId('local-data-deviceHistory')).toHaveTextContent(/1 kB1$/);

        await pressButton('Clear local data');
        await pressButton('Delete from this phone');
        expect(screen.getByText('Local data cleared')).toBeOnTheScreen();
        expect(screen.getByText('A new visit starts for the connected device.')).toBeOnTheScreen();
        expect(screen.getByTestId('local-data-deviceHistory')).toHaveTextContent(/0 kB0$/);
    });
});
