.summary-tiles {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 16px;
}

.summary-tile {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  color: inherit;
  text-decoration: none;
}

.summary-tile:hover {
  background: var(--color-accent-surface);
}

.summary-tile strong {
  display: block;
  font-size: var(--font-title);
  line-height: 1.15;
}

.chart {
  font-size: var(--font-caption);
}

.chart-table .table-container {
  max-height: 240px;
}

@media (max-width: 1199px) {
  .summary-tiles {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
