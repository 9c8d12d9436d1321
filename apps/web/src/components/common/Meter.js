/** A bar filled to `share` (0 to 1), followed by the same value as text. */
export function Meter({ share, children }) {
  return (
    <span className="meter">
      <span className="meter-track">
        <span style={{ width: `${share * 100}%` }} />
      </span>
      {children}
    </span>
  );
}
