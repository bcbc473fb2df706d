import axios from 'axios';

import { ApiError, isSessionRejection } from '~/global/errors';

export const REQUEST_TIMEOUT_MS = 15000;

/** Builds the error for a response with an error `status`. A body without a `code` came from a proxy, not from the server. */
export function createResponseError(status, body) {
    if (typeof body?.code === 'string') {
        return new ApiError({ ...body, status });
    }
    return new ApiError({
        code: 'unexpected_response',
        message: `Response with status ${status} has no error code`,
        status,
    });
}

function convertAxiosError(error) {
    if (error.response) {
        return createResponseError(error.response.status, error.response.data);
    }
    return new ApiError({ code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network_unreachable', message: error.message });
}

/**
 * Creates the REST client. Each method resolves to the response body and rejects with an ApiError.
 * `options` is an axios request configuration (`params`, `timeout`, `signal`, `responseType`).
 */
export function createApiClient({ baseUrl, token, signal, onSessionRejected }) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const http = axios.create({
        baseURL: baseUrl,
        headers,
        signal,
        timeout: REQUEST_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
    });

    async function sendRequest(config) {
        try {
            const response = await http.request(config);
            return response.data;
        } catch (error) {
            if (!axios.isAxiosError(error)) {
                throw error;
            }
            const apiError = convertAxiosError(error);
            if (isSessionRejection(apiError)) {
                onSessionRejected?.(apiError);
            }
            throw apiError;
        }
    }

    return {
        baseUrl,
        headers,
        get: (url, options) => sendRequest({ ...options, method: 'get', url }),
        post: (url, data, options) => sendRequest({ ...options, method: 'post', url, data }),
        put: (url, data, options) => sendRequest({ ...options, method: 'put', url, data }),
        patch: (url, data, options) => sendRequest({ ...options, method: 'patch', url, data }),
        delete: (url, data, options) => sendRequest({ ...options, method: 'delete', url, data }),
    };
}
