import { formatCountry } from '../../utils/formatters.js';

export function CountryOptions({ countries }) {
  return countries.map(({ code }) => (
    <option key={code} value={code}>
      {formatCountry(code)}
    </option>
  ));
}
