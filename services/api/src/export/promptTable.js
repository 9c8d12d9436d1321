import {
  LANGUAGES,
  PHOTO_MISSING_REASONS,
  PLACE_TYPES,
  PROMPTS_PER_DAY,
  SMELL_CATEGORIES,
} from '@nosenote/domain';
import { selectExportedPrompts } from '../db/exportRows.js';

export const PHOTO_FILE_SQL = `
  CASE WHEN photo_key IS NOT NULL THEN 'photos/' || participant_id || '/' || id || '.jpg' END`;

function defineCategoryColumn(category) {
  return {
    name: `category_${category}`,
    type: 'boolean',
    sql: `CASE WHEN smelled_something THEN '${category}' = ANY (categories) END`,
    description: `Whether "${category}" was chosen. The question is optional and allows several choices. Empty without a smell.`,
    question: 'What kind of smell is it?',
  };
}

function defineRatingColumn(name, question, [lowLabel, highLabel]) {
  return {
    name,
    type: 'number',
    constraints: { minimum: 0, maximum: 1 },
    description: `Position on a continuous scale from 0 ("${lowLabel}") to 1 ("${highLabel}"). Empty without a smell.`,
    question,
  };
}

const SCHEDULE_COLUMNS = [
  {
    name: 'participant_id',
    type: 'string',
    format: 'uuid',
    description: 'Pseudonymous id of the participant.',
  },
  {
    name: 'prompt_id',
    type: 'string',
    format: 'uuid',
    sql: 'id',
    description: 'Id of the prompt.',
  },
  {
    name: 'country_code',
    type: 'string',
    description: 'Country of recruitment (ISO 3166-1 alpha-2).',
  },
  {
    name: 'study_day',
    type: 'integer',
    constraints: { minimum: 1 },
    description: 'Number of the active day. A date on which no prompt fell due is not counted.',
  },
  {
    name: 'slot',
    type: 'integer',
    constraints: { minimum: 1, maximum: PROMPTS_PER_DAY },
    description: 'Quarter of the waking window from which the time was drawn.',
  },
  {
    name: 'local_date',
    type: 'date',
    description: 'Local date on which the waking window started, also for a prompt after midnight.',
  },
  {
    name: 'scheduled_local_time',
    type: 'time',
    description: 'Wall-clock time of the prompt in time_zone.',
  },
  {
    name: 'time_zone',
    type: 'string',
    description: 'IANA time zone for which the prompt was planned.',
  },
  {
    name: 'scheduled_at',
    type: 'datetime',
    description: 'Time for which the notification was scheduled (UTC).',
  },
];

const TIMING_COLUMNS = [
  {
    name: 'prompt_state',
    type: 'string',
    sql: 'state',
    constraints: { enum: ['answered', 'expired', 'open'] },
    description:
      'State at the time of the export. "expired" is a missed prompt; it becomes "answered" in a later export if a phone was still holding the answer offline.',
  },
  {
    name: 'opened_at',
    type: 'datetime',
    description:
      'First opening of the prompt (UTC). Can be empty for a prompt that was opened offline and not submitted.',
  },
  {
    name: 'started_at',
    type: 'datetime',
    description: 'Start of the submitted questionnaire (UTC), by the phone’s corrected clock.',
  },
  {
    name: 'submitted_at',
    type: 'datetime',
    description: 'Submission on the phone (UTC), by the phone’s corrected clock.',
  },
  {
    name: 'received_at',
    type: 'datetime',
    description: 'Arrival of the response at the server (UTC).',
  },
  {
    name: 'latency_seconds',
    type: 'number',
    sql: 'round(extract(epoch FROM started_at - scheduled_at), 3)',
    description: 'started_at minus scheduled_at. The server accepts from -120 to under 900.',
  },
  {
    name: 'duration_seconds',
    type: 'number',
    sql: 'round(extract(epoch FROM submitted_at - started_at), 3)',
    description:
      'submitted_at minus started_at. Never negative: 0 means that the phone’s clock was set back in between.',
  },
];

const ANSWER_COLUMNS = [
  {
    name: 'language',
    type: 'string',
    constraints: { enum: LANGUAGES },
    description: 'Language in which the questionnaire was shown (ISO 639-1).',
  },
  {
    name: 'smelled_something',
    type: 'boolean',
    description: '1 for "Yes, I smell something", 0 for "No, I smell nothing".',
    question: 'Do you smell anything right now?',
  },
  {
    name: 'description',
    type: 'string',
    isFreeText: true,
    description: 'Free text of up to 500 characters. Empty without a smell.',
    question: 'What do you smell?',
  },
  ...SMELL_CATEGORIES.map(defineCategoryColumn),
  defineRatingColumn('pleasantness', 'How pleasant or unpleasant is the smell?', [
    'Extremely unpleasant',
    'Extremely pleasant',
  ]),
  defineRatingColumn('intensity', 'How intense is the smell?', [
    'Extremely weak',
    'Extremely strong',
  ]),
  defineRatingColumn('familiarity', 'How familiar is the smell?', [
    'Not at all familiar',
    'Extremely familiar',
  ]),
  {
    name: 'place_type',
    type: 'string',
    constraints: { enum: PLACE_TYPES },
    description:
      'Self-reported kind of place. It is asked independently of indoor, so "outdoors" with indoor = 1 can occur.',
    question: 'Where are you?',
  },
  {
    name: 'indoor',
    type: 'boolean',
    description: '1 for indoors, 0 for outdoors.',
    question: 'Are you indoors or outdoors?',
  },
  {
    name: 'photo_file',
    type: 'string',
    sql: PHOTO_FILE_SQL,
    description: 'Path of the JPEG in an export that includes photos.',
    question: 'Take a photo of your surroundings',
  },
  {
    name: 'photo_missing_reason',
    type: 'string',
    constraints: { enum: [...PHOTO_MISSING_REASONS, 'removed_by_team'] },
    description:
      'Why a response has no photo: camera access was denied, the camera failed, the phone lost the file, the server rejected the file, or the study team removed it.',
  },
];

export const PROMPT_TABLE = {
  name: 'prompts',
  description:
    'One row for each prompt that a phone fetched and that fell due. The answer columns of a missed prompt are empty.',
  selectRows: selectExportedPrompts,
  columns: [...SCHEDULE_COLUMNS, ...TIMING_COLUMNS, ...ANSWER_COLUMNS],
  sortColumns: ['participantId', 'localDate', 'slot'],
  primaryKey: ['prompt_id'],
  foreignKeys: [
    {
      fields: ['participant_id'],
      reference: { resource: 'participants', fields: ['participant_id'] },
    },
  ],
};
