import { expect } from '@playwright/test';
import {
  createTestAddress,
  createTestCustomer,
  createTestStaffAccount,
} from '../support/factories/accounts.js';
import { creditTestBonuses } from '../support/factories/loyalty.js';
import {
  createDeliveryFixture,
  createPickupFixture,
  createTestOrder,
} from '../support/factories/orders.js';
import { test as consoleTest } from './support/consoleFixtures.js';
import {
  blockSignals,
  clickButton,
  getOrderCard,
  MARKUP_TEXT,
} from './support/consolePage.js';

const test = consoleTest.extend({
  /** Creates an order from a fixture, and opens it as a pharmacist. Returns `{order, page, detail}`. */
  async openOrder({ server, openPharmacistConsole }, use) {
    await use(async options => {
      const order = await createTestOrder(server, options);
      const page = await openPharmacistConsole({
        ...options,
        path: `/orders/${order.id}`,
      });
      await page.getByRole('heading', { name: 'Лист сборки' }).waitFor();

      return { order, page, detail: page.getByRole('article') };
    });
  },
});

function listStaffChanges(server, order) {
  return server.queryRows(
    `SELECT status, staff_id AS "staffId"
     FROM order_status_history
     WHERE order_id = $1 AND actor = 'staff'`,
    [order.id],
  );
}

test('shows the prescription warning, the quantity and the amount after bonuses', async ({
  server,
  openOrder,
}) => {
  const fixture = await createPickupFixture(server, {
    name: 'Амоксициллин',
    rx: true,
    qty: 3,
  });
  await creditTestBonuses(server, { customer: fixture.customer, amount: 100 });

  const { detail } = await openOrder({
    ...fixture,
    cart: { ...fixture.cart, bonusSpent: 100 },
  });

  await expect(detail).toContainText('Проверьте рецепт перед выдачей');
  await expect(detail.getByRole('listitem')).toContainText(
    /Амоксициллин.*3 шт\./,
  );
  await expect(detail.locator('footer')).toContainText('К оплате 1 400,00 ₽');
});

