import { connectToDatabase } from '../../server/src/platform/migrations.js';
import { waitUntil } from './waitUntil.js';

/** Runs a statement in an open transaction. `release` rolls it back, and `commit` applies it. */
export async function holdLocks(server, text, values) {
  const client = await connectToDatabase(server.environment.DATABASE_URL);
  await client.query('BEGIN');
  await client.query(text, values);

  async function findBlockedProcessId() {
    const { rows } = await client.query(
      'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return rows[0]?.pid;
  }

  return {
    client,
    waitForBlockedQuery: () => waitUntil(findBlockedProcessId),
    release: () => client.end(),

    async commit() {
      await client.query('COMMIT');
      await client.end();
    },
  };
}

/** Blocks every query on a table until `release` is called, so that a request stays in flight. */
export function lockTable(server, tableName) {
  return holdLocks(server, `LOCK TABLE ${tableName}`);
}
