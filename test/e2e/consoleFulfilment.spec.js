import { expect } from '@playwright/test';
import { createTestCustomer } from '../support/factories/accounts.js';
import { createTestPharmacy } from '../support/factories/pharmacies.js';
import { createStockedProduct } from '../support/factories/products.js';
import { navigateTo } from './support/appPage.js';
import { test } from './support/consoleFixtures.js';
import { clickButton } from './support/consolePage.js';

test('a pharmacist fulfils an order from the app and answers its customer', async ({
  page: appPage,
  server,
  openApp,
  openPharmacistConsole,
}) => {
  const pharmacy = await createTestPharmacy(server);
  const product = await createStockedProduct(server, {
    pharmacy,
    name: 'Линекс',
    priceKopecks: 100_000,
  });
  const customer = await createTestCustomer(server, {
    name: 'Вера Белова',
    favoritePharmacyId: pharmacy.id,
  });
  const consolePage = await openPharmacistConsole({ pharmacy });
  await expect(consolePage.getByText('Очередь пуста')).toBeVisible();

  await test.step('the customer orders', async () => {
    await openApp({
      customer,
      route: 'Product',
      params: { productId: product.id },
    });
    await appPage.getByRole('button', { name: 'В корзину' }).click();
    await clickButton(appPage, 'Корзина, 1 товар');
    await appPage.getByRole('button', { name: 'Оформить' }).click();
    await appPage.getByRole('button', { name: 'Подтвердить заказ' }).click();
    await expect(
      appPage.getByText('Скоро начнём его собирать').last(),
    ).toBeVisible();
  });

  await test.step('the pharmacist assembles the order', async () => {
    await consolePage.getByRole('link', { name: 'Вера Белова' }).click();
    await clickButton(consolePage, 'Начать сборку');
    await expect(
      appPage.getByText('Сообщим, когда всё будет готово').last(),
    ).toBeVisible();

    await clickButton(consolePage, 'Заказ собран');
    await expect(
      appPage.getByText('Назовите код на кассе').last(),
    ).toBeVisible();
  });

  await test.step('the pharmacist hands it over by its code', async () => {
    const codeLabel = await appPage
      .getByRole('img', { name: 'Код получения' })
      .getAttribute('aria-label');

    await clickButton(consolePage, 'Выдать заказ');
    await consolePage
      .getByLabel('Код получения')
      .fill(codeLabel.replace(/\D/g, ''));
    await clickButton(consolePage, 'Выдать');
    await expect(consolePage.getByText('Очередь пуста')).toBeVisible();
    await expect(appPage.getByText('Начислили 30 бонусов')).toBeVisible();
  });

  await test.step('they exchange messages', async () => {
    await clickButton(appPage, 'Чат');
    await appPage
      .getByRole('textbox', { name: 'Сообщение' })
      .fill('Как принимать?');
    await clickButton(appPage, 'Отправить');

    await consolePage.getByRole('link', { name: 'Чат' }).click();
    await consolePage.getByRole('link', { name: 'Вера Белова' }).click();
    await expect(consolePage.getByRole('log')).toContainText('Как принимать?');
    await consolePage.getByLabel('Ответ покупателю').fill('Во время еды');
    await clickButton(consolePage, 'Отправить');
    await expect(appPage.getByText('Во время еды')).toBeVisible();
  });

  await test.step('the card holds the bonuses', async () => {
    await navigateTo(appPage, 'LoyaltyTab');
    await expect(
      appPage
        .getByText('30 бонусов', { exact: true })
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
    await expect(appPage.getByText('+30', { exact: true })).toBeVisible();
  });
});
