import { AxiosError, CanceledError } from 'axios';

import testLogins from '../../dev/testLogins.json';

const createRefusal = (status, code) => ({ status, data: { code, message: code } });

/**
 * An axios adapter that answers the accounts API for the logins in dev/. A test changes `users` (by username),
 * `sessions` (by token) and `network`, and reads `requests`.
 */
export function createFakeAccountsServer() {
    const server = {
        users: Object.fromEntries(testLogins.map((login) => [login.username, { ...login, isDisabled: false }])),
        sessions: new Map(),
        requests: [],
        /** @type {'online' | 'offline' | 'stalled' | { status: number, data?: unknown, headers?: object }} */
        network: 'online',
        responseDelayMs: 0,
        /** The server's clock minus the phone's. */
        clockOffsetMs: 0,
        /** The remaining lifetime that a login or `/me` reports. */
        sessionLifetimeMs: 30 * 86_400_000,
        adapter: handleRequest,
    };

    const getServerTimeMs = () => Date.now() + server.clockOffsetMs;

    function describeSession({ user: { username, displayName, role }, signedInAt }) {
        const expiresAt = new Date(getServerTimeMs() + server.sessionLifetimeMs).toISOString();
        return { expiresAt, isExpiryFinal: false, user: { id: `${username}-id`, displayName, role, signedInAt } };
    }

    function createSession({ username, password }) {
        const user = server.users[username.trim().toLowerCase()];
        if (user?.password !== password) {
            return createRefusal(401, 'invalid_credentials');
        }
        if (user.isDisabled) {
            return createRefusal(403, 'account_disabled');
        }
        const token = `test-token-${server.requests.length}`;
        server.sessions.set(token, { user, signedInAt: new Date(getServerTimeMs()).toISOString() });
        return { status: 200, data: { token, ...describeSession(server.sessions.get(token)) } };
    }

    function changePassword(user, { currentPassword, newPassword }) {
        if (currentPassword !== user.password) {
            return createRefusal(400, 'wrong_password');
        }
        user.password = newPassword;
        return { status: 204 };
    }

    function routeRequest({ url, token, body }) {
        if (url === '/auth/login') {
            return createSession(body);
        }
        const session = server.sessions.get(token);
        if (!session) {
            return createRefusal(401, 'invalid_session');
        }
        if (session.user.isDisabled) {
            return createRefusal(403, 'account_disabled');
        }
        if (url === '/auth/logout') {
            server.sessions.delete(token);
            return { status: 204 };
        }
        return url === '/me/password'
            ? changePassword(session.user, body)
            : { status: 200, data: describeSession(session) };
    }

    async function handleRequest({ url, headers, data, signal }) {
        const request = {
            url,
            token: headers.get('Authorization')?.replace('Bearer ', ''),
            body: JSON.parse(data ?? null),
        };
        server.requests.push(request);
        if (server.network === 'offline') {
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
        }
        if (server.network === 'stalled') {
            await new Promise((resolve) => signal.addEventListener('abort', resolve));
            throw new CanceledError();
        }
        const response = server.network === 'online' ? routeRequest(request) : server.network;
        if (server.responseDelayMs > 0) {
            await new Promise((resolve) => setTimeout(resolve, server.responseDelayMs));
        }
        return { headers: { date: new Date(getServerTimeMs()).toUTCString() }, ...response };
    }

    return server;
}
