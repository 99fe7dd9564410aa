import assert from 'node:assert/strict';

export function assertApiError(response, expectedStatus, expectedCode) {
  assert.deepEqual(
    { status: response.status, code: response.body.error?.code },
    { status: expectedStatus, code: expectedCode },
  );
  assert.doesNotMatch(
    response.body.error.message,
    /^errors\.|\{\{/,
    `${expectedCode} has no complete text`,
  );
}

/** Returns `{status: count}` for a list of responses. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
