// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r']/;

const COLUMNS = {
  sent_at: giftCard => giftCard.sentAt.toISOString(),
  gift_card_id: giftCard => giftCard.id,
  participant_id: giftCard => giftCard.participantId,
  country_code: giftCard => giftCard.countryCode,
  awards: giftCard => giftCard.awards.join(' '),
  amount: giftCard => String(giftCard.amount),
  currency: giftCard => giftCard.currency,
  recorded_by: giftCard => giftCard.teamMemberEmail,
};

function formatCell(value) {
  const text = FORMULA_PREFIX_PATTERN.test(value) ? `'${value}` : value;
  return /[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Builds the finance office's CSV, which has no card code and no participant's address. */
export function buildGiftCardCsv(giftCards) {
  const rows = giftCards.map(giftCard =>
    Object.values(COLUMNS).map(getValue => formatCell(getValue(giftCard)))
  );
  const lines = [Object.keys(COLUMNS), ...rows].map(cells => `${cells.join(',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
