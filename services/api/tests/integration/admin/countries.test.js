import { createActiveParticipant, createPhoneNumber } from '../../support/participants.js';
import { signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi } from '../../support/testApi.js';

const SETTINGS = { open: true, currency: 'EUR', baseAmount: 19.99, bonusAmount: 5 };

const api = setUpTestApi();
let admin;

beforeEach(async () => {
  admin = await signInTeamMember(api);
});

test('adds a country', async () => {
  await admin.put('/admin/countries/FR', SETTINGS);

  const result = await admin.get('/admin/countries');

  expect(result.body.countries).toContainEqual({ code: 'FR', ...SETTINGS });
});

test('stops sign-up in a closed country', async () => {
  await admin.put('/admin/countries/DE', { ...SETTINGS, open: false });

  const body = { phoneE164: createPhoneNumber(), countryCode: 'DE' };
  const result = await api.http.post('/auth/code').send(body);

  expect(result.body.code).toBe('country_not_recruiting');
});

test('keeps the amounts of an enrolled participant', async () => {
  const participant = await createActiveParticipant(api);

  await admin.put('/admin/countries/DE', { ...SETTINGS, currency: 'CHF' });

  const { payout } = (await participant.get('/participant')).body;
  expect(payout).toMatchObject({ currency: 'EUR', baseAmount: 20, bonusAmount: 10 });
});

test.each([{ open: false }, { baseAmount: 25 }])(
  'keeps the settings that %j omits',
  async changes => {
    await admin.put('/admin/countries/FR', SETTINGS);

    const result = await admin.put('/admin/countries/FR', changes);

    expect(result.body).toEqual({ code: 'FR', ...SETTINGS, ...changes });
  }
);

test('applies both of two concurrent changes', async () => {
  await Promise.all([
    admin.put('/admin/countries/DE', { open: false }),
    admin.put('/admin/countries/DE', { baseAmount: 25 }),
  ]);

  const result = await admin.get('/admin/countries?countryCode=DE');
  expect(result.body.countries).toMatchObject([{ open: false, baseAmount: 25 }]);
});

test('refuses to open a country whose stored amount is 0', async () => {
  await admin.put('/admin/countries/FR', { ...SETTINGS, open: false, bonusAmount: 0 });

  const result = await admin.put('/admin/countries/FR', { open: true });

  expect(result.body.code).toBe('invalid_amount');
});

test('names the missing setting of a new country', async () => {
  const result = await admin.put('/admin/countries/FR', { open: true });

  expect(result.body).toEqual({
    code: 'validation_failed',
    message: 'body/currency is required for a new country',
  });
});

test.each([
  ['invalid_country', 'UK', {}],
  ['invalid_currency', 'FR', { currency: 'EUO' }],
  ['invalid_amount', 'JP', { currency: 'JPY', baseAmount: 3.5 }],
  ['invalid_amount', 'FR', { baseAmount: 0 }],
  ['invalid_amount', 'FR', { bonusAmount: 0 }],
  ['validation_failed', 'FR', { bonusAmount: -1 }],
  ['validation_failed', 'FR', { bonusAmount: 1e20 }],
])('returns %s for %s with %j', async (expectedCode, code, fields) => {
  const result = await admin.put(`/admin/countries/${code}`, { ...SETTINGS, ...fields });

  expect(result.body.code).toBe(expectedCode);
});
