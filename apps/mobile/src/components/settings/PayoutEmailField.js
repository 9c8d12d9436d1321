import { parseEmailAddress } from '@nosenote/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common/TextField';

export function PayoutEmailField({ control, onSubmit }) {
  const { t } = useTranslation();

  function validateEmailAddress(text, { paymentChoice }) {
    const isValid = paymentChoice === 'donate' || parseEmailAddress(text) !== null;
    return isValid || t('settings.payment.emailInvalid');
  }

  const { field, fieldState } = useController({
    control,
    name: 'payoutEmail',
    rules: { validate: validateEmailAddress },
  });

  return (
    <TextField
      ref={field.ref}
      label={t('settings.payment.email')}
      hint={t('settings.payment.emailHint')}
      error={fieldState.error?.message}
      value={field.value}
      isLeftToRight
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={onSubmit}
    />
  );
}
