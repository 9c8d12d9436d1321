import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

const CAPTURE_QUALITY = 0.9;

export function Camera({ ref, facing, onReady, onError, style }) {
  const cameraViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // With `exif` or `skipProcessing`, Android would not rotate the pixels.
      const { uri } = await cameraViewRef.current.takePictureAsync({ quality: CAPTURE_QUALITY });
      return uri;
    },
  }));

  return (
    <CameraView
      // iOS calls onCameraReady once per mount, and not after a change of `facing`.
      key={facing}
      ref={cameraViewRef}
      facing={facing}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={style}
    />
  );
}
