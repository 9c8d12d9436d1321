import { MS_PER_DAY } from '@nosenote/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { answerPrompt, answerPromptOffline, ENROLMENT_TIME } from '../../../support/participants';
import { findProgressRing, openHome } from '../../../support/questionnaireSteps';
import { findHeading, pressButton } from '../../../support/renderApp';
import { setClocks } from '../../../support/testDevice';

describe('the first-day explanation', () => {
  test('is shown before the first response', async () => {
    await openHome({ now: '2027-02-01T21:00:00Z' });

    expect(await screen.findByText('You get 4 prompts a day.')).toBeOnTheScreen();
  });

  test('is removed by the first response', async () => {
    const { services, prompts } = await openHome();

    await answerPrompt(services, prompts[0]);
    await findProgressRing(1);

    expect(screen.queryByText('How the study works')).toBeNull();
  });
});

describe('at 19 responses', () => {
  let services;
  let prompts;

  beforeEach(async () => {
    ({ services, prompts } = await openHome({ responseCount: 19 }));
  });

  test('shows the remaining count for the base award instead of the payout', () => {
    expect(screen.getByText('1 more questionnaire to earn your payment')).toBeOnTheScreen();
    expect(screen.queryByText('Your payment')).toBeNull();
  });

  test('asks for an email address after the next response', async () => {
    await answerPrompt(services, prompts[0]);

    await pressButton('Choose gift card or donation');

    expect(await findHeading('Payment')).toBeOnTheScreen();
  });
});

test('ends the study with a 40th response that is not sent yet', async () => {
  const { services, prompts } = await openHome({ responseCount: 39 });

  await answerPromptOffline(services, prompts[0]);

  expect(await findHeading('You completed the study')).toBeOnTheScreen();
});

test('shows both awards as earned at 40 responses', async () => {
  await openHome({ responseCount: 40 });

  expect(screen.getAllByText(/^Earned/)).toHaveLength(2);
});

test('states the result after active day 20', async () => {
  const { services, device } = await openHome({ responseCount: 36 });

  // The 36 responses took 9 active days.
  for (let dayIndex = 1; dayIndex <= 11; dayIndex += 1) {
    await setClocks(device, Date.parse(ENROLMENT_TIME) + dayIndex * MS_PER_DAY);
    await services.sync.syncPlan();
  }

  expect(await findHeading('Your study has ended')).toBeOnTheScreen();
  expect(screen.getByText('You completed 36 questionnaires.')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Earned/)).toHaveLength(1);
});

test('states the result after a withdrawal', async () => {
  const { services } = await openHome({ responseCount: 7 });

  await services.participant.withdrawFromStudy({ deleteData: false });

  expect(await findHeading('You have left the study')).toBeOnTheScreen();
  expect(screen.getByText('You completed 7 questionnaires.')).toBeOnTheScreen();
  expect(screen.getByText(/Payment starts at 20 questionnaires/)).toBeOnTheScreen();
});

test('removes the summary after a deletion request', async () => {
  const { services } = await openHome({ responseCount: 40 });
  await screen.findByRole('button', { name: /Your smell summary/ });

  await services.participant.withdrawFromStudy({ deleteData: true });

  await waitFor(() => expect(screen.queryByText('Your smell summary')).not.toBeOnTheScreen());
});
