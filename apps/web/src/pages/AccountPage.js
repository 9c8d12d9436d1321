import { Card } from '../components/common/Card.js';
import { DetailList } from '../components/common/DetailList.js';
import { Page } from '../components/common/Page.js';
import { ChangePasswordForm } from '../components/team/ChangePasswordForm.js';
import { useMember } from '../context/MemberContext.js';
import { formatMemberCountries, ROLE_LABELS } from '../utils/labels.js';

export function AccountPage() {
  const member = useMember();
  return (
    <Page title="Account" description={`Signed in as ${member.email}`}>
      <div className="stack narrow-column">
        <Card title="Your access" description="An admin can change it on the Team page.">
          <DetailList
            details={{ Role: ROLE_LABELS[member.role], Countries: formatMemberCountries(member) }}
          />
        </Card>
        <Card title="Change password" description="This signs you out of every other browser.">
          <ChangePasswordForm />
        </Card>
      </div>
    </Page>
  );
}
