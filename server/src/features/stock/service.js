import { recordStaffAction } from '../../platform/audit.js';
import { runInTransaction } from '../../platform/database.js';
import { ApiError } from '../../platform/errors.js';
import { canAccessPharmacy } from '../../platform/guards.js';
import { listStockItemIds, saveStockRows } from './queries.js';

function assertPharmacyAccess(staff, rows) {
  const index = rows.findIndex(
    row => !canAccessPharmacy(staff, row.pharmacyId),
  );

  if (index >= 0) {
    throw new ApiError(
      403,
      'FORBIDDEN',
      `items[${index}].pharmacyCode is not the staff member's pharmacy`,
    );
  }
}

/** `details` holds the first invalid item for the message, and all of them as `items`. */
function rejectRows(invalidRows, code, reason) {
  if (invalidRows.length > 0) {
    const items = invalidRows.map(({ pharmacyCode, sku }) => ({
      pharmacyCode,
      sku,
    }));
    throw new ApiError(422, code, `${items.length} items ${reason}`, {
      ...items[0],
      items,
    });
  }
}

function listDuplicateRows(rows) {
  const getKey = row => `${row.pharmacyId}:${row.productId}`;
  const lastRowsByKey = new Map(rows.map(row => [getKey(row), row]));

  return rows.filter(row => lastRowsByKey.get(getKey(row)) !== row);
}

/** Sets on hand and the price for all of `items`, or for none. Returns the saved rows. */
export function updateStock({ pool, clock }, { staff, items }) {
  return runInTransaction(pool, async client => {
    const now = clock.getNow();
    const ids = await listStockItemIds(client, items);
    const rows = items.map((item, index) => ({
      ...ids[index],
      ...item,
      updatedAt: now,
    }));

    rejectRows(
      rows.filter(row => !row.pharmacyId),
      'STOCK_PHARMACY_UNKNOWN',
      'have an unknown pharmacyCode',
    );
    assertPharmacyAccess(staff, rows);
    rejectRows(
      rows.filter(row => !row.productId),
      'STOCK_PRODUCT_UNKNOWN',
      'have an unknown sku',
    );
    rejectRows(
      listDuplicateRows(rows),
      'STOCK_ITEM_DUPLICATED',
      'repeat a pharmacyCode and sku',
    );

    await saveStockRows(client, rows, now);
    for (const pharmacyId of new Set(rows.map(row => row.pharmacyId))) {
      await recordStaffAction(client, {
        staff,
        action: 'stock.update',
        entityId: pharmacyId,
        now,
      });
    }
    return rows;
  });
}
