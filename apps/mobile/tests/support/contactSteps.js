import { SAMPLE_PHOTO_URI } from '../../dev/fakes/samplePhoto';
import { startActiveParticipant } from './participants';
import { findHeading, pressButton, pressTab, renderApp } from './renderApp';
import { queryDatabase } from './testApi';

export const THREAD_SUBJECT = 'Late prompts';

/** Enrols a participant who has started one thread. Returns `{ device, participant, threadId }`. */
export async function createParticipantWithThread({ hasPhoto = false } = {}) {
  const { services, device, participant } = await startActiveParticipant();
  const thread = { id: device.createUuid(), subject: THREAD_SUBJECT, body: 'First message' };
  if (hasPhoto) {
    const fileName = await device.photoFiles.savePhoto(SAMPLE_PHOTO_URI);
    const { photoKey } = await services.api.uploadPhoto(device.photoFiles.getUploadPart(fileName));
    thread.photoKey = photoKey;
  }
  await services.api.createThread(thread);
  await services.stopServices();
  return { device, participant, threadId: thread.id };
}

export async function openThreadList(device) {
  const services = await renderApp(device);
  await pressTab(/^Contact/);
  return services;
}

export async function openNewThread(device) {
  const services = await openThreadList(device);
  await pressButton('New message');
  return services;
}

export async function openThread(device) {
  const services = await openThreadList(device);
  await pressButton(new RegExp(THREAD_SUBJECT));
  await findHeading(THREAD_SUBJECT);
  return services;
}

/** Lists the messages of a participant's threads as `{ subject, body, hasPhoto }`, oldest first. */
export function listServerMessages(participantId) {
  return queryDatabase(
    `SELECT subject, body, photo_key IS NOT NULL AS "hasPhoto"
     FROM messages JOIN threads ON threads.id = thread_id
     WHERE participant_id = $1
     ORDER BY messages.created_at`,
    [participantId]
  );
}
