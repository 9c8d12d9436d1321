import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';

/** Downloads `uri` with `headers`, which a browser's `<img>` cannot send. */
export function AuthorizedImage({ uri, headers, ...imageProps }) {
  const [objectUrl, setObjectUrl] = useState(null);

  const downloadImage = useEffectEvent(async signal => {
    try {
      const { data } = await axios.get(uri, { headers, signal, responseType: 'blob' });
      setObjectUrl(URL.createObjectURL(data));
    } catch (error) {
      if (!signal.aborted) imageProps.onError?.({ nativeEvent: { error } });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    downloadImage(controller.signal);
    return () => controller.abort();
  }, [uri]);

  return objectUrl && <Image {...imageProps} source={{ uri: objectUrl }} />;
}
