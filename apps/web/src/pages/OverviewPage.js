import { Page } from '../components/common/Page.js';
import { QueryView } from '../components/common/QueryView.js';
import { OverviewCharts } from '../components/overview/OverviewCharts.js';
import { ParticipantAlerts } from '../components/overview/ParticipantAlerts.js';
import { RecruitmentNotice } from '../components/overview/RecruitmentNotice.js';
import { SummaryTiles } from '../components/overview/SummaryTiles.js';
import { useFilteredQuery } from '../hooks/useFilteredQuery.js';
import { teamApi } from '../services/teamApi.js';

export function OverviewPage() {
  const query = useFilteredQuery('overview', teamApi.getOverview);
  return (
    <Page title="Overview" description="How the study is going, and who needs attention.">
      <QueryView query={query}>
        {overview => (
          <>
            {overview.participantCounts.length === 0 && <RecruitmentNotice />}
            <SummaryTiles overview={overview} />
            <OverviewCharts overview={overview} />
            <ParticipantAlerts />
          </>
        )}
      </QueryView>
    </Page>
  );
}
