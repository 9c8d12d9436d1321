import { MS_PER_DAY, MS_PER_MINUTE } from '@nosenote/domain';
import {
  createActiveParticipant,
  createAuthorizedClient,
  DEVICE_ID,
  requestSignInCode,
  signInParticipant,
} from '../support/participants.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
const phoneE164 = '+4915123456789';
let participant;

beforeEach(async () => {
  participant = await createActiveParticipant(api, { phoneE164 });
});

function postRefresh() {
  return api.http.post('/auth/refresh').send({ refreshToken: participant.refreshToken });
}

test.each([
  [200, 14],
  [401, 15],
])('returns %i for an access token after %i minutes', async (expectedStatus, minutes) => {
  api.clock.advanceBy(minutes * MS_PER_MINUTE);

  const result = await createAuthorizedClient(api, participant.accessToken).get('/participant');

  expect(result.status).toBe(expectedStatus);
});

test.each([
  ['an empty', () => ''],
  ['an unsigned', ([header, payload]) => `${header}.${payload}.`],
  ['a malformed', ([header, , signature]) => `${header}.bm90IGpzb24.${signature}`],
])('returns 401 for %s access token', async (description, buildToken) => {
  const accessToken = buildToken(participant.accessToken.split('.'));

  const result = await createAuthorizedClient(api, accessToken).get('/participant');

  expect(result).toMatchObject({ status: 401, body: { code: 'invalid_access_token' } });
});

test('accepts the same refresh token again on day 59', async () => {
  await postRefresh();
  api.clock.advanceBy(59 * MS_PER_DAY);

  const result = await postRefresh();

  expect(result.status).toBe(200);
});

test('rejects the refresh token after 60 days', async () => {
  api.clock.advanceBy(60 * MS_PER_DAY);

  const result = await postRefresh();

  expect(result).toMatchObject({ status: 401, body: { code: 'invalid_refresh_token' } });
});

test('rejects the refresh token after sign-out', async () => {
  await participant.post('/auth/sign-out');

  const result = await postRefresh();

  expect(result.status).toBe(401);
});

test('rejects the access token after sign-out', async () => {
  await participant.post('/auth/sign-out');

  const result = await createAuthorizedClient(api, participant.accessToken).get('/participant');

  expect(result.status).toBe(401);
});

test('limits only the account that exceeds 600 calls a minute', async () => {
  const otherParticipant = await signInParticipant(api);
  const client = createAuthorizedClient(api, participant.accessToken);
  for (let callCount = 0; callCount < 600; callCount += 1) {
    await client.get('/consent');
  }

  const results = [await client.get('/consent'), await otherParticipant.get('/consent')];

  expect(results.map(result => result.status)).toEqual([429, 200]);
});

describe('a second sign-in', () => {
  let code;

  beforeEach(async () => {
    api.clock.advanceBy(MS_PER_MINUTE);
    code = await requestSignInCode(api, { phoneE164 });
  });

  function postVerification(fields) {
    return api.http
      .post('/auth/verify')
      .send({ phoneE164, code, deviceId: 'new-device', ...fields });
  }

  test('needs no confirmation on the same device', async () => {
    const result = await postVerification({ deviceId: DEVICE_ID });

    expect(result.body.participant.id).toBe(participant.id);
  });

  test('returns 409 on a new device', async () => {
    const result = await postVerification();

    expect(result).toMatchObject({ status: 409, body: { code: 'device_change' } });
  });

  test('accepts the same code with confirmMove after the 409', async () => {
    await postVerification();

    const result = await postVerification({ confirmMove: true });

    expect(result.body.participant).toMatchObject({ id: participant.id, deviceId: 'new-device' });
  });

  test('makes the old device get 401 device_moved', async () => {
    await postVerification({ confirmMove: true });

    const result = await participant.get('/participant');

    expect(result).toMatchObject({ status: 401, body: { code: 'device_moved' } });
  });
});
