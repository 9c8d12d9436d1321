.payout-totals {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(140px, 22%), 1fr));
  gap: 8px;
}

.payout-totals li {
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--color-accent-surface);
}

.payout-totals strong {
  font-size: var(--font-subheading);
  overflow-wrap: anywhere;
}
