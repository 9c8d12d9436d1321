import { answerWithPhoto } from '../../support/consoleData.js';
import { createPayee, failNextMail, postGiftCard } from '../../support/payouts.js';
import { createTeamMember, PASSWORD, signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi, START_TIME } from '../../support/testApi.js';

const COUNTRY_SETTINGS = { open: false, currency: 'EUR', baseAmount: 25, bonusAmount: 5 };
const RESEARCHER = { email: 'noor@lab.example', role: 'researcher', countryCodes: ['EG'] };

const api = setUpTestApi();
let admin;

beforeEach(async () => {
  admin = await signInTeamMember(api);
});

async function getLatestEvent() {
  return (await admin.get('/admin/audit-events')).body.auditEvents[0];
}

test('records a sign-in', async () => {
  expect(await getLatestEvent()).toMatchObject({
    action: 'signed_in',
    teamMemberEmail: admin.email,
    createdAt: START_TIME,
  });
});

test('records a sent gift card without its code', async () => {
  const participant = await createPayee(api);

  await postGiftCard(admin, participant);

  const { action, details } = await getLatestEvent();
  expect({ action, details }).toEqual({
    action: 'gift_card_sent',
    details: { participantId: participant.id, awards: ['base'], amount: 20, currency: 'EUR' },
  });
});

test('records no sending when the mail fails', async () => {
  failNextMail(api);

  await postGiftCard(admin, await createPayee(api));

  expect(await getLatestEvent()).toMatchObject({ action: 'signed_in' });
});

test('records a resent gift card', async () => {
  const giftCard = (await postGiftCard(admin, await createPayee(api))).body;

  await admin.post(`/admin/gift-cards/${giftCard.id}/send`);

  expect(await getLatestEvent()).toMatchObject({ action: 'gift_card_resent' });
});

test('records a removed photo', async () => {
  const photoKey = await answerWithPhoto(api, await createPayee(api));

  await admin.delete(`/admin/photos/${photoKey}`);

  expect(await getLatestEvent()).toMatchObject({ action: 'photo_removed', details: { photoKey } });
});

test('records a changed country', async () => {
  await admin.put('/admin/countries/DE', COUNTRY_SETTINGS);

  expect(await getLatestEvent()).toMatchObject({
    action: 'country_changed',
    countryCode: 'DE',
    details: COUNTRY_SETTINGS,
  });
});

test('records an added member without the password', async () => {
  await admin.post('/admin/team-members', { ...RESEARCHER, password: PASSWORD });

  const { action, details } = await getLatestEvent();
  expect({ action, details }).toEqual({
    action: 'member_added',
    details: { ...RESEARCHER, isActive: true },
  });
});

test.each([
  ['member_changed', '', { isActive: false }],
  ['password_reset', '/password', { password: PASSWORD }],
])('records %s', async (action, pathSuffix, body) => {
  const { id, email } = await createTeamMember(api, RESEARCHER);

  await admin.put(`/admin/team-members/${id}${pathSuffix}`, body);

  expect(await getLatestEvent()).toMatchObject({ action, details: { email } });
});

test('filters by country', async () => {
  await admin.put('/admin/countries/DE', COUNTRY_SETTINGS);
  await admin.put('/admin/countries/FR', COUNTRY_SETTINGS);

  const result = await admin.get('/admin/audit-events?countryCode=DE');

  expect(result.body.auditEvents).toMatchObject([{ countryCode: 'DE' }]);
});
