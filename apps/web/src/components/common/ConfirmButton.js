import { ConfirmDialog } from './ConfirmDialog.js';
import { DialogButton } from './DialogButton.js';

/** A row's button that opens a ConfirmDialog. */
export function ConfirmButton({ label, ...dialogProps }) {
  return (
    <DialogButton
      variant={dialogProps.isDestructive ? 'danger-text' : 'text'}
      renderDialog={onClose => (
        <ConfirmDialog submitLabel={label} onClose={onClose} {...dialogProps} />
      )}
    >
      {label}
    </DialogButton>
  );
}
