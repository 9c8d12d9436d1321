import { useState } from 'react';
import { IoGridOutline, IoStatsChartOutline } from 'react-icons/io5';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { DataTable } from '../common/DataTable.js';
import { MessageView } from '../common/MessageView.js';

/** Shows the chart in `children` or, on request, the same `rows` as a table. */
export function ChartCard({ title, description, columns, rows, getRowKey, children }) {
  const [isTableVisible, setIsTableVisible] = useState(false);
  if (rows.length === 0) {
    return (
      <Card title={title}>
        <MessageView icon={IoStatsChartOutline} title="No data yet">
          This chart fills in as people join the study and answer.
        </MessageView>
      </Card>
    );
  }

  const toggleButton = (
    <Button
      variant="text"
      icon={isTableVisible ? IoStatsChartOutline : IoGridOutline}
      onClick={() => setIsTableVisible(!isTableVisible)}
    >
      {isTableVisible ? 'Chart' : 'Table'}
    </Button>
  );
  return (
    <Card title={title} description={description} action={toggleButton}>
      {isTableVisible ? (
        <div className="chart-table">
          <DataTable label={title} columns={columns} rows={rows} getRowKey={getRowKey} />
        </div>
      ) : (
        <div
          className="chart"
          role="img"
          aria-label={`Chart: ${title}. The Table button lists its values.`}
        >
          {children}
        </div>
      )}
    </Card>
  );
}
