import { findCoupon } from './queries.js';

const USER_LIMIT = {
  name: 'couponGuessByUser',
  maxCount: 20,
  windowSeconds: 600,
};
const GUEST_LIMIT = {
  name: 'couponGuessByIp',
  maxCount: 50,
  windowSeconds: 600,
};

/**
 * Counts each unknown code once, since a cart sends its code with every quote.
 * Past the limit a valid code is rejected too, or the response would reveal it.
 */
export async function limitCouponGuesses(
  { pool, rateLimiter },
  { code, userId, ip },
) {
  if (!code) {
    return;
  }

  const [limit, subject] = userId ? [USER_LIMIT, userId] : [GUEST_LIMIT, ip];
  if (await findCoupon(pool, { code, userId })) {
    await rateLimiter.assertAttemptsRemain(limit, subject);
  } else {
    await rateLimiter.countDistinctAttempt(limit, subject, code);
  }
}
