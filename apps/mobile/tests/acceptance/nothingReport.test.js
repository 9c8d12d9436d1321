import {
  answerPlaceAndPhoto,
  findProgressRing,
  openQuestionnaire,
  submitReview,
} from '../support/questionnaireSteps';
import { findHeading, pressButton, pressControl } from '../support/renderApp';

describe('choosing "nothing"', () => {
  let services;
  let participant;

  beforeEach(async () => {
    ({ services, participant } = await openQuestionnaire({ responseCount: 3 }));
    await pressControl('radio', 'No, I smell nothing');
    await pressButton('Next');
  });

  test('skips to the place step', async () => {
    expect(await findHeading('Where are you?')).toBeOnTheScreen();
  });

  test('increases completedCount by 1 on submission', async () => {
    await answerPlaceAndPhoto();
    await submitReview(participant);
    await pressButton('Done');

    expect(await findProgressRing(4)).toBeOnTheScreen();
    expect(await services.api.getParticipant()).toMatchObject({ completedCount: 4 });
  });

  test('stores a response without ratings', async () => {
    await answerPlaceAndPhoto();

    expect(await submitReview(participant)).toMatchObject({
      smelled_something: false,
      description: null,
      pleasantness: null,
      intensity: null,
      familiarity: null,
      place_type: 'home',
      indoor: true,
      photo_key: expect.any(String),
    });
  });
});
