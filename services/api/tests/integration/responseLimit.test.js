import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@nosenote/domain';
import { selectDuePrompts } from '../../src/db/duePrompts.js';
import { createActiveParticipant } from '../support/participants.js';
import { listIds } from '../support/promptLists.js';
import {
  answerPrompts,
  drawSegmentMidpoints,
  getPlan,
  NOTHING_REPORT,
  postResponse,
} from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();

describe('at a completedCount of 39', () => {
  let participant;
  let prompts;

  beforeEach(async () => {
    participant = await createActiveParticipant(api, { payoutEmail: 'paid@example.org' });
    ({ prompts } = await getPlan(participant));
    await api.db('participants').update({ completedCount: 39 });
    api.clock.setNow(prompts[0].scheduledAt);
  });

  test('the next response completes the study', async () => {
    await postResponse(participant, prompts[0]);

    expect((await participant.get('/participant')).body.status).toBe('completed');
  });

  test('the next response makes the bonus owed after the base was sent', async () => {
    await api.db('participants').update({ baseSentAt: api.clock.getNow() });

    await postResponse(participant, prompts[0]);

    const { payout } = (await participant.get('/participant')).body;
    expect(payout).toMatchObject({ bonusEarned: true, sentAwards: ['base'], state: 'owed' });
  });

  test('the next response ends the plan', async () => {
    await postResponse(participant, prompts[0]);

    expect(await getPlan(participant)).toMatchObject({
      prompts: [{ state: 'answered' }],
      isFinalPlan: true,
    });
  });

  test('prompts that fall due before a late upload of the 40th are not missed', async () => {
    api.clock.advanceBy(MS_PER_DAY);

    await postResponse(participant, prompts[0]);

    expect(listIds(await selectDuePrompts(api.db, api.clock.getNow()))).toEqual([prompts[0].id]);
  });

  test('a late upload of the 40th dates the completion to its submittedAt', async () => {
    const submittedAt = api.clock.getNow();
    api.clock.advanceBy(MS_PER_DAY);

    await postResponse(participant, prompts[0], { submittedAt });

    expect(await api.db('participants')).toMatchObject([{ completedAt: submittedAt }]);
  });

  test('a replay of the 40th response succeeds', async () => {
    const id = randomUUID();
    await postResponse(participant, prompts[0], { id });

    const result = await postResponse(participant, prompts[0], { id });

    expect(result).toMatchObject({ status: 200, body: { completedCount: 40 } });
  });

  test('only one of two concurrent responses is accepted', async () => {
    api.clock.advanceBy(MS_PER_DAY);

    const results = await Promise.all(
      prompts.slice(0, 2).map(prompt => postResponse(participant, prompt))
    );

    expect(results.sort((a, b) => a.status - b.status)).toMatchObject([
      { status: 201, body: { completedCount: 40 } },
      { status: 409, body: { code: 'study_ended' } },
    ]);
  });

  test('a 40th response that arrives after a withdrawal earns the bonus', async () => {
    api.clock.advanceBy(MS_PER_DAY);
    await participant.post('/withdraw', { deleteData: false });

    await postResponse(participant, prompts[0]);

    const { body } = await participant.get('/participant');
    expect(body).toMatchObject({ status: 'withdrawn', payout: { bonusEarned: true } });
  });
});

describe('GET /summary', () => {
  test('is locked after 39 responses', async () => {
    const participant = await createActiveParticipant(api);
    await answerPrompts(api, participant, 39);

    const result = await participant.get('/summary');

    expect(result).toMatchObject({ status: 403, body: { code: 'summary_locked' } });
  });

  test('summarizes the participant’s own 40 responses by local time', async () => {
    drawSegmentMidpoints();
    await answerPrompts(api, await createActiveParticipant(api), 1);
    const participant = await createActiveParticipant(api, { timeZone: 'Asia/Tokyo' });
    await answerPrompts(api, participant, 32, {
      categories: ['food'],
      pleasantness: 0.75,
      intensity: 0.25,
      placeType: 'home',
    });
    await answerPrompts(api, participant, 8, { ...NOTHING_REPORT, placeType: 'work' });

    const { body } = await participant.get('/summary');

    expect(body).toEqual({
      responseCount: 40,
      smellCount: 32,
      nothingShare: 0.2,
      meanPleasantness: 0.75,
      meanIntensity: 0.25,
      topCategories: [{ category: 'food', count: 32 }],
      topPlaces: [
        { placeType: 'home', count: 32 },
        { placeType: 'work', count: 8 },
      ],
      pleasantnessByTimeOfDay: [
        { timeOfDay: 'morning', meanPleasantness: 0.75, count: 8 },
        { timeOfDay: 'afternoon', meanPleasantness: 0.75, count: 16 },
        { timeOfDay: 'evening', meanPleasantness: 0.75, count: 8 },
        { timeOfDay: 'night', meanPleasantness: null, count: 0 },
      ],
    });
  });
});
