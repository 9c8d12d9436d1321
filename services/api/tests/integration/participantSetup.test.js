import { MS_PER_HOUR } from '@nosenote/domain';
import {
  createActiveParticipant,
  createConsentedParticipant,
  signInParticipant,
} from '../support/participants.js';
import { setUpTestApi, START_TIME } from '../support/testApi.js';

const api = setUpTestApi();
const schedule = { wakeStart: '08:00', wakeEnd: '22:00', timeZone: 'Europe/Berlin' };

test.each([
  ['eligibility_required', { consentVersion: '1' }],
  ['eligibility_required', schedule],
  ['consent_required', { eligibilityConfirmed: true, ...schedule }],
])('returns 403 %s for %j directly after sign-up', async (code, fields) => {
  const participant = await signInParticipant(api);

  const result = await participant.put('/participant', fields);

  expect(result).toMatchObject({ status: 403, body: { code } });
});

test('records the details of consent', async () => {
  const participant = await signInParticipant(api);

  const result = await participant.put('/participant', {
    eligibilityConfirmed: true,
    consentVersion: '1',
    language: 'ar',
  });

  expect(result.body).toMatchObject({
    consentVersion: '1',
    consentLanguage: 'ar',
    consentedAt: START_TIME,
  });
});

test('keeps the first consent time when acceptance is repeated', async () => {
  const participant = await createConsentedParticipant(api);
  api.clock.advanceBy(MS_PER_HOUR);

  const result = await participant.put('/participant', { consentVersion: '1' });

  expect(result.body.consentedAt).toBe(START_TIME);
});

test('returns 409 for a consent version that is not current', async () => {
  const participant = await signInParticipant(api);

  const result = await participant.put('/participant', {
    eligibilityConfirmed: true,
    consentVersion: '0',
  });

  expect(result).toMatchObject({ status: 409, body: { code: 'consent_outdated' } });
});

test.each(['The Nosenote study team', 'team@nosenote.example', '€20', '€10'])(
  'fills %s into the consent statement',
  async expected => {
    const participant = await signInParticipant(api);

    const result = await participant.get('/consent?language=en');

    expect(result.text).toContain(expected);
  }
);

test('keeps the accepted amounts when the country’s amounts change', async () => {
  const participant = await createConsentedParticipant(api);
  await api.db('recruitingCountries').update({ baseAmount: 1, bonusAmount: 1 });

  const result = await participant.get('/participant');

  expect(result.body.payout).toMatchObject({ currency: 'EUR', baseAmount: 20, bonusAmount: 10 });
});

test('starts the study with the first waking hours', async () => {
  const participant = await createConsentedParticipant(api);

  const result = await participant.put('/participant', schedule);

  expect(result.body).toMatchObject({ status: 'active', ...schedule });
});

test.each([
  ['invalid_waking_window', { wakeEnd: '15:59' }],
  ['invalid_waking_window', { wakeEnd: '02:01' }],
  ['invalid_waking_window', { wakeEnd: undefined }],
  ['invalid_waking_window', { wakeEnd: '15:59', timeZone: undefined }],
  ['invalid_time_zone', { timeZone: 'Mars/Olympus' }],
  ['invalid_time_zone', { timeZone: undefined }],
  ['validation_failed', { wakeEnd: '24:00' }],
  ['validation_failed', { payoutEmail: 'name@example' }],
])('returns 400 %s for %o', async (code, fields) => {
  const participant = await createConsentedParticipant(api);

  const result = await participant.put('/participant', { ...schedule, ...fields });

  expect(result).toMatchObject({ status: 400, body: { code } });
});

test.each([
  [' Full Name <Name@Example.org> ', 'name@example.org'],
  ['', null],
  [null, null],
])('stores payoutEmail %j as %j', async (payoutEmail, expected) => {
  const participant = await createActiveParticipant(api, { payoutEmail: 'old@example.org' });

  const result = await participant.put('/participant', { payoutEmail });

  expect(result.body.payoutEmail).toBe(expected);
});

test('deletes an account during setup', async () => {
  const participant = await signInParticipant(api);

  await participant.delete('/participant');

  expect(await api.db('participants')).toEqual([]);
});

test('returns 409 for deleting an account after the study started', async () => {
  const participant = await createActiveParticipant(api);

  const result = await participant.delete('/participant');

  expect(result).toMatchObject({ status: 409, body: { code: 'study_started' } });
});
