import { IoCheckmark } from 'react-icons/io5';
import { useToastMutation } from '../../hooks/useToastMutation.js';
import { teamApi } from '../../services/teamApi.js';
import { formatCountry, formatLanguage } from '../../utils/formatters.js';
import { Badge } from '../common/Badge.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { DetailList } from '../common/DetailList.js';
import { ErrorNotice } from '../common/ErrorNotice.js';
import { ParticipantLink } from '../common/ParticipantLink.js';

export function ThreadDetailsCard({ thread, lastMessageId }) {
  const { participantId, isDeletionRequested, isUnanswered } = thread;
  const mutation = useToastMutation({
    mutationFn: () => teamApi.resolveThread(thread.id, lastMessageId),
    successMessage: 'Thread marked as answered.',
  });
  const details = {
    Participant: (
      <ParticipantLink participantId={participantId} isDeletionRequested={isDeletionRequested} />
    ),
    Country: formatCountry(thread.countryCode),
    Language: formatLanguage(thread.language),
    Status: isUnanswered ? (
      <Badge label="Needs a reply" tone="accent" />
    ) : (
      <Badge label="Answered" tone="success" />
    ),
  };

  return (
    <Card title="Details">
      <DetailList details={details} />
      <ErrorNotice error={mutation.error} />
      {isUnanswered && (
        <Button icon={IoCheckmark} disabled={mutation.isPending} onClick={() => mutation.mutate()}>
          No reply needed
        </Button>
      )}
    </Card>
  );
}
