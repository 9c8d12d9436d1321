import { usePagedList } from '../../hooks/usePagedList.js';
import { teamApi } from '../../services/teamApi.js';
import { Card } from '../common/Card.js';
import { DataTable } from '../common/DataTable.js';
import { PagedList } from '../common/PagedList.js';
import { COUNTRY_COLUMN, LANGUAGE_COLUMN, PARTICIPANT_COLUMN } from '../common/sharedColumns.js';
import { NewThreadButton } from '../inbox/NewThreadButton.js';

const TITLE = 'Waiting for an email address';
const COLUMNS = [
  PARTICIPANT_COLUMN,
  COUNTRY_COLUMN,
  LANGUAGE_COLUMN,
  {
    header: 'Actions',
    type: 'actions',
    renderCell: ({ participantId, language }) => (
      <NewThreadButton participantId={participantId} language={language} />
    ),
  },
];
const EMPTY_VIEW = <p className="secondary-text">No address is missing at the moment.</p>;

export function MissingEmailCard() {
  const list = usePagedList('payouts', teamApi.listPayouts, { hasEmail: false });
  return (
    <Card
      title={TITLE}
      description="An earned payment waits here until the participant adds an address in the app’s Settings."
    >
      <PagedList list={list} emptyView={EMPTY_VIEW}>
        {payouts => (
          <DataTable
            label={TITLE}
            columns={COLUMNS}
            rows={payouts}
            getRowKey={payout => payout.participantId}
          />
        )}
      </PagedList>
    </Card>
  );
}
