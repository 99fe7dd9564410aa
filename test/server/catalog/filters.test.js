import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCatalogClient } from '../../support/createCatalogClient.js';
import { createTestCustomer } from '../../support/factories/accounts.js';
import { createTestPromotion } from '../../support/factories/loyalty.js';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import {
  replaceTestCatalog,
  setTestStock,
} from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();
const { listNames } = createCatalogClient(server.api);

async function createCategoryFixture() {
  await replaceTestCatalog(server, {
    products: [
      { name: 'Аспирин', categoryPath: ['Лекарства', 'Боль'] },
      { name: 'Валидол', categoryPath: ['Лекарства'] },
      { name: 'Крем', categoryPath: ['Косметика'] },
      { name: 'Бинт', categoryPath: ['Перевязка'], active: false },
    ],
  });

  return (await server.api.get('/categories')).body.items;
}

async function createStockFixture(pharmacyFields) {
  const products = await replaceTestCatalog(server, {
    products: [{ name: 'Аспирин' }, { name: 'Бруфен' }, { name: 'Валидол' }],
  });
  const pharmacy = await createTestPharmacy(server, pharmacyFields);
  await setTestStock(server, { pharmacy, product: products[0], qty: 1 });
  await setTestStock(server, {
    pharmacy: await createTestPharmacy(server),
    product: products[1],
    qty: 1,
  });
  await setTestStock(server, { pharmacy, product: products[2], qty: 0 });

  return pharmacy;
}

async function createAspirinPromotion(fields) {
  const [product] = await replaceTestCatalog(server, {
    products: [{ name: 'Аспирин' }, { name: 'Бруфен' }],
  });

  return createTestPromotion(server, {
    products: [{ productId: product.id, promoPriceKopecks: 100 }],
    ...fields,
  });
}

test('lists the non-empty categories by name, counting their descendants', async () => {
  const categories = await createCategoryFixture();

  assert.deepEqual(
    categories.map(({ name, parentId, productCount }) => [
      name,
      parentId,
      productCount,
    ]),
    [
      ['Боль', categories[2].id, 1],
      ['Косметика', null, 1],
      ['Лекарства', null, 2],
    ],
  );
});

test('categoryId includes subcategories', async () => {
  const [, , medicines] = await createCategoryFixture();

  assert.deepEqual(await listNames({ categoryId: medicines.id }), [
    'Аспирин',
    'Валидол',
  ]);
});

test('an unknown categoryId matches nothing', async () => {
  await createCategoryFixture();

  assert.deepEqual(await listNames({ categoryId: '999999' }), []);
});

test('rx selects prescription or non-prescription products', async () => {
  await replaceTestCatalog(server, {
    products: [{ name: 'Аспирин' }, { name: 'Ксарелто', rx: true }],
  });

  assert.deepEqual(await listNames({ rx: true }), ['Ксарелто']);
  assert.deepEqual(await listNames({ rx: false }), ['Аспирин']);
});

test('inStock keeps what the pharmacy has', async () => {
  const pharmacy = await createStockFixture();

  assert.deepEqual(
    await listNames({ inStock: true, pharmacyId: pharmacy.id }),
    ['Аспирин'],
  );
});

test('inStock without pharmacyId keeps what any pharmacy has', async () => {
  await createStockFixture();

  assert.deepEqual(await listNames({ inStock: true }), ['Аспирин', 'Бруфен']);
});

test('inStock ignores an inactive pharmacy', async () => {
  const pharmacy = await createStockFixture({ active: false });

  assert.deepEqual(await listNames({ inStock: true }), ['Бруфен']);
  assert.deepEqual(
    await listNames({ inStock: true, pharmacyId: pharmacy.id }),
    [],
  );
});

test("promotionId lists the promotion's products", async () => {
  const promotion = await createAspirinPromotion();

  assert.deepEqual(await listNames({ promotionId: promotion.id }), ['Аспирин']);
});

test("promotionId matches nothing after the promotion's last Moscow day", async () => {
  const promotion = await createAspirinPromotion({ endsAt: '2027-01-14' });

  server.clock.setNow('2027-01-15T00:00:00+03:00');

  assert.deepEqual(await listNames({ promotionId: promotion.id }), []);
});

test('a personal offer lists products for its owner only', async () => {
  const customer = await createTestCustomer(server);
  const otherCustomer = await createTestCustomer(server);
  const { id: promotionId } = await createAspirinPromotion({ customer });

  assert.deepEqual(
    await createCatalogClient(customer.api).listNames({ promotionId }),
    ['Аспирин'],
  );
  assert.deepEqual(
    await createCatalogClient(otherCustomer.api).listNames({ promotionId }),
    [],
  );
  assert.deepEqual(await listNames({ promotionId }), []);
});

test('promoted lists the products of running promotions', async () => {
  await createAspirinPromotion();

  assert.deepEqual(await listNames({ promoted: true }), ['Аспирин']);
});
