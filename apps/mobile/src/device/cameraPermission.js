import { Camera } from 'expo-camera';

export const cameraPermission = {
  async getPermission() {
    // Once Android's "Only this time" has lapsed the status is 'denied', but a request still works.
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    const { status } = await Camera.requestCameraPermissionsAsync();
    return status;
  },
};
