import { DELIVERY_PROBLEM_LABELS } from '../../utils/labels.js';
import { Badge } from '../common/Badge.js';

export function DeliveryProblems({ problems }) {
  return (
    <span className="row">
      {problems.map(problem => (
        <Badge key={problem} label={DELIVERY_PROBLEM_LABELS[problem]} tone="error" />
      ))}
    </span>
  );
}
