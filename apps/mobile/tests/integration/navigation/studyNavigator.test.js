import { screen } from '@testing-library/react-native';
import { createActiveParticipant, startActiveParticipant } from '../../support/participants';
import { FIRST_QUESTION } from '../../support/questionnaireSteps';
import { findTab, pressButton, renderApp } from '../../support/renderApp';
import { sendTeamReply } from '../../support/testApi';
import { moveToPrompt } from '../../support/testDevice';

const REPLY_BODY = 'Yes, a cold is fine.';

async function createParticipantWithReply() {
  const { services, device, prompts } = await startActiveParticipant();
  const threadId = device.createUuid();
  await services.api.createThread({ id: threadId, subject: 'A cold', body: 'May I continue?' });
  await services.stopServices();
  await sendTeamReply(threadId, REPLY_BODY);
  return { device, prompts, threadId };
}

test('opens the questionnaire of the tap that launched the app while offline', async () => {
  const { device, prompts } = await createActiveParticipant();
  await moveToPrompt(device, prompts[0]);
  device.controls.setState({ isAirplaneMode: true });
  await device.controls.tapNotification(prompts[0].id);

  await renderApp(device);

  expect(await screen.findByText(FIRST_QUESTION)).toBeOnTheScreen();
});

test('opens a tapped prompt in place of the screen of an expired one', async () => {
  const { device, prompts } = await createActiveParticipant();
  await moveToPrompt(device, prompts[1]);
  await device.controls.tapNotification(prompts[0].id);
  await renderApp(device);
  await screen.findByText(/This prompt has expired/);

  await device.controls.tapNotification(prompts[1].id);

  expect(await screen.findByText(FIRST_QUESTION)).toBeOnTheScreen();
});

test('opens Home for a tapped reminder', async () => {
  const { device } = await createActiveParticipant();
  await device.controls.emitNotificationTap({ type: 'reminder' });

  await renderApp(device);

  expect(await findTab('Home')).toBeSelected();
});

test('opens the thread of the reply that launched the app', async () => {
  const { device, threadId } = await createParticipantWithReply();
  await device.controls.emitNotificationTap({ type: 'contact_reply', threadId });

  await renderApp(device);

  expect(await screen.findByText(REPLY_BODY)).toBeOnTheScreen();
});

test('closes an open modal when a reply is tapped', async () => {
  const { device, prompts, threadId } = await createParticipantWithReply();
  await moveToPrompt(device, prompts[0]);
  await device.controls.tapNotification(prompts[0].id);
  await renderApp(device);
  await screen.findByText(FIRST_QUESTION);

  await device.controls.emitNotificationTap({ type: 'contact_reply', threadId });
  await screen.findByText(REPLY_BODY);
  await pressButton('Back');

  expect(await findTab('Home')).toBeSelected();
});

test('includes the unread count in the label of the Contact tab', async () => {
  const { device } = await createParticipantWithReply();

  await renderApp(device);

  expect(await findTab('Contact, 1 unread conversation')).toBeOnTheScreen();
});
