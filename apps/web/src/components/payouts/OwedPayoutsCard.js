import { useState } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { usePagedList } from '../../hooks/usePagedList.js';
import { teamApi } from '../../services/teamApi.js';
import { formatMoney } from '../../utils/formatters.js';
import { formatAwards } from '../../utils/labels.js';
import { Badge } from '../common/Badge.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';
import { DataTable } from '../common/DataTable.js';
import { MessageView } from '../common/MessageView.js';
import { PagedList } from '../common/PagedList.js';
import { COUNTRY_COLUMN, PARTICIPANT_COLUMN } from '../common/sharedColumns.js';
import { GiftCardDialog } from './GiftCardDialog.js';

function renderOwedAmounts({ owedAwards, unsentGiftCards, currency }) {
  return (
    <>
      {unsentGiftCards.map(({ id, awards, amount }) => (
        <p key={id}>
          {formatAwards(awards)} {formatMoney(amount, currency)}{' '}
          <Badge label="Email not sent" tone="error" />
        </p>
      ))}
      {owedAwards.map(({ award, amount }) => (
        <p key={award}>
          {formatAwards([award])} {formatMoney(amount, currency)}
        </p>
      ))}
    </>
  );
}

const COLUMNS = [
  PARTICIPANT_COLUMN,
  COUNTRY_COLUMN,
  { header: 'Email address', type: 'long-text', renderCell: ({ payoutEmail }) => payoutEmail },
  { header: 'Owed', type: 'long-text', renderCell: renderOwedAmounts },
];

const EMPTY_VIEW = (
  <MessageView icon={IoCheckmark} title="Nobody to pay">
    Participants appear here once they have earned a payment and given an email address.
  </MessageView>
);

/** The dialogs are outside the rows, so an error stays visible when a refetch removes its row. */
export function OwedPayoutsCard() {
  const list = usePagedList('payouts', teamApi.listPayouts);
  const [selectedPayout, setSelectedPayout] = useState(null);
  const [selectedGiftCard, setSelectedGiftCard] = useState(null);

  function renderActions(payout) {
    return (
      <div className="row row-end">
        {payout.unsentGiftCards.map(giftCard => (
          <Button key={giftCard.id} onClick={() => setSelectedGiftCard(giftCard)}>
            Retry email
          </Button>
        ))}
        {payout.owedAwards.length > 0 && (
          <Button onClick={() => setSelectedPayout(payout)}>Enter code</Button>
        )}
      </div>
    );
  }

  const columns = [...COLUMNS, { header: 'Actions', type: 'actions', renderCell: renderActions }];
  return (
    <Card title="To pay" description="The earliest to enrol come first.">
      <PagedList list={list} emptyView={EMPTY_VIEW}>
        {payouts => (
          <DataTable
            label="To pay"
            columns={columns}
            rows={payouts}
            getRowKey={payout => payout.participantId}
          />
        )}
      </PagedList>
      {selectedPayout && (
        <GiftCardDialog payout={selectedPayout} onClose={() => setSelectedPayout(null)} />
      )}
      {selectedGiftCard && (
        <ConfirmDialog
          title="Email this gift card?"
          submitLabel="Send gift card"
          successMessage="Gift card sent."
          onConfirm={() => teamApi.sendGiftCard(selectedGiftCard.id)}
          onClose={() => setSelectedGiftCard(null)}
        >
          The code ending in {selectedGiftCard.codeSuffix} is already recorded, so you need no new
          card.
        </ConfirmDialog>
      )}
    </Card>
  );
}
