import { recordAdminRoutes } from '../../support/adminRoutes.js';
import { answerWithPhoto, US_PARTICIPANT } from '../../support/consoleData.js';
import { parseExportArchive } from '../../support/exportArchive.js';
import { createPayee, postGiftCard } from '../../support/payouts.js';
import { createTeamMember, PASSWORD, signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi } from '../../support/testApi.js';
import { buildThread, createThread, postTeamReply } from '../../support/threads.js';

const adminRoutes = recordAdminRoutes();
const api = setUpTestApi();

/** Creates a US participant with a response photo, a thread, a sent card and an owed bonus. */
async function createUsData() {
  const participant = await createPayee(api, { ...US_PARTICIPANT, completedCount: 39 });
  const photoKey = await answerWithPhoto(api, participant);
  const thread = await createThread(participant);
  const giftCard = (await postGiftCard(await signInTeamMember(api), participant)).body;
  return { participant, photoKey, thread, giftCard };
}

function signInResearcher(countryCode) {
  return signInTeamMember(api, { role: 'researcher', countryCodes: [countryCode] });
}

async function isAllowed(request) {
  const { status } = await request;
  expect([200, 201, 204, 404]).toContain(status);
  return status !== 404;
}

/** Reads `url` without a filter and with the filter US, and searches both replies for `text`. */
async function hasText(member, url, text) {
  const unfilteredResult = await member.get(url).expect(200);
  const filteredResult = await member.get(`${url}?countryCode=US`).expect(200);
  return unfilteredResult.text.includes(text) || filteredResult.text.includes(text);
}

// Each case resolves to whether `member` can read or change the US data through that route.
const SCOPED_ROUTE_CASES = {
  'GET /admin/overview': async member => /[1-9]/.test((await member.get('/admin/overview')).text),
  'GET /admin/countries': member => hasText(member, '/admin/countries', 'USD'),
  'GET /admin/participants': (member, { participant }) =>
    hasText(member, '/admin/participants', participant.id),
  'GET /admin/participants/:id': (member, { participant }) =>
    isAllowed(member.get(`/admin/participants/${participant.id}`)),
  'GET /admin/threads': (member, { thread }) => hasText(member, '/admin/threads', thread.id),
  'POST /admin/participants/:id/threads': (member, { participant }) =>
    isAllowed(member.post(`/admin/participants/${participant.id}/threads`, buildThread())),
  'GET /admin/threads/:id/messages': (member, { thread }) =>
    isAllowed(member.get(`/admin/threads/${thread.id}/messages`)),
  'POST /admin/threads/:id/messages': (member, { thread }) =>
    isAllowed(postTeamReply(member, thread)),
  'POST /admin/threads/:id/resolve': (member, { thread }) =>
    isAllowed(member.post(`/admin/threads/${thread.id}/resolve`, { lastMessageId: thread.id })),
  'GET /admin/photos': (member, { photoKey }) => hasText(member, '/admin/photos', photoKey),
  'GET /admin/photos/:photoKey': (member, { photoKey }) =>
    isAllowed(member.get(`/admin/photos/${photoKey}`)),
  'GET /admin/photos/:photoKey/thumbnail': (member, { photoKey }) =>
    isAllowed(member.get(`/admin/photos/${photoKey}/thumbnail`)),
  'DELETE /admin/photos/:photoKey': (member, { photoKey }) =>
    isAllowed(member.delete(`/admin/photos/${photoKey}`)),
  'POST /admin/photos/review': async (member, { photoKey }) => {
    await member.post('/admin/photos/review', { photoKeys: [photoKey] });
    const photo = await api.db('photos').where({ photoKey }).first();
    return photo.reviewedAt !== null;
  },
  'GET /admin/payouts': (member, { participant }) =>
    hasText(member, '/admin/payouts', participant.id),
  'GET /admin/payouts/totals': member => hasText(member, '/admin/payouts/totals', 'USD'),
  'POST /admin/participants/:id/gift-cards': (member, { participant }) =>
    isAllowed(postGiftCard(member, participant, { awards: ['bonus'] })),
  'POST /admin/gift-cards/:id/send': (member, { giftCard }) =>
    isAllowed(member.post(`/admin/gift-cards/${giftCard.id}/send`)),
  'GET /admin/gift-cards': (member, { giftCard }) =>
    hasText(member, '/admin/gift-cards', giftCard.id),
  'GET /admin/gift-cards.csv': (member, { giftCard }) =>
    hasText(member, '/admin/gift-cards.csv', giftCard.id),
  'GET /admin/export': async (member, { participant }) => {
    const result = await member.get('/admin/export').responseType('blob').expect(200);
    return JSON.stringify(parseExportArchive(result.body).tables).includes(participant.id);
  },
};

const ADMIN_ONLY_ROUTE_CASES = {
  'GET /admin/audit-events': member => member.get('/admin/audit-events'),
  'PUT /admin/countries/:code': member =>
    member.put('/admin/countries/DE', {
      open: false,
      currency: 'EUR',
      baseAmount: 1,
      bonusAmount: 1,
    }),
  'GET /admin/team-members': member => member.get('/admin/team-members'),
  'POST /admin/team-members': member =>
    member.post('/admin/team-members', {
      email: 'a@lab.example',
      password: PASSWORD,
      role: 'admin',
    }),
  'PUT /admin/team-members/:id': member =>
    member.put(`/admin/team-members/${member.id}`, { countryCodes: ['US'] }),
  'PUT /admin/team-members/:id/password': async member => {
    const admin = await createTeamMember(api);
    return member.put(`/admin/team-members/${admin.id}/password`, { password: PASSWORD });
  },
};

const OWN_ACCOUNT_ROUTES = [
  'POST /admin/sign-in',
  'POST /admin/sign-out',
  'GET /admin/me',
  'PUT /admin/me/password',
];

test('every /admin route has a case', () => {
  const coveredRoutes = [
    ...Object.keys(SCOPED_ROUTE_CASES),
    ...Object.keys(ADMIN_ONLY_ROUTE_CASES),
    ...OWN_ACCOUNT_ROUTES,
  ];

  expect(coveredRoutes.toSorted()).toEqual(adminRoutes.toSorted());
});

test.each(Object.entries(SCOPED_ROUTE_CASES))(
  '%s gives US data only to a researcher for the US',
  async (route, canAccess) => {
    const usData = await createUsData();

    const accessByCountry = {
      DE: await canAccess(await signInResearcher('DE'), usData),
      US: await canAccess(await signInResearcher('US'), usData),
    };

    expect(accessByCountry).toEqual({ DE: false, US: true });
  }
);

test.each(Object.entries(ADMIN_ONLY_ROUTE_CASES))(
  '%s refuses a researcher',
  async (route, sendRequest) => {
    const result = await sendRequest(await signInResearcher('DE'));

    expect(result.body.code).toBe('admin_required');
  }
);

test('a researcher without countries sees no participant', async () => {
  await createPayee(api);
  const researcher = await signInTeamMember(api, { role: 'researcher', countryCodes: [] });

  const result = await researcher.get('/admin/participants');

  expect(result.body.participants).toEqual([]);
});

test("the country filter narrows an admin's scope", async () => {
  await createPayee(api, US_PARTICIPANT);
  await createPayee(api);
  const admin = await signInTeamMember(api);

  const result = await admin.get('/admin/participants?countryCode=DE');

  expect(result.body.participants).toMatchObject([{ countryCode: 'DE' }]);
});
