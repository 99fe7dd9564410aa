import { BONUS_WARNING_DAYS } from '@calendula/domain/bonuses.js';
import { addDays, getMoscowDate } from '@calendula/domain/moscowTime.js';
import { queryRow, queryRows } from '../../platform/database.js';

function getWarningDateRange(now) {
  const today = getMoscowDate(now);

  return [today, addDays(today, BONUS_WARNING_DAYS)];
}

export async function hasExpiredLots(client, { cardId, now }) {
  const { exists } = await queryRow(
    client,
    'SELECT EXISTS (SELECT FROM bonus_lots WHERE card_id = $1 AND remaining > 0 AND expires_on < $2)',
    [cardId, getMoscowDate(now)],
  );

  return exists;
}

export function claimCardWithExpiredLots(client, now) {
  return queryRow(
    client,
    `SELECT loyalty_cards.id
     FROM bonus_lots
     JOIN loyalty_cards ON loyalty_cards.id = bonus_lots.card_id
     WHERE remaining > 0 AND expires_on < $1
     ORDER BY expires_on
     LIMIT 1
     FOR NO KEY UPDATE OF loyalty_cards SKIP LOCKED`,
    [getMoscowDate(now)],
  );
}

export function claimCardToWarn(client, now) {
  return queryRow(
    client,
    `SELECT loyalty_cards.id, users.id AS "userId", users.bonus_mail_enabled AS "bonusMailEnabled"
     FROM bonus_lots
     JOIN loyalty_cards ON loyalty_cards.id = bonus_lots.card_id
     JOIN users ON users.id = loyalty_cards.user_id
     WHERE remaining > 0 AND NOT expiry_warned AND expires_on BETWEEN $1 AND $2
     ORDER BY expires_on
     LIMIT 1
     FOR NO KEY UPDATE OF loyalty_cards SKIP LOCKED`,
    getWarningDateRange(now),
  );
}

/** Marks the lots whose warning is due, and returns them, earliest first. */
export function markLotsWarned(client, { cardId, now }) {
  return queryRows(
    client,
    `WITH warned AS (
       UPDATE bonus_lots
       SET expiry_warned = true
       WHERE card_id = $1 AND remaining > 0 AND NOT expiry_warned AND expires_on BETWEEN $2 AND $3
       RETURNING remaining, expires_on
     )
     SELECT remaining AS amount, expires_on AS "expiresAt" FROM warned ORDER BY expires_on`,
    [cardId, ...getWarningDateRange(now)],
  );
}
