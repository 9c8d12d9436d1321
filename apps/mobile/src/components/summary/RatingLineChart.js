import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { OUTLINE_WIDTH } from '../../../styles/layout';
import { useDirection } from '../../hooks/useDirection';
import { useTheme } from '../../hooks/useTheme';
import { buildAreaPath, buildLinePath, listLineSegments } from '../../utils/chartGeometry';

const HEIGHT = 156;
const POINT_RADIUS = 7;
const TOP = POINT_RADIUS + OUTLINE_WIDTH;
const BOTTOM = HEIGHT - TOP;
const MIDDLE = HEIGHT / 2;

/** Plots `values` on a fixed axis from 0 to 1. A null value leaves a gap. */
export function RatingLineChart({ values }) {
  const { colors } = useTheme();
  const direction = useDirection();
  const [width, setWidth] = useState(0);
  const segments = listLineSegments(values, { width, top: TOP, bottom: BOTTOM, direction });

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id="area" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.55} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Line x2={width} y1={TOP} y2={TOP} stroke={colors.divider} />
        <Line x2={width} y1={MIDDLE} y2={MIDDLE} stroke={colors.border} strokeDasharray="2 5" />
        <Line x2={width} y1={BOTTOM} y2={BOTTOM} stroke={colors.divider} />
        {segments.map((points, segmentIndex) => (
          <G key={segmentIndex} stroke={colors.accent} strokeWidth={OUTLINE_WIDTH}>
            <Path d={buildAreaPath(points, BOTTOM)} fill="url(#area)" stroke="none" />
            <Path d={buildLinePath(points)} fill="none" />
            {points.map(({ x, y }, pointIndex) => (
              <G key={pointIndex}>
                <Line x1={x} x2={x} y1={y} y2={BOTTOM} stroke={colors.primary} strokeWidth={1} />
                <Circle cx={x} cy={y} r={POINT_RADIUS} fill={colors.primary} />
              </G>
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
