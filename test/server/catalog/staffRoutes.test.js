import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { saveProducts } from '../../../server/src/features/products/saveProducts.js';
import { runInTransaction } from '../../../server/src/platform/database.js';
import { assertApiError } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestStaff,
} from '../../support/factories/accounts.js';
import { createTestProduct } from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

function createPng() {
  return sharp({
    create: { width: 2000, height: 1000, channels: 3, background: 'orange' },
  })
    .png()
    .toBuffer();
}

async function uploadImage({ productId, role, bytes }) {
  const staff = await createTestStaff(server, { role });
  const form = new FormData();
  form.append('file', new Blob([bytes ?? (await createPng())]), 'pack.png');

  return staff.api.post(`/staff/products/${productId}/images`, form);
}

test('a pharmacist searches the catalog', async () => {
  await createTestProduct(server, { name: 'Аспирин' });
  const pharmacist = await createTestStaff(server, { role: 'pharmacist' });

  assert.equal(
    (await pharmacist.api.get('/staff/products?query=aspirin')).body.items[0]
      .name,
    'Аспирин',
  );
});

test('a customer cannot use the staff search', async () => {
  const customer = await createTestCustomer(server);

  assertApiError(await customer.api.get('/staff/products'), 403, 'FORBIDDEN');
});

for (const [sizeName, expectedWidth] of [
  ['full', 1200],
  ['list', 320],
]) {
  test(`serves the ${sizeName} size of an uploaded image as cacheable WebP`, async () => {
    const product = await createTestProduct(server);
    const { body } = await uploadImage({ productId: product.id });

    const response = await server.api.get(
      body.images[0].replace('full', sizeName),
    );

    const { format, width } = await sharp(response.body).metadata();
    assert.deepEqual([format, width], ['webp', expectedWidth]);
    assert.equal(
      response.headers['cache-control'],
      'public, max-age=31536000, immutable',
    );
  });
}

test('a repeated upload adds the image once', async () => {
  const product = await createTestProduct(server);
  await uploadImage({ productId: product.id });

  assert.equal(
    (await uploadImage({ productId: product.id })).body.images.length,
    1,
  );
});

test('an admin removes one image', async () => {
  const { id } = await createTestProduct(server, {
    images: ['/media/products/a-full.webp', '/media/products/ba-full.webp'],
  });
  const admin = await createTestStaff(server);

  const { body } = await admin.api.delete(
    `/staff/products/${id}/images/a-full.webp`,
  );

  assert.deepEqual(body.images, ['/media/products/ba-full.webp']);
});

test('rejects an eleventh image', async () => {
  const images = Array.from(
    { length: 10 },
    (_, index) => `/media/products/${index}-full.webp`,
  );
  const product = await createTestProduct(server, { images });

  assertApiError(
    await uploadImage({ productId: product.id }),
    422,
    'TOO_MANY_PRODUCT_IMAGES',
  );
});

test('rejects a file that is not an image', async () => {
  const product = await createTestProduct(server);

  assertApiError(
    await uploadImage({ productId: product.id, bytes: 'text' }),
    415,
    'IMAGE_UNREADABLE',
  );
});

test('rejects an upload by a pharmacist', async () => {
  const product = await createTestProduct(server);

  assertApiError(
    await uploadImage({ productId: product.id, role: 'pharmacist' }),
    403,
    'FORBIDDEN',
  );
});

test('rejects an upload for an unknown product', async () => {
  assertApiError(
    await uploadImage({ productId: '999999' }),
    404,
    'PRODUCT_NOT_FOUND',
  );
});

test('rejects an upload that a running import could overwrite', async () => {
  const product = await createTestProduct(server);

  const response = await runInTransaction(server.context.pool, async client => {
    await saveProducts(client, [{ ...product, priceKopecks: 1 }]);
    return uploadImage({ productId: product.id });
  });

  assertApiError(response, 409, 'CATALOG_IMPORT_RUNNING');
});
