import { screen, waitFor } from '@testing-library/react-native';
import { listServerMessages, openNewThread } from '../../../support/contactSteps';
import { createActiveParticipant, startActiveParticipant } from '../../../support/participants';
import { enterText, findHeading, pressButton } from '../../../support/renderApp';
import { dropReply } from '../../../support/testTransport';

async function fillNewThread(device) {
  await openNewThread(device);
  await enterText('Subject', 'Gift card');
  await enterText('Message', 'When will it arrive?');
}

async function attachCameraPhoto() {
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
}

async function sendNewThread() {
  await pressButton('Send');
  await findHeading('Gift card');
}

test.each([
  ['a blank subject', 'Subject', '  ', 'Add a short subject.'],
  ['a blank body', 'Message', '\n', 'Write a message or attach a photo.'],
  ['a body of 2,001 characters', 'Message', 'x'.repeat(2001), /2,001 of 2,000/],
])('shows a field error for %s', async (_, label, text, expectedError) => {
  const { device } = await createActiveParticipant();
  await fillNewThread(device);
  await enterText(label, text);

  await pressButton('Send');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

test('stores the message once when it is sent again after a dropped reply', async () => {
  const { device, participant } = await createActiveParticipant();
  device.transport.injectFault('POST /threads', dropReply, { count: 1 });
  await fillNewThread(device);
  await attachCameraPhoto();
  await pressButton('Send');
  await screen.findByText('Not sent yet');

  await sendNewThread();

  expect(await listServerMessages(participant.id)).toHaveLength(1);
});

test('keeps the whole message for a retry after an offline send', async () => {
  const { device, participant } = await createActiveParticipant();
  await fillNewThread(device);
  await attachCameraPhoto();
  device.controls.setState({ isAirplaneMode: true });
  await pressButton('Send');
  await screen.findByText('Not sent yet');
  device.controls.setState({ isAirplaneMode: false });

  await sendNewThread();

  expect(await listServerMessages(participant.id)).toEqual([
    { subject: 'Gift card', body: 'When will it arrive?', hasPhoto: true },
  ]);
});

test.each([
  ['completion', 40, null],
  ['a withdrawal', 0, { deleteData: false }],
  ['a deletion request', 20, { deleteData: true }],
])('starts a thread after %s', async (_, responseCount, withdrawal) => {
  const { services, device, participant } = await startActiveParticipant({ responseCount });
  if (withdrawal) await services.api.withdrawFromStudy(withdrawal);
  await services.stopServices();
  await fillNewThread(device);

  await sendNewThread();

  expect(await listServerMessages(participant.id)).toHaveLength(1);
});

test('keeps the text when leaving the screen is cancelled', async () => {
  const { device } = await createActiveParticipant();
  await fillNewThread(device);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('When will it arrive?')).toBeOnTheScreen();
});

test('deletes the photo file of a discarded message', async () => {
  const { device } = await createActiveParticipant();
  await openNewThread(device);
  await attachCameraPhoto();

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(device.photoFiles.listFileNames()).toEqual([]));
});

test('links to the system settings when the camera permission is denied', async () => {
  const { device } = await createActiveParticipant({ cameraPermission: 'denied' });
  await openNewThread(device);

  await pressButton('Take a photo');
  await pressButton('Open phone settings');

  expect(device.controls.getState().openedSettings).toEqual(['app']);
});

test('reports a photo that cannot be saved', async () => {
  const { device } = await createActiveParticipant({ storageFailures: { photoFiles: ['write'] } });
  await openNewThread(device);

  await pressButton('Choose a photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be attached/);
});

test('disables Send while a photo is being picked', async () => {
  const { device } = await createActiveParticipant();
  let cancelPicker;
  device.imagePicker.pickFromLibrary = () =>
    new Promise(resolve => {
      cancelPicker = () => resolve(null);
    });
  await fillNewThread(device);

  await pressButton('Choose a photo');

  expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
  cancelPicker();
});
