import { useQuery } from '@tanstack/react-query';
import { teamApi } from '../services/teamApi.js';
import { sortCountries } from '../utils/countries.js';

/** Queries all of the member's countries, sorted by name, whatever the country filter. */
export function useCountries() {
  return useQuery({
    queryKey: ['countries'],
    queryFn: () => teamApi.listCountries(),
    select: ({ countries }) => sortCountries(countries),
  });
}
