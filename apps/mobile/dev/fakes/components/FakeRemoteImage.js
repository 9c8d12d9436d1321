import { Image } from 'react-native';

export function FakeRemoteImage({ uri, headers, ...imageProps }) {
  return <Image testID="remote-image" {...imageProps} source={{ uri, headers }} />;
}
