import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { requestLocation } from '../../../src/redux/slices/locationSlice';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton, pressControl } from '../support/userActions';

const server = setUpTestServer();

beforeEach(() => server.deactivateTestPharmacies());

async function openList(params) {
  const app = await renderApp({
    server,
    route: { name: 'PharmacyMap', params: { initialView: 'list', ...params } },
  });
  await screen.findAllByText(/^ул\. /);

  return app;
}

// FlashList recycles its rows, so their order in the tree is the list's only on the first render.
function listAddresses() {
  return screen.queryAllByText(/^ул\. /).map(({ props }) => props.children);
}

async function createStockFixture() {
  const product = await server.createTestProduct({ priceKopecks: 19_600 });
  for (const qty of [0, 2, 50]) {
    const pharmacy = await server.createTestPharmacy({
      address: `ул. Арбат, ${qty}`,
    });
    await server.setTestStock({ pharmacy, product, qty });
  }

  return { productId: product.id };
}

test('sorts alphabetically without a location', async () => {
  for (const address of ['ул. Петровка, 1', 'ул. Арбат, 10', 'ул. Арбат, 9']) {
    await server.createTestPharmacy({ address });
  }

  await openList();

  expect(listAddresses()).toEqual([
    'ул. Арбат, 9',
    'ул. Арбат, 10',
    'ул. Петровка, 1',
  ]);
});

test('sorts by distance with a location', async () => {
  await server.createTestPharmacy({
    address: 'ул. Арбат, 1',
    lat: 55.8,
    lng: 37.6,
  });
  await server.createTestPharmacy({
    address: 'ул. Петровка, 1',
    metro: 'Чеховская',
    lat: 55.71,
    lng: 37.6,
  });

  await renderApp({
    server,
    route: { name: 'PharmacyMap', params: { initialView: 'list' } },
    beforeRender({ services, dispatch }) {
      services.location.setPosition({ lat: 55.7, lng: 37.6 });

      return dispatch(requestLocation());
    },
  });

  expect(
    await screen.findByText('Чеховская · 1,1 км от вас'),
  ).toBeOnTheScreen();
  expect(listAddresses()).toEqual(['ул. Петровка, 1', 'ул. Арбат, 1']);
});

test.each(['дежурная', 'ПРОФСОЮЗНАЯ 129', 'м. теплый стан'])(
  'finds a pharmacy by "%s"',
  async text => {
    await server.createTestPharmacy({ address: 'ул. Арбат, 1' });
    await server.createTestPharmacy({
      name: 'Дежурная аптека',
      address: 'ул. Профсоюзная, 129',
      metro: 'Тёплый Стан',
    });
    await openList();

    fireEvent.changeText(screen.getByRole('searchbox'), text);

    await waitFor(() =>
      expect(listAddresses()).toEqual(['ул. Профсоюзная, 129']),
    );
  },
);

test('"open now" drops closed pharmacies and those with unknown hours', async () => {
  await server.createTestPharmacy({
    address: 'ул. Арбат, 1',
    dailyHours: { open: '08:00', close: '22:00' },
  });
  await server.createTestPharmacy({
    address: 'ул. Арбат, 2',
    dailyHours: { open: '08:00', close: '14:00' },
  });
  await server.createTestPharmacy({ address: 'ул. Арбат, 3', hours: null });
  await openList();

  await pressControl('checkbox', 'Открыто сейчас');

  expect(listAddresses()).toEqual(['ул. Арбат, 1']);
});

test('offers to reset filters that match nothing', async () => {
  await server.createTestPharmacy({ address: 'ул. Арбат, 1', hours: null });
  await openList();
  await pressControl('checkbox', '24 часа');

  await pressButton('Сбросить фильтры');

  expect(await screen.findByText('ул. Арбат, 1')).toBeOnTheScreen();
});

test("shows a product's quantity and price at each pharmacy", async () => {
  await openList(await createStockFixture());

  expect(screen.getByText('Нет в наличии')).toBeOnTheScreen();
  expect(screen.getByText('Всего 2 шт.')).toBeOnTheScreen();
  expect(screen.getByText('В наличии 50 шт.')).toBeOnTheScreen();
  expect(screen.getAllByText('196,00 ₽')).toHaveLength(2);
});

test('"in stock" drops pharmacies without the product', async () => {
  await openList(await createStockFixture());

  await pressControl('checkbox', 'В наличии');

  expect(listAddresses().sort()).toEqual(['ул. Арбат, 2', 'ул. Арбат, 50']);
});

test('finds the pharmacies that have at least 40 packs', async () => {
  await openList(await createStockFixture());

  await pressButton('Количество');
  await userEvent.paste(await screen.findByDisplayValue('1'), '40');
  await pressButton('Готово');

  await waitFor(() => expect(listAddresses()).toEqual(['ул. Арбат, 50']));
});

test('says how old the stock is when offline', async () => {
  const pharmacy = await server.createTestPharmacy({ address: 'ул. Арбат, 1' });
  const product = await server.createStockedProduct({ pharmacy });
  const app = await openList({ productId: product.id });

  await app.goOffline();

  expect(
    await screen.findByText('Наличие на 14 января, 14:20'),
  ).toBeOnTheScreen();
});
