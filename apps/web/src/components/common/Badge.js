/** `tone` is one of `neutral`, `accent`, `success` and `error`. */
export function Badge({ label, tone = 'neutral' }) {
  return <span className={`badge tone-${tone}`}>{label}</span>;
}
