import { MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH } from '@nosenote/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common/TextField';

/** Reports a text longer than `limit`, which the `maxLength` prop would cut without a warning. */
function LimitedTextField({ control, name, limit, validatePresence, ...textFieldProps }) {
  const { t } = useTranslation();

  function validateLength(text) {
    const codePointCount = [...text.trim()].length;
    return (
      codePointCount <= limit || t('contact.composer.tooLong', { length: codePointCount, limit })
    );
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: { validatePresence, validateLength } },
  });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
}

export function SubjectField(props) {
  const { t } = useTranslation();

  return (
    <LimitedTextField
      name="subject"
      label={t('contact.newThread.subject')}
      limit={MAX_SUBJECT_LENGTH}
      validatePresence={subject =>
        Boolean(subject.trim()) || t('contact.newThread.subjectRequired')
      }
      {...props}
    />
  );
}

export function BodyField(props) {
  const { t } = useTranslation();

  return (
    <LimitedTextField
      name="body"
      label={t('contact.composer.body')}
      limit={MAX_MESSAGE_LENGTH}
      validatePresence={(body, { photoFileName }) =>
        Boolean(body.trim() || photoFileName) || t('contact.composer.bodyRequired')
      }
      multiline
      {...props}
    />
  );
}
