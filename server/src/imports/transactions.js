import { runInTransaction } from '../platform/database.js';

const MIN_CHANGED_ROWS_TO_VACUUM = 1000;

/** Runs `operation` in a transaction with no statement timeout, after any other import has ended. */
export function runImportTransaction(pool, operation) {
  return runInTransaction(pool, async client => {
    await client.query('SET LOCAL statement_timeout = 0');
    await client.query("SELECT pg_advisory_xact_lock(hashtext('import'))");

    return operation(client);
  });
}

/** Restores index-only scans after a large change has committed, and with `shouldAnalyze` the planner's statistics. */
export async function vacuumTable(
  pool,
  { tableName, changedRowCount, shouldAnalyze },
) {
  if (changedRowCount >= MIN_CHANGED_ROWS_TO_VACUUM) {
    // Truncation would take a lock that blocks readers.
    await pool.query(
      `VACUUM (ANALYZE ${shouldAnalyze}, TRUNCATE false) ${tableName}`,
    );
  }
}
