import { useId } from 'react';

/** A labelled `input`, `select` or `textarea`. `error` is a react-hook-form field error. */
export function Field({ as: Control = 'input', label, hint, error, ...controlProps }) {
  const controlId = useId();
  const descriptionId = useId();
  return (
    <div className="field">
      <label className="field-label" htmlFor={controlId}>
        {label}
      </label>
      <Control
        id={controlId}
        className="field-control"
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? descriptionId : undefined}
        {...controlProps}
      />
      {error && (
        <p id={descriptionId} className="field-error" role="alert">
          {error.message}
        </p>
      )}
      {hint && !error && (
        <p id={descriptionId} className="field-hint">
          {hint}
        </p>
      )}
    </div>
  );
}
