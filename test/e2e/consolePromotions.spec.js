import { expect } from '@playwright/test';
import { createTestCustomer } from '../support/factories/accounts.js';
import {
  createTestPromotion,
  getTestCard,
} from '../support/factories/loyalty.js';
import { createTestProduct } from '../support/factories/products.js';
import { test } from './support/consoleFixtures.js';
import {
  clickButton,
  createImageBytes,
  selectProduct,
  uploadImage,
} from './support/consolePage.js';

async function getPromoPrice(api, product) {
  return (await api.get(`/products/${product.id}`)).body.promoPriceKopecks;
}

async function createPromotedProduct(server, title) {
  const product = await createTestProduct(server);
  await createTestPromotion(server, {
    title,
    products: [{ productId: product.id, promoPriceKopecks: 40_050 }],
  });

  return product;
}

test('creates a promotion with a banner and a promo price', async ({
  server,
  openAdminConsole,
}) => {
  const product = await createTestProduct(server, { name: 'Бепантен' });
  const page = await openAdminConsole('/promotions');

  await clickButton(page, 'Новая акция');
  await page.getByLabel('Название').fill('Уход за кожей');
  await page.getByLabel('Последний день').fill('2027-01-31');
  await uploadImage(page, 'Загрузить баннер', await createImageBytes());
  await clickButton(page, 'Добавить товары');
  await selectProduct(page, 'Бепантен');
  await clickButton(page, 'Готово');
  await page.getByLabel('Цена по акции').fill('399,90');
  await clickButton(page, 'Сохранить');

  await expect(
    page.getByRole('row', { name: 'Уход за кожей' }).getByRole('img'),
  ).toHaveJSProperty('naturalWidth', 120);
  expect(await getPromoPrice(server.api, product)).toBe(39_990);
});

test('rejects a promo price that is not an amount', async ({
  server,
  openAdminConsole,
}) => {
  await createPromotedProduct(server, 'Зимние цены');
  const page = await openAdminConsole('/promotions');

  await clickButton(page, 'Изменить: Зимние цены');
  await page.getByLabel('Цена по акции').fill('-20%');
  await clickButton(page, 'Сохранить');

  await expect(page.getByLabel('Цена по акции')).toHaveAccessibleDescription(
    'Проверьте сумму',
  );
});

test('requires a product after the last one is removed', async ({
  server,
  openAdminConsole,
}) => {
  await createPromotedProduct(server, 'Товар дня');
  const page = await openAdminConsole('/promotions');

  await clickButton(page, 'Изменить: Товар дня');
  await clickButton(page, 'Убрать: Нурофен Форте');
  await clickButton(page, 'Сохранить');

  await expect(page.getByRole('alert')).toHaveText('Выберите товар');
});

test('turns a promotion into a personal offer and keeps its price', async ({
  server,
  openAdminConsole,
}) => {
  const product = await createPromotedProduct(server, 'Только для вас');
  const customer = await createTestCustomer(server);
  const { barcode } = await getTestCard(server, { customer });
  const page = await openAdminConsole('/promotions');

  await clickButton(page, 'Изменить: Только для вас');
  await page.getByLabel('Номер карты').fill(barcode);
  await clickButton(page, 'Сохранить');

  await expect(page.getByText(`Только для карты ${barcode}`)).toBeVisible();
  expect(await getPromoPrice(customer.api, product)).toBe(40_050);
  expect(await getPromoPrice(server.api, product)).toBeNull();
});

test('reopens a promotion with its saved price', async ({
  server,
  openAdminConsole,
}) => {
  await createPromotedProduct(server, 'Неделя скидок');
  const page = await openAdminConsole('/promotions');
  await clickButton(page, 'Изменить: Неделя скидок');
  await page.getByLabel('Цена по акции').fill('350.5');
  await clickButton(page, 'Сохранить');

  await clickButton(page, 'Изменить: Неделя скидок');

  await expect(page.getByLabel('Цена по акции')).toHaveValue('350,50');
});

test('restores the regular price when a promotion is deleted', async ({
  server,
  openAdminConsole,
}) => {
  const product = await createPromotedProduct(server, 'Распродажа');
  const page = await openAdminConsole('/promotions');

  await clickButton(page, 'Удалить: Распродажа');
  await clickButton(page, 'Удалить');

  await expect(page.getByRole('status')).toHaveText('Удалено: Распродажа');
  expect(await getPromoPrice(server.api, product)).toBeNull();
});
