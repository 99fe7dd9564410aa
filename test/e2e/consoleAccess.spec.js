import { expect } from '@playwright/test';
import {
  grantStaffRole,
  revokeStaffAccess,
} from '../../server/src/features/auth/staffAccess.js';
import {
  createTestCustomer,
  createTestStaffAccount,
} from '../support/factories/accounts.js';
import {
  createPickupFixture,
  createTestOrder,
} from '../support/factories/orders.js';
import { createTestPharmacy } from '../support/factories/pharmacies.js';
import { test } from './support/consoleFixtures.js';
import { clickButton, getOrderCard } from './support/consolePage.js';

const AFTER_TOKEN_EXPIRY = '2027-01-14T16:20:00+03:00';

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

async function requestCode(page, email) {
  await page.getByLabel('Рабочая почта').fill(email);
  await clickButton(page, 'Получить код');
  await page.getByLabel('Код из письма').waitFor();
}

async function submitCode(page, code) {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}

async function openSecondTab(page) {
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  await getHeading(secondPage, 'Заказы').waitFor();

  return secondPage;
}

test('signs in with a mailed code and opens the queue', async ({
  server,
  openConsole,
}) => {
  const pharmacy = await createTestPharmacy(server, { address: 'Арбат, 12' });
  const { email } = await createTestStaffAccount(server, {
    role: 'pharmacist',
    pharmacy,
  });
  const page = await openConsole();

  await requestCode(page, email);
  await submitCode(page, server.mailbox.getLatestCode(email));

  await expect(page.getByRole('region', { name: 'Заказы' })).toContainText(
    'Арбат, 12',
  );
});

test('says how many attempts remain after a wrong code', async ({
  server,
  openConsole,
}) => {
  const { email } = await createTestStaffAccount(server, { role: 'admin' });
  const page = await openConsole();

  await requestCode(page, email);
  await submitCode(
    page,
    server.mailbox.getLatestCode(email) === '000000' ? '111111' : '000000',
  );

  await expect(page.getByRole('alert')).toHaveText(
    'Неверный код. Осталось попыток: 4',
  );
});

test('accepts the earlier code after a reload within the resend delay', async ({
  server,
  openConsole,
}) => {
  const { email } = await createTestStaffAccount(server, { role: 'admin' });
  const page = await openConsole();
  await requestCode(page, email);

  await page.reload();
  await requestCode(page, email);
  await submitCode(page, server.mailbox.getLatestCode(email));

  await expect(getHeading(page, 'Заказы')).toBeVisible();
});

test('admits a customer only after a role is granted', async ({
  server,
  openConsole,
}) => {
  const customer = await createTestCustomer(server);
  const page = await openConsole({ staff: customer });
  await expect(getHeading(page, 'Нет доступа')).toBeVisible();

  await grantStaffRole(server.context, {
    email: customer.email,
    role: 'admin',
  });
  await clickButton(page, 'Проверить снова');

  await expect(getHeading(page, 'Заказы')).toBeVisible();
});

test('denies access to the pos role', async ({ server, openConsole }) => {
  const page = await openConsole({
    staff: await createTestStaffAccount(server, { role: 'pos' }),
  });

  await expect(getHeading(page, 'Нет доступа')).toBeVisible();
});

