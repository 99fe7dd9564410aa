import { screen } from '@testing-library/react-native';
import { renderCart } from '../support/renderOrdering';
import { setUpTestServer } from '../support/setUpTestServer';
import { fillField, pressButton, pressControl } from '../support/userActions';

const server = setUpTestServer();

async function renderCartWithBonuses() {
  const fixture = await server.createPickupFixture({ priceKopecks: 50_000 });
  await server.creditTestBonuses({ customer: fixture.customer, amount: 1000 });
  await renderCart(server, fixture);
}

async function enterBonusAmount(amount) {
  await pressButton(/Списать 150 бонусов/);
  await fillField('Сколько бонусов списать', amount);
  await pressButton('Готово');
}

async function pickCouponWithMinimum({ qty }) {
  const fixture = await server.createPickupFixture({ priceKopecks: 50_000 });
  await server.createTestCoupon({
    customer: fixture.customer,
    title: 'Забота',
    minTotalKopecks: 80_000,
  });
  await renderCart(server, { ...fixture, qty });

  await pressButton('Применить купон');
  await pressButton('Применить: Забота');
}

test("applies a coupon from the customer's list", async () => {
  await pickCouponWithMinimum({ qty: 2 });

  expect(await screen.findByText('−100,00 ₽')).toBeOnTheScreen();
});

test("says how much is missing to a rejected coupon's minimum", async () => {
  await pickCouponWithMinimum({ qty: 1 });

  expect(
    await screen.findByText(/Добавьте товаров ещё на 300,00 ₽/),
  ).toBeOnTheScreen();
});

test('allows ordering again when a coupon that no longer applies is removed', async () => {
  await pickCouponWithMinimum({ qty: 2 });
  await screen.findByText('−100,00 ₽');
  await pressButton('Уменьшить количество: Нурофен Форте');
  await screen.findAllByText(/Добавьте товаров/);

  await pressButton('Убрать купон');

  expect(
    await screen.findByRole('button', { name: 'Оформить', disabled: false }),
  ).toBeOnTheScreen();
});

test('spends a typed amount of bonuses', async () => {
  await renderCartWithBonuses();

  await enterBonusAmount('70');

  expect(await screen.findByText('430,00 ₽')).toBeOnTheScreen();
});

test('rejects a typed amount above the cap', async () => {
  await renderCartWithBonuses();

  await enterBonusAmount('151');

  expect(
    await screen.findByText('Можно списать не больше 150'),
  ).toBeOnTheScreen();
});

test('raises the maximum bonus spend when the cart grows', async () => {
  await renderCartWithBonuses();
  await pressControl('switch', 'Оплата бонусами');

  await pressButton('Увеличить количество: Нурофен Форте');

  expect(await screen.findByText('−300,00 ₽')).toBeOnTheScreen();
});

test('shows the bonuses that the order will earn', async () => {
  await renderCartWithBonuses();

  expect(await screen.findByText('Итого · +15 бонусов')).toBeOnTheScreen();
});
