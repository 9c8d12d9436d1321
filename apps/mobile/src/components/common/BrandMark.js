import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

// The paths and stroke colors are those of assets/mark.svg.
const NOSE_PATH =
  'M20 13C20 31 35 42 44 54C49.5 61.5 45.5 68.5 38 69.5C29 70.7 24 75 24 83M13 48.5C5 52 6.5 62 15 62C20.5 62 23 57.5 30.5 58.5';
const SCENT_PATH =
  'M61 68c-5-7-5-13 0-20s5-13 0-20M73.5 74c-6-9-5.5-17 0-26s6-17 0-26M86 68c-5-7-5-13 0-20s5-13 0-20';
const MARK_SIZE_RATIO = 0.72;
const CORNER_RADIUS_RATIO = 0.26;

export function BrandMark({ size }) {
  const { colors } = useTheme();
  const markSize = size * MARK_SIZE_RATIO;

  return (
    <LinearGradient
      aria-hidden
      colors={colors.primaryGradient}
      style={[styles.tile, { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }]}
    >
      <Svg width={markSize} height={markSize} viewBox="0 0 96 96">
        <G fill="none" strokeWidth={5.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d={NOSE_PATH} stroke="#3D2412" />
          <Path d={SCENT_PATH} stroke="#FFFFFF" />
        </G>
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
