import { ALL_COUNTRIES, useCountryFilter } from '../../context/CountryFilterContext.js';
import { useMember } from '../../context/MemberContext.js';
import { useCountries } from '../../hooks/useCountries.js';
import { Button } from '../common/Button.js';
import { CountryOptions } from '../common/CountryOptions.js';
import { Field } from '../common/Field.js';

export function CountryFilter() {
  const member = useMember();
  const { countryCode, selectCountry } = useCountryFilter();
  const { data: countries = [], isLoadingError, refetch } = useCountries();
  if (isLoadingError) return <Button onClick={() => refetch()}>Reload the country filter</Button>;

  return (
    <Field
      as="select"
      label="Country filter"
      value={countryCode}
      onChange={event => selectCountry(event.target.value)}
    >
      <option value={ALL_COUNTRIES}>
        {member.role === 'admin' ? 'All countries' : 'All my countries'}
      </option>
      <CountryOptions countries={countries} />
    </Field>
  );
}
