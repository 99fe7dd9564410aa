const MAX_REPORTED_ISSUE_COUNT = 20;

/**
 * An error that the client receives. `message` is technical English without personal data;
 * the client's text is `errors.<code>` in server/locales, with `details` as its parameters.
 */
export class ApiError extends Error {
  constructor(status, code, message, details = null) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

class ValidationError extends ApiError {
  constructor(zodIssues) {
    const issues = zodIssues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ path, message }) => ({
        field: path.join('.') || 'body',
        rule: message,
      }));

    super(
      400,
      'VALIDATION_FAILED',
      `Invalid fields: ${issues.map(({ field }) => field)}`,
      { issues },
    );
  }
}

/** Returns `input` as parsed by `schema`, or throws a ValidationError. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input ?? {});
  if (error) {
    throw new ValidationError(error.issues);
  }
  return data;
}

/** Returns `entity`, or throws a 404 with `code` if it is null. */
export function assertFound(entity, code) {
  if (!entity) {
    throw new ApiError(404, code, 'No entity matches the given id');
  }
  return entity;
}
