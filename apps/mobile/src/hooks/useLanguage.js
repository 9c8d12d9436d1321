import { useTranslation } from 'react-i18next';

export function useLanguage() {
  return useTranslation().i18n.language;
}
