import { useForm } from 'react-hook-form';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { FormDialog } from '../common/FormDialog.js';
import { NewPasswordField } from './NewPasswordField.js';

export function ResetPasswordDialog({ member, onClose }) {
  const form = useForm({ defaultValues: { password: '' } });
  const mutation = useToastMutation({
    mutationFn: password => teamApi.resetPassword(member.id, password),
    successMessage: 'Password reset.',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="Reset password"
      submitLabel="Reset password"
      isDirty={form.formState.isDirty}
      mutation={mutation}
      onSubmit={form.handleSubmit(({ password }) => mutation.mutate(password))}
      onClose={onClose}
    >
      <p>
        {member.email} is signed out everywhere. No email is sent, so give them the new password
        yourself.
      </p>
      <NewPasswordField form={form} />
    </FormDialog>
  );
}
