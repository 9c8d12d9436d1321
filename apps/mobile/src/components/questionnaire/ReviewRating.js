import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OUTLINE_WIDTH_POINTS, radii, spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRatingText } from '../../hooks/useRatingText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { LabelledScale } from '../common/LabelledScale';

const MARKER_SIZE_POINTS = 14;

export function ReviewRating({ scale, rating }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const name = t(`scales.${scale}.name`);
  const ratingText = useRatingText(scale, rating);
  const lineStyle = { height: OUTLINE_WIDTH_POINTS, backgroundColor: colors.border };

  return (
    <View accessible aria-label={name} aria-valuetext={ratingText}>
      {isLargeText && <AppText isBold>{name}</AppText>}
      <LabelledScale scale={scale}>
        <View style={styles.track}>
          <View style={[lineStyle, { flexGrow: rating }]} />
          <View style={[styles.marker, { backgroundColor: colors.accent }]} />
          <View style={[lineStyle, { flexGrow: 1 - rating }]} />
        </View>
      </LabelledScale>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  marker: { width: MARKER_SIZE_POINTS, height: MARKER_SIZE_POINTS, borderRadius: radii.round },
});
