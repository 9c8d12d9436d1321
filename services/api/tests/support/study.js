import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { addMinutes } from 'date-fns/addMinutes';
import { createActiveParticipant } from './participants.js';

export const NOTHING_REPORT = {
  smelledSomething: false,
  description: null,
  categories: [],
  pleasantness: null,
  intensity: null,
  familiarity: null,
};

/** Builds a body for POST /responses that was started at the prompt's `scheduledAt`. */
export function buildResponse(prompt, fields = {}) {
  return {
    id: randomUUID(),
    promptId: prompt.id,
    smelledSomething: true,
    description: 'Fresh coffee',
    categories: ['drink'],
    pleasantness: 0.75,
    intensity: 0.5,
    familiarity: 1,
    placeType: 'home',
    indoor: true,
    photoKey: null,
    photoMissingReason: fields.photoKey ? null : 'permission_denied',
    photoOrientation: 1,
    language: 'en',
    startedAt: prompt.scheduledAt,
    submittedAt: addMinutes(prompt.scheduledAt, 1).toISOString(),
    ...fields,
  };
}

export function postResponse(participant, prompt, fields) {
  return participant.post('/responses', buildResponse(prompt, fields));
}

export async function getPlan(participant) {
  const result = await participant.get('/plan');
  expect(result.status).toBe(200);
  return result.body;
}

/** Fetches the plan, sets the clock to its next scheduled prompt and returns that prompt. */
export async function advanceToNextPrompt(api, participant) {
  const { prompts } = await getPlan(participant);
  const prompt = prompts.find(({ state }) => state === 'scheduled');
  api.clock.setNow(prompt.scheduledAt);
  return prompt;
}

export async function createParticipantWithOpenPrompt(api, fields) {
  const participant = await createActiveParticipant(api, fields);
  return { participant, prompt: await advanceToNextPrompt(api, participant) };
}

/** Answers the next `responseCount` prompts on time, and leaves the clock at the last one. */
export async function answerPrompts(api, participant, responseCount, fields) {
  for (let index = 0; index < responseCount; index += 1) {
    const prompt = await advanceToNextPrompt(api, participant);
    const result = await postResponse(participant, prompt, fields);
    expect(result.status).toBe(201);
  }
}

/** Fixes later draws, so that 08:00–22:00 has prompts at 09:45, 13:15, 16:45 and 20:15. */
export function drawSegmentMidpoints() {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
}
