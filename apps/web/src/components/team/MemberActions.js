import { teamApi } from '../../services/teamApi.js';
import { ConfirmButton } from '../common/ConfirmButton.js';
import { DialogButton } from '../common/DialogButton.js';
import { MemberDialog } from './MemberDialog.js';
import { ResetPasswordDialog } from './ResetPasswordDialog.js';

export function MemberActions({ member }) {
  const { id, email, isActive } = member;
  const verb = isActive ? 'Deactivate' : 'Reactivate';
  return (
    <div className="row-actions">
      <DialogButton
        variant="text"
        renderDialog={onClose => <MemberDialog member={member} onClose={onClose} />}
      >
        Edit
      </DialogButton>
      <DialogButton
        variant="text"
        renderDialog={onClose => <ResetPasswordDialog member={member} onClose={onClose} />}
      >
        Reset password
      </DialogButton>
      <ConfirmButton
        label={verb}
        title={`${verb} this member?`}
        isDestructive={isActive}
        successMessage={isActive ? 'Member deactivated.' : 'Member reactivated.'}
        onConfirm={() => teamApi.updateTeamMember(id, { isActive: !isActive })}
      >
        {isActive
          ? `${email} is signed out at once and cannot sign in until reactivated. The audit log keeps their name.`
          : `${email} can sign in again with their password.`}
      </ConfirmButton>
    </div>
  );
}
