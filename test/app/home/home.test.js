import { act, screen, userEvent, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { selectCartQty } from '../../../src/redux/slices/cartSlice';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

function createCatalog() {
  return server.replaceTestCatalog({
    products: [
      { name: 'Аквадетрим', categoryPath: ['Здоровый образ жизни'] },
      { name: 'Амоксициллин', rx: true, categoryPath: ['Лекарства'] },
    ],
  });
}

function promoteProduct(product) {
  return server.createTestPromotion({
    products: [{ productId: product.id, promoPriceKopecks: 40_000 }],
  });
}

test('without promotions a guest sees categories and non-prescription products', async () => {
  await createCatalog();

  await renderApp({ server });

  expect(
    await screen.findByRole('button', { name: 'Лекарства' }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Аквадетрим')).toBeOnTheScreen();
  expect(screen.queryByText('Амоксициллин')).not.toBeOnTheScreen();
});

test('a guest sees promoted products with their discount', async () => {
  const [product] = await createCatalog();
  await promoteProduct(product);

  await renderApp({ server });

  expect(await screen.findByLabelText('Товары по акции')).toHaveTextContent(
    /Аквадетрим.*−20%.*400,00 ₽.*500,00 ₽/,
  );
});

test('pull to refresh loads a new promotion', async () => {
  const [product] = await createCatalog();
  await renderApp({ server });
  await screen.findByText('Из нашего каталога');
  await promoteProduct(product);

  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(await screen.findByText('Товары по акции')).toBeOnTheScreen();
});

test('the latest active order opens its details', async () => {
  const { customer, cart } = await server.createPickupFixture();
  await server.createTestOrder({ customer, cart });
  const latestOrder = await server.createTestOrder({ customer, cart });
  const app = await renderApp({ server, customer });

  await userEvent.press(await screen.findByText('Заказ оформлен'));

  expect(app.getRoute()).toMatchObject({
    name: 'OrderDetail',
    params: { orderId: latestOrder.id },
  });
});

test('a newer order does not hide one that is ready for pickup', async () => {
  const { customer, cart } = await server.createPickupFixture();
  await server.createTestOrder({ customer, cart, status: 'ready' });
  await server.createTestOrder({ customer, cart });

  await renderApp({ server, customer });

  expect(await screen.findByText('Заказ готов к выдаче')).toBeOnTheScreen();
});

test('«Купить снова» adds a purchased product to the cart', async () => {
  const { customer, product, cart } = await server.createPickupFixture();
  await server.createTestOrder({ customer, cart, status: 'completed' });
  const app = await renderApp({ server, customer });
  const carousel = within(await screen.findByLabelText('Купить снова'));

  await userEvent.press(
    carousel.getByRole('button', { name: 'В корзину: Нурофен Форте' }),
  );

  expect(app.select(selectCartQty, product.id)).toBe(1);
});

test("shows the favorite pharmacy with today's hours", async () => {
  const pharmacy = await server.createTestPharmacy({
    dailyHours: { open: '08:00', close: '22:00' },
  });
  const customer = await server.createTestCustomer({
    favoritePharmacyId: pharmacy.id,
  });

  await renderApp({ server, customer });

  expect(
    await screen.findByRole('button', { name: /Тверская ул., 6/ }),
  ).toHaveTextContent(/Открыто до 22:00 Сегодня: 08:00–22:00/);
});

test('says when the favorite pharmacy is inactive', async () => {
  const pharmacy = await server.createTestPharmacy();
  const customer = await server.createTestCustomer({
    favoritePharmacyId: pharmacy.id,
  });
  await server.deactivateTestPharmacies();

  await renderApp({ server, customer });

  expect(
    await screen.findByText('Ваша аптека больше не работает'),
  ).toBeOnTheScreen();
});

test.each([
  ['Поиск товаров', 'Search'],
  ['Сканировать штрихкод', 'Scanner'],
  ['Заказы', 'Orders'],
  ['Календарь', 'Calendar'],
  ['Чат', 'Chat'],
  ['Акции', 'Promotions'],
  ['Выберите свою аптеку', 'PharmaciesTab'],
])('«%s» opens %s', async (name, routeName) => {
  const app = await renderApp({
    server,
    customer: await server.createTestCustomer(),
  });

  await pressButton(name);

  expect(app.getRoute().name).toBe(routeName);
});
