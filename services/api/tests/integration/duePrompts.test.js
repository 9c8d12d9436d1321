import { MS_PER_MINUTE } from '@nosenote/domain';
import { selectDuePrompts } from '../../src/db/duePrompts.js';
import { createActiveParticipant } from '../support/participants.js';
import { listIds } from '../support/promptLists.js';
import {
  advanceToNextPrompt,
  drawSegmentMidpoints,
  getPlan,
  postResponse,
} from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';

// The first plan has the 8 prompts of 1 and 2 February, starting at 09:45 UTC.
const api = setUpTestApi();
let participant;
let prompts;

beforeEach(async () => {
  drawSegmentMidpoints();
  participant = await createActiveParticipant(api, { timeZone: 'UTC' });
  ({ prompts } = await getPlan(participant));
});

function listDuePrompts() {
  return selectDuePrompts(api.db, api.clock.getNow()).orderBy('scheduledAt');
}

test('omits the prompts that were never fetched', async () => {
  api.clock.setNow('2027-02-10T00:00Z');

  expect(listIds(await listDuePrompts())).toEqual(listIds(prompts));
});

test.each([
  ['09:44', []],
  ['09:45', ['open']],
  ['10:00', ['expired']],
])('at %s has the states %j', async (clockTime, expected) => {
  api.clock.setNow(`2027-02-01T${clockTime}Z`);

  expect((await listDuePrompts()).map(prompt => prompt.state)).toEqual(expected);
});

test.each([
  ['open', 9],
  ['expired', 10],
])('has the state %s %i minutes after a late opening', async (state, minutes) => {
  api.clock.setNow('2027-02-01T09:59Z');
  await participant.post(`/prompts/${prompts[0].id}/open`, { openedAt: api.clock.getNow() });
  api.clock.advanceBy(minutes * MS_PER_MINUTE);

  expect(await listDuePrompts()).toMatchObject([{ state }]);
});

test('numbers active days without counting the dates between them', async () => {
  api.clock.setNow('2027-02-10T00:00Z');
  await advanceToNextPrompt(api, participant);

  expect((await listDuePrompts()).at(-1)).toMatchObject({ localDate: '2027-02-10', studyDay: 3 });
});

test('includes a prompt that was answered within the tolerance before it fell due', async () => {
  api.clock.setNow('2027-02-01T09:44Z');
  await postResponse(participant, prompts[0]);

  expect(await listDuePrompts()).toMatchObject([{ id: prompts[0].id, state: 'answered' }]);
});

test('includes only the answered one of the re-planned prompts', async () => {
  await participant.put('/participant', { timeZone: 'America/New_York' });
  api.clock.setNow('2027-02-10T00:00Z');
  await postResponse(participant, prompts[2]);

  expect(await listDuePrompts()).toMatchObject([{ id: prompts[2].id, state: 'answered' }]);
});

test('uses startedAt as openedAt when the opening was not reported', async () => {
  const startedAt = new Date('2027-02-01T09:50Z');
  api.clock.setNow(startedAt);
  await postResponse(participant, prompts[0], { startedAt });

  expect(await listDuePrompts()).toMatchObject([{ openedAt: startedAt }]);
});
