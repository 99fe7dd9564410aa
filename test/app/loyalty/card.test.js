import { screen, userEvent } from '@testing-library/react-native';
import { selectCart } from '../../../src/redux/slices/cartSlice';
import { renderApp } from '../support/renderApp';
import { createErrorResponse, matchRequests } from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();
const route = { name: 'LoyaltyTab' };

/** A customer with 500 bonuses, of which 200 expire on 24 January. */
async function createCardholder() {
  const customer = await server.createTestCustomer();
  await server.creditTestBonuses({ customer, amount: 300 });
  await server.creditTestBonuses({
    customer,
    amount: 200,
    expiresAt: '2027-01-24',
  });

  return customer;
}

test('shows a guest what the card gives, and opens sign-in', async () => {
  const app = await renderApp({ server, route });
  expect(
    await screen.findByText('Оплачивайте до 30% покупки'),
  ).toBeOnTheScreen();

  await pressButton('Войти и получить карту');

  expect(app.getRoute().name).toBe('SignIn');
});

test('explains the empty sections of a new card', async () => {
  await renderApp({
    server,
    customer: await server.createTestCustomer(),
    route,
  });

  expect(await screen.findByText('0 бонусов')).toBeOnTheScreen();
  expect(await screen.findByText('Купонов пока нет')).toBeOnTheScreen();
  expect(await screen.findByText('Операций пока нет')).toBeOnTheScreen();
});

test('shows the tier and how far the next one is', async () => {
  const customer = await server.createTestCustomer();
  await server.createTestPurchase({ customer, subtotalKopecks: 1_840_000 });

  await renderApp({ server, customer, route });

  expect(await screen.findByText('Серебряный · скидка 3%')).toBeOnTheScreen();
  expect(screen.getByText('11 600,00 ₽')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', { name: 'До Золотого уровня' }),
  ).toHaveAccessibilityValue({ now: 42 });
});

test('shows no next tier at the highest one', async () => {
  const customer = await server.createTestCustomer();
  await server.createTestPurchase({ customer, subtotalKopecks: 3_000_000 });

  await renderApp({ server, customer, route });

  expect(await screen.findByText('У вас высший уровень')).toBeOnTheScreen();
  expect(screen.queryByText(/^До .* уровня$/)).toBeNull();
});

test('shows expiry dates after the third on request', async () => {
  const customer = await server.createTestCustomer();
  for (const amount of [1, 2, 3, 5]) {
    await server.creditTestBonuses({
      customer,
      amount,
      expiresAt: `2027-02-0${amount}`,
    });
  }
  await renderApp({ server, customer, route });
  expect(await screen.findByText('1 бонус сгорит 1 февраля')).toBeOnTheScreen();
  expect(screen.queryByText('5 бонусов сгорят 5 февраля')).toBeNull();

  await pressButton('Показать все даты');

  expect(screen.getByText('5 бонусов сгорят 5 февраля')).toBeOnTheScreen();
});

test('applies a coupon to the cart and removes it', async () => {
  const customer = await server.createTestCustomer();
  await server.createTestCoupon({
    customer,
    code: 'ЗИМА10',
    title: 'Зимняя скидка',
  });
  const app = await renderApp({ server, customer, route });

  await pressButton('Применить: Зимняя скидка');
  expect(app.select(selectCart).couponCode).toBe('ЗИМА10');

  await pressButton('Убрать: Зимняя скидка');
  expect(app.select(selectCart).couponCode).toBeNull();
});

test('explains how the card works', async () => {
  await renderApp({
    server,
    customer: await server.createTestCustomer(),
    route,
  });

  await pressButton('Как работает карта');

  expect(
    await screen.findByText('Бонусы действуют 180 дней'),
  ).toBeOnTheScreen();
});

test('opens the barcode full screen after an offline restart', async () => {
  const app = await renderApp({
    server,
    customer: await createCardholder(),
    route,
  });
  await screen.findByText('500 бонусов');
  await app.restart({ route, beforeStart: app.goOffline });

  await pressButton('Открыть штрихкод карты на весь экран');

  expect(
    await screen.findByText('Покажите штрихкод на кассе'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^2 \d{6} \d{6}$/)).toBeOnTheScreen();
});

test('excludes the bonuses that expired while the phone was offline', async () => {
  const app = await renderApp({
    server,
    customer: await createCardholder(),
    route,
  });
  await screen.findByText('500 бонусов');
  await app.services.clock.setNow(new Date('2027-01-25T00:00+03:00'));

  await app.restart({ route, beforeStart: app.goOffline });

  expect(await screen.findByText('300 бонусов')).toBeOnTheScreen();
  expect(screen.queryByText(/сгорят 24 января/)).toBeNull();
});

test('shows a point-of-sale purchase when the barcode closes', async () => {
  const customer = await createCardholder();
  const app = await renderApp({ server, customer, route });
  await app.waitForSocket();
  await pressButton('Открыть штрихкод карты на весь экран');

  await server.createTestPurchase({ customer, subtotalKopecks: 100_000 });
  await pressButton('Назад');

  expect(await screen.findByText('530 бонусов')).toBeOnTheScreen();
  expect(
    await screen.findByText('Бонусы за покупку в аптеке'),
  ).toBeOnTheScreen();
});

test('loads the card on Retry after a server error', async () => {
  const handleRequest = matchRequests('GET /loyalty/card', () =>
    createErrorResponse(500),
  );
  const app = await renderApp({
    server,
    customer: await createCardholder(),
    route,
    handleRequest,
  });
  await app.waitForSocket();
  await screen.findByText('Не удалось загрузить');

  app.interceptRequests();
  await pressButton('Повторить');

  expect(await screen.findByText('500 бонусов')).toBeOnTheScreen();
});

test('keeps the card usable when only the coupons fail to load', async () => {
  const handleRequest = matchRequests('GET /coupons', () =>
    createErrorResponse(500),
  );

  await renderApp({
    server,
    customer: await createCardholder(),
    route,
    handleRequest,
  });

  expect(await screen.findByText('Не удалось загрузить')).toBeOnTheScreen();
  expect(screen.getByText('500 бонусов')).toBeOnTheScreen();
});

test("opens the card from Home's tile with the balance and the nearest expiry", async () => {
  const app = await renderApp({ server, customer: await createCardholder() });
  expect(await screen.findByText('500')).toBeOnTheScreen();

  await userEvent.press(screen.getByText('200 сгорят 24 января'));

  expect(app.getRoute().name).toBe('LoyaltyTab');
});
