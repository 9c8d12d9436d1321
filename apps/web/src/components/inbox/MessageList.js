import { formatDateTime } from '../../utils/formatters.js';
import { PhotoThumbnail } from '../photos/PhotoThumbnail.js';

function Message({ message, language }) {
  const isFromParticipant = message.author === 'participant';
  return (
    <li className={`message message-${message.author}`}>
      <p className="message-header secondary-text">
        {isFromParticipant ? 'Participant' : message.teamMemberEmail} ·{' '}
        {formatDateTime(message.createdAt)}
      </p>
      {message.body && (
        <p className="user-text" dir="auto" lang={isFromParticipant ? language : undefined}>
          {message.body}
        </p>
      )}
      {message.photoKey && <PhotoThumbnail photoKey={message.photoKey} label="Attached photo" />}
    </li>
  );
}

export function MessageList({ messages, language }) {
  return (
    <ol className="stack plain-list" aria-label="Messages">
      {messages.map(message => (
        <Message key={message.id} message={message} language={language} />
      ))}
    </ol>
  );
}
