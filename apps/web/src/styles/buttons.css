.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border-radius: var(--radius-control);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.button svg {
  font-size: 18px;
}

.button:disabled {
  opacity: 0.5;
  cursor: default;
}

.button-primary {
  background: var(--gradient-primary);
  color: var(--color-on-primary);
  font-weight: 700;
}

.button-danger {
  background: var(--color-error);
  color: var(--color-card);
  font-weight: 700;
}

.button-secondary {
  border: 1px solid;
  color: var(--color-accent);
}

.button-text,
.button-danger-text {
  padding: 0 12px;
  color: var(--color-accent);
}

.button-danger-text {
  color: var(--color-error);
}

:is(.button-primary, .button-danger):hover:not(:disabled) {
  filter: brightness(1.05);
}

:is(.button-secondary, .button-text):hover:not(:disabled) {
  background: var(--color-accent-surface);
}

.button-danger-text:hover:not(:disabled) {
  background: var(--color-error-surface);
}

.segmented-control {
  display: inline-flex;
  flex-wrap: wrap;
  border-radius: var(--radius-control);
  background: var(--color-track);
}

.segmented-control [aria-pressed='true'] {
  background: var(--color-card);
  box-shadow: inset 0 0 0 1px var(--color-accent);
  color: var(--color-accent);
}
