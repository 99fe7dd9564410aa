import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { recordStaffAction } from '../../platform/audit.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError } from '../../platform/errors.js';
import { lockCardByBarcode } from './cardQueries.js';
import { assertCardFound } from './cards.js';
import { findTransaction, findTransactionByKey } from './historyQueries.js';
import { creditBonuses, debitBonuses } from './ledger.js';
import { getBonusBalance } from './ledgerQueries.js';

async function findRetriedAdjustment(client, adjustment) {
  const transaction = await findTransactionByKey(client, adjustment);
  if (transaction && transaction.amount !== adjustment.amount) {
    throw new ApiError(
      409,
      'ADJUSTMENT_CONFLICT',
      `Idempotency-Key was used with amount ${transaction.amount}, received ${adjustment.amount}`,
    );
  }
  return transaction;
}

async function applyAdjustment(client, { expiresAt, staff, ...adjustment }) {
  const { amount, now } = adjustment;
  if (expiresAt && expiresAt < getMoscowDate(now)) {
    throw new ApiError(
      422,
      'EXPIRY_IN_PAST',
      `expiresAt must be today or later, received ${expiresAt}`,
    );
  }

  const entry = { ...adjustment, type: 'adjustment', amount: Math.abs(amount) };
  const { id } =
    amount > 0
      ? await creditBonuses(client, { ...entry, expiresOn: expiresAt })
      : await debitBonuses(client, entry);
  await recordStaffAction(client, {
    staff,
    action: 'adjustment.create',
    entityId: id,
    now,
  });
  return findTransaction(client, id);
}

/** Credits or debits a card, and returns the transaction with the card's `balance`. */
export function adjustBalance({ pool, clock }, { barcode, ...input }) {
  return runInTransaction(pool, async client => {
    const card = assertCardFound(await lockCardByBarcode(client, barcode));
    const adjustment = { ...input, cardId: card.id, now: clock.getNow() };

    const transaction =
      (await findRetriedAdjustment(client, adjustment)) ??
      (await applyAdjustment(client, adjustment));
    return {
      ...transaction,
      balance: await getBonusBalance(client, adjustment),
    };
  });
}
