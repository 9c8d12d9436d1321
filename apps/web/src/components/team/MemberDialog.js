import { MIN_PASSWORD_LENGTH } from '@nosenote/domain';
import { useForm } from 'react-hook-form';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { ROLE_LABELS } from '../../utils/labels.js';
import { EmailField } from '../common/EmailField.js';
import { Field } from '../common/Field.js';
import { FormDialog } from '../common/FormDialog.js';
import { MemberCountriesField } from './MemberCountriesField.js';
import { NewPasswordField } from './NewPasswordField.js';

const NEW_MEMBER = { email: '', password: '', role: 'researcher', countryCodes: [] };
const ROLE_HINTS = {
  researcher: 'Sees only the participants of the countries below.',
  admin: 'Sees every country and the audit log, and manages countries and the team.',
};

function saveMember({ id, email, password, role, countryCodes }) {
  const fields = { email, role, countryCodes: role === 'admin' ? [] : countryCodes };
  return id
    ? teamApi.updateTeamMember(id, fields)
    : teamApi.createTeamMember({ ...fields, password });
}

/** Edits `member`, or adds a member if it is omitted. */
export function MemberDialog({ member, onClose }) {
  const form = useForm({ defaultValues: member ?? NEW_MEMBER });
  const role = form.watch('role');
  const mutation = useToastMutation({
    mutationFn: saveMember,
    successMessage: 'Member saved.',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={member ? 'Edit member' : 'Add a member'}
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      mutation={mutation}
      onSubmit={form.handleSubmit(fields => mutation.mutate(fields))}
      onClose={onClose}
    >
      <EmailField form={form} autoComplete="off" />
      {!member && (
        <NewPasswordField
          form={form}
          label="First password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. No email is sent, so pass it on yourself.`}
        />
      )}
      <Field as="select" label="Role" hint={ROLE_HINTS[role]} {...form.register('role')}>
        {Object.entries(ROLE_LABELS).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </Field>
      {role === 'researcher' && <MemberCountriesField control={form.control} />}
    </FormDialog>
  );
}
