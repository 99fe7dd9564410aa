import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import { createTestStaff } from '../../support/factories/accounts.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../../support/factories/orders.js';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import {
  createTestProduct,
  getStockLevels,
} from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

function createItem({ pharmacy, product }, fields) {
  return {
    pharmacyCode: pharmacy.code,
    sku: product.sku,
    qty: 7,
    priceKopecks: 12_350,
    ...fields,
  };
}

async function putStock(items, staffOptions) {
  const staff = await createTestStaff(server, staffOptions);

  return staff.api.put('/staff/stock', { items });
}

test('returns the saved rows', async () => {
  const fixture = await createPickupFixture(server);

  const { body } = await putStock([createItem(fixture)]);

  assert.deepEqual(body.items, [
    {
      ...createItem(fixture),
      pharmacyId: fixture.pharmacy.id,
      productId: fixture.product.id,
      updatedAt: '2027-01-14T11:20:00.000Z',
    },
  ]);
});

test('sets the price that the cart charges', async () => {
  const fixture = await createPickupFixture(server);

  await putStock([createItem(fixture)]);

  assert.equal(
    (await server.api.post('/cart/quote', fixture.cart)).body.totalKopecks,
    12_350,
  );
});

test('creates a missing row and leaves the other rows alone', async () => {
  const fixture = await createPickupFixture(server, { stockQty: 100 });
  const newRow = {
    pharmacy: fixture.pharmacy,
    product: await createTestProduct(server),
  };

  await putStock([createItem(newRow)]);

  assert.equal((await getStockLevels(server, newRow)).onHand, 7);
  assert.equal((await getStockLevels(server, fixture)).onHand, 100);
});

test('leaves reservations alone', async () => {
  const fixture = await createPickupFixture(server, { qty: 3 });
  await createTestOrder(server, fixture);

  await putStock([createItem(fixture, { qty: 1 })]);

  assert.deepEqual(await getStockLevels(server, fixture), {
    onHand: 1,
    reserved: 3,
  });
});

test('lets a pharmacist update their own pharmacy', async () => {
  const fixture = await createPickupFixture(server);

  const response = await putStock([createItem(fixture)], {
    role: 'pharmacist',
    pharmacy: fixture.pharmacy,
  });

  assert.equal(response.status, 200);
});

test('forbids a pharmacist to update another pharmacy', async () => {
  const fixture = await createPickupFixture(server);
  const pharmacy = await createTestPharmacy(server);

  const response = await putStock([createItem(fixture)], {
    role: 'pharmacist',
    pharmacy,
  });

  assertApiError(response, 403, 'FORBIDDEN');
});

test('forbids a POS terminal to update stock', async () => {
  assertApiError(await putStock([], { role: 'pos' }), 403, 'FORBIDDEN');
});

for (const [title, fields, status, code] of [
  ['an unknown sku', { sku: 'missing' }, 422, 'STOCK_PRODUCT_UNKNOWN'],
  [
    'an unknown pharmacy',
    { pharmacyCode: 'missing' },
    422,
    'STOCK_PHARMACY_UNKNOWN',
  ],
  ['a duplicate item', {}, 422, 'STOCK_ITEM_DUPLICATED'],
  ['a negative qty', { qty: -1 }, 400, 'VALIDATION_FAILED'],
  ['a fractional qty', { qty: 1.5 }, 400, 'VALIDATION_FAILED'],
  ['a zero price', { priceKopecks: 0 }, 400, 'VALIDATION_FAILED'],
  ['a NUL in the sku', { sku: 'a\0' }, 400, 'VALIDATION_FAILED'],
]) {
  test(`rejects the whole request for ${title}`, async () => {
    const fixture = await createPickupFixture(server, { stockQty: 100 });

    const response = await putStock([
      createItem(fixture),
      createItem(fixture, fields),
    ]);

    assertApiError(response, status, code);
    assert.equal((await getStockLevels(server, fixture)).onHand, 100);
  });
}
