import { expect } from '@playwright/test';
import { createTestCustomer } from '../support/factories/accounts.js';
import { test } from './support/fixtures.js';

test('deletes an account on the web page', async ({ page, server }) => {
  const { email, api } = await createTestCustomer(server);
  await page.goto(`${server.url}/delete-account?language=en`);

  await page.getByLabel('The email that you sign in with').fill(email);
  await page.getByRole('button', { name: 'Get a code' }).click();
  await page.getByLabel('Code from the mail').waitFor();
  await page
    .getByLabel('Code from the mail')
    .fill(server.mailbox.getLatestCode(email));
  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByRole('status')).toContainText('Done');
  expect((await api.get('/me')).status).toBe(401);
});
