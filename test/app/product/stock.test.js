import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { requestLocation } from '../../../src/redux/slices/locationSlice';
import { changeFavoritePharmacy } from '../../../src/redux/thunks/sessionThunks';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

const POSITION = { lat: 55.75, lng: 37.61 };

/** Each offer holds a pharmacy's fields with its `qty` and `isFavorite`. */
async function openProduct(offers) {
  const product = await server.createTestProduct();
  let favoritePharmacyId = null;
  for (const { qty = 10, isFavorite, ...fields } of offers) {
    const pharmacy = await server.createTestPharmacy({
      lng: POSITION.lng,
      ...fields,
    });
    await server.setTestStock({ pharmacy, product, qty, priceKopecks: 19_600 });
    favoritePharmacyId = isFavorite ? pharmacy.id : favoritePharmacyId;
  }

  return renderApp({
    server,
    route: { name: 'Product', params: { productId: product.id } },
    beforeRender: async ({ services, dispatch }) => {
      services.location.setPosition(POSITION);
      await dispatch(requestLocation());
      await dispatch(changeFavoritePharmacy(favoritePharmacyId));
    },
  });
}

function listAddresses() {
  return screen.getAllByText(/ ул\., \d+$/).map(text => text.props.children);
}

async function enterMinQty(qty) {
  await userEvent.press(await screen.findByText('Нужно несколько'));
  fireEvent.changeText(await screen.findByLabelText('Количество'), qty);
  await pressButton('Готово');
}

test('lists three pharmacies with stock: the favorite, then the nearest open ones', async () => {
  await openProduct([
    {
      address: 'Закрытая ул., 1',
      lat: 55.751,
      dailyHours: { open: '08:00', close: '12:00' },
    },
    { address: 'Пустая ул., 2', lat: 55.752, qty: 0 },
    { address: 'Дальняя ул., 3', lat: 55.77 },
    { address: 'Соседняя ул., 4', lat: 55.76 },
    { address: 'Любимая ул., 5', lat: 55.8, isFavorite: true },
  ]);

  await screen.findByText('Есть в 4 аптеках');

  expect(listAddresses()).toEqual([
    'Любимая ул., 5',
    'Соседняя ул., 4',
    'Дальняя ул., 3',
  ]);
});

test('a pharmacy row gives the price, the distance and the quantity', async () => {
  await openProduct([{ lat: 55.7527, qty: 14 }]);

  expect(
    await screen.findByRole('button', { name: /Тверская ул., 6/ }),
  ).toHaveTextContent(/196,00 ₽.*300 м · Круглосуточно.*В наличии 14 шт\./);
});

test('leaves the pharmacies that hold at least the entered quantity', async () => {
  await openProduct([
    { address: 'Малая ул., 1', qty: 39 },
    { address: 'Большая ул., 2', qty: 40 },
  ]);

  await enterMinQty('40');

  await screen.findByText('Есть в 1 аптеке');
  expect(listAddresses()).toEqual(['Большая ул., 2']);
});

test('names the largest quantity when no pharmacy holds enough', async () => {
  await openProduct([{ qty: 25 }, { qty: 3 }]);

  await enterMinQty('40');

  expect(
    await screen.findByText(
      'Столько нет ни в одной аптеке. Больше всего — 25 шт.',
    ),
  ).toBeOnTheScreen();
});

test('«Все аптеки» keeps the entered quantity', async () => {
  const app = await openProduct([{ qty: 50 }]);
  await enterMinQty('40');
  await screen.findByText('От 40 шт.');

  await pressButton('Все аптеки');

  expect(app.getRoute().name).toBe('PharmacyMap');
  expect(await screen.findByText('От 40 шт.')).toBeOnTheScreen();
});

test('says when no pharmacy has the product', async () => {
  await openProduct([{ qty: 0 }]);

  expect(
    await screen.findByText('Сейчас товара нет ни в одной аптеке.'),
  ).toBeOnTheScreen();
});

test('marks stock with its time offline', async () => {
  const app = await openProduct([{ qty: 14 }]);
  await screen.findByText('В наличии 14 шт.');

  app.goOffline();

  expect(
    await screen.findByText('Наличие на 14 января, 14:20'),
  ).toBeOnTheScreen();
});
