import { randomUUID } from 'node:crypto';
import { TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { subMinutes } from 'date-fns/subMinutes';
import { enrolParticipant } from '../../src/services/recruitment.js';
import { computeKeyedHash } from '../../src/services/tokens.js';
import { renderScenePhoto } from './scenes.js';
import { buildStudyHistory } from './studyHistory.js';

const WAKING_HOURS = { wakeStart: '08:00', wakeEnd: '23:00' };

const jpegPromiseByScene = new Map();

function getScenePhoto(scene) {
  if (!jpegPromiseByScene.has(scene)) jpegPromiseByScene.set(scene, renderScenePhoto(scene));
  return jpegPromiseByScene.get(scene);
}

function getStatusFields({ responseCount, isWithdrawn }, lastResponseAt) {
  if (isWithdrawn) return { status: 'withdrawn', withdrawnAt: lastResponseAt };
  if (responseCount < TARGET_RESPONSE_COUNT) return { status: 'active' };
  return { status: 'completed', completedAt: lastResponseAt };
}

async function seedParticipant({ config, db, clock, photoStorage }, profile) {
  const now = clock.getNow();
  const fields = { id: randomUUID(), ...WAKING_HOURS, ...profile.fields };
  const { prompts, answers } = buildStudyHistory(
    { ...fields, previousWakingWindows: [] },
    { ...profile, now }
  );
  const responses = answers.map(answer => answer.response);
  const createdAt = subMinutes(prompts[0]?.scheduledAt ?? now, 30);
  const lastResponseAt = responses.at(-1)?.submittedAt;

  const participant = await enrolParticipant(db, {
    ...fields,
    ...getStatusFields(profile, lastResponseAt),
    phoneHash: computeKeyedHash(config, fields.phoneE164),
    eligibilityConfirmed: true,
    consentVersion: config.consentVersion,
    consentLanguage: fields.language,
    consentedAt: createdAt,
    studyStartedAt: createdAt,
    createdAt,
    completedCount: responses.length,
    lastResponseAt,
  });
  const participantId = participant.id;
  const photos = responses.map(({ photoKey, receivedAt }) => ({
    photoKey,
    participantId,
    createdAt: receivedAt,
  }));
  await db.batchInsert('prompts', prompts).transacting(db);
  await db.batchInsert('photos', photos).transacting(db);
  await db.batchInsert('responses', responses).transacting(db);
  await db('deviceReports').insert({
    ...profile.deviceReport,
    participantId,
    reportedAt: lastResponseAt ?? now,
  });
  await Promise.all(
    answers.map(async ({ response, scene }) =>
      photoStorage.savePhoto(response.photoKey, await getScenePhoto(scene))
    )
  );
  return participant;
}

/** Creates a participant with prompts, responses and photos for each of `profiles`. */
export async function seedParticipants(context, profiles) {
  const participants = [];
  for (const profile of profiles) {
    participants.push(await seedParticipant(context, profile));
  }
  return participants;
}
