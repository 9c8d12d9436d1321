import { jest } from '@jest/globals';
import { API_VERSION_HEADER } from '@nosenote/domain';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();

test.each(['get', 'head'])('returns 204 for %s /health', async method => {
  const result = await api.http[method]('/health');

  expect(result.status).toBe(204);
});

test('returns 503 when no database connection can be acquired', async () => {
  jest.spyOn(api.db.client, 'acquireConnection').mockRejectedValue(new Error('ECONNREFUSED'));

  const result = await api.http.get('/health');

  expect(result.status).toBe(503);
});

test.each(['/health', '/participant', '/unknown'])(
  'marks the reply to %s as the API’s',
  async url => {
    const result = await api.http.get(url);

    expect(result.headers[API_VERSION_HEADER]).toBe('1');
  }
);
