import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

export function BrandMark({ size }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={colors.primary} />
      <G fill="none" stroke={colors.onPrimary} strokeWidth={4} strokeLinecap="round">
        <Path d="M56 18c-2 12-10 19-17 27-4 5-1 10 5 10h5m6-8c8-2 11 8 2 9" />
        <Path d="M38 64c-5 6 5 10 0 16M50 64c-5 6 5 10 0 16M62 64c-5 6 5 10 0 16" />
      </G>
    </Svg>
  );
}
