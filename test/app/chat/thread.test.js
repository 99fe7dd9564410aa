import { MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  selectSentMessages,
  selectUnreadCount,
} from '../../../src/redux/slices/chatSelectors';
import { selectDeliveries } from '../support/chatActions';
import { renderApp } from '../support/renderApp';
import { createErrorResponse, matchRequests } from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

const route = { name: 'Chat' };

test('the empty thread says what to ask, and to call 103 in an emergency', async () => {
  await renderApp({
    server,
    customer: await server.createTestCustomer(),
    route,
  });

  expect(await screen.findByText(/Подберём аналог/)).toBeOnTheScreen();
  expect(screen.getByText('В экстренном случае звоните 103')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Отправить' })).toBeDisabled();
});

test('"Ask a pharmacist" attaches the product, also when a guest signs in first', async () => {
  const product = await server.createTestProduct();
  const app = await renderApp({
    server,
    route: { name: 'Product', params: { productId: product.id } },
  });
  await pressButton(/Спросить фармацевта/);
  await screen.findByRole('button', { name: 'Войти' });
  await app.signIn(await server.createTestCustomer());
  await screen.findByRole('button', { name: 'Убрать товар' });

  await pressButton('Отправить');

  await app.waitForState(selectDeliveries, ['sent']);
  expect(app.select(selectSentMessages)[0].productId).toBe(product.id);
});

test("a reply's product card shows today's price and opens the product", async () => {
  const customer = await server.createTestCustomer();
  const product = await server.createTestProduct({
    name: 'Ибупрофен',
    priceKopecks: 9700,
  });
  await server.createTestReply({ customer, productId: product.id });
  const app = await renderApp({ server, customer, route });
  await screen.findByText(/97,00/);

  await pressButton(/^Ибупрофен/);

  expect(app.getRoute()).toMatchObject({
    name: 'Product',
    params: { productId: product.id },
  });
});

test('a product card says when the product is no longer sold', async () => {
  const customer = await server.createTestCustomer();
  const product = await server.createTestProduct({ active: false });
  await server.createTestReply({ customer, productId: product.id });

  await renderApp({ server, customer, route });

  expect(await screen.findByText('Больше не продаётся')).toBeOnTheScreen();
});

test('draws one separator for each day', async () => {
  const customer = await server.createTestCustomer();
  await server.clock.advanceBy(-MS_PER_DAY);
  await server.createTestReplies({ customer, count: 2 });
  await server.clock.advanceBy(MS_PER_DAY);
  await server.createTestReplies({ customer, count: 2 });

  await renderApp({ server, customer, route });

  expect(await screen.findAllByText('Вчера')).toHaveLength(1);
  expect(screen.getAllByText('Сегодня')).toHaveLength(1);
});

test('loads older history on scroll', async () => {
  const customer = await server.createTestCustomer();
  await server.createTestReplies({ customer, count: 55 });
  const app = await renderApp({ server, customer, route });
  const latestMessage = await screen.findByText('Ответ 55');
  expect(app.select(selectSentMessages)).toHaveLength(50);

  fireEvent(latestMessage, 'endReached');

  await app.waitForState(state => selectSentMessages(state).length, 55);
});

test("Home's shortcut counts unread replies until the chat is opened", async () => {
  const customer = await server.createTestCustomer();
  await server.createTestMessage({ customer });
  await server.createTestReplies({ customer, count: 2 });
  const app = await renderApp({ server, customer });

  await pressButton(/, 2 новых сообщения$/);

  await app.waitForState(selectUnreadCount, 0);
});

test('offers Retry when the history cannot be loaded', async () => {
  const customer = await server.createTestCustomer();
  await server.createTestReply({ customer, text: 'Добрый день' });
  const handleRequest = matchRequests('GET /chat/messages', () =>
    createErrorResponse(500),
  );
  const app = await renderApp({ server, customer, route, handleRequest });
  await app.waitForSocket();
  const retryButton = await screen.findByRole('button', { name: 'Повторить' });
  app.interceptRequests();

  fireEvent.press(retryButton);

  expect(screen.queryByRole('button', { name: 'Повторить' })).toBeNull();
  expect(await screen.findByText('Добрый день')).toBeOnTheScreen();
});

test('keeps text past the limit and says why it cannot be sent', async () => {
  await renderApp({
    server,
    customer: await server.createTestCustomer(),
    route,
  });

  fireEvent.changeText(
    await screen.findByLabelText('Сообщение'),
    'я'.repeat(4001),
  );

  expect(
    await screen.findByText('Сократите сообщение до 4000 знаков'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Отправить' })).toBeDisabled();
});
