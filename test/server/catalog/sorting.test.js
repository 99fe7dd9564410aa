import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PRODUCT_SORTS } from '@calendula/domain/schemas/products.js';
import { createCatalogClient } from '../../support/createCatalogClient.js';
import { createTestPromotion } from '../../support/factories/loyalty.js';
import { createTestPharmacy } from '../../support/factories/pharmacies.js';
import {
  createTestProduct,
  replaceTestCatalog,
  setTestStock,
} from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();
const { getPage, listNames } = createCatalogClient(server.api);

function replaceCatalogNames(names) {
  return replaceTestCatalog(server, {
    products: names.map(name => ({ name })),
  });
}

async function listIdsOfAllPages(parameters) {
  const { items, nextCursor } = await getPage(parameters);
  const laterIds = nextCursor
    ? await listIdsOfAllPages({ ...parameters, cursor: nextCursor })
    : [];

  return [...items.map(product => product.id), ...laterIds];
}

test('ranks a name above an ingredient, and an ingredient above a manufacturer', async () => {
  await replaceTestCatalog(server, {
    products: [
      { name: 'Аспирин', manufacturer: 'Ибупрофен Фарма' },
      { name: 'Бруфен', activeIngredient: 'Ибупрофен' },
      { name: 'Ибупрофен Канон' },
    ],
  });

  assert.deepEqual(await listNames({ query: 'ибупрофен' }), [
    'Ибупрофен Канон',
    'Бруфен',
    'Аспирин',
  ]);
});

test('ranks the start of a name above a later word', async () => {
  await replaceCatalogNames(['Амлодипин Канон', 'Кандесартан']);

  assert.deepEqual(await listNames({ query: 'кан' }), [
    'Кандесартан',
    'Амлодипин Канон',
  ]);
});

test('puts the exact name first although it is out of stock', async () => {
  const [product] = await replaceCatalogNames(['Нурофен Форте', 'Нурофен']);
  await setTestStock(server, {
    pharmacy: await createTestPharmacy(server),
    product,
    qty: 1,
  });

  assert.deepEqual(await listNames({ query: 'нурофен' }), [
    'Нурофен',
    'Нурофен Форте',
  ]);
});

for (const query of ['нурофен', '']) {
  test(`ranks stock at the pharmacy, then elsewhere, then none, for the query "${query}"`, async () => {
    const products = await replaceCatalogNames([
      'Нурофен Лонг',
      'Нурофен Форте',
      'Нурофен Экспресс',
    ]);
    const pharmacy = await createTestPharmacy(server);
    await setTestStock(server, { pharmacy, product: products[0], qty: 0 });
    await setTestStock(server, {
      pharmacy: await createTestPharmacy(server),
      product: products[1],
      qty: 1,
    });
    await setTestStock(server, { pharmacy, product: products[2], qty: 1 });

    assert.deepEqual(await listNames({ query, pharmacyId: pharmacy.id }), [
      'Нурофен Экспресс',
      'Нурофен Форте',
      'Нурофен Лонг',
    ]);
  });
}

test('sorts by name regardless of case and ё', async () => {
  await replaceCatalogNames(['ЯРИНА', 'Жанин', 'Ёрш', 'аспирин']);

  assert.deepEqual(await listNames({ sort: 'name' }), [
    'аспирин',
    'Ёрш',
    'Жанин',
    'ЯРИНА',
  ]);
});

for (const [sort, expectedPrices] of [
  ['price', [10_000, 20_000, 50_000]],
  ['priceDesc', [50_000, 20_000, 10_000]],
]) {
  test(`sort=${sort} uses the price that the cart would charge`, async () => {
    const [, stocked, promoted] = await replaceCatalogNames([
      'Аспирин',
      'Бруфен',
      'Валидол',
    ]);
    const pharmacy = await createTestPharmacy(server);
    await setTestStock(server, {
      pharmacy,
      product: stocked,
      qty: 1,
      priceKopecks: 10_000,
    });
    await createTestPromotion(server, {
      products: [{ productId: promoted.id, promoPriceKopecks: 20_000 }],
    });

    const { items } = await getPage({ sort, pharmacyId: pharmacy.id });

    assert.deepEqual(
      items.map(product => product.finalPriceKopecks),
      expectedPrices,
    );
  });
}

for (const sort of PRODUCT_SORTS) {
  for (const query of ['', 'ибупрофен', 'ибупрафен']) {
    test(`pages of sort=${sort} hold each product once, for the query "${query}"`, async () => {
      const names = [
        'Ибупрофен',
        'Ибупрофен Канон',
        'Веро-Ибупрофен',
        'Ибупрофенол',
        'Нурофен',
      ];
      const products = await replaceTestCatalog(server, {
        products: Array.from({ length: 35 }, (_, index) => ({
          name: names[index % 5],
          activeIngredient: 'Ибупрофен',
          priceKopecks: 100 * (index % 4),
        })),
      });
      const pharmacies = [
        await createTestPharmacy(server),
        await createTestPharmacy(server),
      ];
      for (const [index, product] of products.entries()) {
        await setTestStock(server, {
          pharmacy: pharmacies[index % 2],
          product,
          qty: index % 3,
        });
      }
      const parameters = { query, sort, pharmacyId: pharmacies[0].id };

      const ids = await listIdsOfAllPages({ ...parameters, limit: 3 });

      assert.equal(new Set(ids).size, 35);
      assert.deepEqual(
        ids,
        await listIdsOfAllPages({ ...parameters, limit: 100 }),
      );
    });
  }
}

test('ranks and pages hundreds of matches as it does a few', async () => {
  const names = ['Нурофен', 'Веро-Ибупрофен', 'Ибупрофен Канон', 'Ибупрофен'];
  const products = await replaceTestCatalog(server, {
    products: Array.from({ length: 240 }, (_, index) => ({
      name: names[index % 4],
      activeIngredient: 'Ибупрофен',
      rx: index >= 200,
    })),
  });
  const expectedIds = names
    .toReversed()
    .flatMap(name =>
      products.filter(product => product.name === name && !product.rx),
    )
    .map(product => product.id);

  assert.deepEqual(
    await listIdsOfAllPages({ query: 'ибупрофен', rx: false, limit: 30 }),
    expectedIds,
  );
});

test('a product added before the cursor does not shift the next page', async () => {
  await replaceCatalogNames(['Бруфен', 'Валидол']);
  const { nextCursor } = await getPage({ limit: 1 });

  await createTestProduct(server, { name: 'Аспирин' });

  assert.deepEqual(await listNames({ cursor: nextCursor }), ['Валидол']);
});

test('totalCount stops at 1,000', async () => {
  await replaceCatalogNames(Array(1005).fill('Аспирин'));

  assert.equal((await getPage({ query: 'аспирин' })).totalCount, 1000);
});
