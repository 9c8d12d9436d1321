export function Checkbox({ label, ...inputProps }) {
  return (
    <label className="checkbox">
      <input type="checkbox" {...inputProps} />
      {label}
    </label>
  );
}
