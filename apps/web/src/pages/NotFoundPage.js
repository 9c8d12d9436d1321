import { IoCompassOutline } from 'react-icons/io5';
import { Card } from '../components/common/Card.js';
import { MessageView } from '../components/common/MessageView.js';
import { Page } from '../components/common/Page.js';

export function NotFoundPage() {
  return (
    <Page title="Page not available">
      <Card>
        <MessageView icon={IoCompassOutline} title="There is nothing to show here">
          The address is wrong, or the page is for admins only. Choose a page from the menu.
        </MessageView>
      </Card>
    </Page>
  );
}
