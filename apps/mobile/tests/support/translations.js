import { createI18n } from '../../src/locales';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listEntries(node, prefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`)
  );
}

/** Returns the bundled texts of `language` by their full key, plural suffix included. */
export function getTexts(language) {
  const bundle = createI18n(language).getResourceBundle(language, 'translation');
  return Object.fromEntries(listEntries(bundle, ''));
}

export function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}
