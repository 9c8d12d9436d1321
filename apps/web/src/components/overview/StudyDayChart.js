import { Area, AreaChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { formatNumber, formatPercent } from '../../utils/formatters.js';
import { sumField } from '../../utils/sumField.js';
import { ChartCard } from './ChartCard.js';
import { AXIS_PROPS, CHART_PROPS, GRID_COLOR, SERIES_COLOR, TOOLTIP_PROPS } from './chartProps.js';

function buildColumn({ field, label }, formatValue) {
  return { header: label, type: 'number', renderCell: row => formatValue(row[field]) };
}

/** `share`, `numerator` and `denominator` are each the `{ field, label }` of a `studyDays` value. */
export function StudyDayChart({ title, definition, studyDays, share, numerator, denominator }) {
  const overallShare =
    sumField(studyDays, numerator.field) / sumField(studyDays, denominator.field);
  const overallPercent = formatPercent(Number.isNaN(overallShare) ? null : overallShare);
  const columns = [
    { header: 'Study day', renderCell: row => row.studyDay },
    buildColumn(numerator, formatNumber),
    buildColumn(denominator, formatNumber),
    buildColumn(share, formatPercent),
  ];

  return (
    <ChartCard
      title={title}
      description={`${definition}: ${overallPercent} overall`}
      columns={columns}
      rows={studyDays}
      getRowKey={row => row.studyDay}
    >
      <AreaChart {...CHART_PROPS} data={studyDays}>
        <CartesianGrid stroke={GRID_COLOR} vertical={false} />
        <XAxis {...AXIS_PROPS} dataKey="studyDay" interval="equidistantPreserveStart" />
        <YAxis {...AXIS_PROPS} domain={[0, 1]} tickFormatter={formatPercent} width="auto" />
        <Tooltip
          {...TOOLTIP_PROPS}
          formatter={formatPercent}
          labelFormatter={studyDay => `Study day ${studyDay}`}
        />
        <Area
          dataKey={share.field}
          name={share.label}
          stroke={SERIES_COLOR}
          strokeWidth={2}
          fill={SERIES_COLOR}
          fillOpacity={0.12}
          dot={{ fillOpacity: 1, r: 2 }}
          isAnimationActive={false}
        />
      </AreaChart>
    </ChartCard>
  );
}
