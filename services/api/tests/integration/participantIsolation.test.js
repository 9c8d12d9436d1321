import { randomUUID } from 'node:crypto';
import { createActiveParticipant } from '../support/participants.js';
import { uploadPhoto } from '../support/photos.js';
import { listIds } from '../support/promptLists.js';
import {
  advanceToNextPrompt,
  createParticipantWithOpenPrompt,
  getPlan,
  postResponse,
} from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
let owner;
let ownerPrompt;
let participant;

beforeEach(async () => {
  participant = await createActiveParticipant(api);
  ({ participant: owner, prompt: ownerPrompt } = await createParticipantWithOpenPrompt(api));
});

test('omits another participant’s prompt from the plan', async () => {
  expect(listIds((await getPlan(participant)).prompts)).not.toContain(ownerPrompt.id);
});

test('returns 404 for opening another participant’s prompt', async () => {
  const openedAt = ownerPrompt.scheduledAt;

  const result = await participant.post(`/prompts/${ownerPrompt.id}/open`, { openedAt });

  expect(result.status).toBe(404);
});

test('returns 404 for a response to another participant’s prompt', async () => {
  const result = await postResponse(participant, ownerPrompt);

  expect(result.status).toBe(404);
});

test('does not treat another participant’s response id as a replay', async () => {
  const id = randomUUID();
  await postResponse(owner, ownerPrompt, { id });
  const prompt = await advanceToNextPrompt(api, participant);

  const result = await postResponse(participant, prompt, { id });

  expect(result.status).toBe(404);
});

test('returns 404 for reading another participant’s photo', async () => {
  const photoKey = await uploadPhoto(api, owner);

  const result = await participant.get(`/photos/${photoKey}`);

  expect(result.status).toBe(404);
});

test('returns photo_not_found for attaching another participant’s photo', async () => {
  const photoKey = await uploadPhoto(api, owner);
  const prompt = await advanceToNextPrompt(api, participant);

  const result = await postResponse(participant, prompt, { photoKey });

  expect(result).toMatchObject({ status: 422, body: { code: 'photo_not_found' } });
});
