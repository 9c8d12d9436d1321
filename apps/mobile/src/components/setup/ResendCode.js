import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useResendDelaySeconds } from '../../hooks/useResendDelaySeconds';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';

/** Counts down the resend interval, then offers to repeat `codeRequest`. */
export function ResendCode({ codeRequest, onResent }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const delaySeconds = useResendDelaySeconds();
  const resend = useMutation({
    mutationFn: () => session.requestCode(codeRequest),
    onSuccess: onResent,
  });
  const confirmation = resend.isSuccess ? t('setup.code.resent') : null;
  useAnnouncement(confirmation);

  if (delaySeconds > 0) {
    return (
      <>
        {confirmation && <Notice tone="success" body={confirmation} />}
        <AppText variant="label" tone="secondary">
          {t('setup.code.resendCountdown', { count: delaySeconds })}
        </AppText>
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={resend.error} />
      <Button
        variant="text"
        icon="refresh"
        label={t('setup.code.resend')}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}
