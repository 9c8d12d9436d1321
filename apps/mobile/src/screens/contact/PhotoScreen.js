import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/layout';
import { Screen } from '../../components/common/Screen';
import { RemotePhoto } from '../../components/contact/RemotePhoto';
import { useDirection } from '../../hooks/useDirection';

// ScrollView zooms only on iOS.
const MAX_ZOOM_SCALE = 4;

export function PhotoScreen({ route }) {
  const direction = useDirection();

  // iOS mirrors a right-to-left ScrollView with the transform that zooming overwrites.
  return (
    <Screen
      scrollProps={{ maximumZoomScale: MAX_ZOOM_SCALE, style: { direction: 'ltr' } }}
      contentStyle={{ direction }}
    >
      <RemotePhoto photoKey={route.params.photoKey} resizeMode="contain" style={styles.photo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, margin: -spacing.base },
});
