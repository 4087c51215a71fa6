import { launchTestStores, restartStores } from '../../test/support/storeHarness';

afterEach(() => jest.clearAllTimers());

test.each([
    ['tr', 'tr'],
    ['en', 'en'],
    ['de', 'en'],
    [null, 'en'],
])('the first launch on a phone in %s uses %s', async (languageCode, expectedLanguage) => {
    const { preferences } = await launchTestStores({ languageCode });

    expect(preferences.getState().language).toBe(expectedLanguage);
});

test.each([
    ['language', 'tr'],
    ['potentialUnit', 'V'],
    ['appearance', 'system'],
    ['csvFormat', 'semicolon'],
])('%s survives a sign-out and a restart', async (name, value) => {
    const app = await launchTestStores();

    await app.preferences.getState().setPreference(name, value);
    await app.auth.getState().signOut();

    expect((await restartStores(app)).preferences.getState()[name]).toBe(value);
});

test('a preference that cannot be stored applies, and the failure is shown', async () => {
    const { preferences, asyncStorage, toasts } = await launchTestStores({ role: null });
    asyncStorage.failWritesFrom(1);

    await preferences.getState().setPreference('potentialUnit', 'V');

    expect(preferences.getState().potentialUnit).toBe('V');
    expect(toasts.getState().toast.title).toBe('Could not save on this phone');
});

test('an unreadable preference does not affect the others', async () => {
    const app = await launchTestStores();
    await app.preferences.getState().setPreference('potentialUnit', 'V');
    app.asyncStorage.entries.set('preference/appearance', '{');

    expect((await restartStores(app)).preferences.getState()).toMatchObject({ potentialUnit: 'V', appearance: 'dark' });
});
