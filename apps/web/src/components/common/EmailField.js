import { EMAIL_RULES } from '../../utils/fieldRules.js';
import { Field } from './Field.js';

/** The `email` field of `form`. It is a text input: `type="email"` rewrites non-ASCII domains. */
export function EmailField({ form, autoComplete }) {
  return (
    <Field
      label="Email address"
      inputMode="email"
      autoCapitalize="none"
      autoComplete={autoComplete}
      spellCheck={false}
      error={form.formState.errors.email}
      {...form.register('email', EMAIL_RULES)}
    />
  );
}
