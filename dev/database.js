import { randomUUID } from 'node:crypto';
import { CommandError } from '../server/src/platform/command.js';
import {
  applyMigrations,
  connectToDatabase,
} from '../server/src/platform/migrations.js';

const INSUFFICIENT_PRIVILEGE = '42501';

export const developmentDatabaseUrl =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/calendula_dev';

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;

  return url.href;
}

async function queryMaintenanceDatabase(databaseUrl, createStatement) {
  const client = await connectToDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );

  try {
    return await client.query(
      createStatement(client.escapeIdentifier(getDatabaseName(databaseUrl))),
    );
  } catch (error) {
    throw error.code === INSUFFICIENT_PRIVILEGE
      ? new CommandError(
          `${error.message}. Set DATABASE_URL to a role that may create databases, or run:\n` +
            `sudo -u postgres psql -c 'ALTER ROLE ${client.user} CREATEDB'`,
        )
      : error;
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function ensureDatabase(databaseUrl, { locale } = {}) {
  const { rows } = await queryMaintenanceDatabase(
    databaseUrl,
    () => 'SELECT datname FROM pg_database',
  );

  if (!rows.some(row => row.datname === getDatabaseName(databaseUrl))) {
    const localeClause = locale ? `LOCALE '${locale}'` : '';
    await queryMaintenanceDatabase(
      databaseUrl,
      name =>
        `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' ${localeClause}`,
    );
  }
  await applyMigrations(databaseUrl);
}

export async function terminateConnections(databaseUrl) {
  await queryMaintenanceDatabase(databaseUrl, () => ({
    text: `SELECT pg_terminate_backend(pid)
           FROM pg_stat_activity
           WHERE datname = $1 AND usename = current_user`,
    values: [getDatabaseName(databaseUrl)],
  }));
}

export async function dropDatabase(databaseUrl) {
  // WITH (FORCE) would fail on an autovacuum worker, which only a superuser may terminate.
  await terminateConnections(databaseUrl);
  await queryMaintenanceDatabase(
    databaseUrl,
    name => `DROP DATABASE IF EXISTS ${name}`,
  );
}

/** Creates a migrated database beside the development one, and returns its URL. */
export async function createTemporaryDatabase(options) {
  const databaseUrl = replaceDatabaseName(
    developmentDatabaseUrl,
    `calendula_tmp_${randomUUID().slice(0, 8)}`,
  );
  await ensureDatabase(databaseUrl, options);

  return databaseUrl;
}
