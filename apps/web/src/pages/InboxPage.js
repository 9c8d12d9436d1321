import { IoChatbubblesOutline } from 'react-icons/io5';
import { Card } from '../components/common/Card.js';
import { MessageView } from '../components/common/MessageView.js';
import { Page } from '../components/common/Page.js';
import { PagedList } from '../components/common/PagedList.js';
import { ThreadList } from '../components/inbox/ThreadList.js';
import { usePagedList } from '../hooks/usePagedList.js';
import { teamApi } from '../services/teamApi.js';

const EMPTY_VIEW = (
  <MessageView icon={IoChatbubblesOutline} title="No threads">
    Messages that participants send from the app’s Contact tab appear here.
  </MessageView>
);

export function InboxPage() {
  const list = usePagedList('threads', teamApi.listThreads);
  return (
    <Page
      title="Inbox"
      description="Unanswered threads come first. To start one, open the participant’s page."
    >
      <Card>
        <PagedList list={list} emptyView={EMPTY_VIEW}>
          {threads => <ThreadList threads={threads} />}
        </PagedList>
      </Card>
    </Page>
  );
}
