import { MS_PER_HOUR } from '@nosenote/domain';
import { downloadExport } from '../../support/exportDownload.js';
import {
  createActiveParticipant,
  DEVICE_ID,
  signInParticipant,
} from '../../support/participants.js';
import {
  advanceToNextPrompt,
  createParticipantWithOpenPrompt,
  drawSegmentMidpoints,
  NOTHING_REPORT,
  postResponse,
} from '../../support/study.js';
import { setUpTestApi } from '../../support/testApi.js';

const api = setUpTestApi();
let participant;
let prompt;

beforeEach(async () => {
  drawSegmentMidpoints();
  ({ participant, prompt } = await createParticipantWithOpenPrompt(api, {
    payoutEmail: 'name@example.org',
  }));
});

async function downloadRows(fileName, query) {
  const { tables } = await downloadExport(api, query);
  return tables[fileName];
}

test('exports a response with the schedule of its prompt', async () => {
  const times = { startedAt: '2027-02-01T08:45:30.000Z', submittedAt: '2027-02-01T08:46:15.500Z' };
  api.clock.setNow('2027-02-01T09:00:00Z');
  await postResponse(participant, prompt, { ...times, pleasantness: 0, categories: ['drink'] });

  const rows = await downloadRows('prompts.csv');

  expect(rows).toMatchObject([
    {
      participant_id: participant.id,
      prompt_id: prompt.id,
      country_code: 'DE',
      study_day: '1',
      slot: '1',
      local_date: '2027-02-01',
      scheduled_local_time: '09:45:00',
      time_zone: 'Europe/Berlin',
      scheduled_at: '2027-02-01T08:45:00.000Z',
      prompt_state: 'answered',
      started_at: times.startedAt,
      submitted_at: times.submittedAt,
      received_at: '2027-02-01T09:00:00.000Z',
      latency_seconds: '30.000',
      duration_seconds: '45.500',
      smelled_something: '1',
      category_food: '0',
      category_drink: '1',
      pleasantness: '0',
      photo_file: '',
      photo_missing_reason: 'permission_denied',
    },
  ]);
});

test('exports a missed prompt with every answer column empty', async () => {
  api.clock.advanceBy(MS_PER_HOUR);

  const [row] = await downloadRows('prompts.csv');

  const stateIndex = Object.keys(row).indexOf('prompt_state');
  expect(Object.values(row).slice(stateIndex).join('')).toBe('expired');
});

test('leaves the smell columns of a "nothing" report empty', async () => {
  await postResponse(participant, prompt, NOTHING_REPORT);

  const [row] = await downloadRows('prompts.csv');

  expect(row).toMatchObject({
    smelled_something: '0',
    description: '',
    category_food: '',
    intensity: '',
  });
});

test('omits prompts that were never fetched', async () => {
  await api.db('prompts').whereNot({ id: prompt.id }).update({ fetchedAt: null });
  api.clock.advanceBy(48 * MS_PER_HOUR);

  expect(await downloadRows('prompts.csv')).toHaveLength(1);
});

test.each([
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['+1', "'+1"],
  ['- coffee', "'- coffee"],
  ['@home', "'@home"],
  ["'quoted'", "''quoted'"],
  ['قهوة, "コーヒー"\n☕ a=b?', 'قهوة, "コーヒー"\n☕ a=b?'],
])('exports the description %j as %j', async (description, expected) => {
  await postResponse(participant, prompt, { description });

  const [row] = await downloadRows('prompts.csv');

  expect(row.description).toBe(expected);
});

test('exports compliance as answered prompts divided by due prompts', async () => {
  await postResponse(participant, prompt);
  await advanceToNextPrompt(api, participant);
  api.clock.advanceBy(MS_PER_HOUR);

  const rows = await downloadRows('participants.csv');

  expect(rows).toMatchObject([
    { active_day_count: '1', due_prompt_count: '2', response_count: '1', compliance: '0.5000' },
  ]);
});

test('exports the device report as text', async () => {
  await participant.put('/participant/device-report', {
    platform: 'android',
    osVersion: null,
    model: '=1+1',
    appVersion: '1.0.0',
    notificationsAllowed: true,
    exactAlarmsAllowed: false,
    clockOffsetSeconds: -3,
  });

  const [row] = await downloadRows('participants.csv');

  expect(row).toMatchObject({
    os_version: '',
    device_model: "'=1+1",
    exact_alarms_allowed: '0',
    clock_offset_seconds: '-3',
  });
});

test('omits a participant who has not consented', async () => {
  await signInParticipant(api);

  expect(await downloadRows('participants.csv')).toMatchObject([
    { participant_id: participant.id },
  ]);
});

test('applies the country filter', async () => {
  await createActiveParticipant(api, { phoneE164: '+12025550123', countryCode: 'US' });

  const { tables } = await downloadExport(api, { countryCode: 'US' });

  expect(tables).toMatchObject({ 'prompts.csv': [], 'participants.csv': [{ country_code: 'US' }] });
});

test('lists a participant who requested deletion only in deleted_participants.csv', async () => {
  await postResponse(participant, prompt);
  await participant.post('/withdraw', { deleteData: true });

  const { tables } = await downloadExport(api);

  expect(tables).toMatchObject({
    'prompts.csv': [],
    'participants.csv': [],
    'deleted_participants.csv': [{ participant_id: participant.id }],
  });
});

test('holds no direct identifier', async () => {
  await postResponse(participant, prompt);

  const { files } = await downloadExport(api);

  for (const identifier of [participant.phoneE164.slice(1), 'name@example.org', DEVICE_ID]) {
    expect(Object.values(files).join('')).not.toContain(identifier);
  }
});

test('starts each CSV file with a byte order mark followed by the codebook’s columns', async () => {
  const { files } = await downloadExport(api);

  const { resources } = JSON.parse(files['datapackage.json']);
  expect(resources).toHaveLength(3);
  for (const { path, schema } of resources) {
    const [header] = files[path].toString().split('\n');
    expect(header).toBe(`\ufeff${schema.fields.map(field => field.name).join(',')}`);
  }
});
