import { BASE_AWARD_RESPONSE_COUNT, TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { OUTLINE_WIDTH_POINTS, radii } from '../../../styles/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

const SIZE_POINTS = 200;
const STROKE_WIDTH_POINTS = 16;
const MARK_SIZE_POINTS = 32;
const CENTER_POINTS = SIZE_POINTS / 2;
const RADIUS_POINTS = (SIZE_POINTS - MARK_SIZE_POINTS) / 2;
const CIRCUMFERENCE_POINTS = 2 * Math.PI * RADIUS_POINTS;
const MARK_ANGLE_RADIANS = (2 * Math.PI * BASE_AWARD_RESPONSE_COUNT) / TARGET_RESPONSE_COUNT;
const RING_PROPS = {
  cx: CENTER_POINTS,
  cy: CENTER_POINTS,
  r: RADIUS_POINTS,
  strokeWidth: STROKE_WIDTH_POINTS,
  fill: 'none',
};
const MAX_FONT_SCALE = 1.8;

/** Fills clockwise from the top in both text directions, with a mark at the base award. */
export function ProgressRing({ completedCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const counts = { completedCount, targetCount: TARGET_RESPONSE_COUNT };
  const arcLength = (CIRCUMFERENCE_POINTS * completedCount) / TARGET_RESPONSE_COUNT;
  const isMarkReached = completedCount >= BASE_AWARD_RESPONSE_COUNT;
  const [markColor, markTextColor] = isMarkReached
    ? [colors.accent, colors.card]
    : [colors.card, colors.accent];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('home.progress.label', counts)}
      style={styles.ring}
    >
      <Svg aria-hidden width={SIZE_POINTS} height={SIZE_POINTS} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="progressArc" x1={1} x2={0}>
            <Stop offset={0} stopColor={colors.primaryGradient[0]} />
            <Stop offset={1} stopColor={colors.primaryGradient[1]} />
          </LinearGradient>
        </Defs>
        <Circle {...RING_PROPS} stroke={colors.track} />
        {completedCount > 0 && (
          <Circle
            {...RING_PROPS}
            stroke="url(#progressArc)"
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE_POINTS]}
            transform={`rotate(-90 ${CENTER_POINTS} ${CENTER_POINTS})`}
          />
        )}
      </Svg>
      <AppText variant="display" maxFontScale={MAX_FONT_SCALE}>
        {formatNumber(completedCount)}
      </AppText>
      <AppText tone="secondary" maxFontScale={MAX_FONT_SCALE}>
        {t('home.progress.target', counts)}
      </AppText>
      <View style={[styles.mark, { backgroundColor: markColor, borderColor: markTextColor }]}>
        <AppText variant="caption" isBold maxFontScale={1} style={{ color: markTextColor }}>
          {formatNumber(BASE_AWARD_RESPONSE_COUNT)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE_POINTS,
    height: SIZE_POINTS,
  },
  mark: {
    position: 'absolute',
    top: RADIUS_POINTS * (1 - Math.cos(MARK_ANGLE_RADIANS)),
    left: RADIUS_POINTS * (1 + Math.sin(MARK_ANGLE_RADIANS)),
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE_POINTS,
    height: MARK_SIZE_POINTS,
    borderWidth: OUTLINE_WIDTH_POINTS,
    borderRadius: radii.round,
  },
});
