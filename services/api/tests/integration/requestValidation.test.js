import { randomUUID } from 'node:crypto';
import { createAuthorizedClient, signInParticipant } from '../support/participants.js';
import { buildResponse, createParticipantWithOpenPrompt } from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();

const UNUSUAL_VALUES = [
  null,
  true,
  -1,
  1e308,
  [],
  [null],
  {},
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '__proto__',
  "'?; --",
  'x'.repeat(3000),
  `urn:uuid:${randomUUID()}`,
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '2016-12-31T23:59:60Z',
  '9999-12-31T23:59:59-14:00',
];

/** Returns a valid body for each call that a phone makes with one. */
function buildValidBodies({ participant, prompt }) {
  const { phoneE164, refreshToken } = participant;
  return {
    'post /auth/code': { phoneE164, countryCode: 'DE', language: 'en', isReturning: false },
    'post /auth/verify': { phoneE164, code: '000000', deviceId: 'device', confirmMove: false },
    'post /auth/refresh': { refreshToken },
    'put /participant': {
      language: 'en',
      eligibilityConfirmed: true,
      consentVersion: '1',
      wakeStart: '08:00',
      wakeEnd: '22:00',
      timeZone: 'Europe/Berlin',
      paymentChoice: 'giftcard',
      payoutEmail: 'name@example.org',
    },
    'put /participant/device-report': {
      platform: 'ios',
      osVersion: '18',
      model: 'iPhone',
      appVersion: '1.0.0',
      notificationsAllowed: true,
      exactAlarmsAllowed: null,
      clockOffsetSeconds: 0,
    },
    'post /prompts/:id/open': { openedAt: prompt.scheduledAt },
    'post /responses': buildResponse(prompt),
    'post /threads': { id: randomUUID(), subject: 'Subject', body: 'Body', photoKey: null },
    'post /withdraw': { deleteData: false, withdrawnAt: prompt.scheduledAt },
  };
}

test.each([
  'post /auth/code',
  'post /auth/verify',
  'post /auth/refresh',
  'put /participant',
  'put /participant/device-report',
  'post /prompts/:id/open',
  'post /responses',
  'post /threads',
  'post /withdraw',
])('%s returns no 500 for an unusual value in any field', async call => {
  const { participant, prompt } = await createParticipantWithOpenPrompt(api);
  const client = createAuthorizedClient(api, await participant.getAccessToken());
  const [method, url] = call.replace(':id', prompt.id).split(' ');
  const validBody = buildValidBodies({ participant, prompt })[call];
  const bodies = Object.keys(validBody).flatMap(name =>
    UNUSUAL_VALUES.map(value => ({ ...validBody, [name]: value }))
  );

  const failedBodies = [];
  for (const body of [undefined, [], ...bodies]) {
    const { status } = await client[method](url).send(body);
    if (status >= 500) failedBodies.push(body);
    // A stored row would turn each later request into a replay, which stores nothing.
    if (status === 201) await api.db.raw('DELETE FROM responses; DELETE FROM threads');
  }

  expect(failedBodies).toEqual([]);
});

test('names the field that fails its schema', async () => {
  const result = await api.http
    .post('/auth/code')
    .send({ phoneE164: '+4915123456789', countryCode: 49 });

  expect(result.body).toEqual({
    code: 'validation_failed',
    message: 'body/countryCode must be string',
  });
});

test.each([
  ['malformed JSON', 'application/json', '{"refreshToken":', 400, 'validation_failed'],
  ['JSON null', 'application/json', 'null', 400, 'validation_failed'],
  [
    'over 64 KB',
    'application/json',
    JSON.stringify({ refreshToken: 'x'.repeat(65_536) }),
    413,
    'body_too_large',
  ],
  ['XML', 'application/xml', '<token/>', 415, 'unsupported_media_type'],
])('rejects a body that is %s', async (description, contentType, body, status, code) => {
  const result = await api.http.post('/auth/refresh').type(contentType).send(body);

  expect(result).toMatchObject({ status, body: { code } });
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'accepts a call without a body that has the content type %s',
  async contentType => {
    const { accessToken } = await signInParticipant(api);

    const result = await createAuthorizedClient(api, accessToken)
      .post('/auth/sign-out')
      .type(contentType);

    expect(result.status).toBe(204);
  }
);

test('documents the body of POST /responses on the OpenAPI page', async () => {
  const result = await api.http.get('/docs/json');

  const { schema } = result.body.paths['/responses'].post.requestBody.content['application/json'];
  expect(schema.required).toContain('promptId');
});
