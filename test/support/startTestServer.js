import { createApiClient } from '../../dev/createApiClient.js';
import { createManualClock } from '../../dev/createManualClock.js';
import { createTemporaryEnvironment } from '../../dev/createTemporaryEnvironment.js';
import { backgroundJobs } from '../../server/src/jobs.js';
import { readConfig } from '../../server/src/platform/config.js';
import { createLogger } from '../../server/src/platform/logger.js';
import { startServer } from '../../server/src/startServer.js';

/** Thursday, 14:20 in Moscow. */
export const TEST_START_TIME = '2027-01-14T14:20:00+03:00';

// A busy CI machine must not turn a slow statement into a 503.
const TEST_POOL_OPTIONS = {
  statementTimeoutMs: 60_000,
  connectionTimeoutMs: 60_000,
};

/**
 * Starts the real server on a database, mailbox and media directory of its own.
 * Its clock is manual, and its jobs run only through `runJobs`.
 */
export async function startTestServer({
  now = TEST_START_TIME,
  locale,
  variables,
  poolOptions = TEST_POOL_OPTIONS,
} = {}) {
  const { environment, mailbox, removeEnvironment } =
    await createTemporaryEnvironment({
      locale,
      variables: { DATABASE_POOL_SIZE: '12', ...variables },
    });

  const logLines = [];
  const logger = createLogger({
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).error?.stack && process.env.PRINT_SERVER_ERRORS) {
        process.stderr.write(`${JSON.parse(line).error.stack}\n`);
      }
    },
  });
  const clock = createManualClock(now);
  const { url, context, close } = await startServer({
    config: readConfig(environment),
    logger,
    clock,
    poolOptions,
    jobs: [],
  });

  return {
    url,
    context,
    environment,
    clock,
    mailbox,
    logLines,
    api: createApiClient(url),

    async queryRows(text, values) {
      return (await context.pool.query(text, values)).rows;
    },

    async runJobs() {
      for (const job of backgroundJobs) {
        await job.run(context, new AbortController().signal);
      }
    },

    async close() {
      await close({ drainTimeoutMs: 500 });
      await removeEnvironment();
    },
  };
}
