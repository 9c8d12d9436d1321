import { randomInt } from 'node:crypto';
import { SAMPLE_PHOTO_URI } from '../../dev/fakes/samplePhoto';
import { insertPastResponses } from './pastResponses';
import { readSignInCode, setServerTime } from './testApi';
import { createTestDevice, moveToPrompt, startTestServices } from './testDevice';

/** 06:00 in the fake device's default zone, so the first day has all four prompts. */
export const ENROLMENT_TIME = '2027-02-01T06:00:00Z';

const SMELL_ANSWERS = {
  smelledSomething: true,
  description: 'Fresh bread',
  categories: ['food'],
  pleasantness: 0.9,
  intensity: 0.4,
  familiarity: 0.8,
  placeType: 'shop',
  indoor: true,
};

/** Returns a random German mobile number, because test files share a database. */
export function createPhoneNumber() {
  return `+49151${randomInt(10_000_000, 100_000_000)}`;
}

export async function signIn(services, phoneE164, { confirmMove } = {}) {
  await services.session.requestCode({ phoneE164, countryCode: 'DE' });
  const code = await readSignInCode(phoneE164);
  await services.session.verifyCode({ phoneE164, code, confirmMove });
  await services.sync.waitUntilIdle();
}

/**
 * Enrols a participant at `now` on a new fake device, and leaves the services running. The other
 * options override fields of DEFAULT_DEVICE_STATE. Returns `{ services, device, participant,
 * prompts }`, where `prompts` are those of the first plan.
 */
export async function startActiveParticipant({
  now = ENROLMENT_TIME,
  wakeStart = '08:00',
  wakeEnd = '22:00',
  responseCount = 0,
  ...deviceState
} = {}) {
  await setServerTime(now);
  const device = await createTestDevice({ notificationPermission: 'granted', ...deviceState });
  const services = await startTestServices(device);
  const { api, stores } = services;
  await signIn(services, createPhoneNumber());
  const consent = await api.getConsent('en');
  await api.updateParticipant({ eligibilityConfirmed: true, consentVersion: consent.version });
  const timeZone = device.clock.getTimeZone();
  const { id } = await api.updateParticipant({ wakeStart, wakeEnd, timeZone });
  if (responseCount > 0) await insertPastResponses(id, responseCount);
  await services.sync.syncPlan();
  expect(stores.runtime.getState().syncError).toBeNull();

  const { participant } = stores.session.getState();
  return { services, device, participant, prompts: stores.plan.getState().prompts };
}

/** Like `startActiveParticipant`, but with the app closed. Returns `{ device, participant, prompts }`. */
export async function createActiveParticipant(options) {
  const { services, ...enrolment } = await startActiveParticipant(options);
  await services.stopServices();
  return enrolment;
}

/** Sets the open draft to a smell report with a photo. `answers` overrides fields of the draft. */
export async function completeDraft({ questionnaire }, answers) {
  questionnaire.updateDraft({ ...SMELL_ANSWERS, ...answers });
  await questionnaire.attachPhoto(SAMPLE_PHOTO_URI);
}

/** Moves both clocks to `prompt`, opens it and completes its draft. */
export async function fillDraft(services, prompt, answers) {
  await services.sync.waitUntilIdle();
  await moveToPrompt(services.device, prompt);
  expect(services.questionnaire.openPrompt(prompt.id)).toBe('open');
  await completeDraft(services, answers);
}

/** Submits a response to `prompt`, waits for the first attempt to send it and returns its id. */
export async function answerPrompt(services, prompt, answers) {
  await fillDraft(services, prompt, answers);
  const responseId = await services.questionnaire.submitDraft();
  await services.sync.waitUntilIdle();
  return responseId;
}

/** Switches airplane mode on, leaves it on, and queues a response to `prompt`. */
export async function answerPromptOffline(services, prompt) {
  services.device.controls.setState({ isAirplaneMode: true });
  return answerPrompt(services, prompt);
}
