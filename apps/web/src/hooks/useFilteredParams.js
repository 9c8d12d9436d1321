import { ALL_COUNTRIES, useCountryFilter } from '../context/CountryFilterContext.js';

/** Adds the country filter to a query string. Every list, chart and download goes through it. */
export function useFilteredParams(params = {}) {
  const { countryCode } = useCountryFilter();
  return countryCode === ALL_COUNTRIES ? params : { ...params, countryCode };
}
