import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OUTLINE_WIDTH, radii, spacing } from '../../../styles/layout';
import { useTheme } from '../../hooks/useTheme';
import { formatMeanRating } from '../../utils/ratingScore';
import { LabelledValue } from './LabelledValue';

const MARKER_SIZE = 22;
const TRACK_HEIGHT = 10;

/** Marks `meanRating` on a horizontal scale from 0 to 1. A null value has no marker. */
export function MeanRating({ label, meanRating, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <LabelledValue label={label} value={formatMeanRating(t, meanRating)} />
      <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={[styles.midpoint, { backgroundColor: colors.card }]} />
        {meanRating !== null && (
          <>
            <View style={{ flexGrow: meanRating }} />
            <View
              style={[
                styles.marker,
                { backgroundColor: colors.primary, borderColor: colors.accent },
              ]}
            />
            <View style={{ flexGrow: 1 - meanRating }} />
          </>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: TRACK_HEIGHT,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
  },
  midpoint: { position: 'absolute', width: OUTLINE_WIDTH, height: TRACK_HEIGHT },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.round,
  },
});
