import { expect } from '@playwright/test';
import { createTestCustomer } from '../support/factories/accounts.js';
import {
  createTestAttachment,
  createTestReplies,
  createTestReply,
} from '../support/factories/chat.js';
import { test } from './support/fixtures.js';

test("shows a pharmacist's private photo as it arrives", async ({
  page,
  server,
  openApp,
}) => {
  const customer = await createTestCustomer(server);
  const { attachment } = await createTestAttachment(server, { customer });
  await openApp({ customer, route: 'Chat' });
  await expect(page.getByText('Чем можем помочь?')).toBeVisible();

  await createTestReply(server, { customer, attachment });

  const photo = page
    .getByRole('button', { name: 'Открыть фото' })
    .locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 64);
});

test('scrolls back to the first message and returns to the latest', async ({
  page,
  server,
  openApp,
}) => {
  const customer = await createTestCustomer(server);
  await createTestReplies(server, { customer, count: 60 });
  await openApp({ customer, route: 'Chat' });
  await page.getByText('Ответ 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Ответ 1', { exact: true })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await page.getByRole('button', { name: 'К последним сообщениям' }).click();

  await expect(page.getByText('Ответ 60')).toBeInViewport();
});
