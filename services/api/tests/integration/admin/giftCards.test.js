import { MS_PER_MINUTE } from '@nosenote/domain';
import { createPayee, failNextMail, postGiftCard } from '../../support/payouts.js';
import { signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi, START_TIME } from '../../support/testApi.js';

const giftCardCode = 'ABCD-EFGH-1234';
const mailWithCode = { text: expect.stringContaining(`\n${giftCardCode}\n`) };

const api = setUpTestApi();
let admin;
let participant;

beforeEach(async () => {
  admin = await signInTeamMember(api);
  participant = await createPayee(api);
});

async function listPayouts() {
  return (await admin.get('/admin/payouts')).body.payouts;
}

function sendAgain(giftCard) {
  return admin.post(`/admin/gift-cards/${giftCard.id}/send`);
}

test('pays both awards with one card', async () => {
  const payee = await createPayee(api, { completedCount: 40 });

  const result = await postGiftCard(admin, payee, { awards: ['bonus', 'base'], giftCardCode });

  expect(result.body).toEqual({
    id: expect.any(String),
    participantId: payee.id,
    awards: ['base', 'bonus'],
    currency: 'EUR',
    amount: 30,
    codeSuffix: '1234',
    createdAt: START_TIME,
    sentAt: START_TIME,
  });
});

test('mails a pasted code without its invisible characters', async () => {
  await postGiftCard(admin, participant, { giftCardCode: '\u200E ABCD-\u200BEFGH-1234\t\r\n' });

  expect(api.mailGateway.messages).toMatchObject([mailWithCode]);
});

test.each([
  ['is not earned', { completedCount: 19 }],
  ['is donated', { paymentChoice: 'donate' }],
  ['has no email address', { payoutEmail: null }],
])('refuses an award that %s', async (description, fields) => {
  const result = await postGiftCard(admin, await createPayee(api, fields));

  expect(result.body.code).toBe('award_not_owed');
});

test('mails one card when several members pay one award concurrently', async () => {
  const members = [admin, await signInTeamMember(api), await signInTeamMember(api)];

  const results = await Promise.all(members.map(member => postGiftCard(member, participant)));

  expect(results.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(api.mailGateway.messages).toHaveLength(1);
});

describe('after a card is sent', () => {
  let giftCard;

  beforeEach(async () => {
    giftCard = (await postGiftCard(admin, participant, { giftCardCode })).body;
  });

  test('refuses the same request', async () => {
    const result = await postGiftCard(admin, participant, { giftCardCode });

    expect(result.body.code).toBe('award_not_owed');
  });

  test('refuses its code for another participant', async () => {
    const result = await postGiftCard(admin, await createPayee(api), { giftCardCode });

    expect(result.body.code).toBe('gift_card_code_used');
  });

  test('the database refuses a second card for the award', async () => {
    const { id, ...row } = await api.db('giftCards').first();

    const insertion = api.db('giftCards').insert({ ...row, code: 'X', awards: ['base', 'bonus'] });

    await expect(insertion).rejects.toThrow('gift_cards_one_per_base_award');
  });

  test('resends the same card to a corrected address', async () => {
    await participant.put('/participant', { payoutEmail: 'corrected@mail.example' });

    await sendAgain(giftCard);

    const [latestMail] = api.mailGateway.messages;
    expect(latestMail).toMatchObject({ ...mailWithCode, to: 'corrected@mail.example' });
  });

  test('keeps the first sentAt after a resend', async () => {
    api.clock.advanceBy(MS_PER_MINUTE);

    expect((await sendAgain(giftCard)).body.sentAt).toBe(START_TIME);
  });

  test('refuses a resend without an email address', async () => {
    await participant.put('/participant', { payoutEmail: null });

    expect((await sendAgain(giftCard)).body.code).toBe('payout_email_missing');
  });
});

describe('after a mail failure', () => {
  let failedResult;
  let unsentCard;

  beforeEach(async () => {
    failNextMail(api);
    failedResult = await postGiftCard(admin, participant, { giftCardCode });
    [unsentCard] = (await listPayouts())[0].unsentGiftCards;
  });

  test('reports the failure', () => {
    expect(failedResult).toMatchObject({ status: 502, body: { code: 'mail_gateway_failed' } });
  });

  test('lists the card as unsent', async () => {
    expect(await listPayouts()).toMatchObject([
      { owedAwards: [], unsentGiftCards: [{ codeSuffix: '1234', sentAt: null }] },
    ]);
  });

  test('shows the phone that the award is still owed', async () => {
    expect((await participant.get('/participant')).body.payout.state).toBe('owed');
  });

  test('refuses a different card for the award', async () => {
    const result = await postGiftCard(admin, participant, { giftCardCode: 'OTHER' });

    expect(result.body.code).toBe('award_not_owed');
  });

  test.each([
    ['a retry', () => sendAgain(unsentCard)],
    ['the same request', () => postGiftCard(admin, participant, { giftCardCode })],
  ])('mails the same card on %s', async (description, sendRequest) => {
    await sendRequest();

    expect(api.mailGateway.messages).toMatchObject([mailWithCode]);
  });

  test('lists no payout after a retry', async () => {
    await sendAgain(unsentCard);

    expect(await listPayouts()).toEqual([]);
  });

  test('refuses a retry after a donation', async () => {
    await participant.put('/participant', { paymentChoice: 'donate' });

    expect((await sendAgain(unsentCard)).body.code).toBe('award_not_owed');
  });
});
