import { Image } from 'react-native';

export function RemoteImage({ uri, headers, ...imageProps }) {
  // On Android, Image sends `headers` only when `source` is an array.
  return <Image {...imageProps} source={[{ uri, headers }]} />;
}
