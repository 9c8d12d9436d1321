import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/renderApp';
import { emitConsentLayout, openOnboardingStep, scrollConsentTo } from '../support/setupSteps';

function findAcceptButton() {
  return screen.findByRole('button', { name: 'Accept' });
}

describe('the Accept button', () => {
  beforeEach(async () => {
    await openOnboardingStep('Consent');
  });

  test('is disabled until the content is measured', async () => {
    await emitConsentLayout({ viewportHeight: 600, contentHeight: 0 });

    expect(await findAcceptButton()).toBeDisabled();
  });

  test('is disabled before the end of the statement', async () => {
    await emitConsentLayout({ viewportHeight: 600, contentHeight: 3000 });

    scrollConsentTo(2300);

    expect(await findAcceptButton()).toBeDisabled();
  });

  test.each([
    ['at the end of the statement', 2400],
    ['0.4 px short of the end', 2399.6],
  ])('is enabled %s', async (_description, offset) => {
    await emitConsentLayout({ viewportHeight: 600, contentHeight: 3000 });

    scrollConsentTo(offset);

    expect(await findAcceptButton()).toBeEnabled();
  });

  test('stays enabled after scrolling back up', async () => {
    await emitConsentLayout({ viewportHeight: 600, contentHeight: 3000 });

    scrollConsentTo(2400);
    scrollConsentTo(0);

    expect(await findAcceptButton()).toBeEnabled();
  });

  test('is enabled when the statement fits without scrolling', async () => {
    await emitConsentLayout({ viewportHeight: 600, contentHeight: 600 });

    expect(await findAcceptButton()).toBeEnabled();
  });

  test('is enabled without a scroll gesture by the control after the last section', async () => {
    await emitConsentLayout({ viewportHeight: 600, contentHeight: 3000 });

    await pressControl('checkbox', 'I’ve read to the end');

    expect(await findAcceptButton()).toBeEnabled();
  });
});
