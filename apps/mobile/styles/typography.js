import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';

export const fontAssets = { Roboto_400Regular, Roboto_700Bold };

const VARIANTS = {
  display: { size: 34, lineHeightRatio: 1.2, isBold: true },
  title: { size: 28, lineHeightRatio: 1.22, isBold: true },
  heading: { size: 22, lineHeightRatio: 1.28, isBold: true },
  subheading: { size: 18, lineHeightRatio: 1.34, isBold: true },
  body: { size: 16, lineHeightRatio: 1.44, isBold: false },
  label: { size: 14, lineHeightRatio: 1.42, isBold: false },
  caption: { size: 12, lineHeightRatio: 1.34, isBold: false },
};

// Roboto lacks these scripts, and a fixed lineHeight clips their taller glyphs on Android.
const SYSTEM_FONT_LANGUAGES = ['ar', 'hi', 'ja', 'ko', 'zh'];

const MAX_RENDERED_FONT_SIZE_POINTS = 48;

/**
 * Returns the `fontSize` for the system to multiply by `fontScale`. Sizes above the body size grow
 * by the same number of points as body text, so that a heading's words still fit a narrow screen.
 */
function getFontSize(size, fontScale, maxFontScale) {
  const sizeIncreasePoints =
    Math.min(size, VARIANTS.body.size) * (Math.min(fontScale, maxFontScale) - 1);
  return Math.min(size + sizeIncreasePoints, MAX_RENDERED_FONT_SIZE_POINTS) / fontScale;
}

export function getFontStyle({
  variant,
  language,
  fontScale,
  maxFontScale = Infinity,
  isBold = VARIANTS[variant].isBold,
}) {
  const { size, lineHeightRatio } = VARIANTS[variant];
  const fontSize = getFontSize(size, fontScale, maxFontScale);
  if (SYSTEM_FONT_LANGUAGES.includes(language)) {
    return { fontSize, fontWeight: isBold ? '700' : '400' };
  }
  return {
    fontSize,
    fontFamily: isBold ? 'Roboto_700Bold' : 'Roboto_400Regular',
    lineHeight: fontSize * lineHeightRatio,
  };
}
