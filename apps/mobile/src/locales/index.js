// Hermes has no Intl.PluralRules, without which i18next selects the wrong plural forms.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@nosenote/domain';
import { createInstance } from 'i18next';
import * as ar from './ar';
import * as en from './en';

const resources = {
  ar: { translation: ar },
  en: { translation: en },
};

/** Creates an i18next instance that is ready to translate when this function returns. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
