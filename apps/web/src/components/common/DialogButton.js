import { useState } from 'react';
import { Button } from './Button.js';

/** A button that mounts `renderDialog(onClose)` until the dialog calls `onClose`. */
export function DialogButton({ renderDialog, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