test('prints the pick list without the queue and the buttons', async ({
  server,
  openOrder,
}) => {
  const { page, order, detail } = await openOrder(
    await createPickupFixture(server),
  );
  await getOrderCard(page, order).waitFor();

  await page.emulateMedia({ media: 'print' });

  await expect(detail.getByText('Нурофен Форте')).toBeVisible();
  await expect(getOrderCard(page, order)).toBeHidden();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('makes one change for two pharmacists, and tells the second why', async ({
  server,
  openConsole,
  openOrder,
}) => {
  const fixture = await createPickupFixture(server);
  const { order, page: secondPage } = await openOrder({
    ...fixture,
    prepareContext: blockSignals,
  });
  const staff = await createTestStaffAccount(server, {
    role: 'pharmacist',
    pharmacy: fixture.pharmacy,
  });
  const firstPage = await openConsole({ staff, path: `/orders/${order.id}` });

  await clickButton(firstPage, 'Начать сборку');
  await firstPage.getByRole('button', { name: 'Заказ собран' }).waitFor();
  await clickButton(secondPage, 'Начать сборку');

  await expect(
    secondPage.getByText('Заказ уже собирают, этот шаг недоступен'),
  ).toBeVisible();
  await expect(
    secondPage.getByRole('button', { name: 'Заказ собран' }),
  ).toBeVisible();
  expect(await listStaffChanges(server, order)).toEqual([
    { status: 'assembling', staffId: staff.id },
  ]);
});

test('ignores a click that lands as the button changes to the next step', async ({
  server,
  openOrder,
}) => {
  const { page, order } = await openOrder(await createPickupFixture(server));
  await page.getByRole('button', { name: 'Начать сборку' }).evaluate(button =>
    new MutationObserver(() => button.click()).observe(button, {
      characterData: true,
      subtree: true,
    }),
  );

  await clickButton(page, 'Начать сборку');

  await expect(
    page.getByRole('button', { name: 'Заказ собран' }),
  ).toBeEnabled();
  expect(await listStaffChanges(server, order)).toHaveLength(1);
});

test('rejects a wrong pickup code, then accepts the right one from the keyboard', async ({
  server,
  openOrder,
}) => {
  const { page, order } = await openOrder({
    ...(await createPickupFixture(server)),
    status: 'ready',
  });

  await clickButton(page, 'Выдать заказ');
  await page.keyboard.type(order.pickupCode === '0000' ? '1111' : '0000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Неверный код получения');

  await page.keyboard.type(order.pickupCode);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('status')).toHaveText(
    `Заказ № ${order.number} выдан`,
  );
});

test('closes a dialog on Escape and returns the focus', async ({
  server,
  openOrder,
}) => {
  const { page } = await openOrder({
    ...(await createPickupFixture(server)),
    status: 'ready',
  });

  await clickButton(page, 'Выдать заказ');
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(
    page.getByRole('button', { name: 'Выдать заказ' }),
  ).toBeFocused();
});

test('cancels an order only with a reason, which the customer receives', async ({
  server,
  openOrder,
}) => {
  const fixture = await createPickupFixture(server);
  const { page, order } = await openOrder(fixture);
  const dialog = page.getByRole('dialog');

  await clickButton(page, 'Отменить заказ');
  await clickButton(dialog, 'Отменить заказ');
  await expect(dialog.getByLabel('Причина')).toHaveAccessibleDescription(
    'Заполните это поле',
  );
  await clickButton(dialog, 'Товара нет в наличии');
  await clickButton(dialog, 'Отменить заказ');
  await expect(dialog).toBeHidden();

  expect(
    (await fixture.customer.api.get(`/orders/${order.id}`)).body,
  ).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'Товара нет в наличии',
  });
});

test('says that the customer cancelled the open order', async ({
  server,
  openOrder,
}) => {
  const fixture = await createPickupFixture(server);
  const { order, detail } = await openOrder({
    ...fixture,
    status: 'assembling',
  });

  await fixture.customer.api.post(`/orders/${order.id}/cancel`);

  await expect(detail).toContainText('Покупатель отменил заказ');
  await expect(detail.getByRole('button')).toHaveText(['Печать']);
});

test("shows a delivery's address, phone and slot", async ({
  server,
  openOrder,
}) => {
  const { detail } = await openOrder(await createDeliveryFixture(server));

  await expect(detail).toContainText('ул. Петровка, 17, кв. 24');
  await expect(detail).toContainText('Сегодня, 17:00–19:00');
  await expect(
    detail.getByRole('link', { name: '+7 916 123-45-67' }),
  ).toHaveAttribute('href', 'tel:+79161234567');
});

test('completes a delivery through the courier, without a code', async ({
  server,
  openOrder,
}) => {
  const { page, detail } = await openOrder({
    ...(await createDeliveryFixture(server)),
    status: 'assembling',
  });

  await clickButton(page, 'Передать курьеру');
  await clickButton(page, 'Заказ доставлен');
  await clickButton(page, 'Да, завершить');

  await expect(detail.locator('header')).toContainText('Получен');
});

test('shows markup in a name and a delivery comment as text', async ({
  server,
  openOrder,
}) => {
  const { pharmacy, cart } = await createDeliveryFixture(server);
  const customer = await createTestCustomer(server, { name: MARKUP_TEXT });
  const address = await createTestAddress(server, {
    customer,
    comment: MARKUP_TEXT,
  });

  const { page, order, detail } = await openOrder({
    pharmacy,
    customer,
    cart: { ...cart, addressId: address.id },
  });

  await expect(getOrderCard(page, order)).toContainText(MARKUP_TEXT);
  await expect(detail.getByText(MARKUP_TEXT, { exact: true })).toHaveCount(2);
});
