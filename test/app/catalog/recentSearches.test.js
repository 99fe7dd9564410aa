import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import recentSearchesReducer, {
  recentSearchAdded,
  selectRecentSearches,
} from '../../../src/redux/slices/recentSearchesSlice';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

async function openSearch(query) {
  await server.replaceTestCatalog({
    products: [{ name: 'Нурофен', categoryPath: ['Лекарства'] }],
  });

  return renderApp({ server, route: { name: 'Search', params: { query } } });
}

test('saves the corrected query that led to a product, and not its prefixes', async () => {
  const app = await openSearch('нур');
  await screen.findByText('Найден 1 товар');
  fireEvent.changeText(screen.getByRole('searchbox'), 'нурафен');
  await screen.findByText(/Показаны результаты/);

  await userEvent.press(screen.getByText('Нурофен'));

  await app.waitForState(selectRecentSearches, ['нурофен']);
});

test('does not save a query without results', async () => {
  const app = await openSearch('абырвалг');
  await screen.findByText('Ничего не нашлось');

  app.goBack();

  expect(app.select(selectRecentSearches)).toEqual([]);
});

test('repeats a recent search from the catalog after a restart', async () => {
  const app = await openSearch('нурофен');
  await screen.findByText('Найден 1 товар');
  app.goBack();
  await app.restart({ route: { name: 'CatalogTab' } });

  await pressButton('нурофен');

  expect(await screen.findByText('Найден 1 товар')).toBeOnTheScreen();
});

test('«Очистить» removes the recent searches', async () => {
  const app = await openSearch();
  app.dispatch(recentSearchAdded('тонометр'));

  await pressButton('Очистить');

  expect(screen.queryByText('тонометр')).not.toBeOnTheScreen();
});

test('moves a repeated query to the front, ignoring case', () => {
  const state = recentSearchesReducer(
    { queries: ['бинт', 'нурофен'] },
    recentSearchAdded('Нурофен'),
  );

  expect(state.queries).toEqual(['Нурофен', 'бинт']);
});

test('keeps the ten latest queries', () => {
  const state = recentSearchesReducer(
    { queries: [...'0123456789'] },
    recentSearchAdded('бинт'),
  );

  expect(state.queries).toEqual(['бинт', ...'012345678']);
});
