import { expect } from '@playwright/test';
import { createTestCustomer } from '../support/factories/accounts.js';
import { createTestPharmacy } from '../support/factories/pharmacies.js';
import { test } from './support/fixtures.js';

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`centers the favorite's marker clear of the sheet at width ${viewport.width}`, async ({
    page,
    server,
    openApp,
  }) => {
    const address = `Ленинский пр-т, ${viewport.width}`;
    const { id } = await createTestPharmacy(server, {
      address,
      lat: 55.696,
      lng: 37.559,
    });
    const customer = await createTestCustomer(server, {
      favoritePharmacyId: id,
    });
    const marker = page
      .frameLocator('iframe')
      .getByRole('button', { name: address });
    const sheetTitle = page.getByRole('button', { name: address });
    await page.setViewportSize(viewport);

    await openApp({ customer, route: 'PharmaciesTab' });

    await expect(async () => {
      const { x, y, width, height } = await marker.boundingBox();

      expect(x + width / 2).toBeCloseTo(viewport.width / 2, -1);
      expect(y + height).toBeLessThan((await sheetTitle.boundingBox()).y - 40);
    }).toPass({ timeout: 30_000 });
  });
}