test('removes the orders from the page when the role is revoked', async ({
  server,
  openConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const order = await createTestOrder(server, fixture);
  const staff = await createTestStaffAccount(server, {
    role: 'pharmacist',
    pharmacy: fixture.pharmacy,
  });
  const page = await openConsole({ staff });
  await getOrderCard(page, order).click();

  await revokeStaffAccess(server.context, staff.email);
  await createTestOrder(server, fixture);

  await expect(getHeading(page, 'Нет доступа')).toBeVisible();
  await expect(page.getByText('Анна Соколова')).toHaveCount(0);
});

test('replaces the queue when a pharmacist moves to another pharmacy', async ({
  server,
  openConsole,
}) => {
  const fixture = await createPickupFixture(server);
  const order = await createTestOrder(server, fixture);
  const otherPharmacy = await createTestPharmacy(server, {
    address: 'Арбат, 12',
  });
  const staff = await createTestStaffAccount(server, {
    role: 'pharmacist',
    pharmacy: fixture.pharmacy,
  });
  const page = await openConsole({
    staff,
    path: `/orders/${order.id}`,
    hasIntervals: true,
  });
  await page.getByText('Лист сборки').waitFor();

  await grantStaffRole(server.context, {
    email: staff.email,
    role: 'pharmacist',
    pharmacyCode: otherPharmacy.code,
  });
  await page.clock.fastForward('00:30');

  await expect(page.getByText('Арбат, 12')).toBeVisible();
  await expect(page.getByText('Заказ не найден')).toBeVisible();
});

test("does not open another pharmacy's order", async ({
  server,
  openPharmacistConsole,
}) => {
  const order = await createTestOrder(
    server,
    await createPickupFixture(server),
  );

  const page = await openPharmacistConsole({
    pharmacy: await createTestPharmacy(server),
    path: `/orders/${order.id}`,
  });

  await expect(page.getByText('Заказ не найден')).toBeVisible();
  await expect(page.getByText('Очередь пуста')).toBeVisible();
});

test('keeps a pharmacist out of the admin pages', async ({
  openPharmacistConsole,
}) => {
  const page = await openPharmacistConsole({ path: '/coupons' });

  await expect(
    page.getByText('Этот раздел открыт только администраторам.'),
  ).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    /^Заказы/,
    /^Чат/,
  ]);
});

test('keeps two tabs signed in after the access token expires', async ({
  server,
  openPharmacistConsole,
}) => {
  const { pharmacy, cart } = await createPickupFixture(server);
  const page = await openPharmacistConsole({ pharmacy });
  const secondPage = await openSecondTab(page);

  for (const time of [
    AFTER_TOKEN_EXPIRY,
    '2027-01-14T18:20:00+03:00',
    '2027-01-14T20:20:00+03:00',
  ]) {
    server.clock.setNow(time);
    const order = await createTestOrder(server, {
      customer: await createTestCustomer(server),
      cart,
    });

    await expect(getOrderCard(page, order)).toBeVisible();
    await expect(getOrderCard(secondPage, order)).toBeVisible();
  }
});

test('sends one refresh for the concurrent requests of a tab', async ({
  server,
  openPharmacistConsole,
}) => {
  const { pharmacy, cart } = await createPickupFixture(server);
  const page = await openPharmacistConsole({ pharmacy });
  await page.getByText('Очередь пуста').waitFor();
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));

  server.clock.setNow(AFTER_TOKEN_EXPIRY);
  const order = await createTestOrder(server, {
    customer: await createTestCustomer(server),
    cart,
  });
  await getOrderCard(page, order).waitFor();

  expect(requestUrls.filter(url => url.endsWith('/auth/refresh'))).toHaveLength(
    1,
  );
});

test('signs out of every tab and ends the session', async ({
  server,
  openConsole,
}) => {
  const staff = await createTestStaffAccount(server, { role: 'admin' });
  const page = await openConsole({ staff });
  const secondPage = await openSecondTab(page);

  await clickButton(page, 'Профиль');
  await clickButton(page, 'Выйти');

  await expect(getHeading(page, 'Вход')).toBeVisible();
  await expect(getHeading(secondPage, 'Вход')).toBeVisible();
  await expect
    .poll(async () => (await staff.api.get('/staff/me')).status)
    .toBe(401);
});

test('returns to sign-in when the server ends the session', async ({
  server,
  openConsole,
}) => {
  const staff = await createTestStaffAccount(server, { role: 'admin' });
  const page = await openConsole({ staff });
  await getHeading(page, 'Заказы').waitFor();

  await staff.api.post('/auth/sign-out');

  await expect(getHeading(page, 'Вход')).toBeVisible();
});

test('keeps English after a reload', async ({ openAdminConsole }) => {
  const page = await openAdminConsole();

  await clickButton(page, 'Профиль');
  await page.getByRole('radio', { name: 'English' }).check();
  await page.reload();

  await expect(getHeading(page, 'Orders')).toBeVisible();
});
