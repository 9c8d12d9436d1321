import sharp from 'sharp';
import { createAuthorizedClient } from './participants.js';

export function createJpeg({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
}

export async function postPhoto(api, participant, upload, fieldName = 'photo') {
  const client = createAuthorizedClient(api, await participant.getAccessToken());
  return client.post('/photos').attach(fieldName, upload, 'photo.jpg');
}

/** Uploads `upload`, or a small JPEG, and returns its photoKey. */
export async function uploadPhoto(api, participant, upload) {
  const result = await postPhoto(api, participant, upload ?? (await createJpeg()));
  expect(result.status).toBe(201);
  return result.body.photoKey;
}
