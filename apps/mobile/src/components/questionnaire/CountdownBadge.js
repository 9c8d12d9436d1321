import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { iconSizes, radii, spacing } from '../../../styles/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { isolateLeftToRight } from '../../utils/bidi';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

// The badge shares a row that does not scroll with the step indicator.
const MAX_FONT_SCALE = 2;

export function CountdownBadge({ deadlineMs, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { text, accessibilityLabel, isLastMinute } = useCountdown(deadlineMs);
  const time = isolateLeftToRight(text);
  const color = isLastMinute ? colors.error : colors.text;
  useAnnouncement(isLastMinute ? accessibilityLabel : null);

  return (
    <View
      accessible
      role="timer"
      aria-label={accessibilityLabel}
      style={[styles.badge, { backgroundColor: colors.card }, style]}
    >
      <Icon
        name={isLastMinute ? 'hourglass' : 'hourglass-outline'}
        size={iconSizes.small}
        color={color}
      />
      <AppText
        variant="label"
        isBold
        maxFontScale={MAX_FONT_SCALE}
        style={[styles.time, { color }]}
      >
        {isLargeText ? time : t('home.open.timeLeft', { time })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  time: { fontVariant: ['tabular-nums'] },
});
