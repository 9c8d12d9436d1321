import { IoReaderOutline } from 'react-icons/io5';
import { Card } from '../components/common/Card.js';
import { DataTable } from '../components/common/DataTable.js';
import { MessageView } from '../components/common/MessageView.js';
import { Page } from '../components/common/Page.js';
import { PagedList } from '../components/common/PagedList.js';
import { usePagedList } from '../hooks/usePagedList.js';
import { teamApi } from '../services/teamApi.js';
import { formatAuditAction, formatAuditDetails } from '../utils/auditEvents.js';
import { formatDateTime } from '../utils/formatters.js';

const COLUMNS = [
  { header: 'Time', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
  { header: 'Action', renderCell: formatAuditAction },
  { header: 'Member', type: 'long-text', renderCell: ({ teamMemberEmail }) => teamMemberEmail },
  { header: 'Details', type: 'long-text', renderCell: formatAuditDetails },
];

const EMPTY_VIEW = (
  <MessageView icon={IoReaderOutline} title="No events for this country">
    Choose “All countries” in the country filter to see sign-ins and changes to the team.
  </MessageView>
);

export function AuditLogPage() {
  const list = usePagedList('auditEvents', teamApi.listAuditEvents);
  return (
    <Page title="Audit log" description="Who did what in this console, newest first.">
      <Card>
        <PagedList list={list} emptyView={EMPTY_VIEW}>
          {auditEvents => <DataTable label="Audit events" columns={COLUMNS} rows={auditEvents} />}
        </PagedList>
      </Card>
    </Page>
  );
}
