import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router-dom';
import { Card } from '../components/common/Card.js';
import { Page } from '../components/common/Page.js';
import { QueryView } from '../components/common/QueryView.js';
import { MessageList } from '../components/inbox/MessageList.js';
import { ReplyForm } from '../components/inbox/ReplyForm.js';
import { ThreadDetailsCard } from '../components/inbox/ThreadDetailsCard.js';
import { teamApi } from '../services/teamApi.js';

const POLL_INTERVAL_MS = 30_000;

export function ThreadPage() {
  const { threadId } = useParams();
  const query = useQuery({
    queryKey: ['messages', threadId],
    queryFn: () => teamApi.getMessages(threadId),
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Page
      title={query.data?.thread.subject ?? 'Thread'}
      parent={{ to: '/inbox', label: 'All threads' }}
    >
      <QueryView query={query}>
        {({ thread, messages }) => (
          <div className="thread-columns">
            <Card>
              <MessageList messages={messages} language={thread.language} />
              <ReplyForm thread={thread} />
            </Card>
            <ThreadDetailsCard thread={thread} lastMessageId={messages.at(-1).id} />
          </div>
        )}
      </QueryView>
    </Page>
  );
}
