import { isValidWakingWindow, parseEmailAddress } from '@nosenote/domain';
import { updateParticipant } from '../db/participants.js';
import { HttpError, ValidationError } from '../httpError.js';
import { buildConsentStatement } from './consent.js';
import { requireConsent, requireEligibility } from './participantGuards.js';
import { replanForTimeZone, replanForWakingHours } from './replanning.js';
import { lockParticipantWithCurrentStatus } from './studyEnd.js';
import { buildPreviousWakingWindows } from './wakingWindows.js';

function getCanonicalTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch (error) {
    if (error.name !== 'RangeError') throw error;
    throw new HttpError(400, 'invalid_time_zone', `timeZone ${timeZone} is not an IANA name`);
  }
}

function assertWakingWindowIsValid({ wakeStart, wakeEnd }) {
  if (!wakeStart || !wakeEnd || !isValidWakingWindow({ wakeStart, wakeEnd })) {
    const message = `wakeStart ${wakeStart} to wakeEnd ${wakeEnd} is not a window of 8 to 18 hours`;
    throw new HttpError(400, 'invalid_waking_window', message);
  }
}

function getPayoutEmailChanges({ payoutEmail }) {
  if (payoutEmail === undefined) return {};
  if (!payoutEmail?.trim()) return { payoutEmail: null };
  const emailAddress = parseEmailAddress(payoutEmail);
  if (!emailAddress) throw new ValidationError('body/payoutEmail must be one email address');
  return { payoutEmail: emailAddress };
}

function getConsentChanges(context, participant, { consentVersion }) {
  if (consentVersion === undefined || participant.consentedAt) return {};
  requireEligibility(participant);
  const { version, language } = buildConsentStatement(context, participant, participant.language);
  if (consentVersion !== version) {
    const message = `consentVersion ${consentVersion} is not the current version ${version}`;
    throw new HttpError(409, 'consent_outdated', message);
  }
  return { consentVersion, consentLanguage: language, consentedAt: context.clock.getNow() };
}

function getScheduleChanges(participant, fields, now) {
  const hasWakingHours = fields.wakeStart !== undefined || fields.wakeEnd !== undefined;
  if (!hasWakingHours && fields.timeZone === undefined) return {};
  // The phone reports its zone on every sync, which would undo the erasure.
  if (participant.deletionRequestedAt) return {};
  requireEligibility(participant);
  requireConsent(participant);

  const { wakeStart, wakeEnd, timeZone } = { ...participant, ...fields };
  if (hasWakingHours) assertWakingWindowIsValid({ wakeStart, wakeEnd });
  if (!timeZone) {
    throw new HttpError(400, 'invalid_time_zone', 'timeZone is required to start the study');
  }
  const changes = { wakeStart, wakeEnd, timeZone: getCanonicalTimeZone(timeZone) };
  if (!hasWakingHours || participant.status !== 'onboarding') return changes;
  return { ...changes, status: 'active', studyStartedAt: now };
}

/** Stores `changes`, and re-plans if they hold a new time zone or new waking hours. */
async function updateActiveParticipant(trx, previous, changes, now) {
  const { wakeStart, wakeEnd, timeZone } = { ...previous, ...changes };
  const hasNewWakingHours = wakeStart !== previous.wakeStart || wakeEnd !== previous.wakeEnd;
  const previousWakingWindows = hasNewWakingHours
    ? buildPreviousWakingWindows({ ...previous, timeZone }, now)
    : previous.previousWakingWindows;
  const participant = await updateParticipant(trx, previous.id, {
    ...changes,
    previousWakingWindows: JSON.stringify(previousWakingWindows),
  });

  if (timeZone !== previous.timeZone) {
    await replanForTimeZone(trx, participant, now);
  } else if (hasNewWakingHours) {
    await replanForWakingHours(trx, participant, now);
  }
  return participant;
}

/** Applies the fields of `PUT /participant` in setup order, so one call may hold several steps. */
export function applyParticipantUpdate(context, participantId, fields) {
  const now = context.clock.getNow();
  return context.db.transaction(async trx => {
    const previous = await lockParticipantWithCurrentStatus(trx, participantId, now);
    const changes = {
      language: fields.language ?? previous.language,
      eligibilityConfirmed: fields.eligibilityConfirmed ?? previous.eligibilityConfirmed,
      paymentChoice: fields.paymentChoice ?? previous.paymentChoice,
      ...getPayoutEmailChanges(fields),
    };
    Object.assign(changes, getConsentChanges(context, { ...previous, ...changes }, fields));
    Object.assign(changes, getScheduleChanges({ ...previous, ...changes }, fields, now));
    if (previous.status === 'active') return updateActiveParticipant(trx, previous, changes, now);
    return updateParticipant(trx, participantId, changes);
  });
}
