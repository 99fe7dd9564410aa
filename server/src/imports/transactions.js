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

/** Restores index-only scans and the planner's statistics after a large change has committed. */
export async function vacuumTables(pool, tableNames, changedRowCount) {
  if (changedRowCount >= MIN_CHANGED_ROWS_TO_VACUUM) {
    await pool.query(
      `VACUUM (ANALYZE, TRUNCATE false) ${tableNames.join(', ')}`,
    );
  }
}
