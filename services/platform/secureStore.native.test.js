import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => jest.requireActual('../../test/fakes/fakeExpoSecureStore'));

beforeEach(() => {
    jest.clearAllMocks();
});

test('stores an item for this device only', async () => {
    await secureStore.setItem('session', 'token');

    expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
        keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
});

test('keeps keys with characters that the library forbids distinct', async () => {
    const keys = ['key/CP 1', 'key/CP:1', 'key/CP_1', 'key/CP_20_1'];

    await Promise.all(keys.map((key) => secureStore.setItem(key, 'secret')));

    expect(new Set(setItemAsync.mock.calls.map(([escapedKey]) => escapedKey)).size).toBe(keys.length);
});

test('reads and deletes under the key that it wrote', async () => {
    await secureStore.setItem('key/CP 1', 'secret');
    await secureStore.getItem('key/CP 1');
    await secureStore.deleteItem('key/CP 1');

    const [escapedKey, , options] = setItemAsync.mock.lastCall;
    expect(getItemAsync).toHaveBeenCalledWith(escapedKey, options);
    expect(deleteItemAsync).toHaveBeenCalledWith(escapedKey, options);
});

test('fails with secure_store_failed when the keystore fails', async () => {
    getItemAsync.mockRejectedValueOnce(new Error('could not decrypt'));

    await expect(secureStore.getItem('session')).rejects.toMatchObject({ code: 'secure_store_failed' });
});
