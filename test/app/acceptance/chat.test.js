import { screen } from '@testing-library/react-native';
import { listServerTexts } from '../support/chatActions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { fillField, pressButton } from '../support/userActions';

const server = setUpTestServer();

test('Offline chat queue', async () => {
  const customer = await server.createTestCustomer();
  const app = await renderApp({ server, customer, route: { name: 'Chat' } });
  await app.waitForSocket();
  app.goOffline();

  await fillField('Сообщение', 'Есть аналог?');
  await pressButton('Отправить');

  expect(await screen.findByText('Ждёт отправки')).toBeOnTheScreen();
  expect(await listServerTexts(customer)).toEqual([]);

  app.goOnline();

  expect(
    await screen.findByLabelText('Вы, 14:20, Отправлено'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Есть аналог?')).toHaveLength(1);
  expect(await listServerTexts(customer)).toEqual(['Есть аналог?']);
});
