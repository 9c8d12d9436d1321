import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openNewThread } from '../../support/contactSteps';
import { createActiveParticipant } from '../../support/participants';
import {
  FIRST_QUESTION,
  openQuestionnaire,
  openQuestionnaireAtStep,
} from '../../support/questionnaireSteps';
import { enterText, findHeading } from '../../support/renderApp';
import { openOnboardingStep } from '../../support/setupSteps';

let handlers;

beforeEach(() => {
  handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

/** React Native calls the newest handler first, until one returns true. */
function pressHardwareBack() {
  act(() => {
    [...handlers].findLast(handler => handler());
  });
}

test('returns to the previous setup step', async () => {
  await openOnboardingStep('Consent');

  pressHardwareBack();

  expect(await findHeading('Can you take part?')).toBeOnTheScreen();
});

test('returns to the previous applicable questionnaire step', async () => {
  await openQuestionnaireAtStep('place', { answers: { smelledSomething: false } });

  pressHardwareBack();

  expect(await findHeading(FIRST_QUESTION)).toBeOnTheScreen();
});

test('closes the questionnaire on its first step', async () => {
  await openQuestionnaire();

  pressHardwareBack();

  expect(await findHeading('Your questionnaire is still open')).toBeOnTheScreen();
});

test('asks before it discards typed text', async () => {
  const { device } = await createActiveParticipant();
  await openNewThread(device);
  await enterText('Subject', 'Gift card');

  pressHardwareBack();

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
