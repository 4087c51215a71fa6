import testLogins from '../../dev/testLogins.json';
import { launchTestStores } from '../../test/support/storeHarness';

async function returnToForeground({ appState }) {
    appState.setActive(false);
    appState.setActive(true);
    await jest.advanceTimersByTimeAsync(0);
}

afterEach(() => jest.clearAllTimers());

test('the transport is not used while no user is signed in', async () => {
    const app = await launchTestStores({ role: null });

    await returnToForeground(app);

    expect(app.bluetooth.getState().state).toBeNull();
    expect(app.simulator.getListenerCount()).toBe(0);
});

test('signing in reads the state', async () => {
    const app = await launchTestStores({ role: null });

    await app.auth.getState().signIn(testLogins[0]);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.bluetooth.getState().state).toBe('on');
});

test('a permission that changed in the background is read on return', async () => {
    const app = await launchTestStores();
    jest.spyOn(app.transport, 'getState').mockResolvedValue('permission_denied');

    await returnToForeground(app);

    expect(app.bluetooth.getState().state).toBe('permission_denied');
});
