.table-container {
  position: relative;
  margin: 0 -12px;
  padding: 0 12px;
  overflow: auto;
}

.data-table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

.data-table :is(th, td) {
  padding: 12px;
  border-bottom: 1px solid var(--color-divider);
  text-align: start;
}

.data-table th {
  position: sticky;
  top: 0;
  padding-block: 8px;
  background: var(--color-card);
  color: var(--color-text-secondary);
  font-size: var(--font-caption);
  font-weight: 500;
}

.data-table :is(th, td):first-child {
  padding-left: 0;
}

.data-table :is(th, td):last-child {
  padding-right: 0;
}

.data-table tr:last-child td {
  border-bottom: 0;
}

.data-table [data-type='number'] {
  text-align: end;
}

.data-table td[data-type='actions'] {
  padding-block: 4px;
  text-align: end;
}

.data-table :focus-visible {
  outline-offset: -2px;
}

.row-actions {
  display: inline-flex;
  flex-wrap: wrap;
  margin: 0 -12px;
}

.paged-list {
  flex: 1;
  scroll-margin-top: 240px;
}

.paged-list[aria-busy='true'] {
  opacity: 0.6;
}

.pagination {
  margin-bottom: -8px;
}

/* Each row becomes a grid of labelled values, so that no action needs horizontal scrolling. */
@media (max-width: 639px) {
  .data-table thead {
    display: none;
  }

  .data-table tr {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 8px 16px;
  }

  .data-table tr + tr {
    margin-top: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--color-divider);
  }

  .data-table tr td[data-type] {
    padding: 0;
    border: 0;
    overflow-wrap: anywhere;
    text-align: start;
  }

  .data-table td:not([data-type='actions'])::before {
    display: block;
    color: var(--color-text-secondary);
    font-size: var(--font-caption);
    content: attr(data-label);
  }

  .data-table td:is([data-type='actions'], [data-type='long-text']) {
    grid-column: 1 / -1;
  }
}
