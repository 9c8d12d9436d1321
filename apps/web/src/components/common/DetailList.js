import { MISSING_VALUE } from '../../utils/formatters.js';

/** `details` maps each label to its value. */
export function DetailList({ details }) {
  return (
    <dl className="detail-list">
      {Object.entries(details).map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value ?? MISSING_VALUE}</dd>
        </div>
      ))}
    </dl>
  );
}
