import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useParticipant } from '../../hooks/useParticipant';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';

/** Flushes the response queue, then asks for confirmation with what is still unsent. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { isWithdrawalPending } = useParticipant();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const flushMutation = useMutation({
    mutationFn: () => session.flushBeforeSignOut(),
    onSuccess: () => setIsDialogVisible(true),
  });
  const signOutMutation = useMutation({ mutationFn: () => session.signOut() });
  const unsentCount = flushMutation.data;

  return (
    <>
      <ErrorNotice error={flushMutation.error} />
      <Button
        variant="secondary"
        label={t('settings.signOut.action')}
        isLoading={flushMutation.isPending}
        onPress={flushMutation.mutate}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        isLoading={signOutMutation.isPending}
        title={t('settings.signOut.confirmTitle')}
        body={t('settings.signOut.confirmBody')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={signOutMutation.mutate}
        onCancel={() => setIsDialogVisible(false)}
      >
        {unsentCount > 0 && (
          <Notice tone="error" body={t('settings.signOut.unsent', { count: unsentCount })} />
        )}
        {isWithdrawalPending && (
          <Notice tone="error" body={t('settings.signOut.unsentWithdrawal')} />
        )}
        <ErrorNotice error={signOutMutation.error} />
      </ConfirmDialog>
    </>
  );
}
