import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { CAMERA_TIMEOUT_MS } from '../../../../src/hooks/useCamera';
import { openQuestionnaireAtStep, submitReview } from '../../../support/questionnaireSteps';
import { pressButton } from '../../../support/renderApp';
import { enableFakeAppTimers, getDraft } from '../../../support/serviceState';
import { resumeApp } from '../../../support/testDevice';

const FAILURE_TITLE = 'The camera didn’t work';

function openCamera(options) {
  return openQuestionnaireAtStep('photo', { answers: { photoFileName: null }, ...options });
}

test('reminds the participant to keep people out of the photo', async () => {
  await openCamera();

  expect(screen.getByText('Keep people out of the photo.')).toBeOnTheScreen();
});

test('unmounts the camera on another step', async () => {
  await openCamera();
  await screen.findByTestId('camera-back');

  await pressButton('Back');

  expect(screen.queryByTestId('camera-back', { includeHiddenElements: true })).toBeNull();
});

test('switches to the front lens', async () => {
  await openCamera();

  await pressButton('Switch to the front camera');

  expect(await screen.findByTestId('camera-front')).toBeOnTheScreen();
});

test('replaces the photo on a retake', async () => {
  const { services, device } = await openQuestionnaireAtStep('photo');
  const firstFileName = getDraft(services).photoFileName;

  await pressButton('Retake');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Retake' });

  expect(getDraft(services).photoFileName).not.toBe(firstFileName);
  expect(device.photoFiles.listFileNames()).toEqual([getDraft(services).photoFileName]);
});

test('keeps the photo if a retake is cancelled', async () => {
  await openQuestionnaireAtStep('photo');

  await pressButton('Retake');
  await pressButton('Keep the previous photo');

  expect(screen.getByRole('image', { name: 'Your photo' })).toBeOnTheScreen();
});

test('requires a photo while the camera works', async () => {
  await openCamera();
  await screen.findByRole('button', { name: 'Take photo', disabled: false });

  expect(screen.queryByRole('button', { name: /Next|Can’t take photo/ })).toBeNull();
});

test.each([
  ['permission_denied', { permissionDialogResult: 'denied' }],
  ['camera_unavailable', { cameraFailure: 'mount' }],
])('stores the reason %s for "Can’t take photo"', async (reason, deviceState) => {
  const { participant } = await openCamera(deviceState);

  await pressButton('Can’t take photo');

  expect(await submitReview(participant)).toMatchObject({
    photo_key: null,
    photo_missing_reason: reason,
  });
});

test('starts the camera after the permission is granted in the system settings', async () => {
  const { services, device } = await openCamera({ cameraPermission: 'denied' });
  await pressButton('Open phone settings');
  expect(device.controls.getState().openedSettings).toEqual(['app']);

  device.controls.setState({ cameraPermission: 'granted' });
  await resumeApp(services);

  expect(await screen.findByTestId('camera-back')).toBeOnTheScreen();
});

test.each([
  ['capture', { cameraFailure: 'capture' }],
  ['photo file write', { storageFailures: { photoFiles: ['write'] } }],
])('takes a photo on a retry after a failed %s', async (_stage, deviceState) => {
  const { services, device } = await openCamera();
  device.controls.setState(deviceState);
  await pressButton('Take photo');
  await screen.findByText(FAILURE_TITLE);
  device.controls.setState({ cameraFailure: null, storageFailures: {} });

  await pressButton('Try again');
  await pressButton('Take photo');

  await waitFor(() => expect(getDraft(services).photoFileName).not.toBeNull());
});

describe('an unresponsive camera', () => {
  let takePicture;

  function UnresponsiveCamera({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePicture }));
    return <View testID="camera" onReady={onReady} />;
  }

  beforeEach(async () => {
    takePicture = jest.fn(() => new Promise(() => {}));
    const { services } = await openCamera({ components: { Camera: UnresponsiveCamera } });
    fireEvent(await screen.findByTestId('camera'), 'ready');
    await services.sync.waitUntilIdle();
  });

  afterEach(() => jest.useRealTimers());

  test('captures once on a double tap', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
    fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));

    expect(takePicture).toHaveBeenCalledTimes(1);
  });

  test('cannot capture until the other lens is ready', async () => {
    await pressButton('Switch to the front camera');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test.each(['Take photo', 'Switch to the front camera'])('times out after "%s"', name => {
    enableFakeAppTimers();
    fireEvent.press(screen.getByRole('button', { name }));

    act(() => jest.advanceTimersByTime(CAMERA_TIMEOUT_MS));

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });
});
