.thread-list {
  margin-block: -8px;
}

.thread-list li + li {
  border-top: 1px solid var(--color-divider);
}

.thread-link {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
  margin: 0 -12px;
  padding: 12px;
  border-radius: var(--radius-control);
  color: inherit;
  text-decoration: none;
}

.thread-link:hover {
  background: var(--color-neutral-surface);
}

.thread-preview {
  display: grid;
  flex: 1 1 320px;
  justify-items: start;
}

.thread-preview p {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.thread-metadata {
  width: 184px;
  font-size: var(--font-caption);
}

.thread-columns {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
}

.thread-columns > :first-child {
  flex: 8 1 480px;
}

.thread-columns > :last-child {
  flex: 1 1 220px;
}

.message {
  display: grid;
  gap: 4px;
  max-width: min(90%, 560px);
  padding: 12px 16px;
  border-radius: var(--radius-card);
}

.message-participant {
  align-self: flex-start;
  border-bottom-left-radius: 4px;
  background: var(--color-neutral-surface);
}

.message-team {
  align-self: flex-end;
  border-bottom-right-radius: 4px;
  background: var(--color-accent-surface);
}

.message-header {
  font-size: var(--font-caption);
}

.message .photo-thumbnail {
  width: 180px;
  margin: 4px 0;
}

.reply-form {
  margin-top: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--color-divider);
}
