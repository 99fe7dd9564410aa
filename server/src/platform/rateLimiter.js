import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { MS_PER_HOUR } from '@calendula/domain/moscowTime.js';
import { queryRows } from './database.js';
import { ApiError } from './errors.js';
import { calculateSha256 } from './secrets.js';

function createRateLimitError(limit, { msBeforeNext }) {
  return new ApiError(
    429,
    'RATE_LIMITED',
    `Rate limit ${limit.name} is exceeded`,
    {
      retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
    },
  );
}

// Subjects are email and IP addresses, which the table must not hold.
function createKey(subject) {
  return calculateSha256(subject).toString('base64url');
}

/**
 * Counts in PostgreSQL, so limits hold across processes. A limit is `{name, maxCount, windowSeconds}`.
 * It takes a connection from the pool: do not call it inside a transaction.
 */
export function createRateLimiter(pool) {
  function createStore({ name, maxCount, windowSeconds }) {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
    });
  }

  /** Counts one attempt by `subject`, and throws a 429 past the limit. */
  async function countAttempt(limit, subject) {
    try {
      await createStore(limit).consume(createKey(subject));
    } catch (rejection) {
      throw rejection instanceof RateLimiterRes
        ? createRateLimitError(limit, rejection)
        : rejection;
    }
  }

  /** As `countAttempt`, but a `value` that `subject` repeats within the window counts once. */
  async function countDistinctAttempt(limit, subject, value) {
    await countAttempt(limit, subject);

    // Counting first and undoing it for a repeat keeps concurrent attempts within the limit.
    const store = createStore(limit);
    const { consumedPoints } = await store.penalty(
      createKey(`${subject}\0${value}`),
    );
    if (consumedPoints > 1) {
      await store.reward(createKey(subject));
    }
  }

  /** Throws a 429 if `subject` has no attempt left; counts nothing. */
  async function assertAttemptsRemain(limit, subject) {
    const state = await createStore(limit).get(createKey(subject));
    if (state?.remainingPoints === 0) {
      throw createRateLimitError(limit, state);
    }
  }

  return { countAttempt, countDistinctAttempt, assertAttemptsRemain };
}

export const rateLimitPurgeJob = {
  name: 'rateLimitPurge',
  intervalMs: MS_PER_HOUR,
  // The library stamps its rows with the system time, not the injected clock.
  run: ({ pool }) =>
    queryRows(pool, 'DELETE FROM rate_limits WHERE expire < $1', [Date.now()]),
};
