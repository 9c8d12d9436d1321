import { MS_PER_DAY } from '@nosenote/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { findParticipantByPhoneHash, updateParticipant } from '../db/participants.js';
import { publishPushMessage } from '../db/pushMessages.js';
import { findUnexpiredSession, insertSession, markSessionsMoved } from '../db/sessions.js';
import {
  findLatestSignInCode,
  incrementFailedAttemptCount,
  lockPhoneHash,
  markSignInCodeConsumed,
} from '../db/signInCodes.js';
import { HttpError, RateLimitError } from '../httpError.js';
import { enrolParticipant } from './recruitment.js';
import { getResendTime, hashSignInCode } from './signInCodes.js';
import { computeKeyedHash, createRandomToken, hashRandomToken, signAccessToken } from './tokens.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const REFRESH_TOKEN_LIFETIME_MS = 60 * MS_PER_DAY;

function assertCodeIsUsable(signInCode, now) {
  const expiresAt = addMinutes(signInCode.createdAt, CODE_LIFETIME_MINUTES);
  if (now >= expiresAt) {
    throw new HttpError(410, 'code_expired', `The code expired at ${expiresAt.toISOString()}`);
  }
  if (signInCode.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
    const message = `The code had ${MAX_FAILED_ATTEMPT_COUNT} wrong attempts; request a new one`;
    throw new RateLimitError(message, getResendTime(signInCode) - now);
  }
}

async function assignDevice(trx, participant, { deviceId, confirmMove, now }) {
  if (participant.phoneE164 === null) {
    throw new HttpError(403, 'already_participated', 'phoneE164 belongs to a deleted participant');
  }
  if (participant.deviceId === deviceId) return participant;
  if (participant.deviceId && !confirmMove) {
    throw new HttpError(409, 'device_change', 'deviceId is new; repeat with confirmMove: true');
  }
  const movedParticipant = await updateParticipant(trx, participant.id, { deviceId });
  await markSessionsMoved(trx, participant.id, now);
  await publishPushMessage(trx, participant.id, { type: 'plan_refresh' });
  return movedParticipant;
}

async function createSession(trx, participant, now) {
  const refreshToken = createRandomToken();
  const session = await insertSession(trx, {
    participantId: participant.id,
    refreshTokenHash: hashRandomToken(refreshToken),
    createdAt: now,
    expiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
  });
  return { sessionId: session.id, refreshToken };
}

/**
 * Exchanges a sign-in code for `{ accessToken, refreshToken, participant }`, enrolling a new
 * number. The code is consumed only on success, so it survives a 409 `device_change`.
 */
export async function signInWithCode(context, { phoneE164, code, deviceId, confirmMove }) {
  const { config, db, clock } = context;
  const now = clock.getNow();
  const phoneHash = computeKeyedHash(config, phoneE164);

  // A wrong code returns null instead of throwing, so that the attempt count is committed.
  const result = await db.transaction(async trx => {
    await lockPhoneHash(trx, phoneHash);
    const signInCode = await findLatestSignInCode(trx, phoneHash);
    if (!signInCode || signInCode.consumedAt) return null;
    assertCodeIsUsable(signInCode, now);
    if (signInCode.codeHash !== hashSignInCode(config, { phoneE164, code })) {
      await incrementFailedAttemptCount(trx, signInCode.id);
      return null;
    }

    const { countryCode, language } = signInCode;
    const existingParticipant = await findParticipantByPhoneHash(trx, phoneHash);
    const participant = existingParticipant
      ? await assignDevice(trx, existingParticipant, { deviceId, confirmMove, now })
      : await enrolParticipant(trx, {
          phoneE164,
          phoneHash,
          countryCode,
          language,
          deviceId,
          createdAt: now,
        });
    await markSignInCodeConsumed(trx, signInCode.id, now);
    const { sessionId, refreshToken } = await createSession(trx, participant, now);
    return { accessToken: signAccessToken(context, sessionId), refreshToken, participant };
  });

  if (!result) throw new HttpError(400, 'invalid_code', 'code is not the latest code of phoneE164');
  return result;
}

/** The refresh token is not rotated, because a lost reply would then end the session. */
export async function refreshAccessToken(context, refreshToken) {
  const session = await findUnexpiredSession(context.db, {
    refreshTokenHash: hashRandomToken(refreshToken),
    now: context.clock.getNow(),
  });
  if (!session) {
    throw new HttpError(401, 'invalid_refresh_token', 'refreshToken is unknown or expired');
  }
  return signAccessToken(context, session.id);
}
