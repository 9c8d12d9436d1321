import { StyleSheet } from 'react-native';
import {
  iconSizes,
  MIN_CONTROL_SIZE_POINTS,
  OUTLINE_WIDTH_POINTS,
  radii,
  spacing,
} from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** It has an icon in both states, so that selecting it does not move the other chips. */
export function CategoryChip({ label, isSelected, onPress }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isLargeText && styles.fullWidth,
        { backgroundColor: colors.card, borderColor: colors.divider },
        isSelected && { backgroundColor: colors.accentSurface, borderColor: colors.accent },
      ]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'add'}
        size={iconSizes.small}
        color={isSelected ? colors.accent : colors.border}
      />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: MIN_CONTROL_SIZE_POINTS,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: OUTLINE_WIDTH_POINTS,
    borderRadius: MIN_CONTROL_SIZE_POINTS / 2,
  },
  fullWidth: { width: '100%', paddingVertical: spacing.sm, borderRadius: radii.control },
  label: { flexShrink: 1 },
});
