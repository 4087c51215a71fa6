import withHttpsApiUrl from './withHttpsApiUrl';

function applyPlugin(nodeEnv, apiUrl) {
    jest.replaceProperty(process, 'env', { NODE_ENV: nodeEnv });
    withHttpsApiUrl({ extra: { apiUrl } });
}

afterEach(() => {
    jest.restoreAllMocks();
});

test.each(['http://accounts.example.com', undefined])('fails a release build with the address %p', (apiUrl) => {
    expect(() => applyPlugin('production', apiUrl)).toThrow('KATOVOLT_API_URL');
});

test.each([
    ['production', 'https://accounts.example.com'],
    ['development', undefined],
])('accepts a %s build with the address %p', (nodeEnv, apiUrl) => {
    expect(() => applyPlugin(nodeEnv, apiUrl)).not.toThrow();
});
