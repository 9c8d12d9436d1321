import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  answerPlaceAndPhoto,
  dragSlider,
  openQuestionnaire,
  openQuestionnaireAtStep,
  submitReview,
} from '../../../support/questionnaireSteps';
import { enterText, pressButton, pressControl, restartApp } from '../../../support/renderApp';
import { getDraft } from '../../../support/serviceState';

test('stores every answer of a smell report', async () => {
  const { participant } = await openQuestionnaire();

  await pressControl('radio', 'Yes, I smell something');
  await pressButton('Next');
  await enterText('What do you smell?', 'Burnt toast');
  await pressControl('checkbox', 'Food');
  await pressControl('checkbox', 'Smoke');
  await pressButton('Next');
  dragSlider('pleasantness', 0.25);
  dragSlider('intensity', 0.875);
  dragSlider('familiarity', 1);
  await pressButton('Next');
  await answerPlaceAndPhoto();

  expect(await submitReview(participant)).toMatchObject({
    smelled_something: true,
    description: 'Burnt toast',
    categories: ['food', 'smoke'],
    pleasantness: 0.25,
    intensity: 0.875,
    familiarity: 1,
    place_type: 'home',
    indoor: true,
    photo_key: expect.any(String),
  });
});

test.each([
  ['smell', { smelledSomething: null }],
  ['description', { description: ' \n' }],
  ['ratings', { intensity: null }],
  ['place', { placeType: null }],
  ['place', { indoor: null }],
])('disables Next on the %s step with %j', async (step, answers) => {
  await openQuestionnaireAtStep(step, { answers });

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('deselects a selected category on press', async () => {
  const answers = { categories: ['food', 'smoke'] };
  const { services } = await openQuestionnaireAtStep('description', { answers });

  await pressControl('checkbox', 'Food');

  expect(getDraft(services).categories).toEqual(['smoke']);
});

test('counts the remaining characters near the description limit', async () => {
  await openQuestionnaireAtStep('description');

  await enterText('What do you smell?', 'a'.repeat(499));

  expect(screen.getByText('1 character left')).toBeOnTheScreen();
});

test('resumes on the same step with the typed text after a force-quit', async () => {
  const { services } = await openQuestionnaire();
  await pressControl('radio', 'Yes, I smell something');
  await pressButton('Next');
  await enterText('What do you smell?', 'Wet pavement');

  await restartApp(services);
  await pressButton('Continue answering');

  expect(await screen.findByDisplayValue('Wet pavement')).toBeOnTheScreen();
});

test('keeps the draft when the questionnaire is closed', async () => {
  await openQuestionnaireAtStep('place', { answers: { placeType: 'work' } });

  await pressButton('Close');
  await pressButton('Continue answering');

  expect(await screen.findByRole('radio', { name: 'At work' })).toBeChecked();
});

test('announces a step change', async () => {
  await openQuestionnaireAtStep('ratings');

  await pressButton('Next');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Step 4 of 6. Where are you?'
  );
});

test('hides inactive pages from screen readers even if the pager displays them', async () => {
  await openQuestionnaireAtStep('ratings', { components: { Pager: ({ children }) => children } });

  expect(screen.getAllByRole('button', { name: 'Next' })).toHaveLength(1);
});
