import { connectToDatabase } from '../../server/src/platform/migrations.js';
import { pharmacyRows, productRows } from './sampleTables.js';

// Only development databases have the table sample_data_load. Its one row holds `loading` or `loaded`.
export async function markLoadStarted(pool) {
  await pool.query(
    "CREATE TABLE sample_data_load AS SELECT 'loading' AS status",
  );
}

export async function markLoadFinished(pool) {
  await pool.query("UPDATE sample_data_load SET status = 'loaded'");
}

async function readLoadStatus(client) {
  const { rows } = await client.query('SELECT status FROM sample_data_load');

  return rows[0].status;
}

/** Returns `{isEmpty, hasImportedData, loadStatus}`. `loadStatus` is null if no load was ever started. */
export async function readDatabaseState(databaseUrl) {
  const client = await connectToDatabase(databaseUrl);

  try {
    const { rows } = await client.query(
      `SELECT NOT (
                EXISTS (SELECT FROM products)
                OR EXISTS (SELECT FROM pharmacies)
                OR EXISTS (SELECT FROM service_area)
              ) AS "isEmpty",
              (
                EXISTS (SELECT FROM products WHERE sku <> ALL ($1))
                OR EXISTS (SELECT FROM pharmacies WHERE name <> ALL ($2))
              ) AS "hasImportedData",
              to_regclass('sample_data_load') IS NOT NULL AS "hasLoadStatus"`,
      [productRows.map(row => row.sku), pharmacyRows.map(row => row.name)],
    );
    const { hasLoadStatus, ...state } = rows[0];

    return {
      ...state,
      loadStatus: hasLoadStatus ? await readLoadStatus(client) : null,
    };
  } finally {
    await client.end();
  }
}
