import { fireEvent, screen } from '@testing-library/react-native';
import { QUESTIONNAIRE_STEPS } from '../../src/utils/questionnaireSteps';
import { createActiveParticipant, fillDraft, startActiveParticipant } from './participants';
import { findHeading, pressButton, pressControl, renderApp } from './renderApp';
import { listServerResponses } from './testApi';
import { moveToPrompt } from './testDevice';

export const FIRST_QUESTION = 'Do you smell anything right now?';

/** Enrols a participant, launches the app from its icon and waits for the first sync. */
export async function openHome(options) {
  const enrolment = await createActiveParticipant(options);
  const services = await renderApp(enrolment.device);
  await services.sync.waitUntilIdle();
  return { ...enrolment, services };
}

/** Enrols a participant and launches the app with a tap on the first prompt's notification. */
export async function openQuestionnaire(options) {
  const enrolment = await createActiveParticipant(options);
  const { device, prompts } = enrolment;
  await moveToPrompt(device, prompts[0]);
  await device.controls.tapNotification(prompts[0].id);
  const services = await renderApp(device);
  await findHeading(FIRST_QUESTION);
  return { ...enrolment, services };
}

/**
 * Launches the app on `step` of a complete draft. `answers` overrides fields of the draft,
 * `components` those of the device, and the other options are those of `startActiveParticipant`.
 */
export async function openQuestionnaireAtStep(step, { answers, components, ...options } = {}) {
  const { services: firstServices, ...enrolment } = await startActiveParticipant(options);
  const { device, prompts } = enrolment;
  await fillDraft(firstServices, prompts[0]);
  const stepIndex = QUESTIONNAIRE_STEPS.indexOf(step);
  firstServices.questionnaire.updateDraft({ ...answers, stepIndex });
  await firstServices.stopServices();

  await tapPromptNotification(device, prompts[0]);
  const services = await renderApp({
    ...device,
    components: { ...device.components, ...components },
  });
  await screen.findByRole('heading', { name: services.i18n.t(`questionnaire.titles.${step}`) });
  return { ...enrolment, services };
}

/** Delivers a tap whether or not the notification is still presented. */
export function tapPromptNotification(device, prompt) {
  return device.controls.emitNotificationTap({ type: 'prompt', promptId: prompt.id });
}

export function getNativeSlider(scale) {
  return screen.getByTestId(`slider-${scale}`, { includeHiddenElements: true });
}

/** `eventName` is `SlidingStart`, `ValueChange` or `SlidingComplete`. */
export function emitSliderEvent(scale, eventName, value) {
  fireEvent(getNativeSlider(scale), `onRNCSlider${eventName}`, { nativeEvent: { value } });
}

export function dragSlider(scale, value) {
  emitSliderEvent(scale, 'SlidingStart', getNativeSlider(scale).props.value);
  emitSliderEvent(scale, 'ValueChange', value);
  emitSliderEvent(scale, 'SlidingComplete', value);
}

/** Answers the place step and the photo step, which leads to the review. */
export async function answerPlaceAndPhoto() {
  await pressControl('radio', 'At home');
  await pressControl('radio', 'Indoors');
  await pressButton('Next');
  await pressButton('Take photo');
  await pressButton('Next');
}

/** Submits the review and returns the response's row once the server has stored it. */
export async function submitReview(participant) {
  await pressButton('Submit');
  await findHeading('Sent, thank you');
  return (await listServerResponses(participant.id)).at(-1);
}

export function findProgressRing(completedCount) {
  const name = `Questionnaires completed: ${completedCount} of 40`;
  return screen.findByRole('progressbar', { name });
}

/** Stops the corrected clock at `instant`, so that a countdown has one exact value. */
export function freezeClock({ device, clock }, instant) {
  const instantMs = new Date(instant).getTime();
  device.clock.getNowMs = () => clock.convertToDeviceMs(instantMs);
}

export function findCountdown(time) {
  return screen.findByText(`\u2066${time}\u2069 left`);
}
