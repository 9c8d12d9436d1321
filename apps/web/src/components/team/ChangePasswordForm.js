import { useForm } from 'react-hook-form';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { Button } from '../common/Button.js';
import { ErrorNotice } from '../common/ErrorNotice.js';
import { Field } from '../common/Field.js';
import { NewPasswordField } from './NewPasswordField.js';

function validateConfirmation(confirmation, { password }) {
  return confirmation === password || 'The two new passwords are not the same.';
}

export function ChangePasswordForm() {
  const form = useForm({ defaultValues: { currentPassword: '', password: '', confirmation: '' } });
  const { errors } = form.formState;
  const mutation = useToastMutation({
    mutationFn: ({ currentPassword, password }) =>
      teamApi.changePassword({ currentPassword, newPassword: password }),
    successMessage: 'Password changed.',
    onSuccess: () => form.reset(),
  });

  return (
    <form
      className="stack"
      noValidate
      onSubmit={form.handleSubmit(fields => mutation.mutate(fields))}
    >
      <Field
        label="Current password"
        type="password"
        autoComplete="current-password"
        error={errors.currentPassword}
        {...form.register('currentPassword', { required: 'Enter your current password.' })}
      />
      <div className="field-row">
        <NewPasswordField form={form} type="password" autoComplete="new-password" />
        <Field
          label="Repeat new password"
          type="password"
          autoComplete="new-password"
          error={errors.confirmation}
          {...form.register('confirmation', { validate: validateConfirmation })}
        />
      </div>
      <ErrorNotice error={mutation.error} />
      <div className="row row-end">
        <Button type="submit" variant="primary" disabled={mutation.isPending}>
          Change password
        </Button>
      </div>
    </form>
  );
}
