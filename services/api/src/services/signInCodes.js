import { randomInt } from 'node:crypto';
import {
  CODE_RESEND_INTERVAL_SECONDS,
  MS_PER_DAY,
  MS_PER_SECOND,
  SIGN_IN_CODE_LENGTH,
} from '@nosenote/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addSeconds } from 'date-fns/addSeconds';
import { findParticipantByPhoneHash } from '../db/participants.js';
import {
  deleteSignInCode,
  insertSignInCode,
  listSignInCodes,
  lockPhoneHash,
} from '../db/signInCodes.js';
import { HttpError, RateLimitError } from '../httpError.js';
import { getTranslator } from '../locales/index.js';
import { requireOpenCountry } from './recruitment.js';
import { computeKeyedHash, createRandomToken } from './tokens.js';

const MAX_CODES_PER_DAY = 10;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashSignInCode(config, { phoneE164, code }) {
  return computeKeyedHash(config, `${phoneE164}:${code}`);
}

export function getResendTime(signInCode) {
  return addSeconds(signInCode.createdAt, CODE_RESEND_INTERVAL_SECONDS);
}

/** The age is absolute, so that a clock that was set back does not block the number for hours. */
function isWithinResendInterval(signInCode, now) {
  return Math.abs(now - signInCode.createdAt) < CODE_RESEND_INTERVAL_SECONDS * MS_PER_SECOND;
}

function enforceCodeLimits(recentCodes, now) {
  if (recentCodes.length >= MAX_CODES_PER_DAY) {
    const retryAt = addMilliseconds(recentCodes[MAX_CODES_PER_DAY - 1].createdAt, MS_PER_DAY);
    throw new RateLimitError(`A number gets ${MAX_CODES_PER_DAY} codes a day`, retryAt - now);
  }
  const [latestCode] = recentCodes;
  if (latestCode && isWithinResendInterval(latestCode, now)) {
    const message = `A number gets one code per ${CODE_RESEND_INTERVAL_SECONDS} s`;
    throw new RateLimitError(message, getResendTime(latestCode) - now);
  }
}

function storeCode({ config, db, clock }, { phoneE164, countryCode, language }, code) {
  const phoneHash = computeKeyedHash(config, phoneE164);
  const codeHash = hashSignInCode(config, { phoneE164, code });
  return db.transaction(async trx => {
    await lockPhoneHash(trx, phoneHash);
    const now = clock.getNow();
    const createdAfter = addMilliseconds(now, -MS_PER_DAY);
    enforceCodeLimits(await listSignInCodes(trx, { phoneHash, createdAfter }), now);
    return insertSignInCode(trx, { phoneHash, codeHash, countryCode, language, createdAt: now });
  });
}

/** Resolves to whether the gateway accepted the message. */
async function deliverCode({ smsGateway, log }, { phoneE164, language }, code) {
  const text = getTranslator(language)('sms.signInCode', { code });
  try {
    await smsGateway.sendSms({ to: phoneE164, text });
    return true;
  } catch (error) {
    log.error({ err: error }, 'The SMS gateway failed');
    return false;
  }
}

/** Sends a code if both `countryCode` and `phoneCountryCode` of `codeRequest` are recruiting. */
export async function sendSignUpCode(context, codeRequest) {
  await requireOpenCountry(context.db, codeRequest.countryCode);
  await requireOpenCountry(context.db, codeRequest.phoneCountryCode);

  const code = generateCode();
  const signInCode = await storeCode(context, codeRequest, code);
  const isDelivered = await deliverCode(context, codeRequest, code);
  if (!isDelivered) {
    await deleteSignInCode(context.db, signInCode.id);
    throw new HttpError(502, 'sms_gateway_failed', 'The SMS gateway did not accept the message');
  }
}

/**
 * Sends a code only to an enrolled number, without revealing whether it is one: any other number
 * gets a stored code that no input matches, so /auth/verify also answers alike for both.
 */
export async function sendReturningCode(context, codeRequest) {
  const phoneHash = computeKeyedHash(context.config, codeRequest.phoneE164);
  const participant = await findParticipantByPhoneHash(context.db, phoneHash);
  const code = participant ? generateCode() : createRandomToken();
  try {
    await storeCode(context, codeRequest, code);
  } catch (error) {
    if (error instanceof RateLimitError) return;
    throw error;
  }
  // Not awaited, because the gateway's latency would reveal that the number is enrolled.
  if (participant) deliverCode(context, codeRequest, code);
}
