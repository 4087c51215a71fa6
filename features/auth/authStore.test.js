import { millisecondsInDay } from 'date-fns/constants';

import testLogins from '../../dev/testLogins.json';
import { launchConnectedStores, launchTestStores, restartStores } from '../../test/support/storeHarness';
import { waitMs } from '../../utils/abort';

const ENGINEER = testLogins.find(({ role }) => role === 'engineer');
const OPERATION_DURATION_MS = 5000;

const advanceTimeMs = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getRole = (app) => app.auth.getState().user?.role ?? null;
const skipDays = (dayCount) => jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);

async function launchApp(options) {
    const app = await launchTestStores(options);
    await advanceTimeMs(0);
    return app;
}

async function returnToForeground({ appState }) {
    appState.setActive(false);
    appState.setActive(true);
    await advanceTimeMs(0);
}

/** Resolves with `finished`, or with the code of the error that ended the operation. */
function startOperation({ connection }, name) {
    return connection
        .getState()
        .runOperation(name, ({ signal }) => waitMs(OPERATION_DURATION_MS, signal))
        .then(
            () => 'finished',
            (error) => error.code,
        );
}

afterEach(() => jest.clearAllTimers());

describe('sign-in', () => {
    test('accepts a username with capitals and surrounding spaces', async () => {
        const app = await launchApp({ role: null });

        await app.auth.getState().signIn({ username: '  ENGINEER ', password: ENGINEER.password });

        expect(getRole(app)).toBe('engineer');
    });

    test('sends one request for two quick submissions', async () => {
        const { auth, server } = await launchApp({ role: null });

        await Promise.all([auth.getState().signIn(ENGINEER), auth.getState().signIn(ENGINEER)]);

        expect(server.requests).toHaveLength(1);
    });

    test('lasts when the phone clock is a year ahead', async () => {
        const app = await launchApp({ role: null });
        app.server.clockOffsetMs = -365 * millisecondsInDay;

        await app.auth.getState().signIn(ENGINEER);
        await advanceTimeMs(120_000);

        expect(getRole(await restartStores(app))).toBe('engineer');
    });
});

describe('cached session', () => {
    test('opens the app before /me has answered', async () => {
        const app = await launchApp();
        app.server.network = 'stalled';

        expect(getRole(await restartStores(app))).toBe('engineer');
    });

    test.each([
        ['no network', 'offline'],
        ['a timeout', 'stalled'],
        ["a captive portal's 200", { status: 200, data: '<html>Welcome</html>' }],
        ["a captive portal's 403", { status: 403, data: '<html>Accept the terms</html>' }],
        ['a 500', { status: 500, data: { code: 'internal_error' } }],
        ['a 503', { status: 503, data: { code: 'service_unavailable' } }],
    ])('stays after %s, without a message', async (description, network) => {
        const app = await launchApp();
        app.server.network = network;

        await returnToForeground(app);
        await advanceTimeMs(10_000);

        expect(getRole(app)).toBe('engineer');
        expect(app.toasts.getState().toast).toBeNull();
    });

    test.each([
        [401, 'invalid_session'],
        [401, 'session_expired'],
        [403, 'account_disabled'],
    ])("is deleted after the API's own %i %s", async (status, code) => {
        const app = await launchApp();
        app.server.network = { status, data: { code } };

        await returnToForeground(app);

        expect(app.auth.getState()).toMatchObject({ user: null, error: { code } });
        expect(app.secureStore.entries.size).toBe(0);
    });

    test.each([
        [29, 'engineer'],
        [30, null],
    ])('after %i days offline, launch gives the role %s', async (dayCount, expectedRole) => {
        const app = await launchApp();
        app.server.network = 'offline';
        skipDays(dayCount);

        expect(getRole(await restartStores(app))).toBe(expectedRole);
    });

    test('expires while the app stays open', async () => {
        const app = await launchApp();
        skipDays(30);

        await advanceTimeMs(60_000);

        expect(app.auth.getState()).toMatchObject({ user: null, error: { code: 'session_expired' } });
    });

    test('takes the role and the expiry from /me, and keeps them for an offline launch', async () => {
        const app = await launchApp();
        app.server.users.engineer.role = 'technician';
        skipDays(20);

        await returnToForeground(app);
        expect(getRole(app)).toBe('technician');

        app.server.network = 'offline';
        skipDays(20);
        expect(getRole(await restartStores(app))).toBe('technician');
    });
});

