import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { CommandError } from './command.js';

const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';
const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Opens one connection, or fails with a message that tells the operator what to set. */
export async function connectToDatabase(databaseUrl) {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 15_000,
    });
    await client.connect();
    return client;
  } catch (error) {
    throw new CommandError(
      [
        `Cannot connect to PostgreSQL: ${error.message || error.code}`,
        'Start PostgreSQL and set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE.',
        'To create a role: sudo -u postgres createuser --createdb --pwprompt USER',
      ].join('\n'),
    );
  }
}

export async function applyMigrations(databaseUrl) {
  const client = await connectToDatabase(databaseUrl);

  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Several processes may start at once.
      advisoryLockMode: 'wait',
      // A failure is thrown; progress lines would mix with a command's output.
      log: () => {},
    });
  } catch (error) {
    throw error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE
      ? new CommandError(
          `Cannot migrate the database: ${error.message}\nThe role in DATABASE_URL must own the database.`,
        )
      : error;
  } finally {
    await client.end();
  }
}
