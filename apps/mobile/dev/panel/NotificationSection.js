import { useStore } from 'zustand';
import { ActionButton } from './ActionButton';

export function NotificationSection({ app }) {
  const { presentedNotifications, scheduledNotifications } = useStore(app.controls);

  return (
    <section aria-label="Notifications">
      <h2>
        Notifications
        <span className="hint">{scheduledNotifications.length} scheduled</span>
      </h2>
      {presentedNotifications.length === 0 && (
        <p className="hint">Delivered notifications appear here. Click one to tap it.</p>
      )}
      {presentedNotifications.toReversed().map(({ id, title, body }) => (
        <ActionButton
          key={id}
          className="list-item notification"
          action={() => app.controls.tapNotification(id)}
        >
          <strong dir="auto">{title}</strong>
          <span dir="auto">{body}</span>
        </ActionButton>
      ))}
    </section>
  );
}
