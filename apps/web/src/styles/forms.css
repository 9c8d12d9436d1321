.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field-label {
  padding: 0;
  font-weight: 500;
}

.field-control {
  width: 100%;
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-card);
  font-size: var(--font-body);
}

select.field-control {
  padding-right: 36px;
  background: var(--color-card) url('../assets/chevron.svg') no-repeat right 12px center / 16px;
  appearance: none;
}

textarea.field-control {
  resize: vertical;
}

.field-control::placeholder {
  color: var(--color-text-secondary);
}

.field-control:focus-visible {
  outline-offset: -1px;
}

.field-control[aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}

.field-hint {
  color: var(--color-text-secondary);
  font-size: var(--font-caption);
}

.field-error {
  color: var(--color-error);
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 16px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--color-accent);
}

.checkbox-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(160px, 1fr));
  column-gap: 16px;
}
