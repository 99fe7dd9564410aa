import {
  addMilliseconds,
  MS_PER_DAY,
  MS_PER_HOUR,
} from '@calendula/domain/moscowTime.js';
import { runInTransaction } from '../../platform/database.js';
import { assertAuthenticated } from '../../platform/guards.js';
import { calculateSha256, generateToken } from '../../platform/secrets.js';
import { ensureCard } from '../loyalty/cards.js';
import { findUser, upsertUser } from '../users/queries.js';
import { consumeOneTimeCode } from './oneTimeCodes.js';
import {
  deleteSession,
  extendSession,
  insertSession,
  insertTokenPair,
  retireOtherTokenPairs,
} from './sessionQueries.js';

const ACCESS_TOKEN_LIFETIME_MS = MS_PER_HOUR;
const SESSION_LIFETIME_MS = 365 * MS_PER_DAY;

async function issueTokens(client, sessionId, now) {
  const accessToken = generateToken();
  const refreshToken = generateToken();

  await insertTokenPair(client, {
    sessionId,
    accessTokenHash: calculateSha256(accessToken),
    refreshTokenHash: calculateSha256(refreshToken),
    accessExpiresAt: addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS),
  });
  return { accessToken, refreshToken };
}

/** Returns the id of the account with `email`, which is created with its card if necessary. */
export async function ensureAccount(client, { email, language, now }) {
  const userId = await upsertUser(client, { email, language, now });
  await ensureCard(client, userId);

  return userId;
}

/** Opens a session for an email address whose ownership is already proved. */
export function openSession({ pool, clock }, { email, language }) {
  const now = clock.getNow();

  return runInTransaction(pool, async client => {
    const userId = await ensureAccount(client, { email, language, now });
    const session = await insertSession(client, {
      userId,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    });
    const tokens = await issueTokens(client, session.id, now);

    return { ...tokens, user: await findUser(client, userId) };
  });
}

export async function signIn(context, { email, code, language, ip }) {
  await consumeOneTimeCode(context, { email, purpose: 'signIn', code, ip });

  return openSession(context, { email, language });
}

/** A refresh token stays valid until a successor is used, so a lost response signs nobody out. */
export function refreshSession({ pool, clock }, refreshToken) {
  const now = clock.getNow();
  const refreshTokenHash = calculateSha256(refreshToken);

  return runInTransaction(pool, async client => {
    const session = await extendSession(client, {
      refreshTokenHash,
      now,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    });
    assertAuthenticated(session);

    await retireOtherTokenPairs(client, refreshTokenHash);
    return issueTokens(client, session.id, now);
  });
}

export async function signOut({ pool, realtime }, sessionId) {
  await deleteSession(pool, sessionId);
  realtime.disconnectSession(sessionId);
}
