import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { jest } from '@jest/globals';
import { MS_PER_DAY, MS_PER_HOUR } from '@nosenote/domain';
import sharp from 'sharp';
import {
  createAuthorizedClient,
  createConsentedParticipant,
  signInParticipant,
} from '../support/participants.js';
import { createJpeg, postPhoto, uploadPhoto } from '../support/photos.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
let participant;

beforeEach(async () => {
  participant = await createConsentedParticipant(api);
});

async function uploadAndReadFile(upload) {
  return readFile(api.photoStorage.getPhotoPath(await uploadPhoto(api, participant, upload)));
}

/** Creates a black 64×32 JPEG with a white square in the corner `gravity` of its stored pixels. */
function createMarkedJpeg(orientation, gravity) {
  const marker = { create: { width: 16, height: 16, channels: 3, background: 'white' } };
  return sharp({ create: { width: 64, height: 32, channels: 3, background: 'black' } })
    .composite([{ input: marker, gravity }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

async function createTruncatedJpeg() {
  const jpeg = await createJpeg({ width: 1600, height: 1200 });
  return jpeg.subarray(0, jpeg.length / 2);
}

async function insertPhotoRows(rowCount) {
  const photo = { participantId: participant.id, createdAt: api.clock.getNow() };
  const photos = Array.from({ length: rowCount }, () => ({ ...photo, photoKey: randomUUID() }));
  await api.db('photos').insert(photos);
}

describe('the stored file', () => {
  // The gravity is the stored corner that each EXIF orientation displays at the top left.
  test.each([
    [1, 'northwest', 64],
    [2, 'northeast', 64],
    [3, 'southeast', 64],
    [4, 'southwest', 64],
    [5, 'northwest', 32],
    [6, 'southwest', 32],
    [7, 'southeast', 32],
    [8, 'northeast', 32],
  ])('is upright for EXIF orientation %i', async (orientation, gravity, expectedWidth) => {
    const file = await uploadAndReadFile(await createMarkedJpeg(orientation, gravity));

    const { data: pixels, info } = await sharp(file).raw().toBuffer({ resolveWithObject: true });
    expect(info.width).toBe(expectedWidth);
    expect(pixels[0]).toBeGreaterThan(240);
  });

  test.each([
    [
      { width: 4000, height: 3000 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 1000, height: 2000 },
      { width: 800, height: 1600 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('of a %j upload is %j', async (size, expectedSize) => {
    const file = await uploadAndReadFile(await createJpeg(size));

    expect(await sharp(file).metadata()).toMatchObject(expectedSize);
  });

  test.each(['exif', 'xmp', 'icc'])('has no %s metadata', async kind => {
    const upload = await sharp(await createJpeg())
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .withIccProfile('p3')
      .toBuffer();
    expect(await sharp(upload).metadata()).toHaveProperty(kind);

    const file = await uploadAndReadFile(upload);

    expect(await sharp(file).metadata()).not.toHaveProperty(kind);
  });

  test('is served to its owner', async () => {
    const photoKey = await uploadPhoto(api, participant);

    const result = await participant.get(`/photos/${photoKey}`);

    expect(result.type).toBe('image/jpeg');
    expect(result.body).toEqual(await readFile(api.photoStorage.getPhotoPath(photoKey)));
  });
});

test.each([
  ['a truncated JPEG', createTruncatedJpeg],
  ['a text file', () => Buffer.from('Not an image')],
  ['an empty file', () => Buffer.alloc(0)],
  ['an SVG', () => Buffer.from('<svg width="8" height="8"/>')],
])('rejects %s', async (description, createUpload) => {
  const result = await postPhoto(api, participant, await createUpload());

  expect(result).toMatchObject({ status: 400, body: { code: 'invalid_photo' } });
});

test('rejects a file in a field other than photo', async () => {
  const result = await postPhoto(api, participant, await createJpeg(), 'image');

  expect(result).toMatchObject({ status: 400, body: { code: 'invalid_photo' } });
});

describe('a malformed body', () => {
  const multipartType = 'multipart/form-data; boundary=b';
  const partStart = '--b\r\nContent-Disposition: form-data; name="photo"';

  test.each([
    ['JSON', 'application/json', '{}'],
    ['no boundary', 'multipart/form-data', 'text'],
    ['no part', multipartType, '--b--\r\n'],
    ['a text field', multipartType, `${partStart}\r\n\r\ntext\r\n--b--\r\n`],
    ['an unterminated file', multipartType, `${partStart}; filename="a.jpg"\r\n\r\ntext`],
  ])('with %s gets 400', async (description, contentType, body) => {
    const client = createAuthorizedClient(api, participant.accessToken);

    const result = await client.post('/photos').type(contentType).send(body);

    expect(result).toMatchObject({ status: 400, body: { code: 'invalid_photo' } });
  });
});

test('rejects an upload before consent', async () => {
  const result = await postPhoto(api, await signInParticipant(api), await createJpeg());

  expect(result).toMatchObject({ status: 403, body: { code: 'consent_required' } });
});

test('does not acknowledge a photo whose file could not be written', async () => {
  jest.spyOn(api.photoStorage, 'savePhoto').mockRejectedValue(new Error('ENOSPC'));

  const result = await postPhoto(api, participant, await createJpeg());

  expect(result.status).toBe(500);
  expect(await api.db('photos')).toEqual([]);
});

test('accepts one of several concurrent uploads after 199', async () => {
  await insertPhotoRows(199);
  const jpeg = await createJpeg();

  const results = await Promise.all([1, 2, 3].map(() => postPhoto(api, participant, jpeg)));

  expect(results.map(result => result.status).sort()).toEqual([201, 429, 429]);
});

describe('after 200 uploads', () => {
  beforeEach(() => insertPhotoRows(200));

  test('returns 429 for the rest of the 24 hours', async () => {
    api.clock.advanceBy(23 * MS_PER_HOUR);

    const result = await postPhoto(api, participant, await createJpeg());

    expect(result).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });
  });

  test('accepts an upload a day later', async () => {
    api.clock.advanceBy(MS_PER_DAY);

    const result = await postPhoto(api, participant, await createJpeg());

    expect(result.status).toBe(201);
  });
});
