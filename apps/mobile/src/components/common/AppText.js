import { getTextDirection } from '@nosenote/domain';
import { Text, useWindowDimensions } from 'react-native';
import { getFontStyle } from '../../../styles/typography';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';

const COLOR_TOKENS_BY_TONE = {
  primary: 'text',
  secondary: 'textSecondary',
  accent: 'accent',
  success: 'success',
  error: 'error',
  onPrimary: 'onPrimary',
};

/** React Native resolves `textAlign: 'left'` to the start edge of the Text's layout direction. */
function getDirectionStyle(direction, isLeftToRight) {
  if (isLeftToRight && direction === 'rtl') {
    return { direction: 'ltr', writingDirection: 'ltr', textAlign: 'right' };
  }
  return { writingDirection: direction, textAlign: 'left' };
}

/**
 * `language` selects the font for text that is not in the app's language. `maxFontScale` is for
 * text that cannot scroll, such as a header or a tab label.
 */
export function AppText({
  variant = 'body',
  tone = 'primary',
  isBold,
  isCentered = false,
  isLeftToRight = false,
  language,
  maxFontScale,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const appLanguage = useLanguage();

  return (
    <Text
      accessibilityLanguage={language ?? appLanguage}
      lineBreakStrategyIOS="hangul-word"
      style={[
        getFontStyle({
          variant,
          isBold,
          fontScale,
          maxFontScale,
          language: language ?? appLanguage,
        }),
        getDirectionStyle(getTextDirection(appLanguage), isLeftToRight),
        { color: colors[COLOR_TOKENS_BY_TONE[tone]], maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
