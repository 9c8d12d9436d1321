import { selectDuePrompts } from './duePrompts.js';
import { applyCountryScope, applyParticipantScope } from './scope.js';

const RESPONSE_COLUMNS = [
  'startedAt',
  'submittedAt',
  'receivedAt',
  'language',
  'smelledSomething',
  'description',
  'categories',
  'pleasantness',
  'intensity',
  'familiarity',
  'placeType',
  'indoor',
  'photoKey',
  'photoMissingReason',
];

export function selectExportedPrompts(db, { scope, now }) {
  return selectDuePrompts(db, now)
    .join('participants', 'participants.id', 'prompts.participantId')
    .modify(applyParticipantScope, scope)
    .select('participants.countryCode', ...RESPONSE_COLUMNS.map(name => `responses.${name}`));
}

export function selectExportedParticipants(db, { scope, now }) {
  const promptCounts = db
    .from(selectDuePrompts(db, now).as('duePrompts'))
    .groupBy('participantId')
    .select('participantId')
    .count({ duePromptCount: '*' })
    .max({ activeDayCount: 'studyDay' });
  return db('participants')
    .leftJoin(promptCounts.as('promptCounts'), 'promptCounts.participantId', 'participants.id')
    .leftJoin('deviceReports', 'deviceReports.participantId', 'participants.id')
    .modify(applyParticipantScope, scope)
    .whereNotNull('consentedAt')
    .select('participants.*', 'deviceReports.*', 'duePromptCount', 'activeDayCount', {
      responseCount: 'completedCount',
    });
}

export function selectDeletedParticipants(db, { scope }) {
  return db('participants').modify(applyCountryScope, scope).whereNotNull('deletionRequestedAt');
}
