import { MIN_PASSWORD_LENGTH } from '@nosenote/domain';
import { useForm } from 'react-hook-form';
import { ALL_COUNTRIES, useCountryFilter } from '../../context/CountryFilterContext.js';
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

/** An edit omits the unchanged fields, which another admin may have changed meanwhile. */
function saveMember({ id, ...fields }, dirtyFields) {
  if (!id) return teamApi.createTeamMember(fields);
  const changedEntries = Object.entries(fields).filter(([name]) => dirtyFields[name]);
  return teamApi.updateTeamMember(id, Object.fromEntries(changedEntries));
}

/** Edits `member`, or adds a member if it is omitted. */
export function MemberDialog({ member, onClose }) {
  const { selectCountry } = useCountryFilter();
  const form = useForm({ defaultValues: member ?? NEW_MEMBER });
  const { dirtyFields, isDirty } = form.formState;
  const role = form.watch('role');
  const mutation = useToastMutation({
    mutationFn: fields => saveMember(fields, dirtyFields),
    successMessage: 'Member saved.',
    onSuccess() {
      // A country filter could hide the new row.
      if (!member) selectCountry(ALL_COUNTRIES);
      onClose();
    },
  });

  return (
    <FormDialog
      title={member ? 'Edit member' : 'Add a member'}
      submitLabel="Save"
      isDirty={isDirty}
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
