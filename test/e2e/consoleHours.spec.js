import { expect } from '@playwright/test';
import {
  createTestPharmacy,
  createTestSpecialHours,
} from '../support/factories/pharmacies.js';
import { test } from './support/consoleFixtures.js';
import { clickButton } from './support/consolePage.js';

async function addDay(page, date) {
  await clickButton(page, 'Добавить день');
  await page.getByLabel('Дата').fill(date);
}

async function addInterval(page, open, close) {
  await clickButton(page, 'Добавить часы после перерыва');
  await page.getByLabel('Открытие').last().fill(open);
  await page.getByLabel('Закрытие').last().fill(close);
}

test("sets one pharmacy's hours with a break", async ({
  server,
  openAdminConsole,
}) => {
  const pharmacy = await createTestPharmacy(server);
  const page = await openAdminConsole('/hours');

  await addDay(page, '2027-03-08');
  await page.getByLabel('Аптека').selectOption({ value: pharmacy.id });
  await addInterval(page, '19:00', '21:00');
  await clickButton(page, 'Сохранить');

  await expect(page.getByRole('row', { name: pharmacy.code })).toContainText(
    /8\sмарта\s2027.*10:00–18:00, 19:00–21:00/,
  );
});

test('closes every pharmacy for a day', async ({ openAdminConsole }) => {
  const page = await openAdminConsole('/hours');

  await addDay(page, '2027-05-09');
  await page.getByRole('radio', { name: 'Выходной' }).check();
  await clickButton(page, 'Сохранить');

  await expect(page.getByRole('row', { name: '9 мая 2027' })).toContainText(
    /Все аптеки.*Выходной/,
  );
});

test('rejects overlapping intervals', async ({ openAdminConsole }) => {
  const page = await openAdminConsole('/hours');

  await addDay(page, '2027-06-12');
  await addInterval(page, '17:00', '21:00');
  await clickButton(page, 'Сохранить');

  await expect(page.getByRole('alert')).toHaveText(
    'Интервалы не должны пересекаться',
  );
});

test('changes a day off into a working day', async ({
  server,
  openAdminConsole,
}) => {
  const pharmacy = await createTestPharmacy(server);
  await createTestSpecialHours(server, { pharmacy, date: '2027-05-01' });
  const page = await openAdminConsole('/hours');

  await clickButton(page, 'Изменить: 1 мая 2027');
  await page.getByRole('radio', { name: 'Работает' }).check();
  await clickButton(page, 'Сохранить');

  await expect(page.getByRole('row', { name: pharmacy.code })).toContainText(
    '10:00–18:00',
  );
});

test('deletes special hours after confirmation', async ({
  server,
  openAdminConsole,
}) => {
  const pharmacy = await createTestPharmacy(server);
  await createTestSpecialHours(server, { pharmacy, date: '2027-11-04' });
  const page = await openAdminConsole('/hours');

  await clickButton(page, 'Удалить: 4 ноября 2027');
  await clickButton(page, 'Удалить');

  await expect(page.getByText(pharmacy.code)).toHaveCount(0);
});
