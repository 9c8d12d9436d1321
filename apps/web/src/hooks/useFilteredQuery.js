import { useQuery } from '@tanstack/react-query';
import { useFilteredParams } from './useFilteredParams.js';

/** Queries `fetchData(params)` under the country filter. */
export function useFilteredQuery(queryName, fetchData) {
  const params = useFilteredParams();
  return useQuery({ queryKey: [queryName, params], queryFn: () => fetchData(params) });
}
