import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from '../services/queryKeys';

/** Queries the smell summary. Offline, the result has both the stored `data` and an `error`. */
export function useSummary() {
  const { participant, stores } = useServices();
  return useQuery({
    queryKey: queryKeys.summary,
    queryFn: participant.fetchSummary,
    initialData: () => stores.summary.getState().summary ?? undefined,
  });
}
