import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../../../dev/createApiClient.js';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestSession,
  createTestStaffAccount,
} from '../../support/factories/accounts.js';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import { runServerCommand } from '../../support/runServerCommand.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

function runStaffCommand(...commandArguments) {
  return runServerCommand(
    'staff',
    { DATABASE_URL: server.environment.DATABASE_URL },
    commandArguments,
  );
}

function createTokenClient(name) {
  const { stdout } = runStaffCommand(
    'create-token',
    '--role',
    'pos',
    '--name',
    name,
  );

  return createApiClient(server.url, stdout.trimEnd().split('\n').at(-1));
}

test('create-token prints a working token alone on the last line', async () => {
  const { body } = await createTokenClient('Касса 1').get('/staff/me');

  assert.deepEqual([body.name, body.role], ['Касса 1', 'pos']);
});

test('grant-role gives a signed-in account its role and pharmacy', async () => {
  const session = await createTestSession(server);
  const pharmacy = await createTestPharmacy(server);

  runStaffCommand(
    'grant-role',
    session.email,
    '--role',
    'pharmacist',
    '--pharmacy',
    pharmacy.code,
  );

  const { body } = await session.api.get('/staff/me');
  assert.deepEqual([body.role, body.pharmacyId], ['pharmacist', pharmacy.id]);
});

test('list-access shows an account with its role', async () => {
  const { id, email } = await createTestStaffAccount(server, { role: 'admin' });

  assert.ok(
    runStaffCommand('list-access').stdout.includes(
      `account\t${id}\tadmin\t-\t${email}`,
    ),
  );
});

test('revoke-access takes effect on an open session', async () => {
  const admin = await createTestStaffAccount(server, { role: 'admin' });

  runStaffCommand('revoke-access', admin.email);

  assertApiError(await admin.api.get('/staff/orders'), 403, 'FORBIDDEN');
});

test('revoke-access revokes a token by its name', async () => {
  const api = createTokenClient('Касса 2');

  runStaffCommand('revoke-access', 'Касса 2');

  assertApiError(await api.get('/staff/me'), 401, 'UNAUTHORIZED');
});

test('names an unknown role and exits with status 1', () => {
  const { status, stderr } = runStaffCommand(
    'create-token',
    '--role',
    'owner',
    '--name',
    'ERP',
  );

  assert.equal(status, 1);
  assert.match(stderr, /^--role is missing or invalid, received owner/);
});

test('names an unknown pharmacy code', () => {
  const { stderr } = runStaffCommand(
    'grant-role',
    'a@example.com',
    '--role',
    'pharmacist',
    '--pharmacy',
    'X9',
  );

  assert.equal(stderr, 'No pharmacy has the code "X9"\n');
});

test('rejects an unquoted name instead of using its first word', () => {
  const { stderr } = runStaffCommand('revoke-access', 'Касса', '2');

  assert.match(stderr, /^Unexpected argument "2"/);
});
