import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { startMailbox } from '../../../dev/startMailbox.js';
import { createTestProduct } from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../../dev');

const server = await setUpTestServer();

function runScript(fileName, variables) {
  return promisify(execFile)(
    process.execPath,
    [path.join(DEV_DIRECTORY, fileName)],
    {
      env: {
        ...process.env,
        ...server.environment,
        HOST: '127.0.0.1',
        ...variables,
      },
    },
  );
}

async function getClosedPort() {
  const mailbox = await startMailbox();
  await mailbox.close();

  return new URL(mailbox.url).port;
}

for (const variableName of ['PORT', 'PREVIEW_PORT']) {
  test(`dev names ${variableName} when that port is in use`, async () => {
    const { port } = new URL(server.url);

    await assert.rejects(runScript('start.js', { [variableName]: port }), {
      code: 1,
      stderr: `Cannot listen on 127.0.0.1:${port}: the port is in use. Set ${variableName} to a free port.\n`,
    });
  });
}

test('dev explains a failed database connection in three lines', async () => {
  const databaseUrl = `postgres://127.0.0.1:${await getClosedPort()}/calendula`;

  await assert.rejects(runScript('start.js', { DATABASE_URL: databaseUrl }), {
    code: 1,
    stderr:
      /^Cannot connect to PostgreSQL.*\n.*DATABASE_URL.*\n.*--createdb.*\n$/,
  });
});

test('dev:reset keeps imported products unless it is forced', async () => {
  await createTestProduct(server, { sku: 'IMPORTED' });

  await assert.rejects(runScript('reset.js'), { code: 1, stderr: /--force/ });

  assert.deepEqual(await server.queryRows('SELECT sku FROM products'), [
    { sku: 'IMPORTED' },
  ]);
});
