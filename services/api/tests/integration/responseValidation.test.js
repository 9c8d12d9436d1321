import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../support/photos.js';
import { createParticipantWithOpenPrompt, NOTHING_REPORT, postResponse } from '../support/study.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
let participant;
let prompt;

beforeEach(async () => {
  ({ participant, prompt } = await createParticipantWithOpenPrompt(api, { language: 'de' }));
});

test.each([
  ['a "nothing" report with null ratings', NOTHING_REPORT, NOTHING_REPORT],
  ['a rating of 0', { pleasantness: 0 }, { pleasantness: 0 }],
  ['a rating without rounding', { intensity: 0.1 + 0.2 }, { intensity: 0.1 + 0.2 }],
  ['500 emoji', { description: '🌹'.repeat(500) }, { description: '🌹'.repeat(500) }],
  ['text without its NUL character', { description: 'Te\0a' }, { description: 'Tea' }],
  ['a lone surrogate as U+FFFD', { description: 'Tea\ud83c' }, { description: 'Tea\ufffd' }],
  ['a repeated category once', { categories: ['food', 'food'] }, { categories: ['food'] }],
  ['a blank "nothing" description as null', { ...NOTHING_REPORT, description: '' }, NOTHING_REPORT],
  ['the participant’s language by default', { language: undefined }, { language: 'de' }],
])('stores %s', async (description, fields, expected) => {
  await postResponse(participant, prompt, fields);

  expect(await api.db('responses').first()).toMatchObject(expected);
});

test('stores photoOrientation 1 whatever the phone reports', async () => {
  const photoKey = await uploadPhoto(api, participant);

  await postResponse(participant, prompt, { photoKey, photoOrientation: 6 });

  expect(await api.db('responses').first()).toMatchObject({ photoOrientation: 1 });
});

test.each([
  ['description', 'is null with a smell', { description: null }],
  ['description', 'is blank with a smell', { description: ' \n\0' }],
  ['description', 'has 501 characters', { description: 'a'.repeat(501) }],
  ['description', 'is set without a smell', { ...NOTHING_REPORT, description: 'Tea' }],
  ['intensity', 'is missing with a smell', { intensity: undefined }],
  ['intensity', 'exceeds 1', { intensity: 1.001 }],
  ['pleasantness', 'is 0 without a smell', { ...NOTHING_REPORT, pleasantness: 0 }],
  ['familiarity', 'is a string', { familiarity: '0.5' }],
  ['categories', 'is set without a smell', { ...NOTHING_REPORT, categories: ['food'] }],
  ['categories', 'has an unknown code', { categories: ['unknown'] }],
  ['indoor', 'is null', { indoor: null }],
  ['photoMissingReason', 'is null without a photoKey', { photoMissingReason: null }],
  ['photoMissingReason', 'is the team’s reason', { photoMissingReason: 'removed_by_team' }],
  [
    'photoKey',
    'comes with a reason',
    { photoKey: randomUUID(), photoMissingReason: 'file_missing' },
  ],
  ['startedAt', 'is not a date', { startedAt: '2027-02-30T10:00:00Z' }],
])('returns 400 naming %s when it %s', async (fieldName, description, fields) => {
  const result = await postResponse(participant, prompt, fields);

  expect(result).toMatchObject({
    status: 400,
    body: { code: 'validation_failed', message: expect.stringContaining(fieldName) },
  });
});

test.each([
  ['prompts', { cancelledAt: '2027-02-01T12:00Z' }, 'prompt_is_own_and_answerable'],
  ['responses', { pleasantness: null }, 'answers_match_report'],
  ['responses', { photoMissingReason: null }, 'has_photo_or_reason'],
])(
  'the database rejects updating %s with %j after a response',
  async (tableName, changes, constraint) => {
    await postResponse(participant, prompt);

    await expect(api.db(tableName).update(changes)).rejects.toMatchObject({ constraint });
  }
);
