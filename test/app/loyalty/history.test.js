import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setListViewportHeight } from '../support/setListViewportHeight';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();
const route = { name: 'BonusHistory' };

test('opens the order of a transaction', async () => {
  const { customer, cart } = await server.createPickupFixture();
  const order = await server.createTestOrder({
    customer,
    cart,
    status: 'completed',
  });
  const app = await renderApp({ server, customer, route });

  await userEvent.press(
    await screen.findByText(`Бонусы за заказ № ${order.number}`),
  );

  expect(app.getRoute()).toMatchObject({
    name: 'OrderDetail',
    params: { orderId: order.id },
  });
});

test('lists a gift and its expiry under their months', async () => {
  const customer = await server.createTestCustomer();
  await server.creditTestBonuses({
    customer,
    amount: 1500,
    reason: 'С Новым годом',
    expiresAt: '2027-01-31',
  });
  await server.clock.setNow('2027-02-10T12:00+03:00');

  await renderApp({
    server,
    customer: await server.createTestSession(customer),
    route,
  });

  for (const text of [
    'Февраль 2027',
    'Бонусы сгорели',
    '−1 500',
    'Январь 2027',
    'С Новым годом',
    '+1 500',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('loads the next page at the end of a long history', async () => {
  const customer = await server.createTestCustomer();
  await Promise.all(
    Array.from({ length: 21 }, () =>
      server.creditTestBonuses({ customer, amount: 1 }),
    ),
  );
  setListViewportHeight(10_000);
  const app = await renderApp({ server, customer });
  await app.waitForSocket();

  app.navigate('BonusHistory');

  await waitFor(() => expect(screen.getAllByText('+1')).toHaveLength(21));
});

test('leads from an empty history to the catalog', async () => {
  const app = await renderApp({
    server,
    customer: await server.createTestCustomer(),
    route,
  });

  await pressButton('Перейти в каталог');

  expect(app.getRoute().name).toBe('CatalogTab');
});
