import axios from 'axios';
import { createReplyError, createTransportError, isApiReply } from './apiError.js';

const REQUEST_TIMEOUT_MS = 15_000;
const FIRST_ERROR_STATUS = 300;

/** Creates an axios instance whose calls resolve to the reply's body or reject with an ApiError. */
export function createHttpClient({ baseUrl, adapter, headers, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const httpClient = axios.create({
    baseURL: baseUrl,
    adapter,
    headers,
    timeout: timeoutMs,
    validateStatus: null,
  });
  httpClient.interceptors.request.use(config => ({ ...config, sentAtMs: Date.now() }));
  httpClient.interceptors.response.use(
    response => {
      if (!isApiReply(response) || response.status >= FIRST_ERROR_STATUS) {
        throw createReplyError(response);
      }
      return response.data;
    },
    error => {
      const isTransportError = axios.isAxiosError(error) && !axios.isCancel(error);
      throw isTransportError ? createTransportError(error) : error;
    }
  );
  return httpClient;
}
