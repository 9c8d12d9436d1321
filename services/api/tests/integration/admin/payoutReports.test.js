import { parse } from 'csv-parse/sync';
import { US_PARTICIPANT } from '../../support/consoleData.js';
import { createPayee, failNextMail, postGiftCard } from '../../support/payouts.js';
import { signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi, START_TIME } from '../../support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
  admin = await signInTeamMember(api);
});

async function readCsvRows() {
  const result = await admin.get('/admin/gift-cards.csv');
  return parse(result.text, { bom: true, columns: true });
}

test('sums the unsent awards by country and currency', async () => {
  await createPayee(api, { completedCount: 40 });
  await postGiftCard(admin, await createPayee(api, { completedCount: 40 }), { awards: ['base'] });
  await createPayee(api, { paymentChoice: 'donate' });
  await createPayee(api, US_PARTICIPANT);
  await api.db('recruitingCountries').where({ code: 'DE' }).update({ currency: 'CHF' });
  await createPayee(api);

  const result = await admin.get('/admin/payouts/totals');

  expect(result.body.totals).toEqual([
    { countryCode: 'DE', currency: 'CHF', participantCount: 1, amount: 20 },
    { countryCode: 'DE', currency: 'EUR', participantCount: 2, amount: 40 },
    { countryCode: 'US', currency: 'USD', participantCount: 1, amount: 20 },
  ]);
});

test('lists a sent card without its code', async () => {
  await postGiftCard(admin, await createPayee(api), { giftCardCode: 'SECRET-1234' });

  const result = await admin.get('/admin/gift-cards');

  expect(result.body.giftCards).toMatchObject([{ codeSuffix: '1234' }]);
  expect(result.text).not.toContain('SECRET');
});

describe('CSV', () => {
  test('has a row without the code for a sent card', async () => {
    const giftCard = (await postGiftCard(admin, await createPayee(api))).body;

    expect(await readCsvRows()).toEqual([
      {
        sent_at: START_TIME,
        gift_card_id: giftCard.id,
        participant_id: giftCard.participantId,
        country_code: 'DE',
        awards: 'base',
        amount: '20',
        currency: 'EUR',
        recorded_by: admin.email,
      },
    ]);
  });

  test('omits an unsent card', async () => {
    failNextMail(api);
    await postGiftCard(admin, await createPayee(api));

    expect(await readCsvRows()).toEqual([]);
  });

  test('starts with a byte order mark', async () => {
    const result = await admin.get('/admin/gift-cards.csv');

    expect(result.text).toMatch(/^\uFEFFsent_at,/);
  });

  test('prefixes a formula with an apostrophe', async () => {
    const member = await signInTeamMember(api, { email: '=1+1@lab.example' });
    await postGiftCard(member, await createPayee(api));

    expect(await readCsvRows()).toMatchObject([{ recorded_by: "'=1+1@lab.example" }]);
  });
});
