import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { MIN_CONTROL_SIZE_POINTS, radii, spacing } from '../../../styles/layout';
import { getFontStyle } from '../../../styles/typography';
import { useDirection } from '../../hooks/useDirection';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

const MULTILINE_MIN_HEIGHT_POINTS = 120;

/** A labelled TextInput. `error` is a translated message; `ref` and `style` go to the input. */
export function TextField({
  label,
  error,
  hint,
  variant = 'body',
  maxFontScale,
  isLeftToRight = false,
  isLabelHidden = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const language = useLanguage();
  const appDirection = useDirection();
  const [isFocused, setIsFocused] = useState(false);

  const direction = isLeftToRight ? 'ltr' : appDirection;
  // A lineHeight shifts the text of a single-line input off center on iOS.
  const { lineHeight, ...fontStyle } = getFontStyle({
    variant,
    language,
    fontScale,
    maxFontScale,
  });
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error ? colors.error : validBorderColor;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" isBold>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error || hint}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        // iOS scrolls the screen to a multiline input's caret only if the input cannot scroll.
        scrollEnabled={false}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          fontStyle,
          { color: colors.text, backgroundColor: colors.card, borderColor },
          // Unlike Text, TextInput treats textAlign as a physical edge.
          {
            direction,
            writingDirection: direction,
            textAlign: direction === 'rtl' ? 'right' : 'left',
          },
          isFocused && [styles.focused, { outlineColor: borderColor }],
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
      {Boolean(hint) && (
        <AppText variant="label" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: MIN_CONTROL_SIZE_POINTS + spacing.xs,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT_POINTS, textAlignVertical: 'top' },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
});