describe('a late /me response', () => {
    async function startSlowRefresh(app) {
        app.server.responseDelayMs = 5000;
        await returnToForeground(app);
        app.server.responseDelayMs = 0;
    }

    test('does not replace the role from a newer response', async () => {
        const app = await launchApp();
        await startSlowRefresh(app);
        app.server.users.engineer.role = 'technician';

        await returnToForeground(app);
        await advanceTimeMs(5000);

        expect(getRole(app)).toBe('technician');
    });

    test('is ignored after sign-out', async () => {
        const app = await launchApp();
        await startSlowRefresh(app);

        await app.auth.getState().signOut();
        await advanceTimeMs(5000);

        expect(getRole(app)).toBeNull();
        expect(app.secureStore.entries.size).toBe(0);
    });

    test("that refuses the previous user's token does not sign the next user out", async () => {
        const app = await launchApp({ role: 'technician' });
        app.server.sessions.clear();
        await startSlowRefresh(app);

        await app.auth.getState().signOut();
        await app.auth.getState().signIn(ENGINEER);
        await advanceTimeMs(5000);

        expect(getRole(app)).toBe('engineer');
    });
});

describe('during a device operation', () => {
    test.each([
        ['a 401', (app) => app.server.sessions.clear(), null],
        ['a demotion', (app) => Object.assign(app.server.users.engineer, { role: 'technician' }), 'technician'],
        ['a sign-out', (app) => app.auth.getState().signOut(), null],
    ])('%s waits for a write', async (description, applyChange, expectedRole) => {
        const app = await launchConnectedStores();
        const outcome = startOperation(app, 'write');

        applyChange(app);
        await returnToForeground(app);
        expect(getRole(app)).toBe('engineer');

        await advanceTimeMs(OPERATION_DURATION_MS);
        expect(await outcome).toBe('finished');
        expect(getRole(app)).toBe(expectedRole);
    });

    test.each([
        ['offline', null],
        ['online', 'engineer'],
    ])('an expiry waits for a write, and then gives %s the role %s', async (network, expectedRole) => {
        const app = await launchConnectedStores();
        const outcome = startOperation(app, 'write');
        app.server.network = network;
        skipDays(31);

        await returnToForeground(app);
        await advanceTimeMs(OPERATION_DURATION_MS);

        expect(await outcome).toBe('finished');
        expect(getRole(app)).toBe(expectedRole);
    });

    test('a 401 cancels a download and disconnects at once', async () => {
        const app = await launchConnectedStores();
        const outcome = startOperation(app, 'download');
        app.server.sessions.clear();

        await returnToForeground(app);

        expect(await outcome).toBe('cancelled');
        expect(app.connection.getState()).toMatchObject({ state: 'idle', device: null, activeOperation: null });
    });
});

describe('sign-out while offline', () => {
    async function signOutOffline() {
        const app = await launchApp();
        app.server.network = 'stalled';
        await app.auth.getState().signOut();
        return app;
    }

    test('does not wait for the server', async () => {
        expect(getRole(await signOutOffline())).toBeNull();
    });

    test.each([
        ['within a minute', () => advanceTimeMs(60_000)],
        ['on return to the foreground', returnToForeground],
        ['at the next launch', restartStores],
    ])('revokes the token %s once the server is reachable', async (description, triggerRetry) => {
        const app = await signOutOffline();
        await advanceTimeMs(10_000);
        expect(app.server.sessions.size).toBe(1);
        app.server.network = 'online';

        await triggerRetry(app);
        await advanceTimeMs(0);

        expect(app.server.sessions.size).toBe(0);
        expect(app.secureStore.entries.size).toBe(0);
    });
});

test('a password change with a revoked token ends the session', async () => {
    const app = await launchApp();
    app.server.sessions.clear();

    const request = app.auth.getState().changePassword({ currentPassword: 'old', newPassword: 'new' });

    await expect(request).rejects.toMatchObject({ code: 'invalid_session' });
    await advanceTimeMs(0);
    expect(getRole(app)).toBeNull();
});
