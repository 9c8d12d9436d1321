/** `options` maps each value to its label. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <div className="segmented-control" role="group" aria-label={label}>
      {Object.entries(options).map(([optionValue, optionLabel]) => (
        <button
          key={optionValue}
          type="button"
          className="button"
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  );
}
