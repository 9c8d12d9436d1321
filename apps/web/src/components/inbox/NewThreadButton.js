import { DialogButton } from '../common/DialogButton.js';
import { NewThreadDialog } from './NewThreadDialog.js';

export function NewThreadButton({ participantId, language, ...buttonProps }) {
  return (
    <DialogButton
      renderDialog={onClose => (
        <NewThreadDialog participantId={participantId} language={language} onClose={onClose} />
      )}
      {...buttonProps}
    >
      Write to participant
    </DialogButton>
  );
}
