import { teamApi } from '../../services/teamApi.js';
import { ConfirmButton } from '../common/ConfirmButton.js';

export function RemovePhotoButton({ photoKey }) {
  return (
    <ConfirmButton
      label="Remove"
      title="Remove this photo?"
      isDestructive
      successMessage="Photo removed."
      onConfirm={() => teamApi.removePhoto(photoKey)}
    >
      <img className="photo-preview" src={teamApi.getThumbnailUrl(photoKey)} alt="" />
      The file is deleted for good. The answers are kept, and the export says that the team removed
      the photo.
    </ConfirmButton>
  );
}
