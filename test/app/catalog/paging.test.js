import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { listRowNames } from '../support/productRows';
import { createErrorResponse } from '../support/requestHandlers';
import { setListViewportHeight } from '../support/setListViewportHeight';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function openList({
  productCount,
  viewportHeight = 10_000,
  handleRequest,
}) {
  const products = Array.from({ length: productCount }, (_, index) => ({
    name: `Бинт ${index + 1}`,
  }));
  await server.replaceTestCatalog({ products });
  setListViewportHeight(viewportHeight);

  return renderApp({
    server,
    handleRequest,
    route: { name: 'Search', params: { query: 'бинт' } },
  });
}

function waitForRowCount(rowCount) {
  return waitFor(() => expect(listRowNames()).toHaveLength(rowCount));
}

test('loads page after page with no repeated or skipped row', async () => {
  await openList({ productCount: 45 });

  await waitForRowCount(45);

  expect(new Set(listRowNames()).size).toBe(45);
  expect(screen.queryByText('Показать ещё')).not.toBeOnTheScreen();
});

test('keeps the loaded rows when the next page fails, and Retry loads it', async () => {
  const app = await openList({
    productCount: 25,
    handleRequest: (request, forward) =>
      request.includes('cursor=') ? createErrorResponse(500) : forward(),
  });
  const retryButton = await screen.findByText('Повторить');
  await waitForRowCount(20);
  app.interceptRequests();

  await userEvent.press(retryButton);

  await waitForRowCount(25);
});

test('requests no second page while the end of the list is far', async () => {
  const app = await openList({ productCount: 25, viewportHeight: 400 });

  await screen.findByText('Найдено 25 товаров');

  expect(app.requests.filter(request => request.includes('cursor='))).toEqual(
    [],
  );
});

test("shows a count above the server's limit as «1 000+»", async () => {
  await openList({ productCount: 1001, viewportHeight: 400 });

  expect(await screen.findByText('Найдено 1 000+ товаров')).toBeOnTheScreen();
});
