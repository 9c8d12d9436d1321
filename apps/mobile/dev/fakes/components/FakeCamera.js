import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';

export function createFakeCamera(store, photoUri) {
  async function takePicture() {
    if (store.getState().cameraFailure === 'capture') throw new Error('Simulated capture failure');
    return photoUri;
  }

  return function FakeCamera({ ref, facing, onReady, onError, style }) {
    useImperativeHandle(ref, () => ({ takePicture }));

    const reportStatus = useEffectEvent(() => {
      if (store.getState().cameraFailure === 'mount') {
        onError(new Error('Simulated camera mount failure'));
      } else {
        onReady();
      }
    });
    useEffect(() => reportStatus(), [facing]);

    return <Image testID={`camera-${facing}`} source={{ uri: photoUri }} style={style} />;
  };
}
