import { Link } from 'react-router-dom';
import { formatShortId } from '../../utils/formatters.js';
import { Badge } from './Badge.js';

/** A participant who has requested deletion has no page to link to. */
export function ParticipantLink({ participantId, isDeletionRequested }) {
  const shortId = formatShortId(participantId);
  if (isDeletionRequested) {
    return (
      <span>
        <span className="identifier">{shortId}</span> <Badge label="Deletion requested" />
      </span>
    );
  }
  return (
    <Link className="identifier participant-link" to={`/participants/${participantId}`}>
      {shortId}
    </Link>
  );
}
