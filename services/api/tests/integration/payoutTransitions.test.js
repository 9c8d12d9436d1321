import { createPayee, PAYOUT_EMAIL, postGiftCard, setCompletedCount } from '../support/payouts.js';
import { signInTeamMember } from '../support/teamMembers.js';
import { setUpTestApi, START_TIME } from '../support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
  admin = await signInTeamMember(api);
});

/** Returns the state that the phone shows with the awards that the console lists as owed. */
async function getPayoutStatus(participant) {
  const { payout } = (await participant.get('/participant')).body;
  const [owedPayout] = (await admin.get('/admin/payouts')).body.payouts;
  return { state: payout.state, listedAwards: owedPayout?.owedAwards.map(({ award }) => award) };
}

test.each([
  [19, { state: 'none' }],
  [20, { state: 'owed', listedAwards: ['base'] }],
  [39, { state: 'owed', listedAwards: ['base'] }],
  [40, { state: 'owed', listedAwards: ['base', 'bonus'] }],
])('at %i responses the payout is %j', async (completedCount, expectedStatus) => {
  const participant = await createPayee(api, { completedCount });

  expect(await getPayoutStatus(participant)).toEqual(expectedStatus);
});

test.each([
  {
    transition: 'none to owed when the email address is added late',
    initialFields: { payoutEmail: null },
    changes: { payoutEmail: PAYOUT_EMAIL },
    expectedStatus: { state: 'owed', listedAwards: ['base'] },
  },
  {
    transition: 'owed to none when the email address is removed',
    changes: { payoutEmail: null },
    expectedStatus: { state: 'none' },
  },
  {
    transition: 'none to waived with a donation before anything is earned',
    initialFields: { completedCount: 0 },
    changes: { paymentChoice: 'donate' },
    expectedStatus: { state: 'waived' },
  },
  {
    transition: 'owed to waived with a donation',
    changes: { paymentChoice: 'donate' },
    expectedStatus: { state: 'waived' },
  },
  {
    transition: 'waived to owed when the donation is reversed',
    initialFields: { paymentChoice: 'donate' },
    changes: { paymentChoice: 'giftcard' },
    expectedStatus: { state: 'owed', listedAwards: ['base'] },
  },
  {
    transition: 'waived to none when the donation is reversed without an email address',
    initialFields: { paymentChoice: 'donate', payoutEmail: null },
    changes: { paymentChoice: 'giftcard' },
    expectedStatus: { state: 'none' },
  },
])('goes from $transition', async ({ initialFields, changes, expectedStatus }) => {
  const participant = await createPayee(api, initialFields);

  await participant.put('/participant', changes);

  expect(await getPayoutStatus(participant)).toEqual(expectedStatus);
});

test.each([false, true])('stays owed after a withdrawal with deleteData %s', async deleteData => {
  const participant = await createPayee(api);

  await participant.post('/withdraw', { deleteData });

  expect(await getPayoutStatus(participant)).toEqual({ state: 'owed', listedAwards: ['base'] });
});

describe('after the base award is sent', () => {
  let participant;

  beforeEach(async () => {
    participant = await createPayee(api);
    await postGiftCard(admin, participant, { awards: ['base'] });
  });

  test('is sent', async () => {
    expect(await getPayoutStatus(participant)).toEqual({ state: 'sent' });
  });

  test('shows the phone when the award was sent', async () => {
    const result = await participant.get('/participant');

    expect(result.body.payout).toMatchObject({ sentAwards: ['base'], sentAt: START_TIME });
  });

  test('stays sent after a donation', async () => {
    await participant.put('/participant', { paymentChoice: 'donate' });

    expect(await getPayoutStatus(participant)).toEqual({ state: 'sent' });
  });

  test('returns to owed when the bonus is earned', async () => {
    await setCompletedCount(api, participant, 40);

    expect(await getPayoutStatus(participant)).toEqual({ state: 'owed', listedAwards: ['bonus'] });
  });

  test('goes to waived when a donated bonus is earned', async () => {
    await participant.put('/participant', { paymentChoice: 'donate' });

    await setCompletedCount(api, participant, 40);

    expect(await getPayoutStatus(participant)).toEqual({ state: 'waived' });
  });

  test('returns to sent when the bonus is sent', async () => {
    await setCompletedCount(api, participant, 40);

    await postGiftCard(admin, participant, { awards: ['bonus'] });

    expect(await getPayoutStatus(participant)).toEqual({ state: 'sent' });
  });
});
