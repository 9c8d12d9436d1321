import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../../styles/layout';
import { useTheme } from '../../hooks/useTheme';

// iOS crops a photo to the preview's aspect ratio, so the preview has that of the sensor.
const ASPECT_RATIO = 3 / 4;
// The safe areas, the header, the question and the footer.
const RESERVED_HEIGHT_POINTS = 360;
const MIN_HEIGHT_POINTS = 290;

export function PhotoFrame({ children }) {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const maxHeight = Math.max(windowSize.height - RESERVED_HEIGHT_POINTS, MIN_HEIGHT_POINTS);
  const width = Math.min(windowSize.width - 2 * spacing.base, maxHeight * ASPECT_RATIO);

  return <View style={[styles.frame, { width, backgroundColor: colors.track }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    aspectRatio: ASPECT_RATIO,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
