.card {
  min-width: 0;
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

.card-heading {
  flex: 1 1 160px;
}

.tone-neutral {
  background: var(--color-neutral-surface);
  color: var(--color-text-secondary);
}

.tone-accent {
  background: var(--color-accent-surface);
  color: var(--color-accent);
}

.tone-success {
  background: var(--color-success-surface);
  color: var(--color-success);
}

.tone-error {
  background: var(--color-error-surface);
  color: var(--color-error);
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: var(--radius-control);
  font-size: var(--font-caption);
  font-weight: 500;
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
}

.notice p {
  flex: 1;
}

.notice > svg {
  font-size: 20px;
}

.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--gradient-primary);
  color: var(--color-on-primary);
  font-size: 22px;
}

.message-view {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 440px;
  margin: auto;
  padding: 32px 0;
  text-align: center;
}

.message-view strong {
  font-size: var(--font-body);
}

.spinner {
  width: 28px;
  height: 28px;
  border: 3px solid var(--color-track);
  border-top-color: var(--color-accent);
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: rotation 0.9s linear infinite;
  }
}

@keyframes rotation {
  to {
    transform: rotate(1turn);
  }
}

.detail-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(128px, 20%), 1fr));
  gap: 16px;
}

dt {
  color: var(--color-text-secondary);
  font-size: var(--font-caption);
}

dialog.card {
  width: 480px;
  padding: 24px;
  border: 0;
  color: inherit;
  font-weight: 400;
  text-align: start;
  white-space: normal;
}

dialog::backdrop {
  background: var(--color-scrim);
}

dialog h2 {
  font-size: var(--font-heading);
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  z-index: 1;
  width: fit-content;
  margin: 0 auto;
  background: var(--color-text);
  color: var(--color-card);
  font-weight: 500;
  pointer-events: none;
}
