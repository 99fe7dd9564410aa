import { expect } from '@playwright/test';
import {
  createTestCustomer,
  generateEmail,
} from '../support/factories/accounts.js';
import {
  createTestPharmacy,
  createTestServiceArea,
} from '../support/factories/pharmacies.js';
import { createStockedProduct } from '../support/factories/products.js';
import { test } from './support/fixtures.js';

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function addProductAndOpenCart(page, productName) {
  await clickButton(page, 'Поиск товаров');
  await page.getByRole('searchbox').fill(productName);
  await clickButton(page, `В корзину: ${productName}`);
  await clickButton(page, 'Корзина, 1 товар');
}

test('a new customer signs in and places a pickup order', async ({
  page,
  server,
  previewUrl,
}) => {
  const email = generateEmail();
  const pharmacy = await createTestPharmacy(server, {
    address: 'Остоженка, 14',
  });
  await createStockedProduct(server, { pharmacy, name: 'Граммидин' });
  await page.goto(previewUrl);
  await clickButton(page, 'Пропустить');

  await addProductAndOpenCart(page, 'Граммидин');
  await clickButton(page, 'Выбрать аптеку');
  await page.getByRole('radio', { name: 'Остоженка, 14' }).click();
  await clickButton(page, 'Оформить');
  await page.getByLabel('Электронная почта').fill(email);
  await clickButton(page, 'Получить код');
  await page.getByLabel('Код из письма').waitFor();
  await page.keyboard.type(server.mailbox.getLatestCode(email));
  await page.getByLabel('Имя').fill('Ольга');
  await page.getByLabel('Телефон').fill('9161234567');
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Продолжить');
  await clickButton(page, 'Подтвердить заказ');

  await expect(
    page.getByRole('img', { name: /Код получения: \d \d \d \d/ }),
  ).toBeVisible();
});

test('a customer adds an address and places a delivery order', async ({
  page,
  server,
  openApp,
}) => {
  const pharmacy = await createTestPharmacy(server, { deliveryHub: true });
  await createStockedProduct(server, {
    pharmacy,
    name: 'Небулайзер',
    priceKopecks: 242_500,
  });
  await createTestServiceArea(server);
  await openApp({ customer: await createTestCustomer(server) });

  await addProductAndOpenCart(page, 'Небулайзер');
  await page.getByRole('tab', { name: 'Доставка' }).click();
  await clickButton(page, 'Указать адрес доставки');
  await page.getByLabel(/Улица/).fill('ул. Петровка, 17');
  await clickButton(page, 'Поставить метку там, где я');
  await page.getByText(/Доставляем сюда/).waitFor();
  await clickButton(page, 'Сохранить');
  await clickButton(page, 'Оформить');
  await clickButton(page, 'Подтвердить заказ');

  await expect(page.getByText('К оплате курьеру')).toBeVisible();
});
