import { expect } from '@playwright/test';
import { createTestCustomer } from '../support/factories/accounts.js';
import { createTestCoupon, getTestCard } from '../support/factories/loyalty.js';
import { test } from './support/consoleFixtures.js';
import { clickButton } from './support/consolePage.js';

async function fillNewCoupon(page, code) {
  await clickButton(page, 'Новый купон');
  await page.getByLabel('Код', { exact: true }).fill(code);
  await page.getByLabel('Название').fill('Весенняя скидка');
  await page.getByLabel('Скидка, %').fill('15');
  await page.getByLabel('Последний день').fill('2027-03-31');
}

test('creates a personal coupon from amounts typed in rubles', async ({
  server,
  openAdminConsole,
}) => {
  const customer = await createTestCustomer(server);
  const { barcode } = await getTestCard(server, { customer });
  const page = await openAdminConsole('/coupons');

  await fillNewCoupon(page, 'весна');
  await page.getByRole('radio', { name: 'В рублях' }).check();
  await page.getByLabel('Скидка, ₽').fill('199,9');
  await page.getByLabel('Минимальная сумма').fill('1 500');
  await page
    .getByLabel('Номер карты')
    .fill(`${barcode.slice(0, 7)} ${barcode.slice(7)}`);
  await clickButton(page, 'Сохранить');

  await expect(page.getByRole('row', { name: 'ВЕСНА' })).toContainText(
    '199,90 ₽',
  );
  expect((await customer.api.get('/coupons')).body.items).toContainEqual(
    expect.objectContaining({
      code: 'ВЕСНА',
      discountType: 'fixed',
      value: 19_990,
      minTotalKopecks: 150_000,
      validUntil: '2027-03-31',
      personal: true,
    }),
  );
});

test('focuses a percentage over 100 and explains the limit', async ({
  openAdminConsole,
}) => {
  const page = await openAdminConsole('/coupons');

  await fillNewCoupon(page, 'ЛЕТО');
  await page.getByLabel('Скидка, %').fill('101');
  await clickButton(page, 'Сохранить');

  await expect(page.getByLabel('Скидка, %')).toBeFocused();
  await expect(page.getByLabel('Скидка, %')).toHaveAccessibleDescription(
    'Введите целое число от 1 до 100',
  );
});

test('rejects a minimum that is not an amount', async ({
  openAdminConsole,
}) => {
  const page = await openAdminConsole('/coupons');

  await fillNewCoupon(page, 'ЛЕТО');
  await page.getByLabel('Минимальная сумма').fill('5 тыс');
  await clickButton(page, 'Сохранить');

  await expect(
    page.getByLabel('Минимальная сумма'),
  ).toHaveAccessibleDescription('Проверьте сумму');
});

test('keeps the form when the code is taken', async ({
  server,
  openAdminConsole,
}) => {
  const { code } = await createTestCoupon(server, { listed: false });
  const page = await openAdminConsole('/coupons');

  await fillNewCoupon(page, code);
  await clickButton(page, 'Сохранить');

  await expect(page.getByRole('alert')).toContainText('уже');
  await expect(page.getByLabel('Название')).toHaveValue('Весенняя скидка');
});

test('asks before Escape discards a changed form', async ({
  openAdminConsole,
}) => {
  const page = await openAdminConsole('/coupons');
  await fillNewCoupon(page, 'ОСЕНЬ');

  await page.keyboard.press('Escape');
  await clickButton(page, 'Вернуться');

  await expect(page.getByLabel('Название')).toHaveValue('Весенняя скидка');
});

test("asks before the browser's Back discards a changed form", async ({
  openAdminConsole,
}) => {
  const page = await openAdminConsole('/chat');
  await page.getByRole('link', { name: 'Купоны' }).click();
  await fillNewCoupon(page, 'ОСЕНЬ');

  await page.evaluate(() => window.history.back());
  await clickButton(page, 'Не сохранять');

  await expect(page.getByRole('heading', { name: 'Чат' })).toBeVisible();
});

test('changes a coupon found by its code', async ({
  server,
  openAdminConsole,
}) => {
  const { code } = await createTestCoupon(server, { listed: false });
  await createTestCoupon(server, { listed: false });
  const page = await openAdminConsole('/coupons');

  await page.getByRole('searchbox').fill(code.toLowerCase());
  await expect(page.getByRole('button', { name: 'Изменить' })).toHaveCount(1);
  await clickButton(page, `Изменить: ${code}`);
  await page.getByLabel('Скидка, %').fill('25');
  await clickButton(page, 'Сохранить');

  await expect(page.getByRole('row', { name: code })).toContainText('25%');
});

test('deletes a coupon after confirmation', async ({
  server,
  openAdminConsole,
}) => {
  const { code } = await createTestCoupon(server);
  const page = await openAdminConsole('/coupons');

  await clickButton(page, `Удалить: ${code}`);
  await clickButton(page, 'Удалить');

  await expect(page.getByText(code, { exact: true })).toHaveCount(0);
});
