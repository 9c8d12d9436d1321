import { createActiveParticipant, signInParticipant } from '../support/participants.js';
import { setUpTestApi } from '../support/testApi.js';

const api = setUpTestApi();
const deviceReport = {
  platform: 'android',
  osVersion: '14',
  model: 'Pixel 8',
  appVersion: '1.0.0',
  notificationsAllowed: true,
  exactAlarmsAllowed: false,
  clockOffsetSeconds: -3,
};

test('stores only the latest report', async () => {
  const participant = await createActiveParticipant(api);
  await participant.put('/participant/device-report', deviceReport);

  await participant.put('/participant/device-report', {
    ...deviceReport,
    exactAlarmsAllowed: true,
  });

  expect(await api.db('deviceReports')).toMatchObject([
    { ...deviceReport, exactAlarmsAllowed: true },
  ]);
});

test('returns 403 before consent', async () => {
  const participant = await signInParticipant(api);

  const result = await participant.put('/participant/device-report', deviceReport);

  expect(result).toMatchObject({ status: 403, body: { code: 'consent_required' } });
});

test('stores no report after withdrawal', async () => {
  const participant = await createActiveParticipant(api);
  await participant.post('/withdraw', { deleteData: false });

  await participant.put('/participant/device-report', deviceReport);

  expect(await api.db('deviceReports')).toEqual([]);
});
