import { SelectField } from './SelectField';

const FIELDS = [
  { name: 'os', label: 'Platform', options: ['ios', 'android'] },
  { name: 'screen', label: 'Screen', options: ['regular', 'small'] },
  { name: 'fontScale', label: 'Font scale', options: ['1', '1.3', '2', '3.5'] },
  { name: 'camera', label: 'Camera', options: ['sample', 'webcam'] },
];

export function HardwareSection({ parameters, onChange }) {
  return (
    <section>
      <h2>
        Phone
        <span className="hint">A change restarts the app</span>
      </h2>
      {FIELDS.map(({ name, label, options }) => (
        <SelectField
          key={name}
          label={label}
          options={options}
          value={parameters[name]}
          onChange={value => onChange({ [name]: value })}
        />
      ))}
    </section>
  );
}
