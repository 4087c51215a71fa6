import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { router } from 'expo-router';

import {
    advanceTimeMs,
    applyExternalChange,
    getBanner,
    openTab,
    pressButton,
    renderApp,
    renderConnectedApp,
    submitSignIn,
} from '../support/appHarness';

/** Returns the URL of each route file, with `1` for each parameter. */
function listRouteUrls() {
    return readdirSync('app', { recursive: true })
        .filter((path) => /(?<!_layout)\.jsx$/.test(path))
        .map((path) => `/${path.replace(/\(\w+\)\/|\/?(index)?\.jsx$/g, '').replace(/\[\w+\]/g, '1')}`);
}

async function returnToForeground({ appState }) {
    await applyExternalChange(() => appState.setActive(false));
    await applyExternalChange(() => appState.setActive(true));
}

async function spendDaysOffline(environment, dayCount) {
    environment.server.network = 'offline';
    jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
    await returnToForeground(environment);
}

test('acceptance check 12: Sign out disconnects and shows Sign-in, and the archives are listed afterwards', async () => {
    const { device } = await renderConnectedApp();
    await openTab('Archives');
    await pressButton('Download');
    await advanceTimeMs(5000);
    expect(device.getState().connections).toHaveLength(1);

    await openTab('Settings');
    await pressButton('Sign out');
    expect(screen.getByText('Signing in again needs internet')).toBeOnTheScreen();
    await pressButton('Yes, sign out');

    expect(device.getState().connections).toHaveLength(0);
    expect(screen).toHavePathname('/sign-in');

    await submitSignIn('technician');
    expect(screen).toHavePathname('/');
    expect(getBanner().queryByText(device.serial)).toBeNull();
    await openTab('Archives');
    expect(screen.getByRole('button', { name: /250 records/ })).toBeOnTheScreen();
});

describe('Sign-in', () => {
    test('opens Home for a username with capitals and spaces', async () => {
        await renderApp({ role: null });

        await submitSignIn('technician', { username: ' Technician ' });

        expect(screen).toHavePathname('/');
        expect(screen.getByRole('heading', { name: 'Field Technician' })).toBeOnTheScreen();
    });

    test('names an empty and an oversized field, and sends nothing', async () => {
        const { server } = await renderApp({ role: null });

        await submitSignIn('engineer', { username: ' ', password: 'x'.repeat(9000) });

        expect(screen.getByText('Enter your username.')).toBeOnTheScreen();
        expect(screen.getByText('A password has at most 128 characters.')).toBeOnTheScreen();
        expect(server.requests).toEqual([]);
    });

    test.each([
        ['Wrong username or password', { status: 401, data: { code: 'invalid_credentials' } }],
        ['Your account is disabled', { status: 403, data: { code: 'account_disabled' } }],
        ['Cannot reach the server', 'offline'],
        ['The server did not answer in time', 'stalled'],
        [
            'Wait 15 min, then try again.',
            { status: 429, data: { code: 'too_many_attempts' }, headers: { 'retry-after': '900' } },
        ],
    ])('shows "%s" and keeps the typed text', async (expectedText, network) => {
        const { server } = await renderApp({ role: null });
        server.network = network;

        await submitSignIn('engineer');
        await advanceTimeMs(10_000);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(screen.getByLabelText('Username')).toHaveDisplayValue('engineer');
        expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
    });

    test('hides the password until Show password is pressed', async () => {
        await renderApp({ role: null });
        expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

        await pressButton('Show password');

        expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
    });
});

test.each(listRouteUrls())('a signed-out user who opens %s sees only Sign-in', async (url) => {
    await renderApp({ role: null, initialUrl: url });
    expect(screen).toHavePathname('/sign-in');

    await applyExternalChange(() => router.navigate(url));

    expect(screen).toHavePathname('/sign-in');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('session', () => {
    test('a changed role shows in Settings on return to the foreground', async () => {
        const environment = await renderApp();
        await openTab('Settings');
        environment.server.users.engineer.role = 'technician';

        await returnToForeground(environment);

        expect(screen.getByText('Technician')).toBeOnTheScreen();
    });

    test('Sign-in says that the session has expired', async () => {
        await spendDaysOffline(await renderApp(), 31);

        expect(screen).toHavePathname('/sign-in');
        expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
    });

    test('Home warns during the last 5 days, until the session is renewed', async () => {
        const environment = await renderApp();
        await spendDaysOffline(environment, 24);
        expect(screen.queryByText(/Offline access ends/)).toBeNull();

        await spendDaysOffline(environment, 2);
        expect(screen.getByText('Offline access ends in 4 days')).toBeOnTheScreen();
        await pressButton('Renew now');
        expect(screen.getByText('Cannot reach the server')).toBeOnTheScreen();

        environment.server.network = 'online';
        await pressButton('Renew now');
        expect(screen.queryByText(/Offline access ends/)).toBeNull();
    });

    test('a refused renewal is explained once, on Sign-in', async () => {
        const environment = await renderApp();
        await spendDaysOffline(environment, 26);
        environment.server.network = { status: 403, data: { code: 'account_disabled' } };

        await pressButton('Renew now');

        expect(screen.getAllByText('Your account is disabled')).toHaveLength(1);
    });

    test('Home offers renewal when the idle limit is shorter than the warning period', async () => {
        const environment = await renderApp();
        environment.server.sessionLifetimeMs = 3 * millisecondsInDay;

        await returnToForeground(environment);

        expect(screen.getByRole('button', { name: 'Renew now' })).toBeOnTheScreen();
    });

    test('Home asks for a new sign-in when the session is near its maximum age', async () => {
        const environment = await renderApp();
        const user = { role: 'engineer', displayName: 'Field Engineer' };
        const data = { user, expiresAt: '2027-01-09T09:41:30+03:00', isExpiryFinal: true };
        environment.server.network = { status: 200, data };
        await returnToForeground(environment);

        await pressButton(/sign out and in again before 9 Jan 2027 09:41/);

        expect(screen).toHavePathname('/settings');
    });
});
