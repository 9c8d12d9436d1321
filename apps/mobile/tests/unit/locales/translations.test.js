import { LANGUAGES } from '@nosenote/domain';
import { createI18n } from '../../../src/locales';
import { getTexts, removePluralSuffix } from '../../support/translations';

const englishTexts = getTexts('en');

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const baseKeys = [...new Set(Object.keys(englishTexts).map(removePluralSuffix))];
  return baseKeys.flatMap(key =>
    key in englishTexts ? [key] : pluralCategories.map(category => `${key}_${category}`)
  );
}

function listPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

/** Arabic's zero, one and two each stand for one number, which the word's form already states. */
function isCountOptional(language, key) {
  return language === 'ar' && /_(zero|one|two)$/.test(key);
}

describe.each(LANGUAGES)('%s', language => {
  const texts = getTexts(language);

  test('has exactly the English keys, in each of its plural forms', () => {
    expect(Object.keys(texts).sort()).toEqual(listExpectedKeys(language).sort());
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter(key => texts[key].trim() === '')).toEqual([]);
  });

  test('keeps the placeholders of each English text', () => {
    for (const [key, text] of Object.entries(texts)) {
      const englishText = englishTexts[key] ?? englishTexts[`${removePluralSuffix(key)}_other`];
      const isRequired = placeholder =>
        placeholder !== '{{count, number}}' || !isCountOptional(language, key);

      expect([key, ...listPlaceholders(text).filter(isRequired)]).toEqual([
        key,
        ...listPlaceholders(englishText).filter(isRequired),
      ]);
    }
  });
});

test.each([
  ['ar', 2, 'two'],
  ['ar', 3, 'few'],
  ['ar', 11, 'many'],
  ['ru', 21, 'one'],
  ['ru', 5, 'many'],
  ['ja', 1, 'other'],
])('%s selects for the count %i the form "%s"', (language, count, category) => {
  const result = createI18n(language).t('summary.reportCount', { count, returnDetails: true });

  expect(result.exactUsedKey).toBe(`summary.reportCount_${category}`);
});

test('uses the polyfill in place of the PluralRules that Hermes lacks', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
});
