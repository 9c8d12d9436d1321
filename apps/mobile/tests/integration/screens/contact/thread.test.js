import { MS_PER_HOUR } from '@nosenote/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createParticipantWithThread,
  listServerMessages,
  openThread,
} from '../../../support/contactSteps';
import { enterText, pressButton } from '../../../support/renderApp';
import { apiHttp, setServerTime } from '../../../support/testApi';
import { dropReply } from '../../../support/testTransport';

async function sendMessage(body) {
  await enterText('Message', body);
  await pressButton('Send');
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

/** Lists the bodies of the stored messages that follow the thread's first one. */
async function listReplyBodies(participant) {
  const messages = await listServerMessages(participant.id);
  return messages.slice(1).map(({ body }) => body);
}

async function sendWithDroppedReply(body) {
  const { device, participant, threadId } = await createParticipantWithThread();
  device.transport.injectFault(`POST /threads/${threadId}/messages`, dropReply, { count: 1 });
  await openThread(device);
  await enterText('Message', body);
  await pressButton('Send');
  await screen.findByText('Not sent yet');
  return participant;
}

/** Requests the displayed photo as the native image loader does, and returns the HTTP status. */
async function loadPhoto() {
  const image = await screen.findByTestId('remote-image');
  const { uri, headers } = image.props.source;
  const { status } = await apiHttp.get(uri, { headers, validateStatus: null });
  fireEvent(image, status === 200 ? 'load' : 'error');
  return status;
}

test('shows a sent message in the thread', async () => {
  const { device } = await createParticipantWithThread();
  await openThread(device);

  await sendMessage('It happened again.');

  expect(await screen.findByText('It happened again.')).toBeOnTheScreen();
});

test('stores an unchanged message once after a dropped reply', async () => {
  const participant = await sendWithDroppedReply('At 10:00');

  await sendMessage('At 10:00');

  expect(await listReplyBodies(participant)).toEqual(['At 10:00']);
});

test('stores the edit of a message after a dropped reply', async () => {
  const participant = await sendWithDroppedReply('At 10:00');

  await sendMessage('At 11:00');

  expect(await listReplyBodies(participant)).toEqual(['At 10:00', 'At 11:00']);
});

test('stores the same text twice when both sends succeed', async () => {
  const { device, participant } = await createParticipantWithThread();
  await openThread(device);

  await sendMessage('Yes');
  await sendMessage('Yes');

  expect(await listReplyBodies(participant)).toEqual(['Yes', 'Yes']);
});

test('loads the full-size photo after the access token has expired', async () => {
  const { device } = await createParticipantWithThread({ hasPhoto: true });
  const services = await openThread(device);
  await screen.findByRole('button', { name: 'Open photo' });
  await services.sync.waitUntilIdle();
  await setServerTime(device.clock.getNowMs() + MS_PER_HOUR);

  await pressButton('Open photo');

  expect(await loadPhoto()).toBe(401);
  await waitFor(async () => expect(await loadPhoto()).toBe(200));
});

test('reports a photo that cannot be loaded offline', async () => {
  const { device } = await createParticipantWithThread({ hasPhoto: true });
  await openThread(device);
  const image = await screen.findByTestId('remote-image');
  device.controls.setState({ isAirplaneMode: true });

  fireEvent(image, 'error');

  expect(await screen.findByText('The photo couldn’t be loaded.')).toBeOnTheScreen();
});
