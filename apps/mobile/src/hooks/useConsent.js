import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from '../services/queryKeys';
import { useLanguage } from './useLanguage';

/** Queries the consent statement in the app's language. */
export function useConsent() {
  const { api } = useServices();
  const language = useLanguage();
  return useQuery({
    queryKey: queryKeys.getConsentKey(language),
    queryFn: () => api.getConsent(language),
  });
}
