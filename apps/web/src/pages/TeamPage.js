import { IoAdd } from 'react-icons/io5';
import { Badge } from '../components/common/Badge.js';
import { Card } from '../components/common/Card.js';
import { DataTable } from '../components/common/DataTable.js';
import { DialogButton } from '../components/common/DialogButton.js';
import { Page } from '../components/common/Page.js';
import { QueryView } from '../components/common/QueryView.js';
import { MemberActions } from '../components/team/MemberActions.js';
import { MemberDialog } from '../components/team/MemberDialog.js';
import { useFilteredQuery } from '../hooks/useFilteredQuery.js';
import { teamApi } from '../services/teamApi.js';
import { formatMemberCountries, ROLE_LABELS } from '../utils/labels.js';

const COLUMNS = [
  { header: 'Email address', type: 'long-text', renderCell: ({ email }) => email },
  { header: 'Role', renderCell: ({ role }) => ROLE_LABELS[role] },
  {
    header: 'Status',
    renderCell: ({ isActive }) =>
      isActive ? <Badge label="Active" tone="success" /> : <Badge label="Deactivated" />,
  },
  { header: 'Countries', type: 'long-text', renderCell: formatMemberCountries },
  { header: 'Actions', type: 'actions', renderCell: member => <MemberActions member={member} /> },
];

export function TeamPage() {
  const query = useFilteredQuery('teamMembers', teamApi.listTeamMembers);
  const addButton = (
    <DialogButton
      variant="primary"
      icon={IoAdd}
      renderDialog={onClose => <MemberDialog onClose={onClose} />}
    >
      Add member
    </DialogButton>
  );
  return (
    <Page
      title="Team"
      description="Who can use this console, and whose participants they see."
      action={addButton}
    >
      <Card>
        <QueryView query={query}>
          {({ teamMembers }) => (
            <DataTable label="Team members" columns={COLUMNS} rows={teamMembers} />
          )}
        </QueryView>
      </Card>
    </Page>
  );
}
