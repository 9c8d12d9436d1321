import { createHash, createHmac, randomBytes } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import jwt from 'jsonwebtoken';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const RANDOM_TOKEN_BYTES = 32;

export function createRandomToken() {
  return randomBytes(RANDOM_TOKEN_BYTES).toString('base64url');
}

export function hashRandomToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

/** Hashes a value that is short enough to enumerate, such as a phone number or a sign-in code. */
export function computeKeyedHash(config, value) {
  return createHmac('sha256', config.hashKey).update(value).digest('hex');
}

export function signAccessToken({ config, clock }, sessionId) {
  return jwt.sign({ sid: sessionId, iat: getUnixTime(clock.getNow()) }, config.accessTokenKey, {
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

/** Returns the session id of a valid `accessToken`, or null. */
export function readSessionId({ config, clock }, accessToken) {
  const options = { algorithms: ['HS256'], clockTimestamp: getUnixTime(clock.getNow()) };
  try {
    return jwt.verify(accessToken, config.accessTokenKey, options).sid;
  } catch (error) {
    // jsonwebtoken lets JSON.parse's SyntaxError escape for a malformed payload.
    if (error instanceof jwt.JsonWebTokenError || error.name === 'SyntaxError') return null;
    throw error;
  }
}
