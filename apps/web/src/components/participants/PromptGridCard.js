import { PROMPTS_PER_DAY } from '@nosenote/domain';
import { IoCheckmark, IoClose, IoEyeOutline, IoTimeOutline } from 'react-icons/io5';
import { formatLocalDate, formatPercent, MISSING_VALUE } from '../../utils/formatters.js';
import { Card } from '../common/Card.js';
import { MessageView } from '../common/MessageView.js';

const SLOTS = Array.from({ length: PROMPTS_PER_DAY }, (_, index) => index + 1);
const OUTCOMES = {
  answered: { label: 'Answered', tone: 'success', icon: IoCheckmark },
  expired: { label: 'Missed', tone: 'error', icon: IoClose },
  abandoned: { label: 'Opened, not sent', tone: 'accent', icon: IoEyeOutline },
  open: { label: 'Open now', tone: 'neutral', icon: IoTimeOutline },
};

function OutcomeChip({ outcome, children }) {
  const Icon = outcome.icon;
  return (
    <span className={`outcome-chip tone-${outcome.tone}`}>
      <Icon aria-hidden />
      {children}
    </span>
  );
}

function PromptCell({ prompt }) {
  if (!prompt) return <td className="secondary-text">{MISSING_VALUE}</td>;
  const isAbandoned = prompt.state === 'expired' && prompt.openedAt;
  const outcome = isAbandoned ? OUTCOMES.abandoned : OUTCOMES[prompt.state];
  return (
    <td>
      <OutcomeChip outcome={outcome}>
        <span className="visually-hidden">{outcome.label}</span> {prompt.scheduledLocalTime}
      </OutcomeChip>
    </td>
  );
}

function DayRow({ prompts }) {
  const [{ studyDay, localDate }] = prompts;
  return (
    <tr>
      <th scope="row">
        {studyDay} <span className="secondary-text">{formatLocalDate(localDate)}</span>
      </th>
      {SLOTS.map(slot => (
        <PromptCell key={slot} prompt={prompts.find(prompt => prompt.slot === slot)} />
      ))}
    </tr>
  );
}

export function PromptGridCard({ prompts }) {
  if (prompts.length === 0) {
    return (
      <Card title="Prompts">
        <MessageView icon={IoTimeOutline} title="No prompts yet">
          Each prompt appears here once it falls due.
        </MessageView>
      </Card>
    );
  }

  const answeredCount = prompts.filter(prompt => prompt.state === 'answered').length;
  const compliance = formatPercent(answeredCount / prompts.length);
  const localDates = [...new Set(prompts.map(prompt => prompt.localDate))].sort();
  return (
    <Card
      title="Prompts"
      description={`${answeredCount} of ${prompts.length} answered (${compliance}), in the participant’s local time`}
    >
      <table className="prompt-grid" aria-label="Prompts by day and slot">
        <thead>
          <tr>
            <th scope="col">Day</th>
            {SLOTS.map(slot => (
              <th key={slot} scope="col">
                Slot {slot}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {localDates.map(localDate => (
            <DayRow
              key={localDate}
              prompts={prompts.filter(prompt => prompt.localDate === localDate)}
            />
          ))}
        </tbody>
      </table>
      <div className="row" aria-hidden>
        {Object.values(OUTCOMES).map(outcome => (
          <OutcomeChip key={outcome.label} outcome={outcome}>
            {outcome.label}
          </OutcomeChip>
        ))}
      </div>
    </Card>
  );
}
