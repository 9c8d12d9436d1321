import { MAX_MESSAGE_LENGTH } from '@nosenote/domain';
import { buildTextRules } from '../../utils/fieldRules.js';
import { formatLanguage } from '../../utils/formatters.js';
import { Field } from '../common/Field.js';

/** The `body` field of `form`, for a message to a participant who uses the app in `language`. */
export function MessageField({ form, language, ...fieldProps }) {
  return (
    <Field
      as="textarea"
      rows={5}
      dir="auto"
      hint={`The participant uses the app in ${formatLanguage(language)}. Messages are not translated.`}
      error={form.formState.errors.body}
      {...form.register('body', buildTextRules('Write a message.', MAX_MESSAGE_LENGTH))}
      {...fieldProps}
    />
  );
}
