import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError, countStatuses } from '../../support/assertions.js';
import { createTestCoupon } from '../../support/factories/loyalty.js';
import { createPickupFixture } from '../../support/factories/orders.js';
import { runConcurrently } from '../../support/runConcurrently.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

function guessCodes(api, cart, guessCount) {
  return runConcurrently(guessCount, index =>
    api.post('/cart/quote', { ...cart, couponCode: `GUESS-${index}` }),
  );
}

test('allows a customer 20 unknown codes', async () => {
  const { customer, cart } = await createPickupFixture(server);

  const responses = await guessCodes(customer.api, cart, 25);

  assert.deepEqual(countStatuses(responses), { 200: 20, 429: 5 });
});

test("allows a guest's IP address 50 unknown codes", async () => {
  const { cart } = await createPickupFixture(server);

  const responses = await guessCodes(server.api, cart, 55);

  assert.deepEqual(countStatuses(responses), { 200: 50, 429: 5 });
});

test('does not reveal a valid code past the limit', async () => {
  const { customer, cart } = await createPickupFixture(server);
  const { code } = await createTestCoupon(server);
  await guessCodes(customer.api, cart, 20);

  const response = await customer.api.post('/cart/quote', {
    ...cart,
    couponCode: code,
  });

  assertApiError(response, 429, 'RATE_LIMITED');
});

test('keeps quoting a cart that holds one mistyped code', async () => {
  const { customer, cart } = await createPickupFixture(server);

  const responses = [];
  while (responses.length < 25) {
    responses.push(
      await customer.api.post('/cart/quote', { ...cart, couponCode: 'TYPO' }),
    );
  }

  assert.deepEqual(countStatuses(responses), { 200: 25 });
});
