import { runInTransaction } from '../../platform/database.js';
import { createPage } from '../../platform/paging.js';
import { translateText } from '../../platform/translation.js';
import { lockCardOfUser } from './cardQueries.js';
import { hasExpiredLots } from './expiryQueries.js';
import { listTransactions } from './historyQueries.js';
import { expireLots } from './ledgerQueries.js';

/** Records pending expiries first, so that the transactions add up to the balance without the job. */
export async function getTransactionPage(
  { pool, clock },
  { cardId, userId, cursor, limit, language },
) {
  const now = clock.getNow();
  if (await hasExpiredLots(pool, { cardId, now })) {
    await runInTransaction(pool, async client => {
      await lockCardOfUser(client, userId);
      await expireLots(client, { cardId, now });
    });
  }

  const rows = await listTransactions(pool, {
    cardId,
    cursor,
    rowCount: limit + 1,
  });
  const transactions = rows.map(row => ({
    ...row,
    reason: row.reason ?? translateText(language, `bonusReasons.${row.type}`),
  }));
  return createPage(transactions, limit, transaction => transaction.id);
}
