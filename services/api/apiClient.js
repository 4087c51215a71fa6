import { create as createAxios, isCancel } from 'axios';

import { AppError } from '../../utils/errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @typedef {object} SessionStatus
 * @property {Schemas['User']} user
 * @property {number} expiresAt Unix milliseconds on the phone's clock.
 * @property {Schemas['SessionResponse']['isExpiryFinal']} isExpiryFinal
 */

const REQUEST_TIMEOUT_MS = 10_000;

/** @type {Partial<Record<Schemas['ErrorResponse']['code'], number>>} */
const STATUS_BY_REFUSAL_CODE = {
    wrong_password: 400,
    invalid_credentials: 401,
    invalid_session: 401,
    session_expired: 401,
    account_disabled: 403,
    body_too_large: 413,
    invalid_request: 422,
    too_many_attempts: 429,
};

const SESSION_REFUSAL_CODES = ['invalid_session', 'session_expired', 'account_disabled'];

class ApiError extends AppError {
    name = 'ApiError';
}

/** Returns true when the API itself refused the token. */
export function isSessionRefusal(error) {
    return error instanceof ApiError && SESSION_REFUSAL_CODES.includes(error.code);
}

/** A captive portal or a proxy can answer with any status, so only the API's own error codes are refusals. */
function createResponseError({ status, data, headers }) {
    if (STATUS_BY_REFUSAL_CODE[data?.code] !== status) {
        return new ApiError('server_unreachable', `status ${status} has no usable API response`);
    }
    const retryAfterMin = Math.ceil(Number(headers['retry-after']) / 60) || 1;
    return new ApiError(data.code, `request was refused with status ${status}`, { details: { retryAfterMin } });
}

/**
 * Moves the expiry from the server's clock to the phone's, so that a wrong phone clock does not change the lifetime.
 *
 * @param {import('axios').AxiosResponse<Schemas['SessionResponse']>} response
 * @returns {SessionStatus}
 */
function parseSessionStatus({ data, headers }) {
    const phoneTimeMs = Date.now();
    const serverTimeMs = Date.parse(headers.date) || phoneTimeMs;
    return {
        user: data.user,
        expiresAt: phoneTimeMs + Date.parse(data.expiresAt) - serverTimeMs,
        isExpiryFinal: data.isExpiryFinal,
    };
}

const isSessionResponse = ({ status, data }) =>
    status === 200 && Boolean(data?.user?.role && Date.parse(data.expiresAt));
const isEmptyResponse = ({ status }) => status === 204;

/** @param {{ baseUrl: string, adapter?: import('axios').AxiosAdapter }} options */
export function createApiClient({ baseUrl, adapter }) {
    const httpClient = createAxios({ baseURL: baseUrl, adapter, validateStatus: null });

    async function sendRequest({ token, ...request }, isExpectedResponse) {
        const timeoutController = new AbortController();
        const timerId = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
        const headers = token ? { Authorization: `Bearer ${token}` } : {};
        let response;
        try {
            response = await httpClient.request({ ...request, headers, signal: timeoutController.signal });
        } catch (error) {
            // The axios error is not kept as `cause`, because it holds the token and the password.
            const code = isCancel(error) ? 'request_timeout' : 'server_unreachable';
            throw new ApiError(code, `${request.url} got no response: ${error.code}`);
        } finally {
            clearTimeout(timerId);
        }
        if (!isExpectedResponse(response)) {
            throw createResponseError(response);
        }
        return response;
    }

    return {
        /** @type {(data: Schemas['LoginRequest']) => Promise<SessionStatus & { token: string }>} */
        async createSession(data) {
            const response = await sendRequest({ method: 'post', url: '/auth/login', data }, isSessionResponse);
            return { token: response.data.token, ...parseSessionStatus(response) };
        },

        /** @type {(token: string) => Promise<SessionStatus>} */
        async getSession(token) {
            return parseSessionStatus(await sendRequest({ method: 'get', url: '/me', token }, isSessionResponse));
        },

        /** @type {(token: string) => Promise<void>} */
        async revokeSession(token) {
            await sendRequest({ method: 'post', url: '/auth/logout', token }, isEmptyResponse);
        },

        /** @type {(token: string, data: Schemas['PasswordChangeRequest']) => Promise<void>} */
        async changePassword(token, data) {
            await sendRequest({ method: 'post', url: '/me/password', token, data }, isEmptyResponse);
        },
    };
}
