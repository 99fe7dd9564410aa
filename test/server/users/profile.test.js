import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestSession,
} from '../../support/factories/accounts.js';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

test('starts an account without consent', async () => {
  assert.equal((await createTestSession(server)).personalDataConsent, false);
});

test('stores a phone number in normalized form', async () => {
  const customer = await createTestCustomer(server, {
    phone: '8 (903) 765-43-21',
  });

  assert.equal(customer.phone, '+79037654321');
});

test('names the field of an incomplete phone number', async () => {
  const customer = await createTestCustomer(server);

  const { body } = await customer.api.patch('/me', { phone: '916123' });

  assert.deepEqual(body.error.details.issues, [
    { field: 'phone', rule: 'invalidPhone' },
  ]);
});

test('keeps the fields that an update omits', async () => {
  const pharmacy = await createTestPharmacy(server);
  const customer = await createTestCustomer(server, {
    favoritePharmacyId: pharmacy.id,
  });
  const { body: storedUser } = await customer.api.get('/me');

  const { body } = await customer.api.patch('/me', { name: 'Мария' });

  assert.deepEqual(body, { ...storedUser, name: 'Мария' });
});

test('clears the favorite pharmacy with null', async () => {
  const pharmacy = await createTestPharmacy(server);
  const customer = await createTestCustomer(server, {
    favoritePharmacyId: pharmacy.id,
  });

  const { body } = await customer.api.patch('/me', {
    favoritePharmacyId: null,
  });

  assert.equal(body.favoritePharmacyId, null);
});

test('rejects an unknown favorite pharmacy', async () => {
  const customer = await createTestCustomer(server);

  assertApiError(
    await customer.api.patch('/me', { favoritePharmacyId: '999999' }),
    404,
    'PHARMACY_NOT_FOUND',
  );
});
