import { LANGUAGES, PARTICIPANT_STATUSES, TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { selectDeletedParticipants, selectExportedParticipants } from '../db/exportRows.js';

const IDENTITY_COLUMNS = [
  {
    name: 'participant_id',
    type: 'string',
    format: 'uuid',
    sql: 'id',
    description: 'Pseudonymous id of the participant.',
  },
  {
    name: 'country_code',
    type: 'string',
    description: 'Country of recruitment (ISO 3166-1 alpha-2).',
  },
];

const ENROLMENT_COLUMNS = [
  {
    name: 'status',
    type: 'string',
    constraints: { enum: PARTICIPANT_STATUSES },
    description:
      '"onboarding" has consented but not set waking hours; "completed" has reached 40 responses or the end of active day 20.',
  },
  {
    name: 'language',
    type: 'string',
    constraints: { enum: LANGUAGES },
    description: 'Current language of the app (ISO 639-1).',
  },
  {
    name: 'consent_version',
    type: 'string',
    description: 'Version of the accepted consent statement.',
  },
  {
    name: 'consent_language',
    type: 'string',
    constraints: { enum: LANGUAGES },
    description: 'Language of the accepted consent statement.',
  },
  {
    name: 'consented_at',
    type: 'datetime',
    description: 'Acceptance of the consent statement (UTC).',
  },
  {
    name: 'study_started_at',
    type: 'datetime',
    description: 'First saving of waking hours (UTC).',
  },
  {
    name: 'completed_at',
    type: 'datetime',
    description:
      'Submission of the 40th response, or end of the last prompt of active day 20 (UTC).',
  },
  {
    name: 'withdrawn_at',
    type: 'datetime',
    description:
      'Arrival of the withdrawal at the server (UTC). If it was made earlier, offline, the prompts in between are not in prompts.csv.',
  },
  {
    name: 'wake_start',
    type: 'time',
    sql: 'wake_start::time',
    description: 'Latest start of the waking window, in local time.',
  },
  {
    name: 'wake_end',
    type: 'time',
    sql: 'wake_end::time',
    description: 'Latest end of the waking window. A time before wake_start is on the next day.',
  },
  { name: 'time_zone', type: 'string', description: 'Latest IANA time zone of the phone.' },
];

function defineCountColumn(name, description, maximum) {
  return {
    name,
    type: 'integer',
    sql: `coalesce(${name}, 0)`,
    constraints: { minimum: 0, maximum },
    description,
  };
}

const COUNT_COLUMNS = [
  defineCountColumn('active_day_count', 'Local dates on which a prompt fell due.'),
  defineCountColumn('due_prompt_count', 'Rows of this participant in prompts.csv.'),
  defineCountColumn('response_count', 'Answered prompts.', TARGET_RESPONSE_COUNT),
  {
    name: 'compliance',
    type: 'number',
    sql: 'round(response_count::numeric / due_prompt_count, 4)',
    constraints: { minimum: 0, maximum: 1 },
    description: 'response_count divided by due_prompt_count. Empty before the first prompt.',
  },
];

const DEVICE_COLUMNS = [
  {
    name: 'platform',
    type: 'string',
    constraints: { enum: ['ios', 'android'] },
    description:
      'Operating system of the phone. This and the following columns are from its latest report.',
  },
  {
    name: 'os_version',
    type: 'string',
    isFreeText: true,
    description: 'Version of the operating system.',
  },
  {
    name: 'device_model',
    type: 'string',
    sql: 'model',
    isFreeText: true,
    description: 'Model name of the phone.',
  },
  { name: 'app_version', type: 'string', isFreeText: true, description: 'Version of the app.' },
  {
    name: 'notifications_allowed',
    type: 'boolean',
    description: 'Whether the app may show notifications.',
  },
  {
    name: 'exact_alarms_allowed',
    type: 'boolean',
    description:
      'Whether Android lets the app notify at an exact time. With 0, a prompt can arrive late. Empty on iOS.',
  },
  {
    name: 'clock_offset_seconds',
    type: 'integer',
    description:
      'The phone’s clock minus the server’s. The app corrects its timestamps by this offset.',
  },
  {
    name: 'device_reported_at',
    type: 'datetime',
    sql: 'reported_at',
    description: 'Time of the phone’s latest report (UTC).',
  },
];

export const PARTICIPANT_TABLE = {
  name: 'participants',
  description: 'One row for each participant who consented and has not requested deletion.',
  selectRows: selectExportedParticipants,
  columns: [...IDENTITY_COLUMNS, ...ENROLMENT_COLUMNS, ...COUNT_COLUMNS, ...DEVICE_COLUMNS],
  sortColumns: ['id'],
  primaryKey: ['participant_id'],
};

export const DELETED_PARTICIPANT_TABLE = {
  name: 'deleted_participants',
  description:
    'Participants who requested deletion. Remove their rows and photos from every earlier export.',
  selectRows: selectDeletedParticipants,
  columns: [
    ...IDENTITY_COLUMNS,
    {
      name: 'deletion_requested_at',
      type: 'datetime',
      description: 'Arrival of the request at the server (UTC).',
    },
  ],
  sortColumns: ['id'],
  primaryKey: ['participant_id'],
};
