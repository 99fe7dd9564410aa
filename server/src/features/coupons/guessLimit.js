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

/** Counts unknown codes only. Past the limit a valid code is refused too, or it would be revealed. */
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
    await rateLimiter.countAttempt(limit, subject);
  }
}
