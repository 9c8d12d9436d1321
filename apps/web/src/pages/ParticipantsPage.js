import { IoPeopleOutline } from 'react-icons/io5';
import { useSearchParams } from 'react-router-dom';
import { Badge } from '../components/common/Badge.js';
import { Card } from '../components/common/Card.js';
import { DataTable } from '../components/common/DataTable.js';
import { MessageView } from '../components/common/MessageView.js';
import { Page } from '../components/common/Page.js';
import { PagedList } from '../components/common/PagedList.js';
import { COUNTRY_COLUMN, LANGUAGE_COLUMN } from '../components/common/sharedColumns.js';
import {
  ID_COLUMN,
  LAST_RESPONSE_COLUMN,
  PROGRESS_COLUMN,
} from '../components/participants/participantColumns.js';
import { ParticipantSearchForm } from '../components/participants/ParticipantSearchForm.js';
import { PayoutBadge } from '../components/participants/PayoutBadge.js';
import { usePagedList } from '../hooks/usePagedList.js';
import { teamApi } from '../services/teamApi.js';
import { STATUS_BADGES } from '../utils/labels.js';

const COLUMNS = [
  ID_COLUMN,
  COUNTRY_COLUMN,
  LANGUAGE_COLUMN,
  { header: 'Status', renderCell: ({ status }) => <Badge {...STATUS_BADGES[status]} /> },
  PROGRESS_COLUMN,
  LAST_RESPONSE_COLUMN,
  { header: 'Payout', renderCell: ({ payout }) => <PayoutBadge payout={payout} /> },
];

export function ParticipantsPage() {
  const [searchParams, setSearchParams] = useSearchParams();
  const criteria = {
    search: searchParams.get('search') || undefined,
    status: searchParams.get('status') || undefined,
  };
  const list = usePagedList('participants', teamApi.listParticipants, criteria);

  const emptyView = (
    <MessageView icon={IoPeopleOutline} title="No participants found">
      {criteria.search || criteria.status
        ? 'Check the start of the ID, the status and the country filter.'
        : 'People appear here when they sign up in a country that is recruiting.'}
    </MessageView>
  );

  return (
    <Page title="Participants" description="Everyone who has signed up, newest first.">
      <Card>
        <ParticipantSearchForm {...criteria} onSearch={setSearchParams} />
        <PagedList list={list} emptyView={emptyView}>
          {participants => <DataTable label="Participants" columns={COLUMNS} rows={participants} />}
        </PagedList>
      </Card>
    </Page>
  );
}
