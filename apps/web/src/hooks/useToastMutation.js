import { useMutation } from '@tanstack/react-query';
import { useToast } from '../context/ToastContext.js';

/** A mutation that confirms its success with a toast. */
export function useToastMutation({ mutationFn, successMessage, onSuccess }) {
  const showToast = useToast();
  return useMutation({
    mutationFn,
    onSuccess(result) {
      showToast(successMessage);
      onSuccess?.(result);
    },
  });
}
