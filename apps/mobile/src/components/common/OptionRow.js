import { StyleSheet, View } from 'react-native';
import {
  MIN_CONTROL_SIZE_POINTS,
  OUTLINE_WIDTH_POINTS,
  radii,
  spacing,
} from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A radio button or checkbox. `language` is that of `label`, if it differs from the app's. */
export function OptionRow({
  label,
  description,
  icon,
  language,
  role = 'radio',
  isSelected,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.divider };

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.row, surfaceStyle, style]}
      {...touchableProps}
    >
      {Boolean(icon) && !isLargeText && <IconCircle name={icon} />}
      <View style={styles.texts}>
        <AppText isBold={Boolean(description)} language={language}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="label" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? colors.accent : colors.border}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_CONTROL_SIZE_POINTS,
    padding: spacing.md,
    borderWidth: OUTLINE_WIDTH_POINTS,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
});
