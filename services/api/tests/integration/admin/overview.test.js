import { answerWithPhoto, US_PARTICIPANT } from '../../support/consoleData.js';
import { createActiveParticipant, signInParticipant } from '../../support/participants.js';
import { createPayee } from '../../support/payouts.js';
import { answerPrompts, NOTHING_REPORT } from '../../support/study.js';
import { signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi } from '../../support/testApi.js';
import { createThread } from '../../support/threads.js';

const api = setUpTestApi();

async function getOverview() {
  const admin = await signInTeamMember(api);
  return (await admin.get('/admin/overview')).body;
}

test('counts participants by country and status', async () => {
  await createActiveParticipant(api);
  await createActiveParticipant(api);
  await signInParticipant(api);
  await createActiveParticipant(api, US_PARTICIPANT);

  expect((await getOverview()).participantCounts).toEqual([
    { countryCode: 'DE', status: 'active', count: 2 },
    { countryCode: 'DE', status: 'onboarding', count: 1 },
    { countryCode: 'US', status: 'active', count: 1 },
  ]);
});

test('gives the shares of each study day', async () => {
  const participant = await createActiveParticipant(api);
  await answerPrompts(api, participant, 2);
  await answerPrompts(api, participant, 1, NOTHING_REPORT);

  api.clock.setNow('2027-02-02T22:00:00Z');

  expect((await getOverview()).studyDays).toMatchObject([
    { studyDay: 1, dueCount: 4, answeredCount: 3, compliance: 3 / 4, nothingShare: 1 / 3 },
    { studyDay: 2, dueCount: 4, answeredCount: 0, compliance: 0, nothingShare: null },
  ]);
});

describe('with participants who start on different dates', () => {
  beforeEach(async () => {
    const firstParticipant = await createActiveParticipant(api);
    await answerPrompts(api, firstParticipant, 2);
    await firstParticipant.post('/withdraw', { deleteData: false });
    api.clock.setNow('2027-02-03T05:00:00Z');
    await answerPrompts(api, await createActiveParticipant(api), 1);
  });

  test('gives 0 responses for a date without prompts', async () => {
    expect((await getOverview()).responsesPerDay).toEqual([
      { date: '2027-02-01', count: 2 },
      { date: '2027-02-02', count: 0 },
      { date: '2027-02-03', count: 1 },
    ]);
  });

  test("counts study days from each participant's start", async () => {
    expect((await getOverview()).studyDays).toMatchObject([{ studyDay: 1, answeredCount: 3 }]);
  });
});

test("counts the team's open tasks", async () => {
  const participant = await createPayee(api);
  await answerWithPhoto(api, participant);
  await createThread(participant);
  await createThread(participant);

  expect(await getOverview()).toMatchObject({
    unansweredThreadCount: 2,
    owedParticipantCount: 1,
    unreviewedPhotoCount: 1,
  });
});
