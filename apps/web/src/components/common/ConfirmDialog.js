import { useToastMutation } from '../../hooks/useToastMutation.js';
import { FormDialog } from './FormDialog.js';

/** Explains the consequences in `children`, then runs the async `onConfirm`. */
export function ConfirmDialog({ onConfirm, successMessage, onClose, children, ...dialogProps }) {
  const mutation = useToastMutation({ mutationFn: onConfirm, successMessage, onSuccess: onClose });
  return (
    <FormDialog mutation={mutation} onSubmit={mutation.mutate} onClose={onClose} {...dialogProps}>
      <p>{children}</p>
    </FormDialog>
  );
}
