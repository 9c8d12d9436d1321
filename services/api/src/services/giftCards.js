import { AWARDS } from '@nosenote/domain';
import {
  findGiftCard,
  insertGiftCardIfCodeIsUnused,
  listGiftCards,
  markGiftCardSent,
} from '../db/giftCards.js';
import { lockParticipant, updateParticipant } from '../db/participants.js';
import { lockPayee } from '../db/payouts.js';
import { HttpError, NotFoundError, ValidationError } from '../httpError.js';
import { recordAuditEvent } from './audit.js';
import { buildGiftCardMail } from './giftCardMail.js';
import { getAwardAmount, listAwardsWithoutCard } from './owedPayouts.js';
import { buildPayout } from './payout.js';

const SENT_AT_COLUMNS = { base: 'baseSentAt', bonus: 'bonusSentAt' };

class AwardNotOwedError extends HttpError {
  constructor(awards) {
    super(409, 'award_not_owed', `awards [${awards}] are not owed or already have a gift card`);
  }
}

/** Removes the invisible characters and line breaks that pasting adds. */
function normalizeCode(giftCardCode) {
  const visibleCode = giftCardCode.replace(/\p{Cf}/gu, '');
  const code = visibleCode.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (!code) throw new ValidationError('body/giftCardCode must not be blank');
  return code;
}

/** Inserts the card. Repeating the request of an unsent card returns that card instead. */
async function recordGiftCard(trx, participant, fields) {
  const { awards, code } = fields;
  const giftCards = await listGiftCards(trx, [participant.id]);
  const unsentCard = giftCards.find(giftCard => !giftCard.sentAt && giftCard.code === code);
  if (unsentCard?.awards.join() === awards.join()) return unsentCard;

  const payableAwards = listAwardsWithoutCard(participant, giftCards);
  if (!awards.every(award => payableAwards.includes(award))) throw new AwardNotOwedError(awards);

  let amount = 0;
  for (const award of awards) amount += getAwardAmount(participant, award);
  const giftCard = await insertGiftCardIfCodeIsUnused(trx, {
    ...fields,
    participantId: participant.id,
    currency: participant.currency,
    amount,
  });
  if (!giftCard) {
    throw new HttpError(409, 'gift_card_code_used', 'giftCardCode is the code of another card');
  }
  return giftCard;
}

function assertCardIsMailable(participant, giftCard) {
  if (!participant.payoutEmail) {
    const message = `Participant ${participant.id} has no payoutEmail`;
    throw new HttpError(409, 'payout_email_missing', message);
  }
  if (!giftCard.sentAt && buildPayout(participant).state !== 'owed') {
    throw new AwardNotOwedError(giftCard.awards);
  }
}

function recordSending({ db, clock }, teamMember, giftCard) {
  const { id, participantId, awards, amount, currency } = giftCard;
  const sentAt = clock.getNow();
  return db.transaction(async trx => {
    const { countryCode } = await lockParticipant(trx, participantId);
    const isFirstSending = await markGiftCardSent(trx, id, sentAt);
    if (isFirstSending) {
      const changes = Object.fromEntries(awards.map(award => [SENT_AT_COLUMNS[award], sentAt]));
      await updateParticipant(trx, participantId, changes);
    }
    await recordAuditEvent({ db: trx, clock }, teamMember, {
      action: isFirstSending ? 'gift_card_sent' : 'gift_card_resent',
      countryCode,
      details: { participantId, awards, amount, currency },
    });
    return findGiftCard(trx, id);
  });
}

/** Runs outside a transaction, so that a slow SMTP server holds no lock and no connection. */
async function mailGiftCard(context, teamMember, { participant, giftCard }) {
  assertCardIsMailable(participant, giftCard);
  const mail = buildGiftCardMail(context.config, participant, giftCard);
  try {
    await context.mailGateway.sendMail(mail);
  } catch (error) {
    const message = `Gift card ${giftCard.id} is recorded but was not mailed: ${error.message}`;
    throw new HttpError(502, 'mail_gateway_failed', message);
  }
  return recordSending(context, teamMember, giftCard);
}

/** Commits the card before mailing it, so no failure or concurrent call can pay an award twice. */
export async function issueGiftCard(
  context,
  { teamMember, scope },
  { participantId, awards, giftCardCode }
) {
  const fields = {
    awards: AWARDS.filter(award => awards.includes(award)),
    code: normalizeCode(giftCardCode),
    teamMemberId: teamMember.id,
    createdAt: context.clock.getNow(),
  };
  const payment = await context.db.transaction(async trx => {
    const participant = await lockPayee(trx, scope, participantId);
    if (!participant) throw new NotFoundError('Participant', participantId);
    return { participant, giftCard: await recordGiftCard(trx, participant, fields) };
  });
  return mailGiftCard(context, teamMember, payment);
}

/** Mails a recorded card, sent or unsent, to the participant's current address. */
export async function resendGiftCard(context, { teamMember, scope }, giftCardId) {
  const payment = await context.db.transaction(async trx => {
    const giftCard = await findGiftCard(trx, giftCardId);
    const participant = giftCard && (await lockPayee(trx, scope, giftCard.participantId));
    if (!participant) throw new NotFoundError('Gift card', giftCardId);
    return { participant, giftCard };
  });
  return mailGiftCard(context, teamMember, payment);
}
