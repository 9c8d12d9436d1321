import { ParticipantCountChart } from './ParticipantCountChart.js';
import { ResponsesPerDayChart } from './ResponsesPerDayChart.js';
import { StudyDayChart } from './StudyDayChart.js';

const ANSWERED_COUNT = { field: 'answeredCount', label: 'Answered' };

export function OverviewCharts({ overview }) {
  return (
    <div className="columns">
      <ParticipantCountChart participantCounts={overview.participantCounts} />
      <ResponsesPerDayChart responsesPerDay={overview.responsesPerDay} />
      <StudyDayChart
        title="Compliance by study day"
        definition="Answered ÷ due prompts"
        studyDays={overview.studyDays}
        share={{ field: 'compliance', label: 'Compliance' }}
        numerator={ANSWERED_COUNT}
        denominator={{ field: 'dueCount', label: 'Due' }}
      />
      <StudyDayChart
        title="“Nothing” share by study day"
        definition="Smelled nothing ÷ answered prompts"
        studyDays={overview.studyDays}
        share={{ field: 'nothingShare', label: 'Share' }}
        numerator={{ field: 'nothingCount', label: 'Smelled nothing' }}
        denominator={ANSWERED_COUNT}
      />
    </div>
  );
}
