import { createContext, useContext, useState } from 'react';
import { useMember } from './MemberContext.js';

export const ALL_COUNTRIES = '';

const CountryFilterContext = createContext(null);

/** The selection is kept for each member and browser tab, so that it survives a reload. */
export function CountryFilterProvider({ children }) {
  const member = useMember();
  const storageKey = `countryFilter:${member.id}`;
  const [selectedCode, setSelectedCode] = useState(
    () => sessionStorage.getItem(storageKey) ?? ALL_COUNTRIES
  );

  function selectCountry(code) {
    sessionStorage.setItem(storageKey, code);
    setSelectedCode(code);
  }

  // An admin can take a country from a researcher who has it selected.
  const isAccessible = member.role === 'admin' || member.countryCodes.includes(selectedCode);
  const countryCode = isAccessible ? selectedCode : ALL_COUNTRIES;
  return (
    <CountryFilterContext value={{ countryCode, selectCountry }}>{children}</CountryFilterContext>
  );
}

export function useCountryFilter() {
  return useContext(CountryFilterContext);
}
