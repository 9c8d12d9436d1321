import { Link } from 'react-router-dom';
import {
  formatCountry,
  formatDateTime,
  formatLanguage,
  formatShortId,
} from '../../utils/formatters.js';
import { Badge } from '../common/Badge.js';

function ThreadLink({ thread }) {
  return (
    <Link className="thread-link" to={`/inbox/${thread.id}`}>
      <div className="thread-preview">
        <strong className="user-text" dir="auto">
          {thread.subject}
        </strong>
        <p className="secondary-text" dir="auto">
          {thread.lastMessageBody || 'Photo'}
        </p>
      </div>
      {thread.isUnanswered && <Badge label="Needs a reply" tone="accent" />}
      <div className="thread-metadata secondary-text">
        <p>
          <span className="identifier">{formatShortId(thread.participantId)}</span> ·{' '}
          {formatCountry(thread.countryCode)}
        </p>
        <p>
          {formatLanguage(thread.language)} · {formatDateTime(thread.lastMessageAt)}
        </p>
      </div>
    </Link>
  );
}

export function ThreadList({ threads }) {
  return (
    <ul className="thread-list plain-list" aria-label="Threads">
      {threads.map(thread => (
        <li key={thread.id}>
          <ThreadLink thread={thread} />
        </li>
      ))}
    </ul>
  );
}
