import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test("the preview shows a guest's reminder, and its action marks the dose", async ({
  page,
  openApp,
  setNow,
}) => {
  await openApp({ route: 'CourseForm' });
  await page.getByLabel('Название', { exact: true }).fill('Витамин D');
  await page.getByRole('radio', { name: '3 раза в день' }).click();
  await page.getByRole('button', { name: 'Сохранить' }).click();
  await expect(page.getByText('Принято 0 из 3')).toBeVisible();

  await setNow('2027-01-14T15:00:00+03:00');
  await expect(page.getByText('Пора принять лекарство')).toBeVisible();
  await page.getByRole('button', { name: 'Принято', exact: true }).click();

  await expect(page.getByLabel('15:00, Витамин D, Принято')).toBeVisible();
});
