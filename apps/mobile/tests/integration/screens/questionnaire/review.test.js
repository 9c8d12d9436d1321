import { MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  findCountdown,
  freezeClock,
  openQuestionnaireAtStep,
  submitReview,
} from '../../../support/questionnaireSteps';
import { enterText, findHeading, pressButton, pressControl } from '../../../support/renderApp';
import { getDraft } from '../../../support/serviceState';
import {
  createDeferredReply,
  replyAsProxy,
  replyWithApiError,
} from '../../../support/testTransport';

describe('an edit', () => {
  test('returns directly to the review', async () => {
    await openQuestionnaireAtStep('review');

    await pressButton('Edit: Description');
    await enterText('What do you smell?', 'Cinnamon');
    await pressButton('Next');

    expect(await findHeading('Check your answers')).toBeOnTheScreen();
    expect(screen.getByText('Cinnamon')).toBeOnTheScreen();
  });

  test('from "nothing" to "yes" asks for the description', async () => {
    await openQuestionnaireAtStep('review', {
      answers: { smelledSomething: false, description: '' },
    });

    await pressButton('Edit: Smell');
    await pressControl('radio', 'Yes, I smell something');
    await pressButton('Next');

    expect(await findHeading('What do you smell?')).toBeOnTheScreen();
  });
});

test.each([
  ['Saved, sending now', createDeferredReply().holdReply],
  ['Saved, will send when online', replyAsProxy(503)],
  ['Your answers couldn’t be counted', replyWithApiError(409, 'study_ended')],
])('shows the outcome "%s"', async (title, fault) => {
  const { device } = await openQuestionnaireAtStep('review');
  device.transport.injectFault('POST /responses', fault);

  await pressButton('Submit');

  expect(await findHeading(title)).toBeOnTheScreen();
});

test('keeps the answers for a retry after a failed disk write offline', async () => {
  const answers = { description: 'Pine' };
  const { device, participant } = await openQuestionnaireAtStep('review', { answers });
  device.controls.setState({
    storageFailures: { keyValueStorage: ['write'] },
    isAirplaneMode: true,
  });
  await pressButton('Submit');
  await screen.findByText('Your answers aren’t saved yet');

  device.controls.setState({ storageFailures: {}, isAirplaneMode: false });

  expect(await submitReview(participant)).toMatchObject({
    description: 'Pine',
    photo_key: expect.any(String),
  });
});

describe('the submit deadline', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await openQuestionnaireAtStep('review'));
    await services.sync.waitUntilIdle();
  });

  function setElapsedMs(elapsedMs) {
    freezeClock(services, Date.parse(getDraft(services).startedAt) + elapsedMs);
  }

  test('is counted down from the opening time', async () => {
    setElapsedMs(2 * MS_PER_MINUTE + 55 * MS_PER_SECOND);

    expect(await findCountdown('07:05')).toBeOnTheScreen();
  });

  test('is counted down left to right in Arabic', async () => {
    setElapsedMs(3 * MS_PER_MINUTE);

    await services.participant.changeLanguage('ar');
    await findHeading('راجع إجاباتك');

    expect(await screen.findByText(/\u2066(07:00|٠٧:٠٠)\u2069/)).toBeOnTheScreen();
  });

  test('is announced in the last minute', async () => {
    setElapsedMs(9 * MS_PER_MINUTE);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Less than 1 minute left'
      )
    );
  });

  test('disables Submit with an explanation', async () => {
    setElapsedMs(10 * MS_PER_MINUTE);

    expect(await screen.findByText(/must be submitted within 10 minutes/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('deletes the draft with its photo', async () => {
    setElapsedMs(10 * MS_PER_MINUTE);
    await findHeading('Time is up');

    expect(getDraft(services)).toBeNull();
    expect(services.device.photoFiles.listFileNames()).toEqual([]);
  });
});
