import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { formatLocalDate, formatNumber } from '../../utils/formatters.js';
import { sumField } from '../../utils/sumField.js';
import { ChartCard } from './ChartCard.js';
import { AXIS_PROPS, CHART_PROPS, GRID_COLOR, SERIES_COLOR, TOOLTIP_PROPS } from './chartProps.js';

const COLUMNS = [
  { header: 'Date', renderCell: ({ date }) => date },
  { header: 'Responses', type: 'number', renderCell: ({ count }) => formatNumber(count) },
];

export function ResponsesPerDayChart({ responsesPerDay }) {
  const total = formatNumber(sumField(responsesPerDay, 'count'));
  return (
    <ChartCard
      title="Responses per day"
      description={`${total} in total, by the participant’s local date`}
      columns={COLUMNS}
      rows={responsesPerDay}
      getRowKey={row => row.date}
    >
      <BarChart {...CHART_PROPS} data={responsesPerDay}>
        <CartesianGrid stroke={GRID_COLOR} vertical={false} />
        <XAxis {...AXIS_PROPS} dataKey="date" tickFormatter={formatLocalDate} minTickGap={24} />
        <YAxis {...AXIS_PROPS} allowDecimals={false} tickFormatter={formatNumber} width="auto" />
        <Tooltip {...TOOLTIP_PROPS} labelFormatter={formatLocalDate} />
        <Bar
          dataKey="count"
          name="Responses"
          fill={SERIES_COLOR}
          radius={[4, 4, 0, 0]}
          maxBarSize={32}
          isAnimationActive={false}
        />
      </BarChart>
    </ChartCard>
  );
}
