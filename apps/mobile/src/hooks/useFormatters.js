import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { createFormatters } from '../utils/formatters';
import { useLanguage } from './useLanguage';

export function useFormatters() {
  const { clock } = useServices();
  const language = useLanguage();
  const timeZone = clock.getTimeZone();
  return useMemo(() => createFormatters({ language, timeZone }), [language, timeZone]);
}
