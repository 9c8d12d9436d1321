import { openQuestionnaireAtStep } from '../support/questionnaireSteps';
import { findHeading, pressButton } from '../support/renderApp';
import { listSyncStates } from '../support/serviceState';
import { listServerResponses } from '../support/testApi';
import { setAirplaneMode } from '../support/testDevice';

const QUEUED_MESSAGE = 'Saved, will send when online';

describe('a submission in airplane mode', () => {
  let services;
  let participant;

  beforeEach(async () => {
    const answers = { description: 'Rain' };
    ({ services, participant } = await openQuestionnaireAtStep('review', { answers }));
    await setAirplaneMode(services, true);
    await pressButton('Submit');
  });

  test('shows the queued message', async () => {
    expect(await findHeading(QUEUED_MESSAGE)).toBeOnTheScreen();
    expect(listSyncStates(services)).toEqual(['pending']);
  });

  test('reaches the server after reconnecting', async () => {
    await findHeading(QUEUED_MESSAGE);

    await setAirplaneMode(services, false);

    expect(await findHeading('Sent, thank you')).toBeOnTheScreen();
    expect(listSyncStates(services)).toEqual(['synced']);
    expect(await listServerResponses(participant.id)).toMatchObject([
      { description: 'Rain', photo_key: expect.any(String) },
    ]);
  });
});
