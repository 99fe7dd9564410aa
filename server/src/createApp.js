import express from 'express';
import helmet from 'helmet';
import { ApiError } from './platform/errors.js';
import { createErrorHandler } from './platform/errorResponses.js';
import { createRequestLogger } from './platform/logger.js';
import { servePublicImages } from './platform/media.js';
import {
  parseJsonBody,
  parseQueryString,
  rejectUnparsedBody,
} from './platform/requestParsing.js';
import { serveStaffConsole } from './platform/staffConsole.js';
import { servePageAssets } from './platform/webPages.js';
import { registerRoutes } from './routes.js';

const MAX_WAITING_QUERY_COUNT = 500;

function createOverloadGuard(pool) {
  return function rejectWhenOverloaded(request, response, next) {
    if (pool.waitingCount > MAX_WAITING_QUERY_COUNT) {
      throw new ApiError(
        503,
        'SERVICE_UNAVAILABLE',
        `${pool.waitingCount} queries wait for a connection`,
        {
          retryAfterSeconds: 1,
        },
      );
    }
    next();
  };
}

// Responses hold health data and live stock, which no proxy or device HTTP cache may keep.
function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function rejectUnknownRoute(request) {
  throw new ApiError(
    404,
    'NOT_FOUND',
    `No ${request.method} route matches the path`,
  );
}

/** `context` is `{config, pool, clock, logger, mailer, rateLimiter, realtime}`. */
export function createApp(context) {
  const { config, pool, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('query parser', parseQueryString);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        // The console shows attachments, which it fetches with its token, as blob: URLs.
        directives: {
          imgSrc: ["'self'", 'data:', 'blob:'],
          upgradeInsecureRequests: null,
        },
      },
    }),
  );
  app.use('/media', servePublicImages(config.mediaDirectory));
  app.use('/assets', servePageAssets());
  app.use('/console', serveStaffConsole());

  app.use(
    disableCaching,
    createOverloadGuard(pool),
    parseJsonBody,
    rejectUnparsedBody,
  );
  app.get('/health', async (request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
  registerRoutes(app, context);

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
