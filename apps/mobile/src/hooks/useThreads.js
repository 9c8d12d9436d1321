import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from '../services/queryKeys';

/** Queries the contact threads. Offline, the result has both the stored `data` and an `error`. */
export function useThreads() {
  const { contact, stores } = useServices();
  return useQuery({
    queryKey: queryKeys.threads,
    queryFn: contact.fetchThreads,
    initialData: () => stores.contact.getState().threads ?? undefined,
    // `syncPlan` fetches the threads on these two events.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}
