export function CheckboxField({ label, value, onChange }) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}
