export const CHART_HEIGHT_PIXELS = 240;

// Keyboard and screen reader users get the table of ChartCard instead of recharts' own layer.
export const CHART_PROPS = {
  responsive: true,
  width: '100%',
  height: CHART_HEIGHT_PIXELS,
  margin: { top: 8, right: 12, bottom: 0, left: 0 },
  accessibilityLayer: false,
};

export const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-text-secondary)' },
};

export const GRID_COLOR = 'var(--color-divider)';
export const SERIES_COLOR = 'var(--color-chart)';

export const TOOLTIP_PROPS = {
  separator: ': ',
  isAnimationActive: false,
  cursor: { fill: 'var(--color-track)', stroke: 'var(--color-track)' },
  itemStyle: { color: 'var(--color-text)', padding: 0 },
  labelStyle: { fontWeight: 700 },
  contentStyle: {
    background: 'var(--color-card)',
    borderColor: 'var(--color-border)',
    borderRadius: 'var(--radius-control)',
  },
};
