import { createActiveParticipant } from '../support/participants';
import { findHeading, renderApp } from '../support/renderApp';
import { moveToPrompt } from '../support/testDevice';

describe('a tap on the notification of an unopened prompt from 16 minutes ago', () => {
  let services;
  let prompt;

  beforeEach(async () => {
    const { device, prompts } = await createActiveParticipant();
    [prompt] = prompts;
    await moveToPrompt(device, prompt, { minutesAfter: 16 });
    await device.controls.tapNotification(prompt.id);
    services = await renderApp(device);
  });

  test('shows "This prompt has expired"', async () => {
    expect(await findHeading('This prompt has expired')).toBeOnTheScreen();
  });

  test('leaves the prompt expired on the server', async () => {
    await findHeading('This prompt has expired');

    const plan = await services.api.getPlan();

    expect(plan.prompts[0]).toMatchObject({ id: prompt.id, state: 'expired', openedAt: null });
  });
});
