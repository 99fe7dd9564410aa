import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { selectStoredReads } from '../../../src/redux/slices/readCacheSlice';
import { listRowNames } from '../support/productRows';
import {
  createErrorResponse,
  hangRequest,
  matchRequests,
} from '../support/requestHandlers';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

async function openSearch(query, options) {
  await server.replaceTestCatalog({
    products: [
      { name: 'Нурофен', form: 'Суспензия', priceKopecks: 30_000 },
      { name: 'Амброксол', form: 'Сироп', priceKopecks: 10_000 },
    ],
  });

  return renderApp({
    server,
    route: { name: 'Search', params: { query } },
    ...options,
  });
}

function changeQuery(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

test('shows results as the user types, without a submit', async () => {
  await openSearch();

  await userEvent.type(screen.getByRole('searchbox'), 'нур');

  expect(await screen.findByText('Найден 1 товар')).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['Нурофен']);
});

test('sends one request for a burst of keystrokes', async () => {
  const app = await openSearch();

  ['н', 'ну', 'нур'].forEach(changeQuery);
  await screen.findByText('Найден 1 товар');

  expect(
    app.requests.filter(request => request.includes('query=')),
  ).toHaveLength(1);
});

test('a late response does not replace a newer one', async () => {
  const app = await openSearch();
  let releaseResponse;
  app.interceptRequests(
    matchRequests('GET /products?query=', async (_request, forward) => {
      await new Promise(resolve => {
        releaseResponse = resolve;
      });
      return forward();
    }),
  );
  changeQuery('нурофен');
  await waitFor(() => expect(releaseResponse).toBeDefined());
  app.interceptRequests();
  changeQuery('амброксол');
  await screen.findByText('Амброксол');

  releaseResponse();
  await app.waitForState(
    state =>
      selectStoredReads(state).some(({ cacheKey }) =>
        cacheKey.includes('нурофен'),
      ),
    true,
  );

  expect(listRowNames()).toEqual(['Амброксол']);
});

test('keeps the previous rows while the next query loads', async () => {
  const app = await openSearch('нурофен');
  await screen.findByText('Нурофен');
  app.interceptRequests(matchRequests('GET /products', hangRequest));

  changeQuery('амброксол');
  await waitFor(() =>
    expect(app.requests.join()).toContain(encodeURI('амброксол')),
  );

  expect(listRowNames()).toEqual(['Нурофен']);
});

test("does not present the previous query's rows after a failure", async () => {
  const app = await openSearch('нурофен');
  await screen.findByText('Нурофен');
  app.interceptRequests(
    matchRequests('GET /products', () => createErrorResponse(500)),
  );

  changeQuery('амброксол');

  expect(await screen.findByText('Не удалось загрузить')).toBeOnTheScreen();
  expect(listRowNames()).toEqual([]);
});

test('Retry repeats a failed search', async () => {
  const app = await openSearch('нурофен', {
    handleRequest: matchRequests('GET /products', () =>
      createErrorResponse(500),
    ),
  });
  const retryButton = await screen.findByRole('button', { name: 'Повторить' });
  app.interceptRequests();

  await userEvent.press(retryButton);

  expect(await screen.findByText('Нурофен')).toBeOnTheScreen();
});

test('names the corrected query', async () => {
  await openSearch('нурафен');

  expect(
    await screen.findByText('Показаны результаты по запросу «нурофен»'),
  ).toBeOnTheScreen();
});

test('shows no correction for a query that matches as typed', async () => {
  await openSearch('нурофен');
  await screen.findByText('Найден 1 товар');

  expect(screen.queryByText(/Показаны результаты/)).not.toBeOnTheScreen();
});

test('names a dropped form word', async () => {
  await openSearch('нурофен сироп');

  expect(
    await screen.findByText('С уточнением «сироп» ничего не нашлось'),
  ).toBeOnTheScreen();
});

test.each([
  ['Сканировать упаковку', 'Scanner'],
  ['Спросить фармацевта', 'Chat'],
])('«%s» in the empty state opens %s', async (name, routeName) => {
  const app = await openSearch('абырвалг', {
    customer: await server.createTestCustomer(),
  });

  await pressButton(name);

  expect(app.getRoute().name).toBe(routeName);
});

test('shows stored results offline after a restart', async () => {
  const app = await openSearch('нурофен');
  await screen.findByText('Найден 1 товар');
  app.goOffline();

  await app.restart({
    route: { name: 'Search', params: { query: 'нурофен' } },
  });

  expect(
    await screen.findByText('Нет сети. Данные могли устареть'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Нурофен')).toBeOnTheScreen();
});
