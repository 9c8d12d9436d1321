import { Camera } from 'expo-camera';
import { cameraPermission } from '../../../src/device/cameraPermission';

jest.mock('expo-camera');

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
])('maps the stored permission %j to %s', async (response, expectedPermission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await cameraPermission.getPermission()).toBe(expectedPermission);
});

test('reports a refused request as denied even if the system would ask again', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await cameraPermission.requestPermission()).toBe('denied');
});
