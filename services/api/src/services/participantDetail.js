import { parsePhoneNumber } from '@nosenote/domain';
import { findDeviceReport } from '../db/deviceReports.js';
import { listGiftCards } from '../db/giftCards.js';
import { listDuePrompts, listResponsesNewestFirst } from '../db/participantDetail.js';
import { listParticipantThreads } from '../db/threads.js';
import { maskGiftCard } from './owedPayouts.js';
import { addPayout } from './payout.js';

const VISIBLE_DIGIT_COUNT = 2;

/** Keeps the calling code and the last digits, as in "+49 ••• 78". */
function maskPhoneNumber(phoneE164) {
  // A stored number stops parsing if a later numbering plan withdraws its range.
  const nationalNumber = parsePhoneNumber(phoneE164)?.nationalNumber ?? phoneE164;
  const callingCode = phoneE164.slice(0, -nationalNumber.length);
  return `${callingCode} ••• ${nationalNumber.slice(-VISIBLE_DIGIT_COUNT)}`;
}

function removeSeconds(time) {
  return time.slice(0, 'HH:mm'.length);
}

/** Collects what the participant's page in the console shows. */
export async function buildParticipantDetail({ db, clock }, participant) {
  const { id, phoneE164 } = participant;
  const [deviceReport = null, prompts, responses, giftCards, threads] = await Promise.all([
    findDeviceReport(db, id),
    listDuePrompts(db, id, clock.getNow()),
    listResponsesNewestFirst(db, id),
    listGiftCards(db, [id]),
    listParticipantThreads(db, id),
  ]);
  return {
    participant: { ...addPayout(participant), maskedPhoneNumber: maskPhoneNumber(phoneE164) },
    deviceReport,
    prompts: prompts.map(prompt => ({
      ...prompt,
      scheduledLocalTime: removeSeconds(prompt.scheduledLocalTime),
    })),
    responses,
    giftCards: giftCards.map(maskGiftCard),
    threads,
  };
}
