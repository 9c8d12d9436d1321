import { createHttpClient } from './httpClient.js';
import { createSessionChangedError, createSessionClient } from './sessionClient.js';

// Android's timeout covers the whole transfer, and 400 KB takes 64 s at 50 kbit/s.
const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * Creates the phone's API client from `{ baseUrl, adapter, headers, timeoutMs }`. Every call but
 * `requestCode` and `verifyCode` belongs to the session that is open when the call is made.
 */
export function createParticipantApi(clientOptions) {
  const publicClient = createHttpClient(clientOptions);
  let sessionClient = null;

  /** Aborts the session's requests, which reject with `session_changed`. */
  function closeSession() {
    sessionClient?.abortRequests();
    sessionClient = null;
  }

  /** Without `accessToken`, the first call obtains one with the result of `getRefreshToken()`. */
  function openSession({ accessToken = null, getRefreshToken, onSessionEnd }) {
    closeSession();
    sessionClient = createSessionClient({
      clientOptions,
      accessToken,
      getRefreshToken,
      onSessionEnd,
    });
  }

  function getSessionClient() {
    if (!sessionClient) throw createSessionChangedError();
    return sessionClient;
  }

  async function sendRequest(method, url, config) {
    return getSessionClient().sendRequest({ method, url, ...config });
  }

  function uploadPhoto(uploadPart) {
    const data = new FormData();
    data.append('photo', uploadPart);
    return sendRequest('post', '/photos', { data, timeout: UPLOAD_TIMEOUT_MS });
  }

  function getPhotoSource(photoKey) {
    return {
      uri: `${clientOptions.baseUrl}/photos/${photoKey}`,
      headers: { Authorization: `Bearer ${sessionClient?.getAccessToken()}` },
    };
  }

  return {
    requestCode: data => publicClient.post('/auth/code', data),
    verifyCode: data => publicClient.post('/auth/verify', data),
    openSession,
    closeSession,
    refreshAccessToken: async () => getSessionClient().refreshAccessToken(),
    signOut: () => sendRequest('post', '/auth/sign-out'),

    getConsent: language => sendRequest('get', '/consent', { params: { language } }),
    getParticipant: () => sendRequest('get', '/participant'),
    updateParticipant: data => sendRequest('put', '/participant', { data }),
    deleteParticipant: () => sendRequest('delete', '/participant'),
    sendDeviceReport: data => sendRequest('put', '/participant/device-report', { data }),
    withdrawFromStudy: data => sendRequest('post', '/withdraw', { data }),

    getPlan: () => sendRequest('get', '/plan'),
    openPrompt: (promptId, data) => sendRequest('post', `/prompts/${promptId}/open`, { data }),
    submitResponse: data => sendRequest('post', '/responses', { data }),
    getSummary: () => sendRequest('get', '/summary'),
    uploadPhoto,
    getPhotoSource,

    getThreads: async () => (await sendRequest('get', '/threads')).threads,
    createThread: data => sendRequest('post', '/threads', { data }),
    getMessages: async threadId =>
      (await sendRequest('get', `/threads/${threadId}/messages`)).messages,
    sendMessage: (threadId, data) => sendRequest('post', `/threads/${threadId}/messages`, { data }),
    markThreadRead: threadId => sendRequest('post', `/threads/${threadId}/read`),
  };
}
