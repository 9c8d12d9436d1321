import { fireEvent, screen } from '@testing-library/react-native';
import { getLayoutDirection } from '../../../support/layoutDirection';
import {
  dragSlider,
  emitSliderEvent,
  getNativeSlider,
  openQuestionnaireAtStep,
  submitReview,
} from '../../../support/questionnaireSteps';
import { pressButton } from '../../../support/renderApp';
import { getDraft } from '../../../support/serviceState';

const INTENSITY_QUESTION = 'How intense is the smell?';

function openRatings(answers, options) {
  return openQuestionnaireAtStep('ratings', { answers, ...options });
}

test('enables Next once the last untouched slider is touched', async () => {
  await openRatings({ pleasantness: null, intensity: null });
  dragSlider('pleasantness', 0);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  dragSlider('intensity', 0.3);

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('stores a rating of exactly 0 as 0', async () => {
  const { participant } = await openRatings({ pleasantness: null });

  dragSlider('pleasantness', 0);
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');

  expect(await submitReview(participant)).toMatchObject({ pleasantness: 0 });
});

test('records 0.5 for a tap on the midpoint, which emits no value change', async () => {
  const { services } = await openRatings({ intensity: null });
  const thumbValue = getNativeSlider('intensity').props.value;

  emitSliderEvent('intensity', 'SlidingStart', thumbValue);
  emitSliderEvent('intensity', 'SlidingComplete', thumbValue);

  expect(getDraft(services).intensity).toBe(0.5);
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('records a value change that is not part of a slide', async () => {
  const { services } = await openRatings({ intensity: null });

  emitSliderEvent('intensity', 'ValueChange', 0.75);

  expect(getDraft(services).intensity).toBe(0.75);
});

test('removes the rounding error of a 32-bit value', async () => {
  const { services } = await openRatings();

  dragSlider('intensity', Math.fround(0.437));

  expect(getDraft(services).intensity).toBe(0.437);
});

test.each([
  { appLanguage: 'en', deviceLanguage: 'en', highLabel: 'Extremely pleasant' },
  { appLanguage: 'en', deviceLanguage: 'ar', highLabel: 'Extremely pleasant' },
  { appLanguage: 'ar', deviceLanguage: 'en', highLabel: 'ممتعة للغاية' },
  { appLanguage: 'ar', deviceLanguage: 'ar', highLabel: 'ممتعة للغاية' },
])(
  'stores 1 at the pleasant end with the app in $appLanguage on a device in $deviceLanguage',
  async ({ appLanguage, deviceLanguage, highLabel }) => {
    const { services } = await openRatings({}, { preferredLanguages: [deviceLanguage] });
    await services.participant.changeLanguage(appLanguage);
    const slider = getNativeSlider('pleasantness');
    const isLabelOnLeft = getLayoutDirection(await screen.findByText(highLabel)) === 'rtl';
    // The native track is mirrored once by an inherited RTL direction and once by `inverted`.
    const isMaximumOnLeft = (getLayoutDirection(slider) === 'rtl') !== slider.props.inverted;

    dragSlider('pleasantness', isLabelOnLeft === isMaximumOnLeft ? 1 : 0);

    expect(getDraft(services).pleasantness).toBe(1);
  }
);

describe('with a screen reader', () => {
  test.each([
    { intensity: null, actionName: 'increment', expected: 0.55 },
    { intensity: null, actionName: 'activate', expected: 0.5 },
    { intensity: 0.8, actionName: 'activate', expected: 0.8 },
    { intensity: 0.02, actionName: 'decrement', expected: 0 },
  ])('$actionName changes $intensity to $expected', async ({ intensity, actionName, expected }) => {
    const { services } = await openRatings({ intensity });
    const slider = screen.getByRole('adjustable', { name: INTENSITY_QUESTION });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getDraft(services).intensity).toBe(expected);
  });

  test.each([
    [null, 'Not rated yet'],
    [0, '0% of the way from “Extremely weak” to “Extremely strong”'],
  ])('a rating of %s is read as "%s"', async (intensity, text) => {
    await openRatings({ intensity });

    expect(screen.getByRole('adjustable', { name: INTENSITY_QUESTION })).toHaveAccessibilityValue({
      text,
    });
  });
});
