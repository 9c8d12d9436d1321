import { screen, waitFor } from '@testing-library/react-native';
import {
  createParticipantWithThread,
  openThreadList,
  THREAD_SUBJECT,
} from '../../../support/contactSteps';
import { pressButton, quitApp } from '../../../support/renderApp';
import { sendTeamReply } from '../../../support/testApi';

async function openListWithUnreadReply() {
  const { device, threadId } = await createParticipantWithThread();
  await sendTeamReply(threadId, 'Thanks for writing.');
  return openThreadList(device);
}

test('removes the unread mark once the reply has been displayed', async () => {
  await openListWithUnreadReply();

  await pressButton(/New reply/);
  await screen.findByText(/^Study team/);
  await pressButton('Back');

  const row = await screen.findByRole('button', { name: /Thanks for writing/ });
  await waitFor(() => expect(row).not.toHaveTextContent(/New reply/));
});

test('opens the thread from the notification of a reply', async () => {
  const { device, sync } = await openListWithUnreadReply();
  await sync.waitUntilIdle();
  const [notification] = device.controls.getState().presentedNotifications;

  await device.controls.tapNotification(notification.id);

  expect(await screen.findByText(/^Study team/)).toBeOnTheScreen();
});

test('lists the stored threads after an offline launch', async () => {
  const services = await openListWithUnreadReply();
  await services.sync.waitUntilIdle();
  await quitApp(services);
  services.device.controls.setState({ isAirplaneMode: true });

  await openThreadList(services.device);

  expect(await screen.findByText(THREAD_SUBJECT)).toBeOnTheScreen();
});
