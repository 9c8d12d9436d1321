import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Returns whether the font scale calls for stacked rows and footers that scroll. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
