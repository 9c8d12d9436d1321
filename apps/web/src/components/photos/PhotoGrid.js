import { IoCheckmarkDone } from 'react-icons/io5';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { formatDateTime, formatShortId } from '../../utils/formatters.js';
import { Button } from '../common/Button.js';
import { ErrorNotice } from '../common/ErrorNotice.js';
import { ParticipantLink } from '../common/ParticipantLink.js';
import { PhotoThumbnail } from './PhotoThumbnail.js';
import { RemovePhotoButton } from './RemovePhotoButton.js';

function PhotoTile({ photo }) {
  const { photoKey, participantId, createdAt } = photo;
  return (
    <li>
      <PhotoThumbnail
        photoKey={photoKey}
        label={`Photo by ${formatShortId(participantId)}, ${formatDateTime(createdAt)}`}
        isRemovable
      />
      <div className="photo-actions">
        <ParticipantLink participantId={participantId} />
        <RemovePhotoButton photoKey={photoKey} />
      </div>
    </li>
  );
}

export function PhotoGrid({ photos }) {
  const unreviewedKeys = photos.filter(photo => !photo.reviewedAt).map(photo => photo.photoKey);
  const mutation = useToastMutation({
    mutationFn: () => teamApi.markPhotosReviewed(unreviewedKeys),
    successMessage: 'Photos marked as reviewed.',
    onSuccess: () => window.scrollTo(0, 0),
  });

  return (
    <>
      <ul className="photo-grid plain-list" aria-label="Photos">
        {photos.map(photo => (
          <PhotoTile key={photo.photoKey} photo={photo} />
        ))}
      </ul>
      <ErrorNotice error={mutation.error} />
      {unreviewedKeys.length > 0 && (
        <div className="row row-end">
          <Button
            variant="primary"
            icon={IoCheckmarkDone}
            disabled={mutation.isPending}
            onClick={() => mutation.mutate()}
          >
            Mark this page as reviewed
          </Button>
        </div>
      )}
    </>
  );
}
