import { inspect } from 'node:util';

import { millisecondsInDay } from 'date-fns/constants';

import { createApiClient } from './apiClient';
import testLogins from '../../dev/testLogins.json';
import { createFakeAccountsServer } from '../../test/fakes/fakeAccountsServer';

const [{ username, password }] = testLogins;

function createClient(serverState) {
    jest.useFakeTimers({ now: Date.parse('2027-01-08T06:00:00Z') });
    const server = Object.assign(createFakeAccountsServer(), serverState);
    return createApiClient({ baseUrl: 'https://accounts.test', adapter: server.adapter });
}

test('a token from a login identifies the user until it is revoked', async () => {
    const client = createClient();
    const { token } = await client.createSession({ username, password });

    await expect(client.getSession(token)).resolves.toMatchObject({ user: { role: 'technician' } });
    await client.revokeSession(token);
    await expect(client.getSession(token)).rejects.toMatchObject({ code: 'invalid_session' });
});

test.each([-400, 0, 400])('a session lasts 30 days on the phone when the clocks differ by %i days', async (days) => {
    const client = createClient({ clockOffsetMs: days * millisecondsInDay });

    const { expiresAt } = await client.createSession({ username, password });

    expect(expiresAt).toBe(Date.now() + 30 * millisecondsInDay);
});

test('the expiry is used as it is when the response has no Date header', async () => {
    const data = { user: { role: 'engineer' }, expiresAt: '2027-02-07T06:00:00Z' };
    const client = createClient({ network: { status: 200, data, headers: {} } });

    await expect(client.getSession('token')).resolves.toMatchObject({ expiresAt: Date.parse(data.expiresAt) });
});

test.each([
    [400, 'wrong_password'],
    [401, 'invalid_credentials'],
    [401, 'invalid_session'],
    [401, 'session_expired'],
    [403, 'account_disabled'],
    [413, 'body_too_large'],
    [422, 'invalid_request'],
    [429, 'too_many_attempts'],
])('status %i with code %s is a refusal', async (status, code) => {
    const client = createClient({ network: { status, data: { code } } });

    await expect(client.getSession('token')).rejects.toMatchObject({ code });
});

test.each([
    [200, '<html>Welcome</html>'],
    [200, { user: { role: 'engineer' }, expiresAt: 'soon' }],
    [204, ''],
    [401, { code: 'proxy_login' }],
    [403, '<html>Accept the terms</html>'],
    [404, { code: 'not_found' }],
    [502, { code: 'invalid_session' }],
    [503, { code: 'service_unavailable' }],
])('status %i with body %j counts as unreachable', async (status, data) => {
    const client = createClient({ network: { status, data } });

    await expect(client.getSession('token')).rejects.toMatchObject({ code: 'server_unreachable' });
});

test("a captive portal's 200 does not count as a changed password", async () => {
    const client = createClient({ network: { status: 200, data: '<html>Welcome</html>' } });

    await expect(client.changePassword('token', {})).rejects.toMatchObject({ code: 'server_unreachable' });
});

test.each([
    ['900', 15],
    ['61', 2],
    ['0', 1],
    [undefined, 1],
])('Retry-After %s gives a wait of %i min', async (retryAfter, retryAfterMin) => {
    const network = { status: 429, data: { code: 'too_many_attempts' }, headers: { 'retry-after': retryAfter } };

    await expect(createClient({ network }).getSession('token')).rejects.toMatchObject({ details: { retryAfterMin } });
});

test('a request times out after 10 s', async () => {
    const onRejected = jest.fn();
    createClient({ network: 'stalled' }).getSession('token').catch(onRejected);

    await jest.advanceTimersByTimeAsync(9999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'request_timeout' }));
});

test('an error holds neither the token nor the password', async () => {
    const request = createClient({ network: 'offline' }).changePassword('secret-token', { newPassword: 'secret-text' });

    const [{ reason }] = await Promise.allSettled([request]);

    expect(reason.code).toBe('server_unreachable');
    expect(inspect(reason, { depth: null })).not.toContain('secret-');
});
