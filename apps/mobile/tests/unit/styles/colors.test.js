import { processColor } from 'react-native';
import { palettes } from '../../../styles/colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_TOKENS = ['text', 'textSecondary', 'accent', 'success', 'error'];
const BACKGROUND_TOKENS = [
  'screenGradient',
  'card',
  'accentSurface',
  'successSurface',
  'errorSurface',
];

function parseColor(color) {
  const [alpha, ...channels] = [24, 16, 8, 0].map(
    shift => ((processColor(color) >>> shift) & 255) / 255
  );
  return { alpha, channels };
}

/** Returns the WCAG 2 relative luminance of sRGB `channels` from 0 to 1. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundColor) {
  const { alpha, channels } = parseColor(textColor);
  const background = parseColor(backgroundColor).channels;
  const blended = channels.map((value, index) => value * alpha + background[index] * (1 - alpha));
  const luminances = [getLuminance(blended), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastBackgrounds(textColor, backgroundColors) {
  return backgroundColors.filter(color => getContrast(textColor, color) < MIN_TEXT_CONTRAST);
}

describe.each(Object.entries(palettes))('the %s palette', (_colorScheme, colors) => {
  test.each(TEXT_TOKENS)('has a contrast of 4.5 for %s on every background', token => {
    const backgroundColors = BACKGROUND_TOKENS.flatMap(backgroundToken => colors[backgroundToken]);

    expect(listLowContrastBackgrounds(colors[token], backgroundColors)).toEqual([]);
  });

  test('has a contrast of 4.5 on the primary button', () => {
    expect(listLowContrastBackgrounds(colors.onPrimary, colors.primaryGradient)).toEqual([]);
  });
});
