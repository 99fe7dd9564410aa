import { queryRows } from '../../platform/database.js';

/**
 * Returns the statement that sets on hand and prices from the SQL relation `source`; $1 is the time.
 * It locks rows in (pharmacy_id, product_id) order, to prevent deadlocks.
 */
export function buildStockUpsert(source) {
  return `
    INSERT INTO stock (pharmacy_id, product_id, qty, price_kopecks, updated_at)
    SELECT pharmacy_id, product_id, qty, price_kopecks, $1
    FROM ${source}
    ORDER BY pharmacy_id, product_id
    ON CONFLICT (pharmacy_id, product_id) DO UPDATE
    SET qty = excluded.qty, price_kopecks = excluded.price_kopecks, updated_at = excluded.updated_at`;
}

/** Returns `{pharmacyId, productId}` for each `{pharmacyCode, sku}`, in order. An unknown one is null. */
export function listStockItemIds(client, items) {
  return queryRows(
    client,
    `SELECT
       (SELECT id::text FROM pharmacies WHERE code = item.pharmacy_code) AS "pharmacyId",
       (SELECT id::text FROM products WHERE sku = item.sku) AS "productId"
     FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS item (pharmacy_code, sku, position)
     ORDER BY item.position`,
    [items.map(item => item.pharmacyCode), items.map(item => item.sku)],
  );
}

export async function saveStockRows(client, rows, now) {
  await queryRows(
    client,
    buildStockUpsert(
      `unnest($2::integer[], $3::integer[], $4::integer[], $5::bigint[])
         AS item (pharmacy_id, product_id, qty, price_kopecks)`,
    ),
    [
      now,
      rows.map(row => row.pharmacyId),
      rows.map(row => row.productId),
      rows.map(row => row.qty),
      rows.map(row => row.priceKopecks),
    ],
  );
}
