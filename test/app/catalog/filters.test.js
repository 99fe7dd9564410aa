import { screen, waitFor } from '@testing-library/react-native';
import { selectFavoritePharmacyId } from '../../../src/redux/slices/sessionSlice';
import { listRowNames } from '../support/productRows';
import { createErrorResponse, matchRequests } from '../support/requestHandlers';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressControl } from '../support/userActions';

const server = setUpTestServer();

/** Returns the pharmacy, which has Нурофен alone. */
async function createCatalog() {
  await server.deactivateTestPharmacies();
  const pharmacy = await server.createTestPharmacy();
  const [product] = await server.replaceTestCatalog({
    products: [
      {
        name: 'Нурофен',
        priceKopecks: 20_000,
        categoryPath: ['Лекарства', 'Боль'],
      },
      {
        name: 'Амоксициллин',
        priceKopecks: 30_000,
        rx: true,
        categoryPath: ['Лекарства', 'Антибиотики'],
      },
      { name: 'Бинт', priceKopecks: 10_000, categoryPath: ['Перевязка'] },
    ],
  });
  await server.setTestStock({ pharmacy, product, qty: 5 });

  return pharmacy;
}

function openFilters(customer) {
  return renderApp({
    server,
    customer,
    route: { name: 'Search', params: { initialFocus: 'filters' } },
  });
}

function openSearch(params, customer) {
  return renderApp({ server, customer, route: { name: 'Search', params } });
}

function waitForRows(expectedNames) {
  return waitFor(() => expect(listRowNames()).toEqual(expectedNames));
}

test.each([
  ['По рецепту', ['Амоксициллин']],
  ['Без рецепта', ['Нурофен', 'Бинт']],
  ['В вашей аптеке', ['Нурофен']],
])('the chip «%s» leaves %j', async (name, expectedNames) => {
  const pharmacy = await createCatalog();
  await openSearch(
    {},
    await server.createTestCustomer({ favoritePharmacyId: pharmacy.id }),
  );

  await pressControl('checkbox', name);

  await waitForRows(expectedNames);
});

test('the filter sheet counts the results of the current choice', async () => {
  await createCatalog();
  await openFilters();
  await screen.findByRole('button', { name: 'Показать товары, 3' });

  await pressControl('radio', 'По рецепту');

  expect(
    await screen.findByRole('button', { name: 'Показать товары, 1' }),
  ).toBeOnTheScreen();
});

test('the category filter reveals and applies a subcategory', async () => {
  await createCatalog();
  await openSearch();

  await pressControl('button', 'Категория');
  await pressControl('radio', 'Лекарства');
  await pressControl('radio', 'Антибиотики');

  await waitForRows(['Амоксициллин']);
});

test.each([
  ['Сначала дешевле', ['Бинт', 'Нурофен', 'Амоксициллин']],
  ['Сначала дороже', ['Амоксициллин', 'Нурофен', 'Бинт']],
  ['По названию', ['Амоксициллин', 'Бинт', 'Нурофен']],
])('the sort «%s» gives %j', async (name, expectedNames) => {
  const pharmacy = await createCatalog();
  await openSearch({ pharmacyId: pharmacy.id });

  await pressControl('button', 'Сортировка');
  await pressControl('radio', name);

  await waitForRows(expectedNames);
});

test('the stock filter without a favorite pharmacy asks for one, then applies', async () => {
  const pharmacy = await createCatalog();
  const app = await openSearch();

  await pressControl('checkbox', 'В вашей аптеке');
  await pressControl('button', /Тверская ул., 6/);

  await waitForRows(['Нурофен']);
  expect(app.select(selectFavoritePharmacyId)).toBe(pharmacy.id);
});

test('a failure to save the favorite pharmacy is shown inside the sheet', async () => {
  await createCatalog();
  const app = await openSearch({}, await server.createTestCustomer());
  app.interceptRequests(
    matchRequests('PATCH /me', () =>
      createErrorResponse(404, 'PHARMACY_NOT_FOUND', 'Аптека не найдена'),
    ),
  );

  await pressControl('checkbox', 'В вашей аптеке');
  await pressControl('button', /Тверская ул., 6/);

  expect(
    await screen.findByRole('alert', { name: 'Аптека не найдена' }),
  ).toBeOnTheScreen();
});

test("lists the stock of the route's pharmacy under its address", async () => {
  const pharmacy = await createCatalog();

  await openSearch({ pharmacyId: pharmacy.id, inStock: true });

  await waitForRows(['Нурофен']);
  expect(await screen.findByText('Тверская ул., 6')).toBeOnTheScreen();
  expect(screen.getByText('Есть в этой аптеке')).toBeOnTheScreen();
});

test('offers a reset when filters hide every result', async () => {
  const pharmacy = await createCatalog();
  await openSearch({ query: 'бинт', pharmacyId: pharmacy.id, inStock: true });

  await pressControl('button', 'Сбросить фильтры');

  await waitForRows(['Бинт']);
});

test.each([
  ['Есть в вашей аптеке', 3, 0],
  ['В других аптеках', 0, 3],
  ['Нет в наличии', 0, 0],
])(
  'a row says «%s» with %d at the favorite and %d elsewhere',
  async (label, favoriteQty, otherQty) => {
    const favorite = await server.createTestPharmacy();
    const [product] = await server.replaceTestCatalog({
      products: [{ name: 'Нурофен' }],
    });
    await server.setTestStock({
      pharmacy: favorite,
      product,
      qty: favoriteQty,
    });
    await server.setTestStock({
      pharmacy: await server.createTestPharmacy(),
      product,
      qty: otherQty,
    });

    await openSearch(
      { query: 'нурофен' },
      await server.createTestCustomer({ favoritePharmacyId: favorite.id }),
    );

    expect(await screen.findByText(label)).toBeOnTheScreen();
  },
);
