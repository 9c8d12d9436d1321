import { MS_PER_SECOND } from '@nosenote/domain';
import { useEffect, useRef, useState } from 'react';
import { useCameraPermission } from './useCameraPermission';

export const CAMERA_TIMEOUT_MS = 15 * MS_PER_SECOND;

function getStatus(permission, hardwareStatus) {
  if (permission === null) return 'requesting';
  return permission === 'granted' ? hardwareStatus : 'denied';
}

/**
 * Controls the Camera that receives `cameraProps`, and awaits `onCapture(sourceUri)` for each photo.
 * `status` is `requesting`, `denied`, `starting`, `ready`, `capturing` or `failed`.
 */
export function useCamera(onCapture) {
  const cameraRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [hardwareStatus, setHardwareStatus] = useState('starting');
  const status = getStatus(useCameraPermission(), hardwareStatus);

  // A camera may never report that it is ready, and on Android a capture may never settle.
  useEffect(() => {
    if (status !== 'starting' && status !== 'capturing') return undefined;
    const timeoutId = setTimeout(() => setHardwareStatus('failed'), CAMERA_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  function startCamera(newFacing) {
    setHardwareStatus('starting');
    setFacing(newFacing);
  }

  async function capturePhoto() {
    setHardwareStatus('capturing');
    try {
      const sourceUri = await cameraRef.current.takePicture();
      // After a timeout or a step change the participant could not check the photo for people.
      if (cameraRef.current) await onCapture(sourceUri);
    } catch {
      // The native errors have no stable codes, and all of them are handled alike.
      setHardwareStatus('failed');
    }
  }

  return {
    status,
    capturePhoto,
    switchLens: () => startCamera(facing === 'back' ? 'front' : 'back'),
    restartCamera: () => startCamera('back'),
    cameraProps: {
      ref: cameraRef,
      facing,
      onReady: () => setHardwareStatus(current => (current === 'starting' ? 'ready' : current)),
      onError: () => setHardwareStatus('failed'),
    },
  };
}
