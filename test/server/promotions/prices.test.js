import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_MINUTE } from '@calendula/domain/moscowTime.js';
import { assertApiError } from '../../support/assertions.js';
import { createTestCustomer } from '../../support/factories/accounts.js';
import { createTestPromotion } from '../../support/factories/loyalty.js';
import {
  createPickupFixture,
  submitOrder,
} from '../../support/factories/orders.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

/** A 500-ruble product that a promotion sells for 379. */
async function createPromotionFixture(promotionFields) {
  const fixture = await createPickupFixture(server, { priceKopecks: 50_000 });
  const promotion = await createTestPromotion(server, {
    products: [{ productId: fixture.product.id, promoPriceKopecks: 37_900 }],
    ...promotionFields,
  });

  return { ...fixture, promotion };
}

async function readOffer(api, { promotion, product, cart }) {
  const { body: list } = await api.get('/promotions');
  const { status } = await api.get(`/promotions/${promotion.id}`);
  const { body: page } = await api.get(
    `/products?promotionId=${promotion.id}&pharmacyId=${cart.pharmacyId}`,
  );
  const { body: details } = await api.get(
    `/products/${product.id}?pharmacyId=${cart.pharmacyId}`,
  );
  const { body: quote } = await api.post('/cart/quote', cart);

  return {
    isListed: list.items.some(({ id }) => id === promotion.id),
    status,
    listPricesKopecks: page.items.map(item => item.finalPriceKopecks),
    productPriceKopecks: details.finalPriceKopecks,
    cartPriceKopecks: quote.lines[0].priceKopecks,
  };
}

const AVAILABLE_OFFER = {
  isListed: true,
  status: 200,
  listPricesKopecks: [37_900],
  productPriceKopecks: 37_900,
  cartPriceKopecks: 37_900,
};
const UNAVAILABLE_OFFER = {
  isListed: false,
  status: 404,
  listPricesKopecks: [],
  productPriceKopecks: 50_000,
  cartPriceKopecks: 50_000,
};

test('describes a promotion to a guest', async () => {
  const { promotion, product } = await createPromotionFixture();

  const { body } = await server.api.get(`/promotions/${promotion.id}`);

  assert.deepEqual(body, {
    id: promotion.id,
    title: 'Витамины на всю зиму',
    description: null,
    image: null,
    startsAt: '2027-01-14',
    endsAt: '2027-02-13',
    personal: false,
    productIds: [product.id],
    maxDiscountPercent: 24,
  });
});

for (const [title, time, expectedOffer] of [
  [
    'hides a promotion at 23:59 before its first day',
    '2027-01-19T23:59:59',
    UNAVAILABLE_OFFER,
  ],
  [
    'starts a promotion at 00:00 on its first day',
    '2027-01-20T00:00',
    AVAILABLE_OFFER,
  ],
  [
    'keeps a promotion at 23:59 on its last day',
    '2027-01-22T23:59:59',
    AVAILABLE_OFFER,
  ],
  [
    'ends a promotion at 00:00 after its last day',
    '2027-01-23T00:00',
    UNAVAILABLE_OFFER,
  ],
]) {
  test(title, async () => {
    const fixture = await createPromotionFixture({
      startsAt: '2027-01-20',
      endsAt: '2027-01-22',
    });

    server.clock.setNow(`${time}+03:00`);

    assert.deepEqual(await readOffer(server.api, fixture), expectedOffer);
  });
}

test('gives a personal offer to its owner', async () => {
  const owner = await createTestCustomer(server);
  const fixture = await createPromotionFixture({ customer: owner });

  assert.deepEqual(await readOffer(owner.api, fixture), AVAILABLE_OFFER);
});

test('hides a personal offer and its price from other customers and guests', async () => {
  const fixture = await createPromotionFixture({
    customer: await createTestCustomer(server),
  });

  assert.deepEqual(
    await readOffer(fixture.customer.api, fixture),
    UNAVAILABLE_OFFER,
  );
  assert.deepEqual(await readOffer(server.api, fixture), UNAVAILABLE_OFFER);
});

test('lists personal offers before general promotions', async () => {
  const owner = await createTestCustomer(server);
  await createPromotionFixture({ endsAt: '2027-01-14' });
  await createPromotionFixture({ customer: owner, title: 'Для Анны' });

  const { body } = await owner.api.get('/promotions');

  assert.equal(body.items[0].title, 'Для Анны');
});

test('charges the lowest price of overlapping promotions', async () => {
  const { product, cart } = await createPromotionFixture();
  await createTestPromotion(server, {
    products: [{ sku: product.sku, promoPriceKopecks: 45_000 }],
  });

  const { body } = await server.api.post('/cart/quote', cart);

  assert.deepEqual([body.totalKopecks, body.savingsKopecks], [37_900, 12_100]);
});

test('makes no order at a promo price that ended after the quote', async () => {
  server.clock.setNow('2027-01-14T23:59+03:00');
  const fixture = await createPromotionFixture({ endsAt: '2027-01-14' });
  server.clock.advanceBy(MS_PER_MINUTE);

  const response = await submitOrder(server, {
    ...fixture,
    expectedTotalKopecks: 37_900,
  });

  assertApiError(response, 409, 'CART_CHANGED');
});
