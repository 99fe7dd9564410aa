import { isDatabaseUnavailableError } from './database.js';
import { ApiError } from './errors.js';
import { getRequestLanguage, translateError } from './translation.js';

const BODY_PARSER_ERROR_CODES = {
  'entity.parse.failed': 'INVALID_JSON',
  'entity.too.large': 'BODY_TOO_LARGE',
};

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its middleware set `status` on the errors that a client causes.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      error.status,
      BODY_PARSER_ERROR_CODES[error.type] ?? 'BAD_REQUEST',
      error.name,
    );
  }
  return isDatabaseUnavailableError(error)
    ? new ApiError(503, 'SERVICE_UNAVAILABLE', error.message)
    : new ApiError(500, 'INTERNAL_ERROR', error.message);
}

/** Returns the status and body that a client receives for `error`, and logs a server fault. */
export function createErrorResponse(error, { language, logger, requestId }) {
  const apiError = toApiError(error);
  const { status, code, details } = apiError;
  if (status >= 500) {
    logger.error({ requestId, error }, 'request failed');
  }

  return {
    status,
    body: {
      error: { code, message: translateError(language, apiError), details },
    },
  };
}

export function createErrorHandler(logger) {
  return function handleError(error, request, response, next) {
    if (response.headersSent) {
      return next(error);
    }

    const { status, body } = createErrorResponse(error, {
      language: getRequestLanguage(request),
      logger,
      requestId: request.id,
    });
    if (body.error.details?.retryAfterSeconds) {
      response.setHeader('Retry-After', body.error.details.retryAfterSeconds);
    }

    response.locals.errorCode = body.error.code;
    response.status(status).json(body);
  };
}
