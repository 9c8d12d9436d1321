import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { openNewThread } from '../../support/contactSteps';
import { createActiveParticipant } from '../../support/participants';
import { FIRST_QUESTION, tapPromptNotification } from '../../support/questionnaireSteps';
import { enterText, findHeading, pressButton } from '../../support/renderApp';
import { moveToPrompt } from '../../support/testDevice';

describe('a prompt tapped while a message is being written', () => {
  let device;
  let prompts;

  beforeEach(async () => {
    ({ device, prompts } = await createActiveParticipant());
    // On iOS the picker's promise never settles once the questionnaire has dismissed the picker.
    device.imagePicker.pickFromLibrary = () => new Promise(() => {});
    await openNewThread(device);
    await enterText('Subject', 'Gift card');
  });

  async function tapPrompt() {
    await moveToPrompt(device, prompts[0]);
    await tapPromptNotification(device, prompts[0]);
    await findHeading(FIRST_QUESTION);
  }

  test('keeps the typed text', async () => {
    await tapPrompt();
    await pressButton('Close');

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Gift card');
  });

  test('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await tapPrompt();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('cancels an open dialog', async () => {
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Keep editing' });

    await tapPrompt();
    await pressButton('Close');

    expect(screen.queryByText('Keep editing', { includeHiddenElements: true })).toBeNull();
  });

  test('leaves Send enabled after it has dismissed the photo picker', async () => {
    await pressButton('Choose a photo');
    await screen.findByRole('button', { name: 'Send', disabled: true });

    await tapPrompt();
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Send', disabled: false })).toBeOnTheScreen();
  });
});
