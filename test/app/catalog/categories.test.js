import { screen } from '@testing-library/react-native';
import { listRowNames } from '../support/productRows';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

async function openCatalog(products) {
  await server.replaceTestCatalog({ products });

  return renderApp({ server, route: { name: 'CatalogTab' } });
}

const NESTED_PRODUCTS = [
  {
    name: 'Амоксициллин',
    categoryPath: ['Лекарства', 'Антибиотики', 'Пенициллины'],
  },
  { name: 'Нурофен', categoryPath: ['Лекарства', 'Боль'] },
  { name: 'Бинт', categoryPath: ['Перевязка'] },
];

test('opens subcategories down to the products of the third level', async () => {
  await openCatalog(NESTED_PRODUCTS);

  await pressButton('Лекарства');
  await pressButton('Антибиотики, 1 товар');
  await pressButton('Пенициллины, 1 товар');

  await screen.findByText('Найден 1 товар');
  expect(listRowNames()).toEqual(['Амоксициллин']);
});

test('«Все товары» lists the products of every subcategory', async () => {
  await openCatalog(NESTED_PRODUCTS);

  await pressButton('Лекарства');
  await pressButton(/Все товары/);

  await screen.findByText('Найдено 2 товара');
  expect(listRowNames().sort()).toEqual(['Амоксициллин', 'Нурофен']);
});

test('replaces a single top category with its subcategories', async () => {
  await openCatalog(NESTED_PRODUCTS.slice(0, 2));

  expect(
    await screen.findByRole('button', { name: 'Антибиотики' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Лекарства')).not.toBeOnTheScreen();
});

test('lists every category when there are more than eight', async () => {
  await openCatalog(
    Array.from({ length: 9 }, (_, index) => ({
      name: 'Бинт',
      categoryPath: [`Раздел ${index}`],
    })),
  );

  expect(await screen.findAllByLabelText(/^Раздел \d$/)).toHaveLength(8);
  expect(screen.getAllByLabelText(/^Раздел \d, 1 товар$/)).toHaveLength(9);
});

test('lists the products of a catalog that has no categories', async () => {
  await openCatalog([{ name: 'Бинт' }]);

  expect(await screen.findByText('Бинт')).toBeOnTheScreen();
});

test('shows the empty state of a catalog without products', async () => {
  await openCatalog([]);

  expect(await screen.findByText('Здесь пока нет товаров')).toBeOnTheScreen();
});
