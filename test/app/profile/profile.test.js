import { screen, waitFor } from '@testing-library/react-native';
import { selectIsSignedIn } from '../../../src/redux/slices/sessionSlice';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  enterMailedCode,
  fillField,
  pressButton,
  pressControl,
} from '../support/userActions';

const server = setUpTestServer();

async function renderProfile() {
  const customer = await server.createTestCustomer();

  return {
    customer,
    app: await renderApp({ server, customer, route: { name: 'ProfileTab' } }),
  };
}

test('shows a saved phone number on return to the profile', async () => {
  await renderProfile();
  await pressButton(/Анна Соколова/);
  await fillField('Телефон', '8 (903) 765-43-21');

  await pressButton('Сохранить');

  expect(await screen.findByText('+7 903 765-43-21')).toBeOnTheScreen();
});

test('asks before discarding an edited name', async () => {
  await renderProfile();
  await pressButton(/Анна Соколова/);
  await fillField('Имя', 'Мария');

  await pressButton('Назад');

  expect(await screen.findByText('Выйти без сохранения?')).toBeOnTheScreen();
});

test('switches the language', async () => {
  await renderProfile();
  await pressButton(/Язык/);

  await pressControl('radio', /English/);

  expect(await screen.findByText('Delete my data')).toBeOnTheScreen();
});

test('saves a mail setting to the account', async () => {
  const { customer } = await renderProfile();
  await pressButton(/Уведомления/);

  await pressControl('switch', 'Сгорающие бонусы');

  await waitFor(async () =>
    expect((await customer.api.get('/me')).body.bonusMailEnabled).toBe(false),
  );
});

test('signs out after a confirmation', async () => {
  const { app } = await renderProfile();
  await pressButton(/Выйти/);

  await pressButton('Да, выйти');

  await waitFor(() => expect(app.select(selectIsSignedIn)).toBe(false));
});

test('names the bonuses and active orders that a deletion would lose', async () => {
  const fixture = await server.createPickupFixture();
  await server.createTestOrder(fixture);
  await server.creditTestBonuses({ customer: fixture.customer, amount: 1240 });

  await renderApp({
    server,
    customer: fixture.customer,
    route: { name: 'DeleteAccount' },
  });

  expect(
    await screen.findByText('Вы потеряете 1 240 бонусов'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Отменим 1 активный заказ')).toBeOnTheScreen();
});

test('deletes the account with the mailed code and signs out', async () => {
  const { app, customer } = await renderProfile();
  await pressButton(/Удалить мои данные/);
  await pressButton('Получить код для удаления');

  await enterMailedCode(server, customer.email);

  expect(await screen.findByText('Ваши данные удалены')).toBeOnTheScreen();
  expect(app.select(selectIsSignedIn)).toBe(false);
  expect((await customer.api.get('/me')).status).toBe(401);
});
