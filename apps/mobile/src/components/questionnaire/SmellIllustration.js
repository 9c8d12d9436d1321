import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const SIZE = 88;
const DOTTED_STROKE = [0.1, 8.2];

/** Both answers get the same shape, size and color. Only the lines of scent are solid or dotted. */
export function SmellIllustration({ hasSmell }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={colors.primary} />
      <Path
        d="M33 27c-12 17 12 29 0 46M50 27c-12 17 12 29 0 46M67 27c-12 17 12 29 0 46"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeDasharray={hasSmell ? undefined : DOTTED_STROKE}
      />
    </Svg>
  );
}
