import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSuccessBody } from '../../../dev/createApiClient.js';
import { loadSampleData } from '../../../dev/sampleData/loadSampleData.js';
import { createTestSession } from '../../support/factories/accounts.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();
await loadSampleData(server);

async function listItems(path, api = server.api) {
  return getSuccessBody(await api.get(path)).items;
}

test('has at least 300 products', async () => {
  const { body } = await server.api.get('/products');

  assert.ok(body.totalCount >= 300, `totalCount is ${body.totalCount}`);
});

test('gives every product a description, an image and a valid barcode', async () => {
  const incompleteProducts = await server.queryRows(
    `SELECT sku
     FROM products
     WHERE coalesce(description, '') = '' OR cardinality(images) = 0 OR cardinality(barcodes) = 0`,
  );

  assert.deepEqual(incompleteProducts, []);
});

test('serves a pack image', async () => {
  const [product] = await listItems('/products');

  const response = await server.api.get(product.images[0]);

  assert.equal(response.headers['content-type'], 'image/webp');
});

test('has eight top categories', async () => {
  const categories = await listItems('/categories');

  assert.deepEqual(
    categories
      .filter(({ parentId }) => parentId === null)
      .map(({ name }) => name)
      .sort(),
    [
      'Госпитальные препараты',
      'Здоровый образ жизни',
      'Лекарства',
      'Лечебная косметика',
      'Мама и малыш',
      'Медтехника и изделия',
      'Уход за больными',
      'Хронические заболевания',
    ],
  );
});

for (const [query, expectedName] of [
  ['инсулин гларгин', 'Лантус СолоСтар'],
  ['соматропин', 'Генотропин'],
  ['фоллитропин', 'Гонал-Ф'],
  ['эпинефрин', 'Адреналин'],
  ['меропенем', 'Меронем'],
  ['марганцовка', 'Калия перманганат'],
  ['нурофен сироп', 'Нурофен для детей'],
]) {
  test(`finds ${expectedName} by "${query}"`, async () => {
    const products = await listItems(`/products?query=${query}`);

    assert.ok(products.some(({ name }) => name === expectedName));
  });
}

test('has two analogues of Нурофен Форте', async () => {
  const [product] = await listItems('/products?query=Нурофен Форте');

  const analogues = await listItems(`/products/${product.id}/analogues`);

  assert.deepEqual(
    analogues.map(({ name }) => name),
    ['Ибупрофен', 'МИГ 400'],
  );
});

test('has stock in 40 pharmacies', async () => {
  const rows = await server.queryRows(
    'SELECT DISTINCT pharmacy_id FROM stock WHERE qty > 0',
  );

  assert.equal(rows.length, 40);
});

test('has one pharmacy with unknown hours', async () => {
  const pharmacies = await listItems('/pharmacies');

  assert.deepEqual(
    pharmacies.filter(({ hours }) => hours === null).map(({ code }) => code),
    ['A40'],
  );
});

test('discounts each promotion by the figure on its banner', async () => {
  const { api } = await createTestSession(server, {
    email: 'anna@example.com',
  });

  const promotions = await listItems('/promotions', api);

  assert.deepEqual(
    Object.fromEntries(
      promotions.map(({ title, maxDiscountPercent }) => [
        title,
        maxDiscountPercent,
      ]),
    ),
    {
      'Домашняя аптечка': 20,
      'Витамины на всю зиму': 25,
      'Уход за кожей в морозы': 20,
      'Всё для мамы и малыша': 15,
    },
  );
});

test('gives Anna a silver card with 1,240 bonuses, 200 of them expiring in 10 days', async () => {
  const { api } = await createTestSession(server, {
    email: 'anna@example.com',
  });

  const { body: card } = await api.get('/loyalty/card');

  assert.equal(card.tier, 'silver');
  assert.equal(card.balance, 1240);
  assert.deepEqual(card.expiringBonuses, [
    { amount: 200, expiresAt: '2027-01-24' },
  ]);
});

test("ends Anna's order history with a ready order", async () => {
  const { api } = await createTestSession(server, {
    email: 'anna@example.com',
  });

  const orders = await listItems('/orders', api);

  assert.deepEqual(
    orders.map(({ status }) => status),
    ['ready', 'completed', 'cancelled', 'completed', 'completed'],
  );
});

test("fills the pharmacist's order queue", async () => {
  const { api } = await createTestSession(server, {
    email: 'pharmacist@example.com',
  });

  const orders = await listItems('/staff/orders?active=true', api);

  assert.deepEqual(
    orders.map(({ status }) => status),
    ['ready', 'ready', 'assembling', 'placed'],
  );
});

test('sends no mail about the history', async () => {
  await server.runJobs();

  assert.deepEqual(server.mailbox.messages, []);
});
