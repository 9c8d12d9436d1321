import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ErrorNotice } from '../common/ErrorNotice';

export function DeclineConsentButton() {
  const { t } = useTranslation();
  const { session } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: session.deleteAccount });

  function openDialog() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button variant="text" label={t('setup.consent.decline')} onPress={openDialog} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('setup.consent.declineTitle')}
        body={t('setup.consent.declineBody')}
        confirmLabel={t('setup.consent.declineConfirm')}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorNotice error={deletion.error} />
      </ConfirmDialog>
    </>
  );
}
