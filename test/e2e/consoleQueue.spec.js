import { expect } from '@playwright/test';
import { createTestCustomer } from '../support/factories/accounts.js';
import {
  advanceTestOrder,
  createPickupFixture,
  createTestOrder,
} from '../support/factories/orders.js';
import { test } from './support/consoleFixtures.js';
import {
  blockSignals,
  clickButton,
  countTones,
  getOrderCard,
} from './support/consolePage.js';

function getSection(page, name) {
  return page.getByRole('region', { name, exact: true });
}

function getToneCount(page) {
  return page.evaluate(() => window.toneCount);
}

async function allowAudio(page) {
  await page.getByRole('heading', { name: 'Заказы' }).click();
  await expect(page.getByText('чтобы слышать новые заказы')).toBeHidden();
}

test('lists new orders oldest first, above those that await pickup', async ({
  server,
  openPharmacistConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const readyOrder = await createTestOrder(server, {
    ...fixture,
    status: 'ready',
  });
  const firstOrder = await createTestOrder(server, fixture);
  const secondOrder = await createTestOrder(server, fixture);

  const page = await openPharmacistConsole(fixture);

  await expect(getSection(page, 'Заказы').getByRole('link')).toContainText([
    firstOrder.number,
    secondOrder.number,
    readyOrder.number,
  ]);
});

test('loads the orders after the first 20 on request', async ({
  server,
  openPharmacistConsole,
}) => {
  const { pharmacy, cart } = await createPickupFixture(server);
  for (let index = 0; index < 21; index += 1) {
    await createTestOrder(server, {
      customer: await createTestCustomer(server),
      cart,
    });
  }
  const page = await openPharmacistConsole({ pharmacy });

  await clickButton(page, 'Показать ещё');

  await expect(getSection(page, 'Новые').getByRole('link')).toHaveCount(21);
});

test('plays one chime for a new order, and none for a loaded or advanced one', async ({
  server,
  openPharmacistConsole,
}) => {
  const fixture = await createPickupFixture(server);
  await createTestOrder(server, fixture);
  const page = await openPharmacistConsole({
    ...fixture,
    prepareContext: countTones,
  });
  await page.getByRole('link', { name: 'Заказы 1' }).waitFor();
  await allowAudio(page);

  const order = await createTestOrder(server, fixture);
  await page.getByRole('link', { name: 'Заказы 2' }).waitFor();
  await advanceTestOrder(server, { order, status: 'assembling' });
  await page.getByRole('link', { name: 'Заказы 1' }).waitFor();

  expect(await getToneCount(page)).toBe(3);
});

test('plays no chime when the sound is off', async ({
  server,
  openPharmacistConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const page = await openPharmacistConsole({
    ...fixture,
    prepareContext: countTones,
  });
  await page.getByText('Очередь пуста').waitFor();
  await allowAudio(page);

  await clickButton(page, 'Звук вкл.');
  await createTestOrder(server, fixture);
  await page.getByRole('link', { name: 'Заказы 1' }).waitFor();

  expect(await getToneCount(page)).toBe(0);
});

test("counts new orders in the tab's title", async ({
  server,
  openPharmacistConsole,
}) => {
  await server.queryRows('DELETE FROM chat_conversations');
  const fixture = await createPickupFixture(server);
  const page = await openPharmacistConsole({ ...fixture, path: '/chat' });

  await createTestOrder(server, fixture);

  await expect(page).toHaveTitle('(1) Календула · Рабочее место сотрудника');
});

test('flags a new order after 15 minutes', async ({
  server,
  openPharmacistConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const order = await createTestOrder(server, fixture);
  const page = await openPharmacistConsole({ ...fixture, hasIntervals: true });
  await expect(getOrderCard(page, order)).not.toContainText('Долго ждёт');

  await page.clock.fastForward('15:00');

  await expect(getOrderCard(page, order)).toContainText('Долго ждёт');
});

test('finds a finished order by its number', async ({
  server,
  openPharmacistConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const order = await createTestOrder(server, {
    ...fixture,
    status: 'completed',
  });
  const page = await openPharmacistConsole(fixture);

  await page.getByRole('searchbox').fill(order.number);

  await expect(getOrderCard(page, order)).toContainText('Получен');
});

test("finds only a customer's orders by phone", async ({
  server,
  openPharmacistConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const customer = await createTestCustomer(server, {
    name: 'Пётр Ильин',
    phone: '+79035550011',
  });
  await createTestOrder(server, fixture);
  await createTestOrder(server, { ...fixture, customer });
  const page = await openPharmacistConsole(fixture);

  await page.getByRole('searchbox').fill('8 (903) 555-00-11');

  await expect(getSection(page, 'Заказы').getByRole('link')).toHaveText([
    /Пётр Ильин/,
  ]);
});

test("filters an admin's queue by pharmacy", async ({
  server,
  openAdminConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const order = await createTestOrder(server, fixture);
  await createTestOrder(server, await createPickupFixture(server));
  const page = await openAdminConsole();

  await page.getByLabel('Аптека').selectOption({ value: fixture.pharmacy.id });

  await expect(getSection(page, 'Заказы').getByRole('link')).toHaveText([
    new RegExp(order.number),
  ]);
});

test('polls for an order whose signal was lost', async ({
  server,
  openPharmacistConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const page = await openPharmacistConsole({
    ...fixture,
    hasIntervals: true,
    prepareContext: blockSignals,
  });
  await page.getByText('Очередь пуста').waitFor();

  const order = await createTestOrder(server, fixture);
  await page.clock.fastForward('00:30');

  await expect(getOrderCard(page, order)).toBeVisible();
});

test('reports a lost connection, then reconnects with an expired token and shows the missed order', async ({
  server,
  openPharmacistConsole,
}) => {
  const { pharmacy, cart } = await createPickupFixture(server);
  const page = await openPharmacistConsole({ pharmacy });
  await page.getByText('Очередь пуста').waitFor();

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Нет связи с сервером');
  server.clock.setNow('2027-01-14T16:20:00+03:00');
  const order = await createTestOrder(server, {
    customer: await createTestCustomer(server),
    cart,
  });
  await page.context().setOffline(false);

  await expect(getOrderCard(page, order)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('loads the queue on Retry after a server error', async ({
  server,
  openPharmacistConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const order = await createTestOrder(server, fixture);
  const page = await openPharmacistConsole({
    ...fixture,
    async prepareContext(context) {
      await blockSignals(context);
      await context.route(/staff\/orders/, route =>
        route.fulfill({ status: 503 }),
      );
    },
  });
  await page.getByText('Сервер временно недоступен').waitFor();

  await page.context().unroute(/staff\/orders/);
  await clickButton(page, 'Повторить');

  await expect(getOrderCard(page, order)).toBeVisible();
});
