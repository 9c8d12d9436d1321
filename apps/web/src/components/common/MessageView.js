import { IconCircle } from './IconCircle.js';

export function MessageView({ icon, title, children }) {
  return (
    <div className="message-view">
      <IconCircle icon={icon} />
      <strong>{title}</strong>
      <p className="secondary-text">{children}</p>
    </div>
  );
}
