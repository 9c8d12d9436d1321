import { teamApi } from '../../services/teamApi.js';
import { Button } from '../common/Button.js';
import { Dialog } from '../common/Dialog.js';
import { DialogButton } from '../common/DialogButton.js';
import { RemovePhotoButton } from './RemovePhotoButton.js';

/** An uncropped thumbnail that opens the full photo. */
export function PhotoThumbnail({ photoKey, label, isRemovable }) {
  function renderDialog(onClose) {
    return (
      <Dialog title={label} className="photo-dialog" onCancel={onClose}>
        <img src={teamApi.getPhotoUrl(photoKey)} alt="Full size" />
        <div className="row row-end">
          {isRemovable && <RemovePhotoButton photoKey={photoKey} />}
          <Button onClick={onClose}>Close</Button>
        </div>
      </Dialog>
    );
  }

  return (
    <DialogButton variant="text" className="photo-thumbnail" renderDialog={renderDialog}>
      <img src={teamApi.getThumbnailUrl(photoKey)} alt={label} loading="lazy" />
    </DialogButton>
  );
}
