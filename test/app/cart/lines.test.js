import { screen } from '@testing-library/react-native';
import { renderCart } from '../support/renderOrdering';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton, signInWithMailedCode } from '../support/userActions';

const server = setUpTestServer();

async function renderLineWithAnalogue({ rx }) {
  const productFields = { rx, activeIngredient: 'Ибупрофен' };
  const fixture = await server.createPickupFixture({
    ...productFields,
    stockQty: 0,
  });
  await server.createStockedProduct({
    ...productFields,
    pharmacy: fixture.pharmacy,
    name: 'МИГ 400',
  });

  const app = await renderCart(server, { ...fixture, qty: 2 });
  await screen.findByText('В этой аптеке товара нет');
  return app;
}

test('reduces a line with insufficient stock to the available quantity', async () => {
  await renderCart(server, {
    ...(await server.createPickupFixture({ stockQty: 2 })),
    qty: 3,
  });

  await pressButton(/^Оставить 2 шт\./);

  expect(await screen.findByText('Товары, 2 шт.')).toBeOnTheScreen();
});

test('removes a line with insufficient stock', async () => {
  await renderCart(server, await server.createPickupFixture({ stockQty: 0 }));

  await pressButton('Удалить: Нурофен Форте');

  expect(await screen.findByText('В корзине пока пусто')).toBeOnTheScreen();
});

test('replaces a line with an analogue that the pharmacy has', async () => {
  await renderLineWithAnalogue({ rx: false });

  await pressButton(/^Выбрать аналог/);
  await pressButton(/МИГ 400/);

  expect(
    await screen.findByRole('button', {
      name: '2 шт., ввести количество: МИГ 400',
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Нурофен Форте')).toBeNull();
});

test('requests no analogues for a prescription drug', async () => {
  const app = await renderLineWithAnalogue({ rx: true });

  expect(
    app.requests.filter(request => request.includes('/analogues')),
  ).toEqual([]);
});

test('flags a product that is no longer sold', async () => {
  await renderCart(server, await server.createPickupFixture({ active: false }));

  expect(
    await screen.findByRole('alert', { name: /Товар больше не продаётся/ }),
  ).toBeOnTheScreen();
});

test('says when a closed pharmacy opens', async () => {
  const pharmacy = await server.createTestPharmacy({
    dailyHours: { open: '08:00', close: '12:00' },
  });

  await renderCart(server, {
    pharmacy,
    product: await server.createStockedProduct({ pharmacy }),
  });

  expect(await screen.findByText('Откроется завтра в 08:00')).toBeOnTheScreen();
});

test('keeps the lines after a restart', async () => {
  const app = await renderCart(server, {
    ...(await server.createPickupFixture()),
    qty: 4,
  });

  await app.restart({ route: { name: 'Cart' } });

  expect(await screen.findByText('Товары, 4 шт.')).toBeOnTheScreen();
});

test("takes a guest's cart through sign-in to the confirmation", async () => {
  const { customer, ...fixture } = await server.createPickupFixture();
  await renderCart(server, { ...fixture, qty: 2 });

  await pressButton('Оформить');
  await signInWithMailedCode(server, customer.email);

  expect(
    await screen.findByRole('button', {
      name: 'Подтвердить заказ, 1 000,00 ₽',
    }),
  ).toBeOnTheScreen();
});

test('disables ordering offline and says why', async () => {
  const app = await renderCart(server, await server.createPickupFixture());

  await app.goOffline();

  expect(
    await screen.findByText(/Заказ можно будет оформить/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Оформить' })).toBeDisabled();
});

test('estimates the total of a cart that is edited offline', async () => {
  const app = await renderCart(server, await server.createPickupFixture());
  await app.goOffline();

  await pressButton('Увеличить количество: Нурофен Форте');

  expect(await screen.findByText('Примерная сумма')).toBeOnTheScreen();
  expect(screen.getAllByText('1 000,00 ₽')).toHaveLength(2);
});
