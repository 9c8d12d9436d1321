import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@nosenote/domain';
import { ActionButton } from './ActionButton';
import { DeviceTime } from './DeviceTime';

const CLOCK_STEPS = [
  { label: '+5 min', durationMs: 5 * MS_PER_MINUTE },
  { label: '+1 hour', durationMs: MS_PER_HOUR },
  { label: '+1 day', durationMs: MS_PER_DAY },
];

export function ClockSection({ app }) {
  return (
    <section>
      <h2>
        Clock
        <span className="hint">
          <DeviceTime app={app} format={{ dateStyle: 'medium', timeStyle: 'short' }} />
        </span>
      </h2>
      <ActionButton className="primary" action={app.skipToNextPrompt}>
        Skip to the next prompt
      </ActionButton>
      <div className="button-row">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <ActionButton
            key={label}
            action={() => app.setClocks(app.services.clock.getNowMs() + durationMs)}
          >
            {label}
          </ActionButton>
        ))}
      </div>
    </section>
  );
}
