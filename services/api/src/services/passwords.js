import { MIN_PASSWORD_LENGTH } from '@nosenote/domain';
import bcrypt from 'bcryptjs';
import { addMinutes } from 'date-fns/addMinutes';
import {
  deleteExpiredPasswordAttempts,
  deletePasswordAttempts,
  insertPasswordAttempt,
  listPasswordAttempts,
  lockPasswordAttempts,
} from '../db/passwordAttempts.js';
import { HttpError, RateLimitError } from '../httpError.js';
import { computeKeyedHash } from './tokens.js';

const BCRYPT_COST = 10;
const BCRYPT_HASH_LENGTH = 60;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const ATTEMPT_WINDOW_MINUTES = 15;

// No password matches it, and comparing with it takes as long as comparing with a member's hash.
const UNKNOWN_MEMBER_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(BCRYPT_HASH_LENGTH, '.');

/** Keyboards encode the same accented letter differently, and pasting can add outer whitespace. */
function normalizePassword(password) {
  return password.normalize('NFKC').trim();
}

export async function hashPassword(password) {
  const normalizedPassword = normalizePassword(password);
  if (normalizedPassword.length < MIN_PASSWORD_LENGTH) {
    const message = `password must have at least ${MIN_PASSWORD_LENGTH} characters`;
    throw new HttpError(400, 'password_too_short', message);
  }
  if (bcrypt.truncates(normalizedPassword)) {
    throw new HttpError(400, 'password_too_long', 'password must have at most 72 bytes in UTF-8');
  }
  return bcrypt.hash(normalizedPassword, BCRYPT_COST);
}

/** The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit. */
function recordPasswordAttempt({ config, db, clock }, email) {
  const now = clock.getNow();
  const emailHash = computeKeyedHash(config, email);
  return db.transaction(async trx => {
    await lockPasswordAttempts(trx);
    await deleteExpiredPasswordAttempts(trx, now);
    const attempts = await listPasswordAttempts(trx, emailHash);
    if (attempts.length >= MAX_FAILED_ATTEMPT_COUNT) {
      const message = `email had ${MAX_FAILED_ATTEMPT_COUNT} wrong passwords in ${ATTEMPT_WINDOW_MINUTES} minutes`;
      throw new RateLimitError(message, attempts[0].expiresAt - now);
    }
    const expiresAt = addMinutes(now, ATTEMPT_WINDOW_MINUTES);
    await insertPasswordAttempt(trx, { emailHash, expiresAt });
  });
}

export function clearPasswordAttempts({ config, db }, email) {
  return deletePasswordAttempts(db, computeKeyedHash(config, email));
}

/**
 * Resolves to whether `password` matches. For an `email` without a member, omit `passwordHash`:
 * the attempt limit and the duration stay the same, so neither reveals who has an account.
 */
export async function verifyPassword(
  context,
  { email, password, passwordHash = UNKNOWN_MEMBER_HASH }
) {
  await recordPasswordAttempt(context, email);
  const isMatch = await bcrypt.compare(normalizePassword(password), passwordHash);
  if (isMatch) await clearPasswordAttempts(context, email);
  return isMatch;
}
