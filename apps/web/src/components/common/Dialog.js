import { useId, useLayoutEffect, useRef } from 'react';

/** A modal dialog that is open while it is mounted. `onCancel` handles the Escape key. */
export function Dialog({ title, className = '', onCancel, children }) {
  const dialogRef = useRef(null);
  const titleId = useId();

  // close() must precede removal from the DOM for the browser to restore the previous focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    return () => dialog.close();
  }, []);

  // React propagates `cancel` to an enclosing dialog, which must stay open.
  function handleCancel(event) {
    event.stopPropagation();
    onCancel(event);
  }

  return (
    <dialog
      ref={dialogRef}
      className={`card ${className}`}
      aria-labelledby={titleId}
      onCancel={handleCancel}
    >
      <div className="stack">
        <h2 id={titleId}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
}
