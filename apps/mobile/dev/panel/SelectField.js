export function SelectField({ label, value, options, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {[...new Set([...options, value])].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
