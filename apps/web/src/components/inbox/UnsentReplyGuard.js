import { useBeforeUnload, useBlocker } from 'react-router-dom';
import { Button } from '../common/Button.js';
import { Dialog } from '../common/Dialog.js';

function requestUnloadConfirmation(event) {
  event.preventDefault();
}

/** While mounted, asks for confirmation before any navigation. */
export function UnsentReplyGuard() {
  const blocker = useBlocker(true);
  useBeforeUnload(requestUnloadConfirmation);
  if (blocker.state !== 'blocked') return null;

  return (
    <Dialog title="Discard your reply?" onCancel={blocker.reset}>
      <p>It has not been sent.</p>
      <div className="row row-end">
        <Button variant="text" onClick={blocker.reset}>
          Keep writing
        </Button>
        <Button variant="danger" onClick={blocker.proceed}>
          Discard
        </Button>
      </div>
    </Dialog>
  );
}
