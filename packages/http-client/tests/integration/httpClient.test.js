import { inspect } from 'node:util';
import { jest } from '@jest/globals';
import { API_VERSION_HEADER } from '@nosenote/domain';
import { createHttpClient } from '../../src/httpClient.js';
import { replyAsApi, replyAsProxy, startTestServer, withholdReply } from '../support/testServer.js';

async function requestPlan(handler, clientOptions) {
  const { baseUrl } = await startTestServer({ 'GET /plan': handler });
  return createHttpClient({ baseUrl, ...clientOptions }).get('/plan');
}

afterEach(() => jest.restoreAllMocks());

test("resolves to the reply's body", async () => {
  await expect(requestPlan(replyAsApi(200, { prompts: [] }))).resolves.toEqual({ prompts: [] });
});

test("rejects with the fields of the API's error", async () => {
  const handler = replyAsApi(429, { code: 'too_many_requests' }, { 'retry-after': '30' });

  await expect(requestPlan(handler)).rejects.toMatchObject({
    name: 'ApiError',
    code: 'too_many_requests',
    status: 429,
    retryAfterSeconds: 30,
  });
});

test.each([
  [200, 'unexpected_reply'],
  [401, 'unexpected_reply'],
  [413, 'unexpected_reply'],
  [503, 'server_error'],
])('reports a %i that is not from the API as %s, without a status', async (status, code) => {
  await expect(requestPlan(replyAsProxy(status))).rejects.toMatchObject({ code, status: null });
});

test('reports a closed connection as network_unavailable', async () => {
  const request = requestPlan(response => response.destroy());

  await expect(request).rejects.toMatchObject({ code: 'network_unavailable', status: null });
});

test('reports a truncated reply as network_unavailable', async () => {
  const request = requestPlan(response => {
    response.writeHead(200, { [API_VERSION_HEADER]: '1', 'content-length': 100 });
    response.write('{"prompts":', () => response.destroy());
  });

  await expect(request).rejects.toMatchObject({ code: 'network_unavailable' });
});

test('reports a missing reply as timeout', async () => {
  const request = requestPlan(withholdReply, { timeoutMs: 200 });

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test("reports Android's network error at the end of the timeout as timeout", async () => {
  const request = requestPlan(response => {
    const timeoutAtMs = Date.now() + 15_000;
    jest.spyOn(Date, 'now').mockReturnValue(timeoutAtMs);
    response.destroy();
  });

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test("keeps the request's token out of a logged error", async () => {
  const headers = { Authorization: 'Bearer private-token' };

  const [{ reason }] = await Promise.allSettled([
    requestPlan(replyAsApi(404, { code: 'not_found' }), { headers }),
  ]);

  expect(reason.code).toBe('not_found');
  expect(inspect(reason, { depth: null })).not.toContain('private-token');
});
