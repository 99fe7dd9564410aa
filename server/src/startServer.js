import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './createApp.js';
import { registerSocketAuthentication } from './features/auth/authentication.js';
import { registerChatSocketHandlers } from './features/chat/socketHandlers.js';
import { backgroundJobs } from './jobs.js';
import { systemClock } from './platform/clock.js';
import { createPool } from './platform/database.js';
import { startJobs } from './platform/jobs.js';
import { createMailer } from './platform/mailer.js';
import { createRateLimiter } from './platform/rateLimiter.js';
import { createRealtime } from './platform/realtime.js';

// Longer than a reverse proxy's usual 60 s, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// Past this size Node sends an empty 431. Up to it, an overlong search query gets a JSON error.
const MAX_HEADER_BYTES = 128 * 1024;
const DRAIN_POLL_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 15_000;

/** Starts HTTP, sockets and jobs on a migrated database. `close` finishes the requests in flight. */
export async function startServer({
  config,
  logger,
  clock = systemClock,
  jobs = backgroundJobs,
  poolOptions,
}) {
  const pool = createPool({
    databaseUrl: config.databaseUrl,
    poolSize: config.databasePoolSize,
    logger,
    ...poolOptions,
  });
  const realtime = createRealtime({ pool, logger });
  const context = {
    config,
    pool,
    clock,
    logger,
    realtime,
    mailer: createMailer(config),
    rateLimiter: createRateLimiter(pool),
  };

  const httpServer = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      maxHeaderSize: MAX_HEADER_BYTES,
    },
    createApp(context),
  );
  realtime.io.attach(httpServer);
  registerSocketAuthentication(realtime.io, context);
  registerChatSocketHandlers(realtime.io, context);

  await once(httpServer.listen(config.port, config.host), 'listening');
  const stopJobs = startJobs(jobs, context);

  async function closeServer({ drainTimeoutMs = DRAIN_TIMEOUT_MS } = {}) {
    // A keep-alive connection becomes idle only when its last response has been sent.
    const drainTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      DRAIN_POLL_INTERVAL_MS,
    );
    // A connection that never completes a request is not idle, and would block the shutdown.
    const deadlineTimer = setTimeout(
      () => httpServer.closeAllConnections(),
      drainTimeoutMs,
    );
    httpServer.prependListener('request', (request, response) =>
      response.setHeader('Connection', 'close'),
    );

    await Promise.all([realtime.close(), stopJobs()]);
    clearInterval(drainTimer);
    clearTimeout(deadlineTimer);
    await pool.end();
  }

  return {
    url: `http://${config.host}:${httpServer.address().port}`,
    context,
    close: closeServer,
  };
}
