import { useEffect, useState } from 'react';
import { useDevice } from '../context/ServicesContext';

/**
 * Requests the camera permission if it is undetermined, and reads it again after a visit to the
 * system settings. Returns null until it is known.
 */
export function useCameraPermission() {
  const { cameraPermission, appState } = useDevice();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    async function requestIfUndetermined() {
      const initialPermission = await cameraPermission.getPermission();
      const isUndetermined = initialPermission === 'undetermined';
      setPermission(
        isUndetermined ? await cameraPermission.requestPermission() : initialPermission
      );
    }
    requestIfUndetermined();
    return appState.subscribeToChanges(async isActive => {
      if (isActive) setPermission(await cameraPermission.getPermission());
    });
  }, [cameraPermission, appState]);

  return permission;
}
