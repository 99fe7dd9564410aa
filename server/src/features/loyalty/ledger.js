import {
  BONUS_LIFETIME_DAYS,
  calculateBonusAccrual,
} from '@calendula/domain/bonuses.js';
import { addDays, getMoscowDate } from '@calendula/domain/moscowTime.js';
import { ApiError } from '../../platform/errors.js';
import {
  addToPaidTotal,
  creditLot,
  debitLots,
  insertTransaction,
  restoreLots,
} from './ledgerQueries.js';

// Every function here runs in a transaction that holds the card's lock.

export async function creditBonuses(client, credit) {
  const expiresOn =
    credit.expiresOn ?? addDays(getMoscowDate(credit.now), BONUS_LIFETIME_DAYS);

  await creditLot(client, { ...credit, expiresOn });
  return insertTransaction(client, { ...credit, expiresOn });
}

export async function debitBonuses(client, debit) {
  const transaction = await insertTransaction(client, {
    ...debit,
    amount: -debit.amount,
  });
  const debitedAmount = await debitLots(client, {
    ...debit,
    transactionId: transaction.id,
  });

  if (debitedAmount < debit.amount) {
    throw new ApiError(
      422,
      'INSUFFICIENT_BONUSES',
      `amount ${debit.amount} exceeds balance ${debitedAmount}`,
      {
        balance: debitedAmount,
      },
    );
  }
  return transaction;
}

export async function spendBonuses(
  client,
  { cardId, amount, orderId, purchaseId, now },
) {
  if (amount > 0) {
    await debitBonuses(client, {
      cardId,
      amount,
      type: 'payment',
      orderId,
      purchaseId,
      now,
    });
  }
}

/** Counts a completed purchase towards the tier and credits its bonuses. */
export async function accrueBonuses(
  client,
  { cardId, paidKopecks, orderId, purchaseId, now },
) {
  const amount = calculateBonusAccrual(paidKopecks);

  await addToPaidTotal(client, { cardId, paidKopecks });
  if (amount > 0) {
    await creditBonuses(client, {
      cardId,
      amount,
      type: 'accrual',
      orderId,
      purchaseId,
      now,
    });
  }
}

/** Bonuses whose lot has expired since the payment last until the end of the next day. */
export async function refundBonuses(client, { cardId, amount, orderId, now }) {
  if (amount === 0) {
    return;
  }

  const expiredAmount = amount - (await restoreLots(client, { orderId, now }));
  if (expiredAmount > 0) {
    await creditLot(client, {
      cardId,
      amount: expiredAmount,
      expiresOn: addDays(getMoscowDate(now), 1),
    });
  }
  await insertTransaction(client, {
    cardId,
    amount,
    type: 'refund',
    orderId,
    now,
  });
}
