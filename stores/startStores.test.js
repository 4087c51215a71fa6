import testLogins from '../dev/testLogins.json';
import { launchTestStores, restartStores } from '../test/support/storeHarness';
import { AppError } from '../utils/errors';

const rejectSecureStoreCall = () => Promise.reject(new AppError('secure_store_failed', 'keystore is unavailable'));

/** Launches the app, applies `changePhone` to its environment, and launches it again. */
async function relaunchAfter(changePhone) {
    const app = await launchTestStores();
    await jest.advanceTimersByTimeAsync(0);
    jest.spyOn(app.crashReporter, 'recordError');
    await changePhone(app);
    const relaunchedApp = await restartStores(app);
    await jest.advanceTimersByTimeAsync(0);
    return relaunchedApp;
}

afterEach(() => jest.clearAllTimers());

test('a session that the keychain kept through a reinstall is revoked instead of used', async () => {
    const { auth, server } = await relaunchAfter(({ asyncStorage }) => asyncStorage.entries.clear());

    expect(auth.getState()).toMatchObject({ user: null, error: null });
    expect(server.sessions.size).toBe(0);
});

test.each(['{"token":', 'null', '{"token":"t"}', '{"token":"t","user":{"role":"engineer"}}'])(
    'the stored session %s leads to Sign-in with a message, and is reported',
    async (text) => {
        const app = await relaunchAfter(({ secureStore }) => secureStore.entries.set('session', text));

        expect(app.lifecycle.getState().status).toBe('ready');
        expect(app.auth.getState()).toMatchObject({ user: null, error: { code: 'session_unreadable' } });
        expect(app.crashReporter.recordError).toHaveBeenCalledTimes(1);
    },
);

test('signing in replaces an unreadable session', async () => {
    const app = await relaunchAfter(({ secureStore }) => secureStore.entries.set('session', '{'));

    await app.auth.getState().signIn(testLogins[0]);

    expect((await restartStores(app)).auth.getState().user.role).toBe(testLogins[0].role);
});

test('a session survives a launch at which the secure store is unavailable', async () => {
    const app = await relaunchAfter(({ secureStore }) => {
        jest.spyOn(secureStore, 'getItem').mockImplementation(rejectSecureStoreCall);
    });
    expect(app.auth.getState().error.code).toBe('secure_store_failed');
    expect(app.toasts.getState().toast).toBeNull();

    app.secureStore.getItem.mockRestore();

    expect((await restartStores(app)).auth.getState().user.role).toBe('engineer');
});

test.each([
    ['AsyncStorage', ({ asyncStorage }) => asyncStorage.failWritesFrom(1)],
    ['the secure store', ({ secureStore }) => Object.assign(secureStore, { deleteItem: rejectSecureStoreCall })],
])('an offline sign-out holds at the next launch when %s fails', async (description, injectFault) => {
    const { auth } = await relaunchAfter((app) => {
        app.server.network = 'offline';
        injectFault(app);
        return app.auth.getState().signOut();
    });

    expect(auth.getState().user).toBeNull();
});

test('stopping the stores leaves no timer or listener', async () => {
    const app = await launchTestStores();
    await jest.advanceTimersByTimeAsync(0);

    app.stopStores();

    expect(jest.getTimerCount()).toBe(0);
    expect(app.appState.getListenerCount()).toBe(0);
});
