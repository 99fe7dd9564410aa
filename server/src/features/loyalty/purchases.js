import { calculateOrderTotals } from '@calendula/domain/orderTotals.js';
import { recordStaffAction } from '../../platform/audit.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError, assertFound } from '../../platform/errors.js';
import { canAccessPharmacy } from '../../platform/guards.js';
import { findPharmacyIdByCode } from '../pharmacies/queries.js';
import { lockCardByBarcode } from './cardQueries.js';
import { assertCardFound } from './cards.js';
import { accrueBonuses, spendBonuses } from './ledger.js';
import { getBonusBalance } from './ledgerQueries.js';
import { findPurchase, insertPurchase } from './purchaseQueries.js';

const RETRY_FIELDS = ['cardId', 'subtotalKopecks', 'bonusSpent'];

async function resolvePharmacyId(client, { pharmacyCode, staff }) {
  const pharmacyId = assertFound(
    await findPharmacyIdByCode(client, pharmacyCode),
    'PHARMACY_NOT_FOUND',
  );
  if (!canAccessPharmacy(staff, pharmacyId)) {
    throw new ApiError(
      403,
      'FORBIDDEN',
      `The token has no access to pharmacy ${pharmacyId}`,
    );
  }
  return pharmacyId;
}

async function getRetriedPurchase(client, receipt) {
  const purchase = await findPurchase(client, receipt);
  const changedField = RETRY_FIELDS.find(
    field => purchase[field] !== receipt[field],
  );
  if (changedField) {
    throw new ApiError(
      409,
      'RECEIPT_CONFLICT',
      `The receipt is purchase ${purchase.id}, which has another ${changedField}`,
    );
  }
  return purchase;
}

// A quote lowers bonusSpent to the cap, but a terminal has already taken it off the receipt.
function assertBonusSpendAllowed({ bonusSpent }, { maxBonusSpend }) {
  if (bonusSpent > maxBonusSpend) {
    throw new ApiError(
      422,
      'BONUS_LIMIT_EXCEEDED',
      `bonusSpent must be at most ${maxBonusSpend}, received ${bonusSpent}`,
      { maxBonusSpend },
    );
  }
}

async function applyReceipt(client, receipt) {
  const { cardId, staff, now } = receipt;
  const balance = await getBonusBalance(client, { cardId, now });
  const totals = calculateOrderTotals({
    subtotalKopecks: receipt.subtotalKopecks,
    coupon: null,
    balance,
    requestedBonusSpend: receipt.bonusSpent,
  });

  const purchase = await insertPurchase(client, {
    ...receipt,
    totals,
    balance: balance - totals.bonusSpent + totals.bonusAccrual,
  });
  if (!purchase) {
    return getRetriedPurchase(client, receipt);
  }
  assertBonusSpendAllowed(receipt, totals);

  const entry = { cardId, purchaseId: purchase.id, now };
  await spendBonuses(client, { ...entry, amount: totals.bonusSpent });
  await accrueBonuses(client, { ...entry, paidKopecks: totals.totalKopecks });
  await recordStaffAction(client, {
    staff,
    action: 'purchase.create',
    entityId: purchase.id,
    now,
  });
  return purchase;
}

/** Records a point-of-sale purchase, or returns the one that the receipt already made. */
export function recordPurchase({ pool, clock }, { barcode, ...receipt }) {
  return runInTransaction(pool, async client => {
    const pharmacyId = await resolvePharmacyId(client, receipt);
    const card = assertCardFound(await lockCardByBarcode(client, barcode));

    return applyReceipt(client, {
      ...receipt,
      pharmacyId,
      cardId: card.id,
      now: clock.getNow(),
    });
  });
}
