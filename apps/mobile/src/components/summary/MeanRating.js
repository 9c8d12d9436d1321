import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OUTLINE_WIDTH_POINTS, radii, spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { formatMeanRating } from '../../utils/ratingScore';
import { LabelledScale } from '../common/LabelledScale';
import { LabelledValue } from './LabelledValue';

const MARKER_SIZE_POINTS = 22;
const TRACK_HEIGHT_POINTS = 10;

/** Marks `meanRating`, from 0 to 1, on the labelled `scale`. */
export function MeanRating({ label, scale, meanRating }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const markerColors = { backgroundColor: colors.primary, borderColor: colors.accent };

  return (
    <View style={{ gap: isLargeText ? spacing.xl : spacing.xs }}>
      <LabelledValue label={label} value={formatMeanRating(t, meanRating)} />
      <LabelledScale scale={scale}>
        <View style={[styles.track, { backgroundColor: colors.track }]}>
          <View style={[styles.midpoint, { backgroundColor: colors.card }]} />
          <View style={{ flexGrow: meanRating }} />
          <View style={[styles.marker, markerColors]} />
          <View style={{ flexGrow: 1 - meanRating }} />
        </View>
      </LabelledScale>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: TRACK_HEIGHT_POINTS,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
  },
  midpoint: { position: 'absolute', width: OUTLINE_WIDTH_POINTS, height: TRACK_HEIGHT_POINTS },
  marker: {
    width: MARKER_SIZE_POINTS,
    height: MARKER_SIZE_POINTS,
    borderWidth: OUTLINE_WIDTH_POINTS,
    borderRadius: radii.round,
  },
});
