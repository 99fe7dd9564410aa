import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { renderCart, renderOrder } from '../support/renderOrdering';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  fillField,
  pressButton,
  pressControl,
  signInWithMailedCode,
} from '../support/userActions';

const server = setUpTestServer();

async function addProductAndOpenCart({ customer, product }) {
  await renderApp({
    server,
    customer,
    route: { name: 'Product', params: { productId: product.id } },
  });
  await pressButton(/^В корзину/);
  await pressButton('Корзина, 1 товар');
}

test('Prescription item blocked for delivery', async () => {
  const { customer, product } = await server.createDeliveryFixture({
    rx: true,
  });
  await addProductAndOpenCart({ product });

  await pressControl('tab', 'Доставка');
  await signInWithMailedCode(server, customer.email);

  expect(
    await screen.findByRole('alert', {
      name: /Рецептурные препараты не доставляем/,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Предъявите рецепт при получении')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Оформить' })).toBeDisabled();
});

test('Out-of-stock pickup line', async () => {
  const favorite = await server.createTestPharmacy();
  const pharmacy = await server.createTestPharmacy({ address: 'Арбат, 1' });
  const product = await server.createStockedProduct({ pharmacy });
  await server.setTestStock({ pharmacy: favorite, product, qty: 0 });
  const customer = await server.createTestCustomer({
    favoritePharmacyId: favorite.id,
  });

  await addProductAndOpenCart({ customer, product });
  await pressControl('tab', 'Самовывоз');

  expect(await screen.findByText('В этой аптеке товара нет')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Оформить' })).toBeDisabled();

  await pressButton(/^Другая аптека/);
  await pressControl('radio', /Арбат, 1/);

  expect(
    await screen.findByRole('button', { name: 'Оформить', disabled: false }),
  ).toBeOnTheScreen();
});

test('Coupon and bonus spend', async () => {
  const fixture = await server.createPickupFixture({ priceKopecks: 200_000 });
  const { code } = await server.createTestCoupon({ value: 10 });
  await server.creditTestBonuses({ customer: fixture.customer, amount: 1000 });
  await renderCart(server, fixture);

  await pressButton('Применить купон');
  await fillField('Код купона', code);
  await pressButton('Применить код');
  await pressControl('switch', 'Оплата бонусами');

  expect(await screen.findByText('1 260,00 ₽')).toBeOnTheScreen();
});

test('Cancel placed order', async () => {
  const { customer, cart } = await server.createPickupFixture();
  await server.creditTestBonuses({ customer, amount: 1000 });
  const order = await server.createTestOrder({
    customer,
    cart: { ...cart, bonusSpent: 150 },
  });
  const app = await renderOrder(server, { customer, order });

  await pressButton('Отменить заказ');
  await pressButton('Да, отменить');

  expect(await screen.findAllByText('Отменён')).toHaveLength(2);
  app.navigate('LoyaltyTab');
  expect(await screen.findByText('1 000 бонусов')).toBeOnTheScreen();
});
