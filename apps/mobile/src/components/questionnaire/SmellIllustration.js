import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const SIZE_POINTS = 88;
const SCENT_LINES_PATH = 'M34 28c-11 16 11 28 0 44M50 28c-11 16 11 28 0 44M66 28c-11 16 11 28 0 44';
const SLASH_PATH = 'M25 30L75 70';

/** Both answers get the same shape, size and color, so that neither looks preferred. */
export function SmellIllustration({ hasSmell }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={SIZE_POINTS} height={SIZE_POINTS} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={colors.primary} />
      <G fill="none" stroke={colors.onPrimary} strokeWidth={4} strokeLinecap="round">
        <Path d={SCENT_LINES_PATH} />
        {!hasSmell && <Path d={SLASH_PATH} stroke={colors.primary} strokeWidth={10} />}
        {!hasSmell && <Path d={SLASH_PATH} />}
      </G>
    </Svg>
  );
}
