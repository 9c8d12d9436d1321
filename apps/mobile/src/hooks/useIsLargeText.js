import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;
// Below this window width per unit of font scale, words break in two-column layouts.
const MIN_SCALED_WINDOW_WIDTH_POINTS = 280;

/** Returns whether the font scale calls for stacked rows and footers that scroll. */
export function useIsLargeText() {
  const { fontScale, width } = useWindowDimensions();
  return fontScale >= LARGE_FONT_SCALE || width / fontScale < MIN_SCALED_WINDOW_WIDTH_POINTS;
}
