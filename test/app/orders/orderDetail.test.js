import { screen, waitFor } from '@testing-library/react-native';
import { routeRequested } from '../../../src/redux/slices/navigationSlice';
import { renderApp } from '../support/renderApp';
import { renderOrder } from '../support/renderOrdering';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

async function createOrderFixture(status) {
  const fixture = await server.createPickupFixture();

  return {
    ...fixture,
    order: await server.createTestOrder({ ...fixture, status }),
  };
}

test('opens an order from the history, with its pickup code', async () => {
  const { customer, order } = await createOrderFixture('ready');
  await renderApp({ server, customer, route: { name: 'Orders' } });

  await pressButton(new RegExp(order.number));

  expect(
    await screen.findByLabelText(
      `Код получения: ${[...order.pickupCode].join(' ')}`,
    ),
  ).toBeOnTheScreen();
});

test('shows a status change without a manual refresh', async () => {
  const fixture = await createOrderFixture('placed');
  const app = await renderOrder(server, fixture);
  await app.waitForSocket();

  await server.advanceTestOrder({ order: fixture.order, status: 'ready' });

  expect(
    await screen.findByText('Заберите до субботы, 16 января, 14:20'),
  ).toBeOnTheScreen();
});

test('shows the closing time as the deadline when the pharmacy is closed at readyUntil', async () => {
  const { customer, product, cart } = await server.createPickupFixture();
  const pharmacy = await server.createTestPharmacy({
    dailyHours: { open: '15:00', close: '21:00' },
  });
  await server.setTestStock({ pharmacy, product, qty: 1 });
  const order = await server.createTestOrder({
    customer,
    cart: { ...cart, pharmacyId: pharmacy.id },
    status: 'ready',
  });

  await renderOrder(server, { customer, order });

  expect(
    await screen.findByText('Заберите до пятницы, 15 января, 21:00'),
  ).toBeOnTheScreen();
});

test('offers no cancellation of a ready order', async () => {
  await renderOrder(server, await createOrderFixture('ready'));

  await screen.findByText('Состав заказа');

  expect(screen.queryByRole('button', { name: 'Отменить заказ' })).toBeNull();
});

test("shows the staff's cancellation reason", async () => {
  const fixture = await createOrderFixture('placed');
  const staff = await server.createTestStaff();
  await staff.api.post(`/staff/orders/${fixture.order.id}/status`, {
    status: 'cancelled',
    reason: 'Брак',
  });

  await renderOrder(server, fixture);

  expect(await screen.findByText('Причина: Брак')).toBeOnTheScreen();
});

test("repeats an order at today's price", async () => {
  const { customer, pharmacy, product, order } =
    await createOrderFixture('completed');
  await server.setTestStock({
    pharmacy,
    product,
    qty: 5,
    priceKopecks: 61_000,
  });
  await renderOrder(server, { customer, order });

  await pressButton('Повторить заказ');

  await screen.findByRole('button', { name: 'Оформить', disabled: false });
  expect(screen.getAllByText('610,00 ₽')).toHaveLength(3);
});

test('names the product of a repeated order that is no longer sold', async () => {
  const { customer, pharmacy, cart } = await server.createPickupFixture();
  const { id: productId } = await server.createStockedProduct({
    pharmacy,
    name: 'Линекс',
  });
  const order = await server.createTestOrder({
    customer,
    cart: { ...cart, lines: [...cart.lines, { productId, qty: 1 }] },
  });
  await server.queryRows('UPDATE products SET active = false WHERE id = $1', [
    productId,
  ]);
  await renderOrder(server, { customer, order });

  await pressButton('Повторить заказ');

  expect(
    await screen.findByText('Больше не продаётся: Линекс'),
  ).toBeOnTheScreen();
});

test("another order's notification closes the cancellation sheet", async () => {
  const fixture = await createOrderFixture('placed');
  const otherOrder = await server.createTestOrder(fixture);
  const app = await renderOrder(server, fixture);
  await pressButton('Отменить заказ');
  await screen.findByText('Да, отменить');

  app.dispatch(
    routeRequested({ name: 'OrderDetail', params: { orderId: otherOrder.id } }),
  );

  await waitFor(() =>
    expect(
      screen.queryByText('Да, отменить', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(app.getRoute().params).toEqual({ orderId: otherOrder.id });
});
