import { useCountries } from '../../hooks/useCountries.js';
import { formatCountry } from '../../utils/formatters.js';
import { CheckboxGroup } from '../common/CheckboxGroup.js';
import { Notice } from '../common/Notice.js';
import { QueryView } from '../common/QueryView.js';

function validateCountryCodes(countryCodes, { role }) {
  return role === 'admin' || countryCodes.length > 0 || 'Choose at least one country.';
}

export function MemberCountriesField({ control }) {
  const query = useCountries();
  return (
    <QueryView query={query}>
      {countries => (
        <>
          <CheckboxGroup
            control={control}
            name="countryCodes"
            label="Countries"
            options={countries.map(({ code }) => ({ value: code, label: formatCountry(code) }))}
            rules={{ validate: validateCountryCodes }}
          />
          {countries.length === 0 && <Notice>Add a country on the Countries page first.</Notice>}
        </>
      )}
    </QueryView>
  );
}
