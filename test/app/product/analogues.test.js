import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { listRowNames } from '../support/productRows';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

/** Opens the first of `products`, which share their ingredient, form and dosage. */
async function openFirstProduct(products, language) {
  const [product] = await server.replaceTestCatalog({
    products: products.map(fields => ({
      activeIngredient: 'Ибупрофен',
      form: 'Таблетки',
      dosage: '400 мг',
      ...fields,
    })),
  });

  return renderApp({
    server,
    language,
    route: { name: 'Product', params: { productId: product.id } },
  });
}

test('an analogue shows its pack size, stock and saving', async () => {
  await openFirstProduct([
    { name: 'Нурофен', priceKopecks: 19_600 },
    { name: 'Фаспик', packSize: '20 шт.', priceKopecks: 9700 },
  ]);

  expect(
    await screen.findByRole('button', { name: /Фаспик/ }),
  ).toHaveTextContent(/400 мг, 20 шт\..*Нет в наличии.*Дешевле на 99,00 ₽/);
});

test('a product without an active ingredient has "No analogues listed"', async () => {
  await openFirstProduct([{ name: 'Бинт', activeIngredient: null }], 'en');

  expect(await screen.findByText('No analogues listed')).toBeOnTheScreen();
});

test('analogues of a prescription drug say to ask a doctor', async () => {
  await openFirstProduct([{ name: 'Педеа', rx: true }, { name: 'Фаспик' }]);

  expect(
    await screen.findByText(/Перед заменой посоветуйтесь с врачом/),
  ).toBeOnTheScreen();
});

test('a prescription analogue of a non-prescription drug is marked', async () => {
  await openFirstProduct([{ name: 'Фаспик' }, { name: 'Педеа', rx: true }]);

  expect(
    await screen.findByRole('button', { name: /Педеа/ }),
  ).toHaveTextContent(/По рецепту/);
});

test('more than four analogues open in a list of their own, cheapest first', async () => {
  const analogues = [5, 4, 3, 2, 1].map(number => ({
    name: `Аналог ${number}`,
    priceKopecks: number * 1000,
  }));
  await openFirstProduct([{ name: 'Нурофен' }, ...analogues]);

  await pressButton('Все 5');

  await waitFor(() =>
    expect(listRowNames()).toEqual([
      'Аналог 1',
      'Аналог 2',
      'Аналог 3',
      'Аналог 4',
      'Аналог 5',
    ]),
  );
});

test('Back from an analogue returns to the first product', async () => {
  const app = await openFirstProduct([{ name: 'Нурофен' }, { name: 'Фаспик' }]);
  await userEvent.press(await screen.findByText('Фаспик'));
  await screen.findByRole('heading', { name: 'Фаспик' });

  app.goBack();

  expect(
    await screen.findByRole('heading', { name: 'Нурофен' }),
  ).toBeOnTheScreen();
});
