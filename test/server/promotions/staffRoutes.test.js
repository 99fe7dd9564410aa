import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { assertApiError, countStatuses } from '../../support/assertions.js';
import {
  createTestCustomer,
  createTestStaff,
} from '../../support/factories/accounts.js';
import { getTestCard } from '../../support/factories/loyalty.js';
import { createTestProduct } from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();
const admin = await createTestStaff(server);

async function postPromotion(fields) {
  const { sku } = await createTestProduct(server);

  return admin.api.post('/staff/promotions', {
    title: 'Акция',
    startsAt: '2027-01-14',
    endsAt: '2027-01-31',
    products: [{ sku, promoPriceKopecks: 40_000 }],
    ...fields,
  });
}

function uploadBanner(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'banner.png');

  return admin.api.post('/staff/promotions/banners', form);
}

test('takes products by id or by sku', async () => {
  const first = await createTestProduct(server, { name: 'Аквадетрим' });
  const second = await createTestProduct(server, { name: 'Магне B6' });

  const { body } = await postPromotion({
    products: [
      { productId: first.id, promoPriceKopecks: 100 },
      { sku: second.sku, promoPriceKopecks: 200 },
    ],
  });

  assert.deepEqual(
    body.products.map(({ name, promoPriceKopecks }) => [
      name,
      promoPriceKopecks,
    ]),
    [
      ['Аквадетрим', 100],
      ['Магне B6', 200],
    ],
  );
});

test('names an unknown product', async () => {
  const response = await postPromotion({
    products: [{ sku: 'X-1', promoPriceKopecks: 100 }],
  });

  assertApiError(response, 422, 'PROMOTION_PRODUCT_UNKNOWN');
  assert.equal(response.body.error.message, 'Товара «X-1» нет в каталоге');
});

test('rejects a product that is listed by id and again by sku', async () => {
  const { id, sku } = await createTestProduct(server);

  const response = await postPromotion({
    products: [
      { productId: id, promoPriceKopecks: 100 },
      { sku, promoPriceKopecks: 200 },
    ],
  });

  assertApiError(response, 422, 'PROMOTION_PRODUCT_REPEATED');
});

test('rejects a personal offer for an unknown card', async () => {
  assertApiError(
    await postPromotion({ cardBarcode: '2401739058269' }),
    404,
    'CARD_NOT_FOUND',
  );
});

for (const fields of [
  { title: ' ' },
  { endsAt: '2027-01-13' },
  { image: 'banner.png' },
  { products: [] },
  { products: [{ promoPriceKopecks: 100 }] },
  { products: [{ productId: '1', promoPriceKopecks: 0 }] },
]) {
  test(`rejects a promotion with ${JSON.stringify(fields)}`, async () => {
    assertApiError(await postPromotion(fields), 400, 'VALIDATION_FAILED');
  });
}

test('serves an uploaded banner to guests', async () => {
  const bytes = await sharp({
    create: { width: 334, height: 132, channels: 3, background: 'green' },
  })
    .png()
    .toBuffer();
  const { body: upload } = await uploadBanner(bytes);
  const { body: promotion } = await postPromotion({ image: upload.image });

  const { status, headers } = await server.api.get(promotion.image);

  assert.deepEqual([status, headers['content-type']], [200, 'image/webp']);
});

test('rejects a banner that is not an image', async () => {
  assertApiError(await uploadBanner('plain text'), 415, 'IMAGE_UNREADABLE');
});

test('pages ended and future promotions, newest first', async () => {
  await postPromotion({
    title: 'Прошлая',
    startsAt: '2026-01-01',
    endsAt: '2026-01-02',
  });
  await postPromotion({ title: 'Будущая', startsAt: '2027-01-31' });

  const { body: firstPage } = await admin.api.get('/staff/promotions?limit=1');
  const { body: secondPage } = await admin.api.get(
    `/staff/promotions?limit=1&cursor=${firstPage.nextCursor}`,
  );

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ title }) => title),
    ['Будущая', 'Прошлая'],
  );
});

test('changes only the given fields', async () => {
  const { barcode } = await getTestCard(server, {
    customer: await createTestCustomer(server),
  });
  const { body: promotion } = await postPromotion({
    cardBarcode: barcode,
    description: 'Только в январе',
  });

  const { body } = await admin.api.patch(`/staff/promotions/${promotion.id}`, {
    endsAt: '2027-01-20',
  });

  assert.deepEqual(body, {
    ...promotion,
    personal: true,
    endsAt: '2027-01-20',
  });
});

test('replaces the product list', async () => {
  const { body: promotion } = await postPromotion();
  await createTestProduct(server, { sku: 'NEW-1' });

  const { body } = await admin.api.patch(`/staff/promotions/${promotion.id}`, {
    products: [{ sku: 'NEW-1', promoPriceKopecks: 100 }],
  });

  assert.deepEqual(
    body.products.map(({ sku }) => sku),
    ['NEW-1'],
  );
});

test('rejects a start after the stored end', async () => {
  const { body: promotion } = await postPromotion();

  assertApiError(
    await admin.api.patch(`/staff/promotions/${promotion.id}`, {
      startsAt: '2027-02-01',
    }),
    400,
    'VALIDATION_FAILED',
  );
});

test('returns 404 for a deleted promotion', async () => {
  const { body: promotion } = await postPromotion();

  await admin.api.delete(`/staff/promotions/${promotion.id}`);

  assertApiError(
    await admin.api.get(`/staff/promotions/${promotion.id}`),
    404,
    'PROMOTION_NOT_FOUND',
  );
});

for (const role of ['pos', 'pharmacist']) {
  test(`denies every promotion route to the ${role} role`, async () => {
    const { api } = await createTestStaff(server, { role });

    const responses = await Promise.all([
      api.get('/staff/promotions'),
      api.post('/staff/promotions', {}),
      api.post('/staff/promotions/banners'),
      api.get('/staff/promotions/1'),
      api.patch('/staff/promotions/1', {}),
      api.delete('/staff/promotions/1'),
    ]);

    assert.deepEqual(countStatuses(responses), { 403: 6 });
  });
}
