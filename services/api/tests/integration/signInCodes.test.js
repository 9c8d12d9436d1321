import { jest } from '@jest/globals';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';
import {
  createPhoneNumber,
  requestSignInCode,
  signInParticipant,
} from '../support/participants.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
const phoneE164 = '+4915123456789';

function postCodeRequest(fields) {
  return api.http.post('/auth/code').send({ phoneE164, countryCode: 'DE', ...fields });
}

function failNextSms() {
  jest.spyOn(api.smsGateway, 'sendSms').mockRejectedValueOnce(new Error('Kannel is down'));
}

test('sends a six-digit code to the normalized number', async () => {
  await postCodeRequest({ phoneE164: '+٩٧٢ ٥٠ ١٢٣ ٤٥٦٧', countryCode: 'IL' }).expect(204);

  expect(api.smsGateway.messages).toEqual([
    { to: '+972501234567', text: expect.stringMatching(/\b\d{6}\b/) },
  ]);
});

test('writes the SMS in the requested language', async () => {
  await postCodeRequest({ language: 'ar' });

  expect(api.smsGateway.messages[0].text).toMatch(/\p{Script=Arabic}/u);
});

test('stores neither the code nor the number in clear text', async () => {
  const code = await requestSignInCode(api, { phoneE164 });

  const storedValues = Object.values(await api.db('signInCodes').first());

  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(phoneE164);
});

test.each([
  ['an invalid number', { phoneE164: '+491' }, 400, 'invalid_phone_number'],
  ['a closed countryCode', { countryCode: 'FR' }, 403, 'country_not_recruiting'],
  [
    'a number of a closed country',
    { phoneE164: '+14165550123', countryCode: 'US' },
    403,
    'country_not_recruiting',
  ],
])('sends no code for %s', async (description, fields, status, code) => {
  const result = await postCodeRequest(fields);

  expect(result).toMatchObject({ status, body: { code } });
  expect(api.smsGateway.messages).toEqual([]);
});

test('returns 429 with the remaining seconds for a second request within 30 s', async () => {
  await postCodeRequest();
  api.clock.advanceBy(20 * MS_PER_SECOND);

  const result = await postCodeRequest();

  expect(result).toMatchObject({
    status: 429,
    body: { code: 'too_many_requests' },
    headers: { 'retry-after': '10' },
  });
});

test('sends a code after the server clock was set back', async () => {
  await postCodeRequest();
  api.clock.advanceBy(-MS_PER_HOUR);

  const result = await postCodeRequest();

  expect(result.status).toBe(204);
});

test('sends one SMS for concurrent requests', async () => {
  await Promise.all([postCodeRequest(), postCodeRequest(), postCodeRequest()]);

  expect(api.smsGateway.messages).toHaveLength(1);
});

test('returns 429 for the eleventh code in a day', async () => {
  for (let codeCount = 0; codeCount < 10; codeCount += 1) {
    await postCodeRequest().expect(204);
    api.clock.advanceBy(MS_PER_MINUTE);
  }

  const result = await postCodeRequest();

  expect(result.status).toBe(429);
});

test('sends codes to 300 numbers from one IP address', async () => {
  for (let numberCount = 0; numberCount < 300; numberCount += 1) {
    await postCodeRequest({ phoneE164: createPhoneNumber() });
  }

  expect(api.smsGateway.messages).toHaveLength(300);
});

test('returns 502 when the gateway fails', async () => {
  failNextSms();

  const result = await postCodeRequest();

  expect(result).toMatchObject({ status: 502, body: { code: 'sms_gateway_failed' } });
});

test('allows an immediate retry after a gateway failure', async () => {
  failNextSms();
  await postCodeRequest();

  const result = await postCodeRequest();

  expect(result.status).toBe(204);
});

describe('after the country is closed', () => {
  const unknownPhoneE164 = '+4915199999999';

  beforeEach(async () => {
    await signInParticipant(api, { phoneE164, deviceId: 'device' });
    await api.db('recruitingCountries').update({ open: false });
    api.clock.advanceBy(MS_PER_MINUTE);
    api.smsGateway.messages.splice(0);
  });

  test('returns 403 for an enrolled number without isReturning', async () => {
    const result = await postCodeRequest();

    expect(result.status).toBe(403);
  });

  test('signs in an enrolled number with isReturning', async () => {
    const code = await requestSignInCode(api, { phoneE164, isReturning: true });

    const result = await api.http
      .post('/auth/verify')
      .send({ phoneE164, code, deviceId: 'device' });

    expect(result.status).toBe(200);
  });

  test('returns 204 without an SMS for an unknown number with isReturning', async () => {
    await postCodeRequest({ phoneE164: unknownPhoneE164, isReturning: true }).expect(204);

    expect(api.smsGateway.messages).toEqual([]);
  });

  test('returns 204 without an SMS for a repeated request with isReturning', async () => {
    await postCodeRequest({ isReturning: true });

    await postCodeRequest({ isReturning: true }).expect(204);

    expect(api.smsGateway.messages).toHaveLength(1);
  });

  test('returns 204 with isReturning when the gateway fails', async () => {
    failNextSms();

    const result = await postCodeRequest({ isReturning: true });

    expect(result.status).toBe(204);
  });

  test.each([phoneE164, unknownPhoneE164])('reports the same expiry for %s', async number => {
    await postCodeRequest({ phoneE164: number, isReturning: true });
    api.clock.advanceBy(10 * MS_PER_MINUTE);

    const result = await api.http
      .post('/auth/verify')
      .send({ phoneE164: number, code: '000000', deviceId: 'device' });

    expect(result.status).toBe(410);
  });
});
