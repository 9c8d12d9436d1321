import { IoAdd, IoEarthOutline } from 'react-icons/io5';
import { Badge } from '../components/common/Badge.js';
import { Card } from '../components/common/Card.js';
import { DataTable } from '../components/common/DataTable.js';
import { DialogButton } from '../components/common/DialogButton.js';
import { MessageView } from '../components/common/MessageView.js';
import { Page } from '../components/common/Page.js';
import { QueryView } from '../components/common/QueryView.js';
import { AddCountryDialog } from '../components/countries/AddCountryDialog.js';
import { CountryActions } from '../components/countries/CountryActions.js';
import { useFilteredQuery } from '../hooks/useFilteredQuery.js';
import { teamApi } from '../services/teamApi.js';
import { sortCountries } from '../utils/countries.js';
import { formatCountry, formatMoney } from '../utils/formatters.js';

const COLUMNS = [
  { header: 'Country', renderCell: ({ code }) => formatCountry(code) },
  {
    header: 'Recruitment',
    renderCell: ({ open }) =>
      open ? <Badge label="Open" tone="success" /> : <Badge label="Closed" />,
  },
  {
    header: 'Base amount',
    type: 'number',
    renderCell: ({ baseAmount, currency }) => formatMoney(baseAmount, currency),
  },
  {
    header: 'Bonus amount',
    type: 'number',
    renderCell: ({ bonusAmount, currency }) => formatMoney(bonusAmount, currency),
  },
  {
    header: 'Actions',
    type: 'actions',
    renderCell: country => <CountryActions country={country} />,
  },
];

function renderCountries({ countries }) {
  if (countries.length === 0) {
    return (
      <MessageView icon={IoEarthOutline} title="No countries yet">
        Nobody can sign up until you add a country and open its recruitment.
      </MessageView>
    );
  }
  return (
    <DataTable
      label="Countries"
      columns={COLUMNS}
      rows={sortCountries(countries)}
      getRowKey={country => country.code}
    />
  );
}

export function CountriesPage() {
  const query = useFilteredQuery('countries', teamApi.listCountries);
  const addButton = (
    <DialogButton
      variant="primary"
      icon={IoAdd}
      renderDialog={onClose => <AddCountryDialog onClose={onClose} />}
    >
      Add country
    </DialogButton>
  );
  return (
    <Page
      title="Countries"
      description="Where people can sign up, and what they are paid."
      action={addButton}
    >
      <Card>
        <QueryView query={query}>{renderCountries}</QueryView>
      </Card>
    </Page>
  );
}
