import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ErrorNotice } from '../common/ErrorNotice';

/** Queues a withdrawal with `deleteData` after a confirmation with the texts of `dialogProps`. */
export function WithdrawalButton({ label, deleteData, ...dialogProps }) {
  const { participant } = useServices();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const mutation = useMutation({ mutationFn: () => participant.withdrawFromStudy({ deleteData }) });

  function handleConfirm() {
    setIsDialogVisible(false);
    mutation.mutate();
  }

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        variant="danger"
        label={label}
        isLoading={mutation.isPending}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
        {...dialogProps}
      />
    </>
  );
}
