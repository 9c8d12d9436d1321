.search-form {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 12px;
}

.search-form .field {
  flex: 1 1 140px;
}

.search-form .field:first-child {
  flex: 4 1 260px;
}

/* The padding enlarges the click target without changing the line's height. */
.participant-link {
  display: inline-block;
  margin-block: -12px;
  padding-block: 12px;
}

.meter {
  display: flex;
  align-items: center;
  gap: 8px;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.meter-track {
  display: flex;
  width: 72px;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--color-track);
}

.meter-track span {
  background: var(--color-chart);
}

.prompt-grid {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--font-caption);
  table-layout: fixed;
  text-align: center;
}

.prompt-grid :is(th, td) {
  padding: 2px;
}

.prompt-grid thead th {
  color: var(--color-text-secondary);
  font-weight: 500;
}

.prompt-grid th:first-child {
  text-align: start;
}

.prompt-grid th span {
  margin-left: 4px;
  font-weight: 400;
  white-space: nowrap;
}

.outcome-chip {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 6px 8px;
  border-radius: 8px;
  font-size: var(--font-caption);
  font-weight: 500;
}

.response {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 0;
  border-top: 1px solid var(--color-divider);
}

.response > :is(.photo-thumbnail, .missing-photo) {
  width: 88px;
  aspect-ratio: 1;
}

.missing-photo {
  align-content: center;
  padding: 8px;
  border-radius: var(--radius-control);
  font-size: var(--font-caption);
  text-align: center;
}

.response-summary {
  display: grid;
  flex: 1 1 160px;
  justify-items: start;
  gap: 4px;
}

.ratings {
  display: grid;
  gap: 4px;
}

@media (max-width: 639px) {
  .prompt-grid th:first-child {
    width: 44px;
  }

  .prompt-grid th span {
    display: block;
    margin: 0;
  }
}
