import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { SummaryContent } from '../../components/summary/SummaryContent';
import { useSummary } from '../../hooks/useSummary';

export function SummaryScreen() {
  const summaryQuery = useSummary();

  return (
    <Screen>
      {summaryQuery.data ? (
        <SummaryContent summary={summaryQuery.data} />
      ) : (
        <QueryFallback query={summaryQuery} />
      )}
    </Screen>
  );
}
