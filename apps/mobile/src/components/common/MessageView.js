import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

const ICON_CIRCLE_SIZE_POINTS = 80;
const MAX_TEXT_WIDTH_POINTS = 320;

/** An empty state or an outcome, centered in the free space, with `children` below the text. */
export function MessageView({ icon, title, body, children }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.container}>
      <View style={[styles.iconRing, { backgroundColor: colors.accentSurface }]}>
        <IconCircle name={icon} size={ICON_CIRCLE_SIZE_POINTS} />
      </View>
      <View style={[styles.texts, !isLargeText && styles.narrowTexts]}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {Boolean(body) && (
          <AppText tone="secondary" isCentered>
            {body}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconRing: { alignSelf: 'center', padding: spacing.base, borderRadius: radii.round },
  texts: { gap: spacing.sm },
  narrowTexts: { alignSelf: 'center', width: '100%', maxWidth: MAX_TEXT_WIDTH_POINTS },
});
