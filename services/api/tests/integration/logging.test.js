import { requestSignInCode } from '../support/participants.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
const phoneE164 = '+4915123456789';

test('logs no credential of a sign-in', async () => {
  const code = await requestSignInCode(api, { phoneE164 });
  const { body } = await api.http
    .post('/auth/verify')
    .send({ phoneE164, code, deviceId: 'device' });
  await api.http.get('/participant').auth(body.accessToken, { type: 'bearer' });

  const log = api.logLines.join('');

  expect(log).toContain('/auth/verify');
  for (const secret of [phoneE164, `"${code}"`, body.accessToken, body.refreshToken]) {
    expect(log).not.toContain(secret);
  }
});

test.each(['/health', '/unknown'])('logs no query string of %s', async url => {
  await api.http.get(`${url}?search=name@example.org`);

  expect(api.logLines.join('')).not.toContain('example.org');
});

test('logs a database error without the values of its row', async () => {
  await api.db.raw(
    "ALTER TABLE participants ADD CONSTRAINT test_fault CHECK (device_id <> 'fault')"
  );
  const code = await requestSignInCode(api, { phoneE164 });

  await api.http.post('/auth/verify').send({ phoneE164, code, deviceId: 'fault' }).expect(500);

  expect(api.logLines.join('')).toContain('test_fault');
  expect(api.logLines.join('')).not.toContain(phoneE164);
});
