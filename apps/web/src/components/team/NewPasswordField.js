import { MIN_PASSWORD_LENGTH } from '@nosenote/domain';
import { NEW_PASSWORD_RULES } from '../../utils/fieldRules.js';
import { Field } from '../common/Field.js';

/** The `password` field of `form`. By default it is readable, because an admin has to pass it on. */
export function NewPasswordField({ form, ...fieldProps }) {
  return (
    <Field
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="off"
      autoCapitalize="none"
      spellCheck={false}
      error={form.formState.errors.password}
      {...form.register('password', NEW_PASSWORD_RULES)}
      {...fieldProps}
    />
  );
}
