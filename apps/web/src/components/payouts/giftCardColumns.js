import { teamApi } from '../../services/teamApi.js';
import { formatDateTime, formatMoney } from '../../utils/formatters.js';
import { formatAwards } from '../../utils/labels.js';
import { Badge } from '../common/Badge.js';
import { ConfirmButton } from '../common/ConfirmButton.js';

export const GIFT_CARD_COLUMN = {
  header: 'Card',
  renderCell: ({ amount, currency, awards, codeSuffix }) => (
    <>
      {formatMoney(amount, currency)}
      <p className="secondary-text">
        {formatAwards(awards)} · <span className="identifier">…{codeSuffix}</span>
      </p>
    </>
  ),
};

export const SENT_AT_COLUMN = {
  header: 'Sent',
  renderCell: ({ sentAt }) =>
    sentAt ? formatDateTime(sentAt) : <Badge label="Email not sent" tone="error" />,
};

export const RESEND_COLUMN = {
  header: 'Actions',
  type: 'actions',
  renderCell: ({ id, sentAt, codeSuffix }) =>
    sentAt && (
      <ConfirmButton
        label="Resend"
        title="Resend this gift card?"
        successMessage="Gift card sent again."
        onConfirm={() => teamApi.sendGiftCard(id)}
      >
        The same code, ending in {codeSuffix}, goes to the participant’s current email address.
        Nothing is paid twice.
      </ConfirmButton>
    ),
};
