import { uploadPhoto } from './photos.js';
import { answerPrompts } from './study.js';

/** Fields for createActiveParticipant, whose default country is DE. */
export const US_PARTICIPANT = { countryCode: 'US', phoneE164: '+12025550142' };

export async function requestDeletion(participant) {
  const result = await participant.post('/withdraw', { deleteData: true });
  expect(result.status).toBe(200);
}

/** Answers the next prompt with `upload`, or with a small JPEG, and returns its photoKey. */
export async function answerWithPhoto(api, participant, upload) {
  const photoKey = await uploadPhoto(api, participant, upload);
  await answerPrompts(api, participant, 1, { photoKey });
  return photoKey;
}
