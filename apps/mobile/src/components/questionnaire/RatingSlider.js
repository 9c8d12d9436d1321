import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_CONTROL_SIZE_POINTS } from '../../../styles/layout';
import { useDirection } from '../../hooks/useDirection';
import { useRatingText } from '../../hooks/useRatingText';
import { useTheme } from '../../hooks/useTheme';

const MIDPOINT = 0.5;
// With `step={0}` Android has only 128 intervals.
const INTERVAL_COUNT = 1000;
const THUMB_SIZE_POINTS = 28;
const DELTAS_BY_ACTION = { increment: 0.05, decrement: -0.05, activate: 0 };
const ACCESSIBILITY_ACTIONS = Object.keys(DELTAS_BY_ACTION).map(name => ({ name }));

/** Clamps `value` to 0–1 and removes the rounding error of the native 32-bit float. */
function normalizeRating(value) {
  return Math.round(Math.min(Math.max(value, 0), 1) * INTERVAL_COUNT) / INTERVAL_COUNT;
}

/** `rating` is null until the slider is touched. A drag calls `onChange` once, on release. */
export function RatingSlider({ scale, rating, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const direction = useDirection();
  const ratingText = useRatingText(scale, rating);
  const [isSliding, setIsSliding] = useState(false);
  const thumbValue = rating ?? MIDPOINT;

  function applyAccessibilityAction(actionName) {
    onChange(normalizeRating(thumbValue + DELTAS_BY_ACTION[actionName]));
  }

  // A hardware keyboard changes the value without starting or completing a slide.
  function handleValueChange(value) {
    if (!isSliding) onChange(normalizeRating(value));
  }

  function handleSlidingComplete(value) {
    setIsSliding(false);
    onChange(normalizeRating(value));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t(`scales.${scale}.question`)}
      aria-valuetext={ratingText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event => applyAccessibilityAction(event.nativeEvent.actionName)}
      // Without this handler VoiceOver's double tap touches the center and overwrites the rating.
      onAccessibilityTap={() => applyAccessibilityAction('activate')}
    >
      {/* Android mirrors a slider that inherits RTL, which would cancel out `inverted`. */}
      <View aria-hidden style={{ direction: 'ltr' }}>
        <Slider
          testID={`slider-${scale}`}
          value={thumbValue}
          step={1 / INTERVAL_COUNT}
          inverted={direction === 'rtl'}
          tapToSeek
          thumbSize={THUMB_SIZE_POINTS}
          thumbTintColor={rating !== null || isSliding ? colors.accent : colors.border}
          minimumTrackTintColor={colors.border}
          maximumTrackTintColor={colors.border}
          onSlidingStart={() => setIsSliding(true)}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_CONTROL_SIZE_POINTS },
});
