import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertApiError } from '../../support/assertions.js';
import { createTestCustomer } from '../../support/factories/accounts.js';
import {
  createPickupFixture,
  submitOrder,
} from '../../support/factories/orders.js';
import { getStockLevels } from '../../support/factories/products.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const server = await setUpTestServer();

const QTY_MESSAGE = 'Количество — целое число от 1 до 99';
const ID_MESSAGE = 'Неверный идентификатор';

for (const [
  title,
  { line, ...cartFields },
  expectedStatus,
  expectedMessage,
] of [
  ['a quantity of 0', { line: { qty: 0 } }, 400, QTY_MESSAGE],
  ['a quantity of 100', { line: { qty: 100 } }, 400, QTY_MESSAGE],
  ['a quantity of 1.5', { line: { qty: 1.5 } }, 400, QTY_MESSAGE],
  ['a quantity of "two"', { line: { qty: 'two' } }, 400, QTY_MESSAGE],
  ['a malformed product id', { line: { productId: 'abc' } }, 400, ID_MESSAGE],
  [
    'a product id past the integer range',
    { line: { productId: '2147483648' } },
    400,
    ID_MESSAGE,
  ],
  [
    'an unknown product id',
    { line: { productId: '999999' } },
    404,
    'Товар не найден',
  ],
  [
    'an unknown pharmacy id',
    { pharmacyId: '999999' },
    404,
    'Аптека не найдена',
  ],
  [
    'a NUL character',
    { couponCode: 'A\0B' },
    400,
    'В тексте есть недопустимый символ',
  ],
  ['no lines', { lines: [] }, 400, 'Корзина пуста'],
  [
    'an unknown type',
    { type: 'drone' },
    400,
    'Неверное значение в поле «type»',
  ],
]) {
  test(`rejects an order with ${title} and reserves nothing`, async () => {
    const fixture = await createPickupFixture(server);
    const cart = {
      ...fixture.cart,
      lines: [{ ...fixture.cart.lines[0], ...line }],
      ...cartFields,
    };

    const { status, body } = await submitOrder(server, {
      ...fixture,
      cart,
      expectedTotalKopecks: 50_000,
    });

    assert.deepEqual(
      [status, body.error.message],
      [expectedStatus, expectedMessage],
    );
    assert.equal((await getStockLevels(server, fixture)).reserved, 0);
  });
}

test('rejects broken JSON', async () => {
  const customer = await createTestCustomer(server);

  assertApiError(
    await customer.api.post('/orders', '{"type":'),
    400,
    'INVALID_JSON',
  );
});

for (const [title, path, expectedStatus, expectedCode] of [
  ['a malformed order id', '/orders/42', 400, 'VALIDATION_FAILED'],
  ['broken percent-encoding', '/orders/%E0%A4%A', 400, 'BAD_REQUEST'],
  ['a malformed cursor', '/orders?cursor=%00', 400, 'VALIDATION_FAILED'],
  ['a limit of 101', '/orders?limit=101', 400, 'VALIDATION_FAILED'],
  [
    'an unknown order id',
    '/orders/00000000-0000-4000-8000-000000000000',
    404,
    'ORDER_NOT_FOUND',
  ],
]) {
  test(`returns ${expectedStatus} for ${title}`, async () => {
    const customer = await createTestCustomer(server);

    assertApiError(await customer.api.get(path), expectedStatus, expectedCode);
  });
}
