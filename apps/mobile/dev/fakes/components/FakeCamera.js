import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';
import { SAMPLE_PHOTO_URI } from '../samplePhoto';

export function createFakeCamera(store) {
  async function takePicture() {
    if (store.getState().cameraFailure === 'capture') throw new Error('Simulated capture failure');
    return SAMPLE_PHOTO_URI;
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

    return <Image testID={`camera-${facing}`} source={{ uri: SAMPLE_PHOTO_URI }} style={style} />;
  };
}
