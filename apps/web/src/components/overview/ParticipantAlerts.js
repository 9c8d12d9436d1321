import { IoCheckmark } from 'react-icons/io5';
import { usePagedList } from '../../hooks/usePagedList.js';
import { teamApi } from '../../services/teamApi.js';
import { Card } from '../common/Card.js';
import { DataTable } from '../common/DataTable.js';
import { MessageView } from '../common/MessageView.js';
import { PagedList } from '../common/PagedList.js';
import { COUNTRY_COLUMN } from '../common/sharedColumns.js';
import { DeliveryProblems } from '../participants/DeliveryProblems.js';
import { ID_COLUMN, LAST_RESPONSE_COLUMN } from '../participants/participantColumns.js';

const PAGE_SIZE = 10;
const PROBLEM_COLUMN = {
  header: 'Problem',
  type: 'long-text',
  renderCell: ({ deliveryProblems }) => <DeliveryProblems problems={deliveryProblems} />,
};
const EMPTY_VIEW = (
  <MessageView icon={IoCheckmark} title="Nobody">
    No active participant has this problem.
  </MessageView>
);

function AlertCard({ alert, title, description, detailColumn }) {
  const list = usePagedList('participants', teamApi.listParticipants, { alert, limit: PAGE_SIZE });
  const columns = [ID_COLUMN, COUNTRY_COLUMN, detailColumn];
  return (
    <Card title={title} description={description}>
      <PagedList list={list} emptyView={EMPTY_VIEW}>
        {participants => <DataTable label={title} columns={columns} rows={participants} />}
      </PagedList>
    </Card>
  );
}

export function ParticipantAlerts() {
  return (
    <div className="columns">
      <AlertCard
        alert="no_recent_response"
        title="No response for 48 hours"
        description="Open a participant to see why, or to write to them."
        detailColumn={LAST_RESPONSE_COLUMN}
      />
      <AlertCard
        alert="delivery_problem"
        title="Phones that cannot notify on time"
        description="Ask them to open the app, which shows what to change."
        detailColumn={PROBLEM_COLUMN}
      />
    </div>
  );
}
