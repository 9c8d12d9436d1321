import supertest from 'supertest';

export const DEVICE_ID = 'first-device';
const DEFAULT_SCHEDULE = { wakeStart: '08:00', wakeEnd: '22:00', timeZone: 'Europe/Berlin' };

let phoneNumberCount = 0;

export function createPhoneNumber() {
  phoneNumberCount += 1;
  return `+4915123${String(phoneNumberCount).padStart(6, '0')}`;
}

/** Returns a supertest agent that sends `accessToken` with each request. */
export function createAuthorizedClient(api, accessToken) {
  return supertest.agent(api.url).auth(accessToken, { type: 'bearer' });
}

/** Requests a sign-in code and returns it, as read from the SMS. */
export async function requestSignInCode(api, { phoneE164, countryCode = 'DE', ...fields }) {
  await api.http
    .post('/auth/code')
    .send({ phoneE164, countryCode, ...fields })
    .expect(204);
  return api.smsGateway.messages.find(sms => sms.to === phoneE164).text.match(/\d{6}/)[0];
}

/**
 * Signs in and returns the participant with its tokens and `get`, `post`, `put` and `delete`.
 * These refresh the access token after the clock has moved, so they work at any later time.
 */
export async function signInParticipant(api, options = {}) {
  const {
    phoneE164 = createPhoneNumber(),
    countryCode,
    deviceId = DEVICE_ID,
    confirmMove,
  } = options;
  const code = await requestSignInCode(api, { phoneE164, countryCode });
  const { body } = await api.http
    .post('/auth/verify')
    .send({ phoneE164, code, deviceId, confirmMove })
    .expect(200);
  const { participant, accessToken, refreshToken } = body;
  let latestToken = { accessToken, issuedAtMs: api.clock.getNow().getTime() };

  async function getAccessToken() {
    const nowMs = api.clock.getNow().getTime();
    if (latestToken.issuedAtMs !== nowMs) {
      const result = await api.http.post('/auth/refresh').send({ refreshToken }).expect(200);
      latestToken = { accessToken: result.body.accessToken, issuedAtMs: nowMs };
    }
    return latestToken.accessToken;
  }

  async function sendRequest(method, url, requestBody) {
    const client = createAuthorizedClient(api, await getAccessToken());
    return client[method](url).send(requestBody);
  }

  return {
    ...participant,
    accessToken,
    refreshToken,
    getAccessToken,
    get: url => sendRequest('get', url),
    post: (url, requestBody) => sendRequest('post', url, requestBody),
    put: (url, requestBody) => sendRequest('put', url, requestBody),
    delete: url => sendRequest('delete', url),
  };
}

async function updateParticipant(participant, fields) {
  const result = await participant.put('/participant', fields);
  expect(result.status).toBe(200);
  return { ...participant, ...result.body };
}

export async function createConsentedParticipant(api, options) {
  const participant = await signInParticipant(api, options);
  return updateParticipant(participant, {
    eligibilityConfirmed: true,
    consentVersion: api.config.consentVersion,
  });
}

/** `fields` are those of PUT /participant. The default is 08:00–22:00 in Europe/Berlin. */
export async function createActiveParticipant(api, { phoneE164, countryCode, ...fields } = {}) {
  const participant = await createConsentedParticipant(api, { phoneE164, countryCode });
  return updateParticipant(participant, { ...DEFAULT_SCHEDULE, ...fields });
}
