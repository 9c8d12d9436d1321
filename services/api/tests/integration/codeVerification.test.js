import { MS_PER_MINUTE } from '@nosenote/domain';
import { hashSignInCode } from '../../src/services/signInCodes.js';
import { requestSignInCode } from '../support/participants.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
const phoneE164 = '+4915123456789';
let code;

beforeEach(async () => {
  code = await requestSignInCode(api, { phoneE164, language: 'ar' });
});

function postVerification(fields) {
  return api.http.post('/auth/verify').send({ phoneE164, code, deviceId: 'device', ...fields });
}

function postWrongCodes(attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => postVerification({ code: wrongCode }))
  );
}

test('enrols a new number', async () => {
  const result = await postVerification();

  expect(result.body.participant).toMatchObject({
    phoneE164,
    countryCode: 'DE',
    language: 'ar',
    status: 'onboarding',
  });
});

test('accepts the code 012345 in Arabic-Indic digits', async () => {
  const codeHash = hashSignInCode(api.config, { phoneE164, code: '012345' });
  await api.db('signInCodes').update({ codeHash });

  const result = await postVerification({ code: '٠١٢ ٣٤٥' });

  expect(result.status).toBe(200);
});

test('returns 400 for a wrong code', async () => {
  const [result] = await postWrongCodes(1);

  expect(result).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
});

test('returns 400 for a consumed code', async () => {
  await postVerification();

  const result = await postVerification();

  expect(result).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
});

test('returns 410 after 10 minutes', async () => {
  api.clock.advanceBy(10 * MS_PER_MINUTE);

  const result = await postVerification();

  expect(result).toMatchObject({ status: 410, body: { code: 'code_expired' } });
});

test.each([
  [200, 4],
  [429, 5],
])(
  'returns %i for the right code after %i wrong attempts',
  async (expectedStatus, attemptCount) => {
    await postWrongCodes(attemptCount);

    const result = await postVerification();

    expect(result.status).toBe(expectedStatus);
  }
);

test('checks only 5 of 20 concurrent wrong attempts', async () => {
  const results = await postWrongCodes(20);

  expect(results.filter(result => result.status === 400)).toHaveLength(5);
});

test('returns 403 when the country closed after the code was sent', async () => {
  await api.db('recruitingCountries').update({ open: false });

  const result = await postVerification();

  expect(result).toMatchObject({ status: 403, body: { code: 'country_not_recruiting' } });
});

test('returns 403 for a number that was erased', async () => {
  await postVerification();
  await api.db('participants').update({ phoneE164: null });
  api.clock.advanceBy(MS_PER_MINUTE);

  const result = await postVerification({ code: await requestSignInCode(api, { phoneE164 }) });

  expect(result).toMatchObject({ status: 403, body: { code: 'already_participated' } });
});
