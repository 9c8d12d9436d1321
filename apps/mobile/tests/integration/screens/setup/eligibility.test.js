import { fireEvent, screen, within } from '@testing-library/react-native';
import { findHeading, pressButton } from '../../../support/renderApp';
import { findParticipantRow, openOnboardingStep } from '../../../support/setupSteps';
import { failWithTimeout } from '../../../support/testTransport';

const QUESTIONS = [/18 or older/, /normal sense of smell/, /only this phone/];

function answerQuestions(answers) {
  answers.forEach((name, index) => {
    fireEvent.press(within(screen.getByLabelText(QUESTIONS[index])).getByRole('radio', { name }));
  });
}

async function submitAnswers(answers) {
  answerQuestions(answers);
  await pressButton('Continue');
}

test('disables Continue until every question is answered', async () => {
  await openOnboardingStep('Eligibility');

  answerQuestions(['Yes', 'Yes']);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('opens consent after three confirmations', async () => {
  await openOnboardingStep('Eligibility');

  await submitAnswers(['Yes', 'Yes', 'Yes']);

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test.each([
  ['No', 'Yes', 'Yes'],
  ['Yes', 'No', 'Yes'],
  ['Yes', 'Yes', 'No'],
])('deletes the account after the answers %s, %s, %s', async (...answers) => {
  const { phoneE164 } = await openOnboardingStep('Eligibility');

  await submitAnswers(answers);

  await screen.findByText(/We’ve deleted your account/);
  expect(await findParticipantRow(phoneE164)).toBeUndefined();
});

test('retries a failed deletion on request', async () => {
  const { device } = await openOnboardingStep('Eligibility');
  device.transport.injectFault('DELETE /participant', failWithTimeout, { count: 1 });
  await submitAnswers(['No', 'Yes', 'Yes']);

  await pressButton('Try again');

  expect(await screen.findByText(/We’ve deleted your account/)).toBeOnTheScreen();
});

test('returns from the ineligible screen to the language picker', async () => {
  await openOnboardingStep('Eligibility');
  await submitAnswers(['No', 'Yes', 'Yes']);
  await screen.findByText(/We’ve deleted your account/);

  await pressButton('Back');

  expect(await findHeading('Choose your language')).toBeOnTheScreen();
});
