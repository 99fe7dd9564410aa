import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestStaff,
} from '../../support/factories/accounts.js';
import {
  getTestCard,
  listTestTransactions,
} from '../../support/factories/loyalty.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createAdjustmentFixture({ role = 'admin' } = {}) {
  const customer = await createTestCustomer(server);
  const { barcode } = await getTestCard(server, { customer });
  const staff = await createTestStaff(server, { role });

  return {
    customer,
    postAdjustment: (fields, headers) =>
      staff.api.post(
        `/staff/cards/${barcode}/adjustments`,
        { amount: 100, reason: 'Подарок', ...fields },
        headers,
      ),
  };
}

test('credits for 180 days by default, with the reason that staff gave', async () => {
  const { postAdjustment } = await createAdjustmentFixture();

  const { status, body } = await postAdjustment({
    reason: ' Перенос со старой карты ',
  });

  assert.deepEqual(
    [status, body.reason, body.expiresAt, body.balance],
    [201, 'Перенос со старой карты', '2027-07-13', 100],
  );
});

test('debits the lots that expire first', async () => {
  const { customer, postAdjustment } = await createAdjustmentFixture();
  await postAdjustment({ expiresAt: '2027-02-01' });
  await postAdjustment({ expiresAt: '2027-01-14' });

  await postAdjustment({ amount: -130 });

  const card = await getTestCard(server, { customer });
  assert.deepEqual(card.expiringBonuses, [
    { amount: 70, expiresAt: '2027-02-01' },
  ]);
});

test('rejects a debit above the balance and changes nothing', async () => {
  const { customer, postAdjustment } = await createAdjustmentFixture();
  await postAdjustment();

  assertApiError(
    await postAdjustment({ amount: -101 }),
    422,
    'INSUFFICIENT_BONUSES',
  );
  assert.equal((await getTestCard(server, { customer })).balance, 100);
  assert.equal((await listTestTransactions(server, { customer })).length, 1);
});

test('credits once for concurrent requests with one idempotency key', async () => {
  const { postAdjustment } = await createAdjustmentFixture();

  const responses = await runConcurrently(4, () =>
    postAdjustment({}, { 'Idempotency-Key': 'gift' }),
  );

  assert.deepEqual(
    responses.map(({ body }) => body.balance),
    [100, 100, 100, 100],
  );
});

test('rejects an idempotency key that was used with another amount', async () => {
  const { postAdjustment } = await createAdjustmentFixture();
  const headers = { 'Idempotency-Key': 'gift' };
  await postAdjustment({}, headers);

  assertApiError(
    await postAdjustment({ amount: 5 }, headers),
    409,
    'ADJUSTMENT_CONFLICT',
  );
});

test('rejects an expiry date in the past', async () => {
  const { postAdjustment } = await createAdjustmentFixture();

  assertApiError(
    await postAdjustment({ expiresAt: '2027-01-13' }),
    422,
    'EXPIRY_IN_PAST',
  );
});

for (const fields of [
  { amount: 0 },
  { amount: 1.5 },
  { amount: 10_000_001 },
  { reason: ' ' },
  { expiresAt: '2027-02-30' },
]) {
  test(`rejects an adjustment with ${JSON.stringify(fields)}`, async () => {
    const { postAdjustment } = await createAdjustmentFixture();

    assertApiError(await postAdjustment(fields), 400, 'VALIDATION_FAILED');
  });
}

for (const role of ['pos', 'pharmacist']) {
  test(`denies adjustments to the ${role} role`, async () => {
    const { postAdjustment } = await createAdjustmentFixture({ role });

    assertApiError(await postAdjustment(), 403, 'FORBIDDEN');
  });
}
