import { screen } from '@testing-library/react-native';
import { getLayoutDirection } from '../support/layoutDirection';
import { createActiveParticipant } from '../support/participants';
import {
  findHeading,
  findTab,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from '../support/renderApp';
import { moveToPrompt } from '../support/testDevice';

describe('after choosing Arabic in Settings', () => {
  let device;
  let prompts;
  let i18n;

  beforeEach(async () => {
    ({ device, prompts } = await createActiveParticipant());
    ({ i18n } = await renderApp(device));
    await pressTab('Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'العربية');
    await findHeading('اللغة');
  });

  test('the open screen is right-to-left', async () => {
    expect(getLayoutDirection(await findHeading('اللغة'))).toBe('rtl');
  });

  test.each([
    ['الرئيسية', 'Nosenote'],
    ['التواصل', 'التواصل'],
    ['الإعدادات', 'الإعدادات'],
  ])('the tab %s is right-to-left', async (tabName, heading) => {
    await pressButton('رجوع');

    await pressTab(tabName);

    expect(getLayoutDirection(await findHeading(heading))).toBe('rtl');
  });

  test('the tab bar is right-to-left', async () => {
    await pressButton('رجوع');

    expect(getLayoutDirection(await findTab('الرئيسية'))).toBe('rtl');
  });

  test('the questionnaire modal is right-to-left', async () => {
    await moveToPrompt(device, prompts[0]);

    await device.controls.emitNotificationTap({ type: 'prompt', promptId: prompts[0].id });

    const question = await screen.findByText(i18n.t('questionnaire.titles.smell'));
    expect(getLayoutDirection(question)).toBe('rtl');
  });

  test('choosing English restores left-to-right without a restart', async () => {
    await pressControl('radio', 'English');

    expect(getLayoutDirection(await findHeading('Language'))).toBe('ltr');
  });
});
