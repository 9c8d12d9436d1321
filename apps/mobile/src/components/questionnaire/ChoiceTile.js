import { StyleSheet, View } from 'react-native';
import { iconSizes, OUTLINE_WIDTH_POINTS, radii, spacing } from '../../../styles/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A radio button with `illustration` above its label. Two fit in a row. */
export function ChoiceTile({ label, illustration, isSelected, onPress, style }) {
  const { colors } = useTheme();
  const surfaceStyle = {
    backgroundColor: isSelected ? colors.accentSurface : colors.card,
    borderColor: isSelected ? colors.accent : colors.divider,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, surfaceStyle, style]}
    >
      {illustration}
      <AppText isCentered>{label}</AppText>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={iconSizes.small} color={colors.accent} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: OUTLINE_WIDTH_POINTS,
    borderRadius: radii.card,
  },
  checkmark: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
