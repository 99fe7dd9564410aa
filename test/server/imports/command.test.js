import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { setUpImportTests } from '../../support/importFiles.js';

const { server, directory, writeImportFile } = await setUpImportTests();

const SCRIPT_PATH = fileURLToPath(
  new URL('../../../server/bin/import.js', import.meta.url),
);

function runImportCommand(...commandArguments) {
  const env = {
    DATABASE_URL: server.environment.DATABASE_URL,
    INIT_CWD: directory,
  };

  return new Promise(resolve => {
    execFile(
      process.execPath,
      [SCRIPT_PATH, ...commandArguments],
      { env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

async function importProductWithWarning() {
  await writeImportFile('products.csv', [
    'sku;name;CENA;rx;barcodes',
    '1;Йод;10;нет;4601907002820',
  ]);

  return runImportCommand('products', 'products.csv', '--column', 'price=CENA');
}

test("imports a file from the operator's directory", async () => {
  const { exitCode } = await importProductWithWarning();

  assert.equal(exitCode, 0);
});

test('prints its progress', async () => {
  const { stdout } = await importProductWithWarning();

  assert.match(stdout, /^Rows read: 1…\n/);
});

test('prints a warning with its row and column', async () => {
  const { stdout } = await importProductWithWarning();

  assert.match(stdout, /Warning: row 2, column "barcodes"/);
});

test('ends with counts', async () => {
  const { stdout } = await importProductWithWarning();

  assert.match(
    stdout,
    /Imported products: created 1, updated 0, unchanged 0, warnings 1\.\n$/,
  );
});

test('exits with status 1 and lists the errors of a rejected file', async () => {
  await writeImportFile('products.csv', ['sku;name;price;rx', '1;Йод;x;нет']);

  const { exitCode, stderr } = await runImportCommand(
    'products',
    'products.csv',
  );

  assert.equal(exitCode, 1);
  assert.equal(
    stderr,
    'Errors: 1\n  row 2, column "price", value "x": is not a number\nThe file is rejected; nothing was changed.\n',
  );
});

test('reports a missing file without a stack trace', async () => {
  const { stderr } = await runImportCommand('stock', 'missing.csv');

  assert.match(
    stderr,
    /^Cannot read the file: ENOENT.*missing\.csv'\.\nThe file is rejected/,
  );
});

test('prints the usage for an unknown type', async () => {
  const { exitCode, stderr } = await runImportCommand('prices', 'products.csv');

  assert.equal(exitCode, 1);
  assert.match(stderr, /^Usage: npm run import/);
});
