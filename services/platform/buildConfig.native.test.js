import Constants from 'expo-constants';

import { getApiUrl, getAppVersion } from './buildConfig';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

function configureBuild({ apiUrl, isDevelopment }) {
    Constants.expoConfig.extra = { apiUrl };
    jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
}

afterEach(() => {
    jest.restoreAllMocks();
});

test.each([
    { apiUrl: 'https://accounts.example.com', isDevelopment: false },
    { apiUrl: 'http://accounts.example.com:8000', isDevelopment: true },
])('accepts $apiUrl when isDevelopment is $isDevelopment', (build) => {
    configureBuild(build);

    expect(getApiUrl()).toBe(build.apiUrl);
});

test.each(['http://accounts.example.com', 'accounts.example.com', '', undefined])('a release refuses %p', (apiUrl) => {
    configureBuild({ apiUrl, isDevelopment: false });

    expect(getApiUrl).toThrow('KATOVOLT_API_URL');
});

test('returns the version of the app config', () => {
    expect(getAppVersion()).toBe('1.2.3');
});
