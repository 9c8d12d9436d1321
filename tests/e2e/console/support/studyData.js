import { seedParticipants } from '@nosenote/api/dev/seed/participants.js';
import { insertThread } from '@nosenote/api/tests/support/threads.js';

const DEVICE_REPORT = {
  platform: 'android',
  notificationsAllowed: true,
  exactAlarmsAllowed: true,
  clockOffsetSeconds: 0,
};

let lastSubscriberNumber = 2_000_000;

function buildProfile({
  responseCount = 0,
  missedCount = 0,
  idleDayCount = 0,
  isWithdrawn,
  deviceReport,
  ...fields
}) {
  lastSubscriberNumber += 1;
  return {
    responseCount,
    missedCount,
    idleDayCount,
    isWithdrawn,
    deviceReport: { ...DEVICE_REPORT, ...deviceReport },
    fields: {
      phoneE164: `+1415${lastSubscriberNumber}`,
      countryCode: 'US',
      language: 'en',
      timeZone: 'UTC',
      payoutEmail: 'participant@example.org',
      ...fields,
    },
  };
}

/** Inserts a participant for each options object. Every response has a photo. */
export async function createParticipants(study, optionsList) {
  const participants = await study.db.transaction(trx =>
    seedParticipants({ ...study, db: trx }, optionsList.map(buildProfile))
  );
  return participants.map(participant => ({ ...participant, shortId: participant.id.slice(0, 8) }));
}

export async function createParticipant(study, options = {}) {
  const [participant] = await createParticipants(study, [options]);
  return participant;
}

/** Inserts an unanswered thread with one message by the participant, and returns its id. */
export async function createThread(study, participant, { body = 'Hello', ...fields } = {}) {
  const id = await insertThread(study, {
    participantId: participant.id,
    isUnanswered: true,
    ...fields,
  });
  await study.db('messages').where({ id }).update({ body });
  return id;
}

/** Replaces the random answers of every response with a rated smell. */
export function setSmellDescription(study, description) {
  const ratings = { pleasantness: 0, intensity: 0.5, familiarity: 1 };
  return study
    .db('responses')
    .update({ smelledSomething: true, description, categories: ['drink'], ...ratings });
}
