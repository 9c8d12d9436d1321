import { getFontStyle } from '../../../styles/typography';

test.each([
  ['body', 1, 16],
  ['body', 2, 32],
  ['body', 3.5, 48],
  ['caption', 2, 24],
  ['title', 2, 44],
])('renders %s at font scale %d with %i points', (variant, fontScale, expectedSize) => {
  const { fontSize } = getFontStyle({ variant, fontScale, language: 'en' });

  expect(fontSize * fontScale).toBeCloseTo(expectedSize);
});

test.each(['ar', 'hi', 'ja', 'ko', 'zh'])('sets no fontFamily or lineHeight for %s', language => {
  expect(getFontStyle({ variant: 'body', fontScale: 1, language })).toEqual({
    fontSize: 16,
    fontWeight: '400',
  });
});
