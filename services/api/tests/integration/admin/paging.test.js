import { answerWithPhoto } from '../../support/consoleData.js';
import { createPayee, postGiftCard } from '../../support/payouts.js';
import { signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi, START_TIME } from '../../support/testApi.js';
import { createThread } from '../../support/threads.js';

const ROW_COUNT = 3;

const api = setUpTestApi();
let admin;

beforeEach(async () => {
  admin = await signInTeamMember(api);
});

/** Gives every list ROW_COUNT rows with equal timestamps, so that only the ids order them. */
async function createRows() {
  for (let index = 0; index < ROW_COUNT; index += 1) {
    const participant = await createPayee(api, { completedCount: 39 });
    await createThread(participant);
    await postGiftCard(admin, participant);
    await answerWithPhoto(api, participant);
    api.clock.setNow(START_TIME);
  }
}

async function readSingleRowPages(url, listName) {
  const rows = [];
  let cursor;
  do {
    const { body } = await admin.get(url).query({ limit: 1, cursor }).expect(200);
    rows.push(...body[listName]);
    cursor = body.nextCursor;
  } while (cursor);
  return rows;
}

test.each([
  ['/admin/participants', 'participants'],
  ['/admin/threads', 'threads'],
  ['/admin/photos', 'photos'],
  ['/admin/payouts', 'payouts'],
  ['/admin/gift-cards', 'giftCards'],
  ['/admin/audit-events?countryCode=DE', 'auditEvents'],
])('the pages of %s hold each row once', async (url, listName) => {
  await createRows();

  const rows = await readSingleRowPages(url, listName);

  expect(rows).toHaveLength(ROW_COUNT);
  expect(rows).toEqual((await admin.get(url)).body[listName]);
});

test('skips no row whose timestamp has microseconds', async () => {
  await createRows();
  await api.db('participants').update({ createdAt: '2027-02-01T05:00:00.000123Z' });

  expect(await readSingleRowPages('/admin/participants', 'participants')).toHaveLength(ROW_COUNT);
});

test('continues after a row that was deleted', async () => {
  await createRows();
  const { photos, nextCursor } = (await admin.get('/admin/photos?limit=1')).body;
  await admin.delete(`/admin/photos/${photos[0].photoKey}`);

  const result = await admin.get(`/admin/photos?cursor=${nextCursor}`);

  expect(result.body.photos).toHaveLength(ROW_COUNT - 1);
});

test.each(['text', 'not a time,not an id', '\0,\0'])(
  'returns 400 for the cursor %j',
  async text => {
    const cursor = Buffer.from(text).toString('base64url');

    const result = await admin.get(`/admin/participants?cursor=${cursor}`);

    expect(result.body.code).toBe('validation_failed');
  }
);
