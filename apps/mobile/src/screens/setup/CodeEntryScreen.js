import { extractDigits, SIGN_IN_CODE_LENGTH } from '@nosenote/domain';
import { useMutation } from '@tanstack/react-query';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/layout';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { ResendCode } from '../../components/setup/ResendCode';
import { SetupIntro } from '../../components/setup/SetupIntro';
import { useServices } from '../../context/ServicesContext';
import { usePreferences } from '../../hooks/usePreferences';
import { isolateLeftToRight } from '../../utils/bidi';
import { getErrorMessage } from '../../utils/errorMessage';

const NO_BREAK_SPACE = '\u00a0';

function formatPhoneNumber(phoneE164) {
  return isolateLeftToRight(formatIncompletePhoneNumber(phoneE164).replaceAll(' ', NO_BREAK_SPACE));
}

function getVerificationMessage(t, error) {
  if (!error || error.code === 'device_change') return null;
  if (error.code === 'too_many_requests') return t('setup.code.tooManyAttempts');
  return getErrorMessage(t, error);
}

export function CodeEntryScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  // A successful verification clears pendingSignIn while this screen is still mounted.
  const [codeRequest] = useState(usePreferences().pendingSignIn);
  const { phoneE164, isReturning } = codeRequest;
  const phoneNumber = formatPhoneNumber(phoneE164);
  const bodyKey = isReturning ? 'setup.code.returningBody' : 'setup.code.body';

  const verification = useMutation({ mutationFn: session.verifyCode });
  const { control, handleSubmit, reset: resetForm } = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: { validate: code => code.length === SIGN_IN_CODE_LENGTH || t('setup.code.incomplete') },
  });

  const submitCode = handleSubmit(({ code }) => {
    if (!verification.isPending) verification.mutate({ phoneE164, code });
  });

  // maxLength would truncate a pasted code that contains spaces or direction marks.
  function handleChangeText(text) {
    const code = extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH);
    if (code === field.value) return;
    field.onChange(code);
    if (verification.isError) verification.reset();
    if (code.length === SIGN_IN_CODE_LENGTH) submitCode();
  }

  function handleResent() {
    resetForm();
    verification.reset();
  }

  return (
    <Screen
      footer={
        <Button
          label={t('setup.code.submit')}
          isLoading={verification.isPending}
          onPress={submitCode}
        />
      }
    >
      <SetupIntro title={t('setup.code.title')} body={t(bodyKey, { phoneNumber })} />
      <TextField
        ref={field.ref}
        label={t('setup.code.label')}
        error={fieldState.error?.message ?? getVerificationMessage(t, verification.error)}
        value={field.value}
        variant="title"
        isLeftToRight
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
        onSubmitEditing={submitCode}
        style={styles.codeInput}
      />
      <ResendCode codeRequest={codeRequest} onResent={handleResent} />
      <ConfirmDialog
        isVisible={verification.error?.code === 'device_change'}
        title={t('setup.deviceMove.title')}
        body={t('setup.deviceMove.body')}
        confirmLabel={t('setup.deviceMove.confirm')}
        onConfirm={() => verification.mutate({ ...verification.variables, confirmMove: true })}
        onCancel={verification.reset}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: { textAlign: 'center', letterSpacing: spacing.md },
});
