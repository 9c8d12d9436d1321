import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { iconSizes, MIN_CONTROL_SIZE_POINTS, radii, spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function getAppearance({ variant, isDisabled, colors }) {
  if (variant === 'text') {
    return { color: isDisabled ? colors.textSecondary : colors.accent };
  }
  if (isDisabled) {
    return { color: colors.textSecondary, surfaceStyle: { backgroundColor: colors.track } };
  }
  if (variant === 'primary') {
    return { color: colors.onPrimary, gradient: colors.primaryGradient };
  }
  const color = variant === 'danger' ? colors.error : colors.accent;
  return {
    color,
    surfaceStyle: [styles.outlined, { backgroundColor: colors.card, borderColor: color }],
  };
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { color, gradient, surfaceStyle } = getAppearance({ variant, isDisabled, colors });
  const isIconVisible = Boolean(icon) && !isLoading && !isLargeText;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        variant !== 'text' && styles.filled,
        isLargeText && styles.withLargeText,
        surfaceStyle,
        style,
      ]}
      {...touchableProps}
    >
      {gradient && <LinearGradient colors={gradient} style={styles.gradient} />}
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {isIconVisible && <Icon name={icon} size={iconSizes.small} color={color} />}
      <AppText isBold isCentered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_CONTROL_SIZE_POINTS,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  filled: { minHeight: MIN_CONTROL_SIZE_POINTS + spacing.xs, paddingHorizontal: spacing.base },
  withLargeText: { paddingHorizontal: spacing.xs },
  outlined: { borderWidth: 1 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.control },
  label: { flexShrink: 1 },
});
