import { randomUUID } from 'node:crypto';
import pino from 'pino';

// Other fields of an error, such as PostgreSQL's `detail`, may quote personal data.
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

export function createLogger(destination = pino.destination({ sync: false })) {
  return pino({ serializers: { error: serializeError } }, destination);
}

/** Logs the route's pattern and never the URL, which may hold a search query or a card number. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTimeMs = performance.now();
    request.id = randomUUID();
    response.setHeader('X-Request-Id', request.id);

    response.on('finish', () =>
      logger.info({
        requestId: request.id,
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        errorCode: response.locals.errorCode,
        durationMs: Math.round(performance.now() - startTimeMs),
      }),
    );
    next();
  };
}
