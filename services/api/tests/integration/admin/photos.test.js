import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { jest } from '@jest/globals';
import sharp from 'sharp';
import { answerWithPhoto } from '../../support/consoleData.js';
import { createActiveParticipant } from '../../support/participants.js';
import { createJpeg, uploadPhoto } from '../../support/photos.js';
import { signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi } from '../../support/testApi.js';
import { createThread } from '../../support/threads.js';

const api = setUpTestApi();
let admin;
let participant;
let photoKey;

beforeEach(async () => {
  participant = await createActiveParticipant(api);
  photoKey = await answerWithPhoto(api, participant, await createJpeg({ width: 800, height: 600 }));
  admin = await signInTeamMember(api);
});

async function listPhotoKeys({ isReviewed }) {
  const result = await admin.get(`/admin/photos?isReviewed=${isReviewed}`);
  return result.body.photos.map(photo => photo.photoKey);
}

async function createAttachment() {
  const attachmentKey = await uploadPhoto(api, participant);
  await createThread(participant, { photoKey: attachmentKey });
  return attachmentKey;
}

test('serves the stored JPEG', async () => {
  const storedJpeg = await readFile(api.photoStorage.getPhotoPath(photoKey));

  const result = await admin.get(`/admin/photos/${photoKey}`);

  expect(result.body).toEqual(storedJpeg);
});

test('serves an uncropped thumbnail', async () => {
  const result = await admin.get(`/admin/photos/${photoKey}/thumbnail`);

  const metadata = await sharp(result.body).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 400, height: 300 });
});

test("serves a message's attachment", async () => {
  const result = await admin.get(`/admin/photos/${await createAttachment()}`);

  expect(result.type).toBe('image/jpeg');
});

test('lists only the photos of responses for review', async () => {
  await createAttachment();

  expect(await listPhotoKeys({ isReviewed: false })).toEqual([photoKey]);
});

test('moves a reviewed photo to the reviewed list', async () => {
  await admin.post('/admin/photos/review', { photoKeys: [photoKey] });

  expect(await listPhotoKeys({ isReviewed: false })).toEqual([]);
  expect(await listPhotoKeys({ isReviewed: true })).toEqual([photoKey]);
});

describe('removal', () => {
  test('deletes the file', async () => {
    await admin.delete(`/admin/photos/${photoKey}`);

    expect(existsSync(api.photoStorage.getPhotoPath(photoKey))).toBe(false);
  });

  test('keeps the answers with the reason removed_by_team', async () => {
    await admin.delete(`/admin/photos/${photoKey}`);

    const result = await admin.get(`/admin/participants/${participant.id}`);
    expect(result.body.responses).toMatchObject([
      { description: 'Fresh coffee', photoKey: null, photoMissingReason: 'removed_by_team' },
    ]);
  });

  test('detaches the photo from a message that shares it', async () => {
    const thread = await createThread(participant, { body: 'Please remove it', photoKey });

    await admin.delete(`/admin/photos/${photoKey}`);

    const result = await participant.get(`/threads/${thread.id}/messages`);
    expect(result.body.messages).toMatchObject([{ body: 'Please remove it', photoKey: null }]);
  });

  test('keeps the photo listed when its file cannot be deleted', async () => {
    jest.spyOn(api.photoStorage, 'deletePhoto').mockRejectedValue(new Error('EROFS'));

    await admin.delete(`/admin/photos/${photoKey}`).expect(500);

    expect(await listPhotoKeys({ isReviewed: false })).toEqual([photoKey]);
  });
});
