import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();
const route = { name: 'Promotions' };

beforeEach(() => server.queryRows('DELETE FROM promotions'));

async function createPromotion(fields) {
  const product = await server.createTestProduct({
    name: 'Аквадетрим',
    priceKopecks: 40_000,
  });

  return server.createTestPromotion({
    endsAt: '2027-01-31',
    products: [{ productId: product.id, promoPriceKopecks: 30_000 }],
    ...fields,
  });
}

test("opens a promotion's products from the carousel on Home", async () => {
  await createPromotion();
  await renderApp({ server });

  await pressButton('Витамины на всю зиму, по 31 января');

  await waitFor(() => {
    expect(screen.getByText('С 14 января по 31 января')).toBeOnTheScreen();
    expect(screen.getByText('Аквадетрим')).toBeOnTheScreen();
  });
  expect(screen.getByText('300,00 ₽')).toBeOnTheScreen();
});

test('marks a personal offer for its owner and opens it', async () => {
  const customer = await server.createTestCustomer();
  const promotion = await createPromotion({ customer });
  const app = await renderApp({ server, customer, route });

  await userEvent.press(await screen.findByText('Лично вам'));

  expect(app.getRoute()).toMatchObject({
    name: 'Promotion',
    params: { promotionId: promotion.id },
  });
});

test("shows a guest an empty list when the only offer is a customer's", async () => {
  await createPromotion({ customer: await server.createTestCustomer() });

  await renderApp({ server, route });

  expect(await screen.findByText('Сейчас акций нет')).toBeOnTheScreen();
});

test.each([
  ['2027-01-14', 'Последний день'],
  ['2027-01-17', 'Осталось 3 дня'],
])(
  'labels a promotion that ends on %s with «%s»',
  async (endsAt, expectedLabel) => {
    await createPromotion({ endsAt });

    await renderApp({ server, route });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  },
);

test('says that a promotion has ended, and leads to the current ones', async () => {
  const promotion = await createPromotion({
    startsAt: '2027-01-01',
    endsAt: '2027-01-13',
  });
  const app = await renderApp({
    server,
    route: { name: 'Promotion', params: { promotionId: promotion.id } },
  });
  expect(await screen.findByText('Акция закончилась')).toBeOnTheScreen();

  await pressButton('Все акции');

  expect(app.getRoute().name).toBe('Promotions');
});

test('hides a stored promotion that ended while the phone was offline', async () => {
  await createPromotion();
  const app = await renderApp({ server, route });
  await screen.findByText('1 товар · по 31 января');
  await app.services.clock.setNow(new Date('2027-02-01T00:00+03:00'));

  await app.restart({ route, beforeStart: app.goOffline });

  expect(await screen.findByText('Сейчас акций нет')).toBeOnTheScreen();
});
