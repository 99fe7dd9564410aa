import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveProducts } from '../../../server/src/features/products/saveProducts.js';
import { runInTransaction } from '../../../server/src/platform/database.js';
import { createCatalogClient } from '../../support/createCatalogClient.js';
import {
  createPickupFixture,
  submitOrder,
} from '../../support/factories/orders.js';
import {
  createTestProduct,
  replaceTestCatalog,
  saveTestProducts,
} from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();
const { listNames } = createCatalogClient(server.api);

async function getProduct(id) {
  return (await server.api.get(`/products/${id}`)).body;
}

test('counts created, updated and unchanged products', async () => {
  const [first, second] = await replaceTestCatalog(server, {
    products: [
      {
        name: 'Аспирин',
        dosage: '~',
        categoryPath: ['Боль'],
        barcodes: ['04006381333931'],
      },
      { name: 'Бруфен' },
    ],
  });

  const counts = await saveTestProducts(server, {
    products: [
      first,
      { ...second, priceKopecks: 1 },
      { ...second, sku: 'new' },
    ],
  });

  assert.deepEqual(counts, {
    createdCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
  });
});

test('an update uses no new id', async () => {
  const product = await createTestProduct(server);
  await saveTestProducts(server, {
    products: [{ ...product, priceKopecks: 1 }],
  });

  const nextProduct = await createTestProduct(server);

  assert.equal(nextProduct.id - product.id, 1);
});

test('an undefined field keeps its value and stays searchable', async () => {
  const [product] = await replaceTestCatalog(server, {
    products: [
      { name: 'Аспирин', manufacturer: 'Байер', categoryPath: ['Сердце'] },
    ],
  });

  await saveTestProducts(server, {
    products: [
      {
        ...product,
        name: 'Кардиаск',
        manufacturer: undefined,
        categoryPath: undefined,
      },
    ],
  });

  assert.deepEqual(await listNames({ query: 'байер сердце' }), ['Кардиаск']);
});

test('null clears a field', async () => {
  const product = await createTestProduct(server, {
    categoryPath: ['Боль'],
    barcodes: ['04006381333931'],
  });

  await saveTestProducts(server, {
    products: [
      { ...product, dosage: null, categoryPath: null, barcodes: null },
    ],
  });

  const { dosage, categoryId, ean } = await getProduct(product.id);
  assert.deepEqual([dosage, categoryId, ean], [null, null, []]);
});

test('corrections follow a renamed product', async () => {
  const [product] = await replaceTestCatalog(server, {
    products: [{ name: 'Аспирин' }],
  });

  await saveTestProducts(server, {
    products: [{ ...product, name: 'Кардиаск' }],
  });

  assert.deepEqual(await listNames({ query: 'кордиаск' }), ['Кардиаск']);
  assert.deepEqual(await listNames({ query: 'осперин' }), []);
});

test('category names that differ in case are one category', async () => {
  const [first, second] = await replaceTestCatalog(server, {
    products: [
      { name: 'Аспирин', categoryPath: ['Лекарства', 'Жар'] },
      { name: 'Бруфен', categoryPath: ['ЛЕКАРСТВА', 'жар'] },
    ],
  });

  assert.equal(
    (await getProduct(first.id)).categoryId,
    (await getProduct(second.id)).categoryId,
  );
});

test('stores text with delimiters and escapes unchanged', async () => {
  const text = 'a\tb\r\n\\.\n\\N "c", {d} \'e\' 💊';
  const { id } = await createTestProduct(server, {
    name: text,
    description: text,
    images: [text],
  });

  const { name, description, images } = await getProduct(id);

  assert.deepEqual([name, description, images], [text, text, [text]]);
});

test('two concurrent saves create a product once', async () => {
  const products = [
    {
      sku: 'concurrent',
      name: 'Аспирин',
      rx: false,
      priceKopecks: 1,
      categoryPath: ['Новинки'],
    },
  ];

  const results = await Promise.all([
    saveTestProducts(server, { products }),
    saveTestProducts(server, { products }),
  ]);

  assert.deepEqual(results.map(result => result.createdCount).sort(), [0, 1]);
});

test('an uncommitted save blocks neither checkout nor search', async () => {
  const { customer, cart, product } = await createPickupFixture(server, {
    name: 'Валидол',
  });

  await runInTransaction(server.context.pool, async client => {
    await saveProducts(client, [{ ...product, name: 'Корвалол' }]);

    assert.equal((await submitOrder(server, { customer, cart })).status, 201);
    assert.deepEqual(await listNames({ query: 'волидол' }), ['Валидол']);
  });
});
