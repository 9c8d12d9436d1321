import Svg, { Path } from 'react-native-svg';

/** The three rising lines of the brand mark. */
export function ScentLines({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M6 4c-4 6 4 10 0 16M12 4c-4 6 4 10 0 16M18 4c-4 6 4 10 0 16"
        fill="none"
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
