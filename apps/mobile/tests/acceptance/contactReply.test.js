import { screen, waitFor } from '@testing-library/react-native';
import NodeWebSocket from 'ws';
import { createPushChannel } from '../../src/device/pushChannel';
import { listServerMessages, openNewThread } from '../support/contactSteps';
import { createActiveParticipant } from '../support/participants';
import { enterText, findHeading, pressButton } from '../support/renderApp';
import { queryDatabase, sendTeamReply } from '../support/testApi';

/** Starts a thread with a photo, in an app that uses the production push channel. */
async function sendMessageWithPhoto() {
  const { device, participant } = await createActiveParticipant();
  const sockets = [];
  class RecordedWebSocket extends NodeWebSocket {
    constructor(...args) {
      super(...args);
      sockets.push(this);
    }
  }
  const services = await openNewThread({
    ...device,
    createPushChannel: options => createPushChannel({ ...options, WebSocket: RecordedWebSocket }),
  });

  await enterText('Subject', 'Camera problem');
  await enterText('Message', 'The preview stays dark.');
  await pressButton('Choose a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressButton('Send');
  await findHeading('Camera problem');
  await screen.findByRole('button', { name: 'Open photo' });

  // With no request in flight, only a push message can reveal the reply.
  await waitFor(() => expect(sockets.at(-1).readyState).toBe(NodeWebSocket.OPEN));
  await services.sync.waitUntilIdle();
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  const [thread] = await queryDatabase('SELECT id FROM threads WHERE participant_id = $1', [
    participant.id,
  ]);
  return { device, participant, threadId: thread.id };
}

test('delivers a contact message with its photo', async () => {
  const { participant } = await sendMessageWithPhoto();

  expect(await listServerMessages(participant.id)).toEqual([
    { subject: 'Camera problem', body: 'The preview stays dark.', hasPhoto: true },
  ]);
});

test('shows a team reply in the open thread', async () => {
  const { threadId } = await sendMessageWithPhoto();

  await sendTeamReply(threadId, 'Please restart the app.');

  expect(await screen.findByText('Please restart the app.')).toBeOnTheScreen();
});

test('raises one notification for a team reply', async () => {
  const { device, threadId } = await sendMessageWithPhoto();
  const scheduleSpy = jest.spyOn(device.notifications, 'scheduleNotification');

  await sendTeamReply(threadId, 'Please restart the app.');
  await screen.findByText('Please restart the app.');

  const notificationData = scheduleSpy.mock.calls.map(([{ data }]) => data);
  expect(notificationData.filter(({ type }) => type === 'contact_reply')).toEqual([
    { type: 'contact_reply', threadId },
  ]);
});
