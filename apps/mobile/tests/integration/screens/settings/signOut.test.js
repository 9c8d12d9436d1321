import { screen } from '@testing-library/react-native';
import { answerPrompt, startActiveParticipant } from '../../../support/participants';
import { findHeading, pressButton, pressTab, renderApp } from '../../../support/renderApp';
import { openSettingsRow } from '../../../support/settingsSteps';
import { listServerResponses } from '../../../support/testApi';
import { replyAsProxy } from '../../../support/testTransport';

async function openSettingsWithTwoUnsentResponses() {
  const { services: seedServices, device, participant, prompts } = await startActiveParticipant();
  device.transport.injectFault('POST /responses', replyAsProxy(503));
  await answerPrompt(seedServices, prompts[0]);
  await answerPrompt(seedServices, prompts[1]);
  await seedServices.stopServices();
  const services = await renderApp(device);
  await pressTab('Settings');
  await services.sync.waitUntilIdle();
  return { device, participant };
}

test('sends the queued responses before it asks for confirmation', async () => {
  const { device, participant } = await openSettingsWithTwoUnsentResponses();
  device.transport.clearFaults();

  await pressButton('Sign out');
  await findHeading('Sign out?');

  expect(await listServerResponses(participant.id)).toHaveLength(2);
});

test('warns with the count of responses that remain unsent', async () => {
  await openSettingsWithTwoUnsentResponses();

  await pressButton('Sign out');

  expect(await screen.findByText(/2 questionnaires haven’t been sent/)).toBeOnTheScreen();
});

test('warns about a withdrawal that has not been sent', async () => {
  const { services, device } = await openSettingsRow('Sign out');
  device.controls.setState({ isAirplaneMode: true });

  await services.participant.withdrawFromStudy({ deleteData: false });

  expect(await screen.findByText(/Go online before you sign out/)).toBeOnTheScreen();
});

test('returns to phone entry after the confirmation', async () => {
  await openSettingsRow('Sign out');

  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});
