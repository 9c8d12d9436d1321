import { PARTICIPANT_STATUSES } from '@nosenote/domain';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';
import { formatCountry, formatNumber } from '../../utils/formatters.js';
import { STATUS_BADGES } from '../../utils/labels.js';
import { sumField } from '../../utils/sumField.js';
import { COUNTRY_COLUMN } from '../common/sharedColumns.js';
import { ChartCard } from './ChartCard.js';
import {
  AXIS_PROPS,
  CHART_HEIGHT_PIXELS,
  CHART_PROPS,
  GRID_COLOR,
  SERIES_COLOR,
  TOOLTIP_PROPS,
} from './chartProps.js';

const ROW_HEIGHT_PIXELS = 22;
const AXIS_AND_LEGEND_HEIGHT_PIXELS = 64;
const STATUS_COLORS = {
  onboarding: 'var(--color-chart-onboarding)',
  active: SERIES_COLOR,
  completed: 'var(--color-chart-completed)',
  withdrawn: 'var(--color-chart-withdrawn)',
};
const COLUMNS = [
  COUNTRY_COLUMN,
  ...PARTICIPANT_STATUSES.map(status => ({
    header: STATUS_BADGES[status].label,
    type: 'number',
    renderCell: row => formatNumber(row[status] ?? 0),
  })),
];

/** Returns one row for each country, largest first, with a field for each status. */
function groupByCountry(participantCounts) {
  const rowsByCountry = {};
  for (const { countryCode, status, count } of participantCounts) {
    rowsByCountry[countryCode] ??= { countryCode, total: 0 };
    rowsByCountry[countryCode][status] = count;
    rowsByCountry[countryCode].total += count;
  }
  return Object.values(rowsByCountry).sort((first, second) => second.total - first.total);
}

export function ParticipantCountChart({ participantCounts }) {
  const rows = groupByCountry(participantCounts);
  return (
    <ChartCard
      title="Participants by country"
      description={`${formatNumber(sumField(rows, 'total'))} in total`}
      columns={COLUMNS}
      rows={rows}
      getRowKey={row => row.countryCode}
    >
      <BarChart
        {...CHART_PROPS}
        data={rows}
        layout="vertical"
        height={Math.max(
          CHART_HEIGHT_PIXELS,
          rows.length * ROW_HEIGHT_PIXELS + AXIS_AND_LEGEND_HEIGHT_PIXELS
        )}
      >
        <CartesianGrid stroke={GRID_COLOR} horizontal={false} />
        <XAxis {...AXIS_PROPS} type="number" allowDecimals={false} />
        <YAxis
          {...AXIS_PROPS}
          type="category"
          dataKey="countryCode"
          tickFormatter={formatCountry}
          interval={0}
          width={112}
        />
        <Tooltip {...TOOLTIP_PROPS} labelFormatter={formatCountry} />
        <Legend
          iconType="circle"
          iconSize={10}
          itemSorter={null}
          formatter={label => <span className="secondary-text">{label}</span>}
        />
        {PARTICIPANT_STATUSES.map(status => (
          <Bar
            key={status}
            dataKey={status}
            name={STATUS_BADGES[status].label}
            stackId="status"
            fill={STATUS_COLORS[status]}
            stroke="var(--color-card)"
            maxBarSize={16}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
    </ChartCard>
  );
}
