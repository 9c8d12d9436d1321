import { fetchSentGiftCardPage, listGiftCardsForAccounting } from '../../db/giftCards.js';
import { listOwedTotals } from '../../db/payouts.js';
import { buildGiftCardCsv } from '../../services/giftCardCsv.js';
import { issueGiftCard, resendGiftCard } from '../../services/giftCards.js';
import { fetchOwedPayoutPage, maskGiftCard } from '../../services/owedPayouts.js';

export async function getPayouts(request) {
  return fetchOwedPayoutPage(request.server.context, request.scope, request.query);
}

export async function getPayoutTotals(request) {
  return { totals: await listOwedTotals(request.server.context.db, request.scope) };
}

export async function postGiftCard(request, reply) {
  const { teamMember, scope, params, body, server } = request;
  const fields = { ...body, participantId: params.id };
  const giftCard = await issueGiftCard(server.context, { teamMember, scope }, fields);
  return reply.code(201).send(maskGiftCard(giftCard));
}

export async function sendGiftCard(request) {
  const { teamMember, scope, params, server } = request;
  return maskGiftCard(await resendGiftCard(server.context, { teamMember, scope }, params.id));
}

export async function getSentGiftCards(request) {
  const { db } = request.server.context;
  const { rows, nextCursor } = await fetchSentGiftCardPage(db, request.scope, request.query);
  return { giftCards: rows.map(maskGiftCard), nextCursor };
}

export async function getGiftCardCsv(request, reply) {
  const giftCards = await listGiftCardsForAccounting(request.server.context.db, request.scope);
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', 'attachment; filename="nosenote-gift-cards.csv"')
    .send(buildGiftCardCsv(giftCards));
}
