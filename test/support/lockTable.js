import { connectToDatabase } from '../../server/src/platform/migrations.js';
import { waitUntil } from './waitUntil.js';

/** Blocks every query on a table until `release` is called, so that a request stays in flight. */
export async function lockTable(server, tableName) {
  const client = await connectToDatabase(server.environment.DATABASE_URL);
  await client.query(`BEGIN; LOCK TABLE ${client.escapeIdentifier(tableName)}`);

  async function findBlockedProcessId() {
    const { rows } = await client.query(
      'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return rows[0]?.pid;
  }

  return {
    waitForBlockedQuery: () => waitUntil(findBlockedProcessId),
    release: () => client.end(),
  };
}
