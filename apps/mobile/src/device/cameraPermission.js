import { Camera } from 'expo-camera';

export const cameraPermission = {
  async get() {
    const { status } = await Camera.getCameraPermissionsAsync();
    return status;
  },

  async request() {
    const { status } = await Camera.requestCameraPermissionsAsync();
    return status;
  },
};
