import { expect } from '@playwright/test';
import { createTestCustomer } from '../support/factories/accounts.js';
import { createTestPharmacy } from '../support/factories/pharmacies.js';
import { test } from './support/fixtures.js';

test("shows a customer's favorite pharmacy as open at the server's time", async ({
  page,
  server,
  openApp,
}) => {
  const pharmacy = await createTestPharmacy(server, {
    dailyHours: { open: '14:00', close: '16:30' },
  });
  const customer = await createTestCustomer(server, {
    favoritePharmacyId: pharmacy.id,
  });

  await openApp({
    customer,
    route: 'Pharmacy',
    params: { pharmacyId: pharmacy.id },
  });

  await expect(page.getByText('Открыто до 16:30').last()).toBeVisible();
  await expect(page.getByText('Ваша аптека').last()).toBeVisible();
});
