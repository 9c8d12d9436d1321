export const LANGUAGES = [
  'ar',
  'de',
  'en',
  'es',
  'fr',
  'hi',
  'it',
  'ja',
  'ko',
  'pt',
  'ru',
  'tr',
  'zh',
];
export const DEFAULT_LANGUAGE = 'en';

export function getTextDirection(language) {
  return language === 'ar' ? 'rtl' : 'ltr';
}
