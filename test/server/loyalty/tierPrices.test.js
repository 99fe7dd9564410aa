import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTestPromotion,
  createTestPurchase,
} from '../../support/factories/loyalty.js';
import { createPickupFixture } from '../../support/factories/orders.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

async function quoteAfterPurchase({ subtotalKopecks, promoPriceKopecks }) {
  const { customer, product, cart } = await createPickupFixture(server, {
    priceKopecks: 19_999,
    qty: 2,
  });
  await createTestPurchase(server, { customer, subtotalKopecks });
  if (promoPriceKopecks) {
    await createTestPromotion(server, {
      products: [{ productId: product.id, promoPriceKopecks }],
    });
  }

  const { body } = await customer.api.post('/cart/quote', cart);
  return {
    priceKopecks: body.lines[0].priceKopecks,
    savingsKopecks: body.savingsKopecks,
  };
}

for (const [subtotalKopecks, expectedPriceKopecks] of [
  [999_999, 19_999],
  [1_000_000, 19_400],
  [3_000_000, 19_000],
]) {
  test(`charges ${expectedPriceKopecks} of 19999 kopecks after ${subtotalKopecks} kopecks paid`, async () => {
    const { priceKopecks } = await quoteAfterPurchase({ subtotalKopecks });

    assert.equal(priceKopecks, expectedPriceKopecks);
  });
}

test('does not apply the tier discount to a lower promo price', async () => {
  const quote = await quoteAfterPurchase({
    subtotalKopecks: 3_000_000,
    promoPriceKopecks: 15_000,
  });

  assert.deepEqual(quote, { priceKopecks: 15_000, savingsKopecks: 9998 });
});

test('charges the tier price when it is below the promo price', async () => {
  const quote = await quoteAfterPurchase({
    subtotalKopecks: 3_000_000,
    promoPriceKopecks: 19_500,
  });

  assert.deepEqual(quote, { priceKopecks: 19_000, savingsKopecks: 1998 });
});
