import { API_VERSION_HEADER } from '@nosenote/domain';

const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const FIRST_SERVER_ERROR_STATUS = 500;

/**
 * The only error that a client call rejects with. If the API answered, `code` and `status` are its
 * own. Otherwise `status` is null and `code` is `network_unavailable`, `timeout`, `server_error`
 * (a proxy's 5xx), `unexpected_reply` (a captive portal, for one), `session_changed` or
 * `storage_failed` (the refresh token could not be read).
 */
export class ApiError extends Error {
  constructor({ code, message, status = null, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isApiReply(response) {
  return response.headers.has(API_VERSION_HEADER);
}

/** Builds the error for a reply that is either a failure or not from the API. */
export function createReplyError(response) {
  const { status, data, headers } = response;
  if (!isApiReply(response) || !data?.code) {
    return new ApiError({
      code: status >= FIRST_SERVER_ERROR_STATUS ? 'server_error' : 'unexpected_reply',
      message: `The reply with status ${status} is not from the Nosenote API`,
    });
  }
  const retryAfterSeconds = headers.has('retry-after') ? Number(headers.get('retry-after')) : null;
  const error = new ApiError({ code: data.code, message: data.message, status, retryAfterSeconds });
  // Not enumerable, so that logging the error does not print the request's token or body.
  return Object.defineProperty(error, 'requestConfig', { value: response.config });
}

/** Builds the error for an axios error that has no complete reply. */
export function createTransportError(axiosError) {
  const { sentAtMs, timeout } = axiosError.config;
  // React Native on Android reports a timeout as ERR_NETWORK, so the elapsed time decides there.
  const isTimeout =
    TIMEOUT_ERROR_CODES.includes(axiosError.code) || Date.now() - sentAtMs >= timeout;
  return new ApiError({
    code: isTimeout ? 'timeout' : 'network_unavailable',
    message: axiosError.message,
  });
}
