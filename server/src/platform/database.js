import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const REQUEST_STATEMENT_TIMEOUT_MS = 8000;

const types = new pg.TypeOverrides();
// Amounts in kopecks stay far below 2^53. Ids are cast to text in SQL.
types.setTypeParser(pg.types.builtins.INT8, Number);
// A business date has no time zone; pg would parse it as local midnight.
types.setTypeParser(pg.types.builtins.DATE, String);

/** Commands that run long statements pass `statementTimeoutMs: 0`, which disables the timeout. */
export function createPool({
  databaseUrl,
  logger,
  poolSize = 4,
  statementTimeoutMs = REQUEST_STATEMENT_TIMEOUT_MS,
  connectionTimeoutMs = CONNECTION_TIMEOUT_MS,
}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    idleTimeoutMillis: 60_000,
    connectionTimeoutMillis: connectionTimeoutMs,
    statement_timeout: statementTimeoutMs,
    keepAlive: true,
    // JIT compilation takes longer than any of these queries runs. The default page cost
    // assumes a spinning disk, and makes the planner scan small tables once per row.
    options: '-c jit=off -c random_page_cost=1.1',
    types,
  });

  // Without these listeners a dropped connection ends the process.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({ error }, 'database connection lost'),
    ),
  );
  pool.on('error', error =>
    logger.debug({ error }, 'idle connection removed from the pool'),
  );

  return pool;
}

const statementNames = new Map();

/**
 * Runs `text` as a prepared statement and returns its rows. `client` is a pool or a
 * transaction's client. `text` must come from a finite set: each one is cached per connection.
 */
export async function queryRows(client, text, values = []) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  const { rows } = await client.query({
    name: statementNames.get(text),
    text,
    values,
  });

  return rows;
}

/** As `queryRows`, but returns the first row or null. */
export async function queryRow(client, text, values) {
  const [row = null] = await queryRows(client, text, values);

  return row;
}

/** `operation` must use only its `client`: waiting for a second connection can exhaust the pool. */
export async function runInTransaction(pool, operation) {
  const client = await pool.connect();

  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is destroyed, not returned to the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      rollbackError => client.release(rollbackError),
    );
    throw error;
  }
}

/** Lets an import's sorts and hashes stay in memory until its transaction ends. */
export async function raiseWorkMemory(client) {
  await client.query("SET LOCAL work_mem = '64MB'");
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg gives these failures no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Client has encountered)/;

export function isDatabaseUnavailableError(error) {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}
