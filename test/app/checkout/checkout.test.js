import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { renderCart } from '../support/renderOrdering';
import { dropResponse, matchRequests } from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  fillField,
  pressButton,
  pressControl,
  signInWithMailedCode,
} from '../support/userActions';

const server = setUpTestServer();

async function openCheckout(options = {}) {
  const fixture = await server.createPickupFixture(options);
  const app = await renderCart(server, fixture);
  await pressButton('Оформить');
  await screen.findByText('Состав заказа');

  return { ...fixture, app };
}

async function waitForPlacedOrders(customer) {
  await screen.findByText('Спасибо за заказ!');

  return (await customer.api.get('/orders')).body.items;
}

test('places an order at the favorite pharmacy in two taps from the cart', async () => {
  const { pharmacy, product } = await server.createPickupFixture();
  const customer = await server.createTestCustomer({
    favoritePharmacyId: pharmacy.id,
  });
  await renderCart(server, { customer, product });

  await pressButton('Оформить');
  await pressButton(/^Подтвердить заказ/);

  expect(await waitForPlacedOrders(customer)).toMatchObject([
    { pharmacyId: pharmacy.id, totalKopecks: 50_000 },
  ]);
});

test('delivers to the saved address in the chosen slot', async () => {
  const fixture = await server.createDeliveryFixture();
  await renderCart(server, fixture);
  await pressControl('tab', 'Доставка');
  await pressButton(/Сегодня, 17:00–19:00/);
  await pressControl('radio', 'Завтра, 09:00–11:00');

  await pressButton('Оформить');
  await pressButton(/^Подтвердить заказ/);

  expect(await waitForPlacedOrders(fixture.customer)).toMatchObject([
    { addressId: fixture.address.id, slotStart: '2027-01-15T06:00:00.000Z' },
  ]);
});

test('makes one order when Retry follows a lost response that took the last pack', async () => {
  const { app, customer } = await openCheckout({ stockQty: 1 });
  app.interceptRequests(matchRequests('POST /orders', dropResponse));
  await pressButton(/^Подтвердить заказ/);
  await screen.findByText('Подтверждение не пришло');
  app.interceptRequests();

  await pressButton(/^Повторить/);

  expect(await waitForPlacedOrders(customer)).toHaveLength(1);
});

test('returns to the cart and names a price that changed before Confirm', async () => {
  const { pharmacy, product } = await openCheckout();
  await server.setTestStock({
    pharmacy,
    product,
    qty: 5,
    priceKopecks: 55_000,
  });

  await pressButton(/^Подтвердить заказ/);

  expect(
    await screen.findByText(/Нурофен Форте: цена 550,00 ₽ вместо 500,00 ₽/),
  ).toBeOnTheScreen();
});

test('flags a line that sold out before Confirm', async () => {
  const { pharmacy, product } = await openCheckout();
  await server.setTestStock({ pharmacy, product, qty: 0 });

  await pressButton(/^Подтвердить заказ/);

  expect(
    await screen.findByText('Нурофен Форте: осталось 0 шт. из 1'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('В этой аптеке товара нет')).toBeOnTheScreen();
});

test('disables Confirm and says why when the profile is incomplete', async () => {
  const fixture = await server.createPickupFixture();
  await renderCart(server, {
    ...fixture,
    customer: await server.createTestSession(),
  });

  await pressButton('Оформить');

  expect(
    await screen.findByText('Для заказа нужны ваши имя и телефон'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Подтвердить заказ/ }),
  ).toBeDisabled();
});

test('a screen-reader user places a first order by roles and labels alone', async () => {
  const pharmacy = await server.createTestPharmacy({ address: 'Арбат, 9' });
  await server.createStockedProduct({ pharmacy, name: 'Смекта' });
  await renderApp({ server });

  await pressButton('Поиск товаров');
  await fillField('Поиск товаров', 'смекта');
  await pressButton('В корзину: Смекта');
  await pressButton('Корзина, 1 товар');
  await pressButton(/Выбрать аптеку/);
  await pressControl('radio', /Арбат, 9/);
  await pressButton('Оформить');
  await signInWithMailedCode(server, 'reader@example.com');
  await fillField('Имя', 'Ольга');
  await fillField('Телефон', '9161234567');
  await pressControl('checkbox', /согласие/);
  await pressButton('Продолжить');
  await pressButton(/^Подтвердить заказ/);

  expect(
    await screen.findByLabelText(/^Код получения: \d \d \d \d$/),
  ).toBeOnTheScreen();
});
