import { pipeline } from 'node:stream/promises';
import { MAX_STOCK_QTY } from '@calendula/domain/schemas/stock.js';
import { from as copyFrom } from 'pg-copy-streams';
import { raiseWorkMemory } from '../../platform/database.js';
import { buildStockUpsert } from './queries.js';

// The steps share temporary tables, so they run in one transaction and are not prepared.
// Only applyStockChanges locks stock rows.

async function queryMap(client, text) {
  const { rows } = await client.query({ text, rowMode: 'array' });

  return new Map(rows);
}

export function getPharmacyIdsByCode(client) {
  return queryMap(client, 'SELECT code, id FROM pharmacies');
}

export function getProductIdsBySku(client) {
  return queryMap(client, 'SELECT sku, id FROM products');
}

/** A value is an array, since products may share a barcode. Active products take precedence. */
export function getProductIdsByGtin(client) {
  return queryMap(
    client,
    `SELECT gtin, coalesce(json_agg(id) FILTER (WHERE active), json_agg(id))
     FROM products, unnest(barcodes) AS gtin
     GROUP BY gtin`,
  );
}

async function* formatCopyData(batchArrays) {
  for await (const batches of batchArrays) {
    yield batches
      .map(
        ({ pharmacyId, productId, qty, priceKopecks }) =>
          `${pharmacyId}\t${productId}\t${priceKopecks}\t${qty}\n`,
      )
      .join('');
  }
}

/** Copies an async iterable of arrays of batches into a temporary table, and returns their number. */
export async function stageStockBatches(client, batchArrays) {
  await client.query(
    `CREATE TEMPORARY TABLE staged_batches (
       pharmacy_id integer, product_id integer, price_kopecks bigint, qty integer
     ) ON COMMIT DROP`,
  );

  const copyStream = client.query(copyFrom('COPY staged_batches FROM STDIN'));
  await pipeline(formatCopyData(batchArrays), copyStream);
  return copyStream.rowCount;
}

/**
 * Finds the rows of `pharmacyIds` that differ from the staged batches. A sale or an update that
 * commits later on any other row stands, as if it had followed the import.
 */
export async function computeStockChanges(client, pharmacyIds) {
  await raiseWorkMemory(client);
  await client.query('ANALYZE staged_batches (pharmacy_id, product_id)');
  await client.query(
    `CREATE TEMPORARY TABLE stock_changes ON COMMIT DROP AS
     WITH imported AS (
       SELECT
         pharmacy_id,
         product_id,
         least(sum(qty), $2::integer) AS qty,
         coalesce(max(price_kopecks) FILTER (WHERE qty > 0), nullif(max(price_kopecks), 0)) AS price_kopecks
       FROM staged_batches
       GROUP BY pharmacy_id, product_id
     ), stored AS (
       SELECT pharmacy_id, product_id, qty, price_kopecks
       FROM stock
       WHERE pharmacy_id = ANY ($1)
     ), merged AS (
       SELECT
         pharmacy_id,
         product_id,
         coalesce(imported.price_kopecks, stored.price_kopecks) AS price_kopecks,
         coalesce(imported.qty, 0)::integer AS qty,
         stored.price_kopecks AS stored_price_kopecks,
         stored.qty AS stored_qty
       FROM imported
       FULL JOIN stored USING (pharmacy_id, product_id)
     )
     SELECT pharmacy_id, product_id, price_kopecks, qty, qty = 0 AND stored_qty > 0 AS is_zeroed
     FROM merged
     WHERE price_kopecks IS NOT NULL
       AND (qty, price_kopecks) IS DISTINCT FROM (stored_qty, stored_price_kopecks)`,
    [pharmacyIds, MAX_STOCK_QTY],
  );

  const { rows } = await client.query(
    `SELECT count(*) AS "changedCount", count(*) FILTER (WHERE is_zeroed) AS "zeroedCount"
     FROM stock_changes`,
  );
  return rows[0];
}

export async function listMostlyZeroedPharmacies(client) {
  const { rows } = await client.query(
    `SELECT pharmacies.code, zeroed.count AS "zeroedCount", stocked.count AS "stockedCount"
     FROM (SELECT pharmacy_id, count(*) FROM stock_changes WHERE is_zeroed GROUP BY pharmacy_id) AS zeroed
     JOIN pharmacies ON pharmacies.id = zeroed.pharmacy_id
     CROSS JOIN LATERAL (
       SELECT count(*) FROM stock WHERE stock.pharmacy_id = zeroed.pharmacy_id AND stock.qty > 0
     ) AS stocked
     WHERE zeroed.count * 2 > stocked.count
     ORDER BY pharmacies.code`,
  );

  return rows;
}

export async function applyStockChanges(client, pharmacyIds, now) {
  await client.query(
    `INSERT INTO stock_imports (pharmacy_id, imported_at)
     SELECT unnest($1::integer[]), $2
     ON CONFLICT (pharmacy_id) DO UPDATE SET imported_at = excluded.imported_at`,
    [pharmacyIds, now],
  );
  await client.query(buildStockUpsert('stock_changes'), [now]);
}
