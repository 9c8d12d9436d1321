import { IoGiftOutline } from 'react-icons/io5';
import { usePagedList } from '../../hooks/usePagedList.js';
import { teamApi } from '../../services/teamApi.js';
import { Card } from '../common/Card.js';
import { DataTable } from '../common/DataTable.js';
import { DownloadLink } from '../common/DownloadLink.js';
import { MessageView } from '../common/MessageView.js';
import { PagedList } from '../common/PagedList.js';
import { COUNTRY_COLUMN, PARTICIPANT_COLUMN } from '../common/sharedColumns.js';
import { GIFT_CARD_COLUMN, RESEND_COLUMN, SENT_AT_COLUMN } from './giftCardColumns.js';

const COLUMNS = [
  PARTICIPANT_COLUMN,
  COUNTRY_COLUMN,
  GIFT_CARD_COLUMN,
  SENT_AT_COLUMN,
  { header: 'Entered by', type: 'long-text', renderCell: ({ teamMemberEmail }) => teamMemberEmail },
  RESEND_COLUMN,
];

const EMPTY_VIEW = (
  <MessageView icon={IoGiftOutline} title="No cards sent yet">
    Each card that you send is listed here, and can be sent again.
  </MessageView>
);

export function SentGiftCardsCard() {
  const list = usePagedList('giftCards', teamApi.listSentGiftCards);
  return (
    <Card
      title="Cards sent"
      description="The CSV lists them all for the finance office, without their codes."
      action={<DownloadLink getUrl={teamApi.getGiftCardCsvUrl}>Download CSV</DownloadLink>}
    >
      <PagedList list={list} emptyView={EMPTY_VIEW}>
        {giftCards => <DataTable label="Cards sent" columns={COLUMNS} rows={giftCards} />}
      </PagedList>
    </Card>
  );
}
