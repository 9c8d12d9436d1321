import { jest } from '@jest/globals';
import { recordDeviceReport } from '../../src/services/deviceReports.js';
import { createConsentedParticipant } from '../support/participants.js';
import { createJpeg, postPhoto } from '../support/photos.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
let participant;

beforeEach(async () => {
  participant = await createConsentedParticipant(api);
});

describe.each([
  ['a deletion request', 410, () => participant.post('/withdraw', { deleteData: true })],
  ['the deletion of the account', 404, () => participant.delete('/participant')],
])('an upload that is in progress during %s', (description, expectedStatus, sendDeletion) => {
  let savedPhotoKey;
  let result;

  beforeEach(async () => {
    const { savePhoto } = api.photoStorage;
    jest.spyOn(api.photoStorage, 'savePhoto').mockImplementation(async (photoKey, jpeg) => {
      savedPhotoKey = photoKey;
      await sendDeletion();
      await savePhoto(photoKey, jpeg);
    });
    result = await postPhoto(api, participant, await createJpeg());
  });

  test(`gets ${expectedStatus}`, () => {
    expect(result.status).toBe(expectedStatus);
  });

  test('leaves no file', async () => {
    expect(await api.photoStorage.readPhoto(savedPhotoKey)).toBeNull();
  });
});

test('rejects with 404 a device report whose account was deleted after authentication', async () => {
  const deviceReport = { platform: 'ios', notificationsAllowed: true, clockOffsetSeconds: 0 };
  await participant.delete('/participant');

  const recording = recordDeviceReport(api, participant.id, deviceReport);

  await expect(recording).rejects.toMatchObject({ statusCode: 404 });
});
