import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { runServerCommand } from '../../support/runServerCommand.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';
import { startTestServer } from '../../support/startTestServer.js';

const { environment, url } = await setUpTestServer();

function assertStartFails(variables, expectedMessage) {
  const { status, stderr } = runServerCommand('server', {
    ...environment,
    ...variables,
  });

  assert.equal(status, 1);
  assert.match(stderr, expectedMessage);
  assert.doesNotMatch(stderr, /\n\s+at /);
}

test('reports a failed database connection without a stack trace', () => {
  assertStartFails(
    {
      DATABASE_URL: new URL('/calendula_missing', environment.DATABASE_URL)
        .href,
    },
    /^Cannot connect to PostgreSQL.*DATABASE_URL.*createuser/s,
  );
});

test('reports a port that is in use without a stack trace', () => {
  assertStartFails(
    { PORT: new URL(url).port },
    /^Cannot listen on .*EADDRINUSE.*PORT/,
  );
});

test('reports an unwritable media directory without a stack trace', async () => {
  const filePath = path.join(environment.MEDIA_DIRECTORY, 'regular-file');
  await writeFile(filePath, '');

  assertStartFails(
    { MEDIA_DIRECTORY: filePath },
    /^Cannot write to .*MEDIA_DIRECTORY/,
  );
});

test(
  'closes before its first database connection has opened',
  { timeout: 60_000 },
  async () => {
    const server = await startTestServer();

    await server.close();

    assert.equal(server.context.pool.ended, true);
  },
);
