import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/layout';
import { Screen } from '../../components/common/Screen';
import { RemotePhoto } from '../../components/contact/RemotePhoto';

// ScrollView zooms only on iOS.
const MAX_ZOOM_SCALE = 4;

export function PhotoScreen({ route }) {
  return (
    <Screen scrollProps={{ maximumZoomScale: MAX_ZOOM_SCALE }}>
      <RemotePhoto photoKey={route.params.photoKey} resizeMode="contain" style={styles.photo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, margin: -spacing.base },
});
