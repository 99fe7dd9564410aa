import { screen, userEvent } from '@testing-library/react-native';
import { selectCartQty } from '../../../src/redux/slices/cartSlice';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

function openProduct(product, customer) {
  return renderApp({
    server,
    customer,
    route: { name: 'Product', params: { productId: product.id } },
  });
}

test('shows the facts in readable case, the description and the legal notice', async () => {
  await openProduct(
    await server.createTestProduct({
      activeIngredient: 'ИБУПРОФЕН',
      manufacturer: 'АО ВЕРТЕКС',
      description: 'Снимает боль.',
    }),
  );

  expect(await screen.findByText('Ибупрофен')).toBeOnTheScreen();
  expect(screen.getByText('Вертекс')).toBeOnTheScreen();
  expect(screen.getByText('Снимает боль.')).toBeOnTheScreen();
  expect(
    screen.getByText('Есть противопоказания. Посоветуйтесь с врачом'),
  ).toBeOnTheScreen();
});

test('omits a missing fact', async () => {
  await openProduct(await server.createTestProduct({ dosage: 'НЕ УКАЗАНО' }));
  await screen.findByText('Форма выпуска');

  expect(screen.queryByText('Дозировка')).not.toBeOnTheScreen();
});

test.each([
  [{ rx: true }, 'Только самовывоз. Покажите рецепт при получении.'],
  [{ pickupOnly: true }, 'Только самовывоз: этот товар мы не доставляем.'],
])('explains the pickup restriction of %j', async (fields, note) => {
  await openProduct(await server.createTestProduct(fields));

  expect(await screen.findByText(note)).toBeOnTheScreen();
});

test('shows a promo price with the old price, the percentage and the last day', async () => {
  const product = await server.createTestProduct({ priceKopecks: 24_500 });
  await server.createTestPromotion({
    endsAt: '2027-01-31',
    products: [{ productId: product.id, promoPriceKopecks: 19_600 }],
  });

  await openProduct(product);

  expect(
    await screen.findByRole('button', { name: 'В корзину, 196,00 ₽' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Старая цена 245,00 ₽')).toBeOnTheScreen();
  expect(screen.getByText('−20%')).toBeOnTheScreen();
  expect(screen.getByText('Акция по 31 января')).toBeOnTheScreen();
});

test("shows the favorite pharmacy's price in place of the catalog's", async () => {
  const pharmacy = await server.createTestPharmacy();
  const product = await server.createTestProduct({ priceKopecks: 24_500 });
  await server.setTestStock({
    pharmacy,
    product,
    qty: 5,
    priceKopecks: 26_000,
  });

  await openProduct(
    product,
    await server.createTestCustomer({ favoritePharmacyId: pharmacy.id }),
  );

  expect(
    await screen.findByRole('button', { name: 'В корзину, 260,00 ₽' }),
  ).toBeOnTheScreen();
});

test('has a gallery slide for each image', async () => {
  const images = [
    '/media/products/front-full.webp',
    '/media/products/back-full.webp',
  ];

  await openProduct(await server.createTestProduct({ images }));

  expect(
    await screen.findAllByRole('img', {
      name: /^Фото \d из 2: Нурофен Форте$/,
    }),
  ).toHaveLength(2);
});

test('the footer changes the quantity and shows the line total', async () => {
  const product = await server.createTestProduct({ priceKopecks: 19_600 });
  const app = await openProduct(product);

  await pressButton('В корзину, 196,00 ₽');
  await pressButton('Увеличить количество: Нурофен Форте');

  expect(
    screen.getByRole('button', { name: 'В корзине · 392,00 ₽' }),
  ).toBeOnTheScreen();
  expect(app.select(selectCartQty, product.id)).toBe(2);
});

test('opens another dosage in one tap', async () => {
  const product = await server.createTestProduct({
    name: 'Эутирокс',
    dosage: '50 мкг',
  });
  const variant = await server.createTestProduct({
    name: 'Эутирокс',
    dosage: '100 мкг',
  });
  const app = await openProduct(product);

  await pressButton(/Таблетки 100 мкг/);

  expect(app.getRoute().params.productId).toBe(variant.id);
});

test.each([
  [/В календарь/, 'CourseForm'],
  [/Спросить фармацевта/, 'Chat'],
])('%s passes the product to %s', async (name, routeName) => {
  const product = await server.createTestProduct();
  const app = await openProduct(product, await server.createTestCustomer());

  await pressButton(name);

  expect(app.getRoute()).toMatchObject({
    name: routeName,
    params: { product: { id: product.id } },
  });
});

test('a product seen only in a list opens offline', async () => {
  await server.createTestProduct({
    name: 'Аквадетрим',
    description: 'Витамин D3 в каплях.',
  });
  const app = await renderApp({
    server,
    route: { name: 'Search', params: { query: 'аквадетрим' } },
  });
  const row = await screen.findByText('Аквадетрим');
  app.goOffline();

  await userEvent.press(row);

  await screen.findAllByText('Покажем, когда появится связь.');
  expect(screen.getByText('Витамин D3 в каплях.')).toBeOnTheScreen();
});

test('a product withdrawn after it was listed cannot be added to the cart', async () => {
  const product = await server.createTestProduct({ name: 'Корвалол' });
  await renderApp({
    server,
    route: { name: 'Search', params: { query: 'корвалол' } },
  });
  const row = await screen.findByText('Корвалол');
  await server.queryRows('UPDATE products SET active = false WHERE id = $1', [
    product.id,
  ]);

  await userEvent.press(row);

  expect(
    await screen.findByText('Этого товара больше нет в продаже'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('В корзину')).not.toBeOnTheScreen();
});
