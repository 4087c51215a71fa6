import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { systemServices } from './systemServices';

jest.mock('expo-crypto', () => jest.requireActual('../../test/fakes/fakeExpoCrypto'));
jest.mock('expo-keep-awake', () => jest.requireActual('../../test/fakes/fakeExpoKeepAwake'));

test('reports the inactive and background states as not active', () => {
    const listener = jest.fn();
    systemServices.appState.subscribe(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach((state) => emitState(state));

    expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});

test.each([
    ['activate', activateKeepAwakeAsync],
    ['deactivate', deactivateKeepAwake],
])('keepAwake.%s resolves when the native call fails', async (methodName, nativeMethod) => {
    nativeMethod.mockRejectedValueOnce(new Error('activity is unavailable'));

    await expect(systemServices.keepAwake[methodName]('download')).resolves.toBeUndefined();
    expect(nativeMethod).toHaveBeenCalledWith('download');
});

test('returns random bytes that do not depend on Math.random', () => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const nonces = [systemServices.getRandomBytes(16), systemServices.getRandomBytes(16)];
    randomSpy.mockRestore();

    expect(nonces[0]).toHaveLength(16);
    expect(nonces[0]).not.toEqual(nonces[1]);
});

test('returns a UUID', () => {
    expect(systemServices.createUuid()).toMatch(/^[0-9a-f-]{36}$/);
});

test('returns the language code without a region', () => {
    expect(systemServices.getLanguageCode()).toBe('en');
});
