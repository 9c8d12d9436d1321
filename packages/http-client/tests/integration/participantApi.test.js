import { EventEmitter, once } from 'node:events';
import { jest } from '@jest/globals';
import axios from 'axios';
import { createParticipantApi } from '../../src/index.js';
import { replyAsApi, replyAsProxy, startTestServer, withholdReply } from '../support/testServer.js';

const PLAN = { prompts: [] };
const rejectAccessToken = replyAsApi(401, { code: 'invalid_access_token' });

function requireFreshToken(body) {
  return (response, { token }) =>
    token === 'fresh' ? replyAsApi(200, body)(response) : rejectAccessToken(response);
}

/** Opens a session whose access token has expired, on a server that can refresh it. */
async function openExpiredSession({ handlers, session, clientOptions } = {}) {
  const server = await startTestServer({
    'POST /auth/refresh': replyAsApi(200, { accessToken: 'fresh' }),
    'GET /plan': requireFreshToken(PLAN),
    'POST /photos': requireFreshToken({ photoKey: 'key' }),
    ...handlers,
  });
  const api = createParticipantApi({ baseUrl: server.baseUrl, ...clientOptions });
  const onSessionEnd = jest.fn();
  const getRefreshToken = async () => 'refresh-token';
  api.openSession({ accessToken: 'expired', getRefreshToken, onSessionEnd, ...session });
  const listSentTokens = route => server.listRequests(route).map(({ token }) => token);
  return { api, server, onSessionEnd, listSentTokens };
}

describe('token refresh', () => {
  test('repeats a request that got a 401 with a refreshed token', async () => {
    const { api, listSentTokens } = await openExpiredSession();

    await expect(api.getPlan()).resolves.toEqual(PLAN);

    expect(listSentTokens('GET /plan')).toEqual(['expired', 'fresh']);
  });

  test('precedes the first request of a restored session', async () => {
    const { api, listSentTokens } = await openExpiredSession({ session: { accessToken: null } });

    await api.getPlan();

    expect(listSentTokens('GET /plan')).toEqual(['fresh']);
  });

  test('is shared by concurrent requests', async () => {
    const { api, server } = await openExpiredSession();

    await Promise.all([api.getPlan(), api.getPlan(), api.getPlan()]);

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('repeats a request only once', async () => {
    const handlers = { 'GET /plan': rejectAccessToken };
    const { api, server } = await openExpiredSession({ handlers });

    await expect(api.getPlan()).rejects.toMatchObject({ code: 'invalid_access_token' });

    expect(server.listRequests('GET /plan')).toHaveLength(2);
  });

  test('is attempted again after a failure', async () => {
    const handleRefresh = jest
      .fn(replyAsApi(200, { accessToken: 'fresh' }))
      .mockImplementationOnce(replyAsProxy(503));
    const { api } = await openExpiredSession({ handlers: { 'POST /auth/refresh': handleRefresh } });
    await expect(api.getPlan()).rejects.toMatchObject({ code: 'server_error' });

    await expect(api.getPlan()).resolves.toEqual(PLAN);
  });
});

describe('the end of a session', () => {
  test.each([
    ['session_expired', 'POST /auth/refresh', 'invalid_refresh_token'],
    ['device_moved', 'GET /plan', 'device_moved'],
  ])('is reported as %s when %s returns 401 %s', async (reason, route, code) => {
    const handlers = { [route]: replyAsApi(401, { code }) };
    const { api, onSessionEnd } = await openExpiredSession({ handlers });

    await expect(api.getPlan()).rejects.toMatchObject({ code });

    expect(onSessionEnd).toHaveBeenCalledWith(reason);
  });

  test.each([
    ['timeout', withholdReply, 200],
    ['server_error', replyAsApi(500, { code: 'server_error' }), undefined],
    ['unexpected_reply', replyAsProxy(401), undefined],
  ])('is not reported when the refresh fails with %s', async (code, handleRefresh, timeoutMs) => {
    const handlers = { 'POST /auth/refresh': handleRefresh };
    const { api, onSessionEnd } = await openExpiredSession({
      handlers,
      clientOptions: { timeoutMs },
    });

    await expect(api.getPlan()).rejects.toMatchObject({ code });

    expect(onSessionEnd).not.toHaveBeenCalled();
  });

  test('is not reported when the refresh token cannot be read', async () => {
    const getRefreshToken = () => Promise.reject(new Error('The keychain is locked'));
    const { api, onSessionEnd } = await openExpiredSession({ session: { getRefreshToken } });

    await expect(api.getPlan()).rejects.toMatchObject({ code: 'storage_failed' });

    expect(onSessionEnd).not.toHaveBeenCalled();
  });
});

describe('a change of session', () => {
  test("never retries the first participant's request with the second's token", async () => {
    const events = new EventEmitter();
    const handlers = { 'GET /plan': response => events.emit('request', response) };
    const { api, listSentTokens } = await openExpiredSession({ handlers });
    const request = api.getPlan();
    const [response] = await once(events, 'request');

    api.openSession({ accessToken: 'second', getRefreshToken: async () => 'second-refresh-token' });
    rejectAccessToken(response);

    await expect(request).rejects.toMatchObject({ code: 'session_changed' });
    expect(listSentTokens('GET /plan')).toEqual(['expired']);
  });

  test('does not send a refresh token that was read after the change', async () => {
    async function getRefreshToken() {
      api.openSession({ accessToken: 'second' });
      return 'second-refresh-token';
    }
    const { api, server } = await openExpiredSession({ session: { getRefreshToken } });

    await expect(api.getPlan()).rejects.toMatchObject({ code: 'session_changed' });

    expect(server.listRequests('POST /auth/refresh')).toEqual([]);
  });

  test('rejects a call after the session is closed', async () => {
    const { api } = await openExpiredSession();

    api.closeSession();

    await expect(api.getPlan()).rejects.toMatchObject({ code: 'session_changed' });
  });
});

describe('uploadPhoto', () => {
  const photo = new Blob(['jpeg-bytes'], { type: 'image/jpeg' });

  test('sends the multipart field again after a token refresh', async () => {
    const { api, server } = await openExpiredSession();

    await api.uploadPhoto(photo);

    const [, { body, headers }] = server.listRequests('POST /photos');
    const formData = await new Response(body, { headers }).formData();
    expect(await formData.get('photo').text()).toBe('jpeg-bytes');
  });

  test('has a timeout of 180 s where other calls have 15 s', async () => {
    const adapter = jest.fn(axios.getAdapter('http'));
    const session = { accessToken: 'fresh' };
    const { api } = await openExpiredSession({ session, clientOptions: { adapter } });

    await api.uploadPhoto(photo);
    await api.getPlan();

    expect(adapter.mock.calls.map(([config]) => config.timeout)).toEqual([180_000, 15_000]);
  });
});
