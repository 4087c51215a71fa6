import { create as createAxios, isCancel } from 'axios';

import { AppError } from '../../utils/errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 10_000;

/** @type {Schemas['ErrorResponse']['code'][]} */
const SESSION_REFUSAL_CODES = ['invalid_session', 'session_expired', 'account_disabled'];

/** @type {Schemas['ErrorResponse']['code'][]} */
const REQUEST_REFUSAL_CODES = ['invalid_credentials', 'wrong_password', 'too_many_attempts', 'invalid_request'];

export class ApiError extends AppError {
    name = 'ApiError';
}

/** Returns true when the API itself refused the token. */
export function isSessionRefusal(error) {
    return error instanceof ApiError && SESSION_REFUSAL_CODES.includes(error.code);
}

/** A captive portal or a proxy can answer with any status, so only the API's own error codes are refusals. */
function createResponseError({ status, data, headers }) {
    if (![...SESSION_REFUSAL_CODES, ...REQUEST_REFUSAL_CODES].includes(data?.code)) {
        return new ApiError('server_unreachable', `status ${status} has no usable API response`);
    }
    const retryAfterMin = Math.ceil(Number(headers['retry-after'] ?? 60) / 60);
    return new ApiError(data.code, `request was refused with status ${status}`, { details: { retryAfterMin } });
}

const isSessionResponse = ({ status, data }) => status === 200 && Boolean(data?.user?.role && data.expiresAt);
const isEmptyResponse = ({ status }) => status === 204;

/** @param {{ baseUrl: string, adapter?: import('axios').AxiosAdapter }} options */
export function createApiClient({ baseUrl, adapter }) {
    const httpClient = createAxios({ baseURL: baseUrl, adapter, validateStatus: null });

    async function sendRequest({ token, isExpectedResponse, ...request }) {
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
        return response.data;
    }

    return {
        /** @type {(data: Schemas['LoginRequest']) => Promise<Schemas['LoginResponse']>} */
        createSession: (data) =>
            sendRequest({ method: 'post', url: '/auth/login', data, isExpectedResponse: isSessionResponse }),

        /** @type {(token: string) => Promise<Schemas['SessionResponse']>} */
        getSession: (token) => sendRequest({ method: 'get', url: '/me', token, isExpectedResponse: isSessionResponse }),

        /** @type {(token: string) => Promise<void>} */
        revokeSession: (token) =>
            sendRequest({ method: 'post', url: '/auth/logout', token, isExpectedResponse: isEmptyResponse }),

        /** @type {(token: string, data: Schemas['PasswordChangeRequest']) => Promise<void>} */
        changePassword: (token, data) =>
            sendRequest({ method: 'post', url: '/me/password', token, data, isExpectedResponse: isEmptyResponse }),
    };
}
