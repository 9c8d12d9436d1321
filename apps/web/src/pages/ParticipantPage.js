import { useQuery } from '@tanstack/react-query';
import { IoCreateOutline } from 'react-icons/io5';
import { useParams } from 'react-router-dom';
import { Card } from '../components/common/Card.js';
import { Page } from '../components/common/Page.js';
import { QueryView } from '../components/common/QueryView.js';
import { NewThreadButton } from '../components/inbox/NewThreadButton.js';
import { ThreadList } from '../components/inbox/ThreadList.js';
import { DeviceReportCard } from '../components/participants/DeviceReportCard.js';
import { EnrolmentCard } from '../components/participants/EnrolmentCard.js';
import { PayoutCard } from '../components/participants/PayoutCard.js';
import { PromptGridCard } from '../components/participants/PromptGridCard.js';
import { ResponsesCard } from '../components/participants/ResponsesCard.js';
import { teamApi } from '../services/teamApi.js';
import { formatShortId } from '../utils/formatters.js';

export function ParticipantPage() {
  const { participantId } = useParams();
  const query = useQuery({
    queryKey: ['participant', participantId],
    queryFn: () => teamApi.getParticipant(participantId),
  });

  const newThreadButton = query.data && (
    <NewThreadButton
      variant="primary"
      icon={IoCreateOutline}
      participantId={participantId}
      language={query.data.participant.language}
    />
  );

  return (
    <Page
      title={`Participant ${formatShortId(participantId)}`}
      description={<span className="identifier">{participantId}</span>}
      parent={{ to: '/participants', label: 'All participants' }}
      action={newThreadButton}
    >
      <QueryView query={query}>
        {({ participant, deviceReport, prompts, responses, giftCards, threads }) => (
          <>
            <div className="columns">
              <div className="stack">
                <EnrolmentCard participant={participant} />
                <DeviceReportCard
                  deviceReport={deviceReport}
                  problems={participant.deliveryProblems}
                />
              </div>
              <PromptGridCard prompts={prompts} />
            </div>
            <PayoutCard participant={participant} giftCards={giftCards} />
            {threads.length > 0 && (
              <Card title="Threads">
                <ThreadList threads={threads} />
              </Card>
            )}
            <ResponsesCard responses={responses} prompts={prompts} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
