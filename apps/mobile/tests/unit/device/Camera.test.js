import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Camera } from '../../../src/device/Camera';

const getCameraView = () => screen.UNSAFE_getByType(CameraView);

test('follows the held orientation although the app is locked to portrait', () => {
  render(<Camera facing="back" />);

  expect(getCameraView().props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('mounts a new CameraView for the other lens', () => {
  render(<Camera facing="back" />);
  const backInstance = getCameraView().instance;

  screen.rerender(<Camera facing="front" />);

  expect(getCameraView().instance).not.toBe(backInstance);
});

test('reports a mount failure as an Error', () => {
  const onError = jest.fn();
  render(<Camera facing="back" onError={onError} />);

  getCameraView().props.onMountError({ message: 'Camera in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});

describe('takePicture', () => {
  const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync');
  const cameraRef = createRef();

  beforeEach(() => {
    takePictureAsync.mockResolvedValue({ uri: 'file:///capture.jpg' });
    render(<Camera ref={cameraRef} facing="back" />);
  });

  test('resolves to the URI of the capture', async () => {
    expect(await cameraRef.current.takePicture()).toBe('file:///capture.jpg');
  });

  test('passes neither exif nor skipProcessing', async () => {
    await cameraRef.current.takePicture();

    expect(takePictureAsync).toHaveBeenLastCalledWith({ quality: 0.9 });
  });
});
