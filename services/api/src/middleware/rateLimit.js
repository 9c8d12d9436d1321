import rateLimit from '@fastify/rate-limit';
import { MS_PER_MINUTE } from '@nosenote/domain';
import { RateLimitError } from '../httpError.js';

const MAX_REQUESTS_PER_ACCOUNT_PER_MINUTE = 600;

/** Route config. Lets 300 people behind one campus address call a route 5 times each. */
export const IP_ADDRESS_RATE_LIMIT = { rateLimit: { max: 1500, timeWindow: 10 * MS_PER_MINUTE } };

export async function registerRateLimit(app) {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (request, { max, ttl }) =>
      new RateLimitError(`The limit of ${max} requests is exceeded`, ttl),
  });
}

/** Creates an `onRequest` hook that limits each account. It must run after authentication. */
export function createAccountRateLimit(app, getAccountId) {
  return app.rateLimit({
    max: MAX_REQUESTS_PER_ACCOUNT_PER_MINUTE,
    timeWindow: MS_PER_MINUTE,
    keyGenerator: getAccountId,
  });
}
