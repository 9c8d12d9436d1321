import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { OUTLINE_WIDTH_POINTS } from '../../../styles/layout';
import { useDirection } from '../../hooks/useDirection';
import { useTheme } from '../../hooks/useTheme';
import { buildAreaPath, buildLinePath, listLineSegments } from '../../utils/chartGeometry';

const HEIGHT_POINTS = 156;
const MARKER_RADIUS_POINTS = 7;
const TOP_POINTS = MARKER_RADIUS_POINTS + OUTLINE_WIDTH_POINTS;
const BOTTOM_POINTS = HEIGHT_POINTS - TOP_POINTS;
const MIDDLE_POINTS = HEIGHT_POINTS / 2;

/** Plots `values` on a fixed axis from 0 to 1. A null value leaves a gap. */
export function RatingLineChart({ values }) {
  const { colors } = useTheme();
  const direction = useDirection();
  const [width, setWidth] = useState(0);
  const segments = listLineSegments(values, {
    width,
    top: TOP_POINTS,
    bottom: BOTTOM_POINTS,
    direction,
  });

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT_POINTS}>
        <Defs>
          <LinearGradient id="area" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.55} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Line x2={width} y1={TOP_POINTS} y2={TOP_POINTS} stroke={colors.divider} />
        <Line
          x2={width}
          y1={MIDDLE_POINTS}
          y2={MIDDLE_POINTS}
          stroke={colors.border}
          strokeDasharray="2 5"
        />
        <Line x2={width} y1={BOTTOM_POINTS} y2={BOTTOM_POINTS} stroke={colors.divider} />
        {segments.map((points, segmentIndex) => (
          <G key={segmentIndex} stroke={colors.accent} strokeWidth={OUTLINE_WIDTH_POINTS}>
            <Path d={buildAreaPath(points, BOTTOM_POINTS)} fill="url(#area)" stroke="none" />
            <Path d={buildLinePath(points)} fill="none" />
            {points.map(({ x, y }, pointIndex) => (
              <G key={pointIndex}>
                <Line
                  x1={x}
                  x2={x}
                  y1={y}
                  y2={BOTTOM_POINTS}
                  stroke={colors.primary}
                  strokeWidth={1}
                />
                <Circle cx={x} cy={y} r={MARKER_RADIUS_POINTS} fill={colors.primary} />
              </G>
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
