import { expect } from '@playwright/test';
import zxing from '@zxing/library';
import sharp from 'sharp';
import { createTestCustomer } from '../support/factories/accounts.js';
import { getTestCard } from '../support/factories/loyalty.js';
import { test } from './support/fixtures.js';

/** Returns the EAN-13 in a screenshot of the whole page. Throws if there is none. */
async function decodeScreenshot(page) {
  const { data, info } = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const source = new zxing.RGBLuminanceSource(
    new Uint8ClampedArray(data),
    info.width,
    info.height,
  );
  const bitmap = new zxing.BinaryBitmap(new zxing.HybridBinarizer(source));
  const hints = new Map([[zxing.DecodeHintType.TRY_HARDER, true]]);

  return new zxing.EAN13Reader().decode(bitmap, hints).getText();
}

for (const [width, height, deviceScaleFactor] of [
  [320, 568, 1],
  [390, 844, 3],
]) {
  test.describe(`at ${width}x${height}, scale ${deviceScaleFactor}`, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor });

    for (const route of ['LoyaltyTab', 'CardBarcode']) {
      test(`an independent decoder reads the card from a screenshot of ${route}`, async ({
        page,
        server,
        openApp,
      }) => {
        const customer = await createTestCustomer(server);
        const { barcode } = await getTestCard(server, { customer });

        await openApp({ customer, route });

        await expect(async () => {
          expect(await decodeScreenshot(page)).toBe(barcode);
        }).toPass();
      });
    }
  });
}
