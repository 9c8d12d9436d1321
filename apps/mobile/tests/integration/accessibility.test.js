import { screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { renderApp } from '../support/renderApp';
import { openOnboardingStep } from '../support/setupSteps';
import { createTestDevice } from '../support/testDevice';

async function queryAcceptButtonInScrollView() {
  const scrollView = await screen.findByTestId('consent-scroll-view');
  return within(scrollView).queryByRole('button', { name: 'Accept' });
}

test('keeps the footer outside the scroll view at font scale 1', async () => {
  await openOnboardingStep('Consent', { fontScale: 1 });

  expect(await queryAcceptButtonInScrollView()).toBeNull();
});

test('scrolls the footer with the content at font scale 3', async () => {
  await openOnboardingStep('Consent', { fontScale: 3 });

  expect(await queryAcceptButtonInScrollView()).toBeOnTheScreen();
});

test('labels the step indicator with the current step', async () => {
  await openOnboardingStep('Eligibility');

  expect(screen.getByRole('progressbar', { name: 'Step 3 of 5' })).toBeOnTheScreen();
});

test('disables screen transitions when motion is reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  await renderApp(await createTestDevice());

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(ScreenStackItem).props.stackAnimation).toBe('none')
  );
});
