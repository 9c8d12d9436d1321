import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { ErrorNotice } from './ErrorNotice.js';

/** A dialog for one mutation. Without fields among its children it is a confirmation. */
export function FormDialog({
  title,
  submitLabel,
  isDestructive,
  isDirty,
  mutation,
  onSubmit,
  onClose,
  children,
}) {
  function handleSubmit(event) {
    event.preventDefault();
    onSubmit();
  }

  // A single Escape must not discard input. The browser makes a repeated one non-cancelable.
  function handleCancel(event) {
    if ((isDirty || mutation.isPending) && event.cancelable) {
      event.preventDefault();
    } else {
      onClose();
    }
  }

  return (
    <Dialog title={title} onCancel={handleCancel}>
      <form className="stack" noValidate onSubmit={handleSubmit}>
        {children}
        <ErrorNotice error={mutation.error} />
        <div className="row row-end">
          <Button variant="text" disabled={mutation.isPending} onClick={onClose}>
            Cancel
          </Button>
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={mutation.isPending}
          >
            {submitLabel}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
