import { ApiError } from './apiError.js';
import { createHttpClient } from './httpClient.js';

const UNAUTHORIZED_STATUS = 401;

export function createSessionChangedError() {
  return new ApiError({ code: 'session_changed', message: "The request's session is closed" });
}

/**
 * Creates the HTTP client of one sign-in. Each sign-in has its own axios instance and access token,
 * so a request can never be retried with the token of a later sign-in.
 *
 * `onSessionEnd` is called with `device_moved` or `session_expired`.
 */
export function createSessionClient({ clientOptions, accessToken, getRefreshToken, onSessionEnd }) {
  const httpClient = createHttpClient(clientOptions);
  const refreshClient = createHttpClient(clientOptions);
  const abortController = new AbortController();
  const { signal } = abortController;
  let currentToken = accessToken;
  let activeRefresh = null;

  async function sendUnlessClosed(client, config) {
    try {
      return await client.request({ ...config, signal });
    } catch (error) {
      throw signal.aborted ? createSessionChangedError() : error;
    }
  }

  async function readRefreshToken() {
    const refreshToken = await getRefreshToken().catch(error => {
      throw new ApiError({ code: 'storage_failed', message: error.message });
    });
    if (signal.aborted) throw createSessionChangedError();
    if (refreshToken) return refreshToken;
    throw new ApiError({
      code: 'invalid_refresh_token',
      message: 'No refresh token is stored',
      status: UNAUTHORIZED_STATUS,
    });
  }

  async function requestAccessToken() {
    try {
      const data = { refreshToken: await readRefreshToken() };
      const config = { method: 'post', url: '/auth/refresh', data };
      currentToken = (await sendUnlessClosed(refreshClient, config)).accessToken;
      return currentToken;
    } catch (error) {
      if (error.status === UNAUTHORIZED_STATUS) await onSessionEnd('session_expired');
      throw error;
    }
  }

  /** Resolves to a new access token. Concurrent callers share one request. */
  function refreshAccessToken() {
    activeRefresh ??= requestAccessToken().finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  async function addAccessToken(config) {
    const sentToken = currentToken ?? (await refreshAccessToken());
    config.headers.set('Authorization', `Bearer ${sentToken}`);
    return { ...config, sentToken };
  }

  async function retryAfterRefresh(error) {
    if (error.code === 'device_moved') await onSessionEnd('device_moved');
    if (error.code !== 'invalid_access_token' || error.requestConfig.isRetry) throw error;
    // The token differs if another request's refresh has finished since this one was sent.
    if (error.requestConfig.sentToken === currentToken) await refreshAccessToken();
    return httpClient.request({ ...error.requestConfig, isRetry: true });
  }

  httpClient.interceptors.request.use(addAccessToken);
  httpClient.interceptors.response.use(undefined, retryAfterRefresh);

  return {
    sendRequest: config => sendUnlessClosed(httpClient, config),
    getAccessToken: () => currentToken,
    refreshAccessToken,
    abortRequests: () => abortController.abort(),
  };
}
