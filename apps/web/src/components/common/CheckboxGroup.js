import { useController } from 'react-hook-form';
import { Checkbox } from './Checkbox.js';

/** A form field whose value is the array of the checked `options`' values. */
export function CheckboxGroup({ control, name, label, options, rules }) {
  const { field, fieldState } = useController({ control, name, rules });

  function toggleOption({ target }) {
    const otherValues = field.value.filter(value => value !== target.value);
    field.onChange(target.checked ? [...otherValues, target.value] : otherValues);
  }

  return (
    <fieldset className="field">
      <legend className="field-label">{label}</legend>
      <div className="checkbox-grid">
        {options.map(option => (
          <Checkbox
            key={option.value}
            {...option}
            checked={field.value.includes(option.value)}
            onChange={toggleOption}
          />
        ))}
      </div>
      {fieldState.error && (
        <p className="field-error" role="alert">
          {fieldState.error.message}
        </p>
      )}
    </fieldset>
  );
}
