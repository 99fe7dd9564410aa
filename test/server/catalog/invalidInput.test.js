import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertApiError } from '../../support/assertions.js';
import { PROPERTY_SEED } from '../../support/assertProperty.js';
import { createCatalogClient } from '../../support/createCatalogClient.js';
import { replaceTestCatalog } from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();
const { listNames } = createCatalogClient(server.api);

for (const text of ['%', '_', "'", '&', ':*', '\\', '|!(', '<->', '💊', '\0']) {
  test(`finds nothing for ${JSON.stringify(text)}`, async () => {
    await replaceTestCatalog(server, { products: [{ name: 'Аспирин' }] });

    assert.deepEqual(await listNames({ query: text }), []);
  });

  test(`ignores ${JSON.stringify(text)} around a name`, async () => {
    await replaceTestCatalog(server, { products: [{ name: 'Аспирин' }] });

    assert.deepEqual(await listNames({ query: `${text}аспирин${text}` }), [
      'Аспирин',
    ]);
  });
}

test('returns 200 for arbitrary text', async () => {
  await replaceTestCatalog(server, {
    products: [{ name: 'Аспирин', form: 'Таблетки' }],
  });
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.string({ maxLength: 3 }),
    fc.constantFrom(
      ' ',
      'аспирин',
      ' в таблетках',
      'для',
      'ь',
      'мкг',
      ' м',
      '0,000001',
      '9'.repeat(25),
      'x'.repeat(45),
      'constructor',
    ),
  );
  const queries = fc.sample(fc.string({ unit: fragment }), {
    seed: PROPERTY_SEED,
    numRuns: 300,
  });

  for (const query of queries) {
    const response = await server.api.get(
      `/products?${new URLSearchParams({ query })}`,
    );
    assert.equal(response.status, 200, JSON.stringify(query));
  }
});

test('searches a query of the maximum length', async () => {
  await replaceTestCatalog(server, { products: [{ name: 'Аспирин' }] });

  assert.deepEqual(await listNames({ query: 'xb'.repeat(250) }), []);
});

test('rejects a query of 10,000 characters', async () => {
  const response = await server.api.get(
    `/products?query=${'я'.repeat(10_000)}`,
  );

  assertApiError(response, 400, 'VALIDATION_FAILED');
});

test('reads an empty parameter as omitted', async () => {
  await replaceTestCatalog(server, { products: [{ name: 'Аспирин' }] });

  const names = await listNames(
    'query=&categoryId=&pharmacyId&rx=&sort=&cursor=&limit=',
  );

  assert.deepEqual(names, ['Аспирин']);
});

for (const parameters of [
  'cursor=abc',
  'limit=101',
  'sort=id',
  'categoryId=9999999999',
  'pharmacyId=x',
  'rx=maybe',
  'query=a&query=b',
]) {
  test(`rejects ${parameters}`, async () => {
    assertApiError(
      await server.api.get(`/products?${parameters}`),
      400,
      'VALIDATION_FAILED',
    );
  });
}
