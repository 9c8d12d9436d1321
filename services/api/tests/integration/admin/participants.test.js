import { MS_PER_HOUR } from '@nosenote/domain';
import { createActiveParticipant, signInParticipant } from '../../support/participants.js';
import { advanceToNextPrompt, answerPrompts, drawSegmentMidpoints } from '../../support/study.js';
import { signInTeamMember } from '../../support/teamMembers.js';
import { setUpTestApi } from '../../support/testApi.js';

const DEVICE_REPORT = {
  platform: 'android',
  osVersion: '15',
  model: 'Pixel 8',
  appVersion: '1.0.0',
  notificationsAllowed: true,
  exactAlarmsAllowed: true,
  clockOffsetSeconds: 0,
};

const api = setUpTestApi();
let participant;

beforeEach(async () => {
  drawSegmentMidpoints();
  participant = await createActiveParticipant(api, { phoneE164: '+4915112345678' });
});

async function listParticipants(query) {
  const admin = await signInTeamMember(api);
  return (await admin.get('/admin/participants').query(query)).body.participants;
}

async function getDetail({ id }) {
  const admin = await signInTeamMember(api);
  return (await admin.get(`/admin/participants/${id}`)).body;
}

describe('list', () => {
  test.each([
    ['the start of the id', id => id.slice(0, 11)],
    ['the id in uppercase', id => id.toUpperCase()],
    ['the id as pasted from a CSV file', id => ` "${id}",\n`],
  ])('finds a participant by %s', async (description, buildSearch) => {
    await createActiveParticipant(api);

    const participants = await listParticipants({ search: buildSearch(participant.id) });

    expect(participants).toMatchObject([{ id: participant.id }]);
  });

  test.each(['not an id', 'f'.repeat(33)])('finds nobody for "%s"', async search => {
    expect(await listParticipants({ search })).toEqual([]);
  });

  test('filters by status', async () => {
    const { id } = await signInParticipant(api);

    expect(await listParticipants({ status: 'onboarding' })).toMatchObject([{ id }]);
  });
});

describe('alert no_recent_response', () => {
  const query = { alert: 'no_recent_response' };

  test.each([
    [47, 0],
    [48, 1],
  ])('%i hours after the last response lists %i', async (elapsedHours, expectedCount) => {
    await answerPrompts(api, participant, 1);

    api.clock.advanceBy(elapsedHours * MS_PER_HOUR);

    expect(await listParticipants(query)).toHaveLength(expectedCount);
  });

  test('counts from the start of the study without a response', async () => {
    api.clock.advanceBy(48 * MS_PER_HOUR);
    await createActiveParticipant(api);

    expect(await listParticipants(query)).toMatchObject([{ id: participant.id }]);
  });

  test('omits a withdrawn participant', async () => {
    await participant.post('/withdraw', { deleteData: false });

    api.clock.advanceBy(48 * MS_PER_HOUR);

    expect(await listParticipants(query)).toEqual([]);
  });
});

describe('alert delivery_problem', () => {
  async function listAfterReport(fields) {
    await participant.put('/participant/device-report', { ...DEVICE_REPORT, ...fields });
    return listParticipants({ alert: 'delivery_problem' });
  }

  test.each([
    ['notifications_denied', { notificationsAllowed: false }],
    ['exact_alarms_denied', { exactAlarmsAllowed: false }],
    ['clock_offset', { clockOffsetSeconds: -301 }],
  ])('lists %s', async (problem, fields) => {
    expect(await listAfterReport(fields)).toMatchObject([{ deliveryProblems: [problem] }]);
  });

  test('omits an iPhone, which has no exact-alarm permission', async () => {
    expect(await listAfterReport({ platform: 'ios', exactAlarmsAllowed: null })).toEqual([]);
  });
});

describe('detail', () => {
  test('masks the phone number', async () => {
    const detail = await getDetail(participant);

    expect(detail.participant.maskedPhoneNumber).toBe('+49 ••• 78');
    expect(JSON.stringify(detail)).not.toContain('15112345678');
  });

  test('has the due prompts with their states', async () => {
    await answerPrompts(api, participant, 1);
    await advanceToNextPrompt(api, participant);
    await advanceToNextPrompt(api, participant);

    expect((await getDetail(participant)).prompts).toMatchObject([
      { studyDay: 1, slot: 1, scheduledLocalTime: '09:45', state: 'answered' },
      { studyDay: 1, slot: 2, scheduledLocalTime: '13:15', state: 'expired' },
      { studyDay: 1, slot: 3, scheduledLocalTime: '16:45', state: 'open' },
    ]);
  });

  test('has the responses, newest first', async () => {
    await answerPrompts(api, participant, 1, { description: 'Rain', pleasantness: 0 });
    await answerPrompts(api, participant, 1, { description: 'Toast', categories: ['food'] });

    expect((await getDetail(participant)).responses).toMatchObject([
      { description: 'Toast', categories: ['food'] },
      { description: 'Rain', pleasantness: 0 },
    ]);
  });

  test('has the device report', async () => {
    await participant.put('/participant/device-report', DEVICE_REPORT);

    expect((await getDetail(participant)).deviceReport).toMatchObject(DEVICE_REPORT);
  });

  test('is available during setup', async () => {
    expect(await getDetail(await signInParticipant(api))).toMatchObject({
      participant: { status: 'onboarding', consentedAt: null },
      deviceReport: null,
      prompts: [],
    });
  });
});
