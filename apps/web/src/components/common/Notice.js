import { IoAlertCircle, IoInformationCircle } from 'react-icons/io5';

const TONE_ICONS = { accent: IoInformationCircle, error: IoAlertCircle };

export function Notice({ tone = 'accent', action, children }) {
  const Icon = TONE_ICONS[tone];
  return (
    <div className={`notice tone-${tone}`} role={tone === 'error' ? 'alert' : 'status'}>
      <Icon aria-hidden />
      <p>{children}</p>
      {action}
    </div>
  );
}
