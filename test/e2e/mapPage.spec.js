import { expect, test } from '@playwright/test';

const PHARMACY_POINT = { lat: 55.7607, lng: 37.6111 };

test.use({ viewport: { width: 390, height: 640 } });

/** Loads the built page, with the test as the app's side of the bridge. */
async function openMapPage(page) {
  // Imported late, since the global set-up builds it.
  const { default: html } = await import('../../map-page/dist/mapPage.js');
  const events = [];

  await page.exposeFunction('recordEvent', text =>
    events.push(JSON.parse(text)),
  );
  await page.evaluate(() => {
    window.ReactNativeWebView = { postMessage: window.recordEvent };
  });
  await page.setContent(html);
  await expect.poll(() => events).toContainEqual({ type: 'ready' });

  return {
    getLastEvent: type => events.findLast(event => event.type === type),
    sendCommand: (command, targetName = 'document') =>
      page.evaluate(
        ([data, name]) =>
          window[name].dispatchEvent(new MessageEvent('message', { data })),
        [JSON.stringify(command), targetName],
      ),
  };
}

function createMarkersCommand(markers) {
  return {
    type: 'setMarkers',
    clusterLabel: 'Group',
    markers: markers.map((fields, index) => ({
      id: String(index + 1),
      label: 'Pharmacy',
      stock: null,
      ...PHARMACY_POINT,
      ...fields,
    })),
  };
}

for (const [system, targetName] of [
  ['Android', 'document'],
  ['iOS', 'window'],
]) {
  test(`centers and zooms on a command dispatched as on ${system}`, async ({
    page,
  }) => {
    const { sendCommand, getLastEvent } = await openMapPage(page);

    await sendCommand(
      { type: 'setView', center: PHARMACY_POINT, zoom: 13 },
      targetName,
    );

    await expect
      .poll(() => getLastEvent('viewChanged'))
      .toMatchObject({
        center: {
          lat: expect.closeTo(55.7607, 3),
          lng: expect.closeTo(37.6111, 3),
        },
        zoom: 13,
      });
  });
}

test('draws tiles at city, district and street zoom without a request', async ({
  page,
}) => {
  const requestUrls = [];
  const errorMessages = [];
  page.on('request', request => requestUrls.push(request.url()));
  // A request that the page's policy blocks is reported only in the console.
  page.on(
    'console',
    message => message.type() === 'error' && errorMessages.push(message.text()),
  );
  page.on('pageerror', error => errorMessages.push(error.message));
  const { sendCommand } = await openMapPage(page);
  await sendCommand(createMarkersCommand([{}]));

  for (const zoom of [9, 12, 17]) {
    await sendCommand({ type: 'setView', center: PHARMACY_POINT, zoom });
    await expect(page.locator('canvas:not(.leaflet-tile-loaded)')).toHaveCount(
      0,
    );
    const colorCounts = await page.locator('canvas').evaluateAll(canvases =>
      canvases.map(canvas => {
        const { data } = canvas.getContext('2d').getImageData(0, 0, 256, 256);

        return new Set(new Uint32Array(data.buffer)).size;
      }),
    );
    expect(Math.max(...colorCounts)).toBeGreaterThan(10);
  }

  expect(requestUrls).toEqual([]);
  expect(errorMessages).toEqual([]);
});

test('moves a pressed marker out from under the sheet', async ({ page }) => {
  const { sendCommand, getLastEvent } = await openMapPage(page);
  const marker = page.getByRole('button', { name: 'Pharmacy' });
  await sendCommand(createMarkersCommand([{ lat: 55.6 }]));
  await marker.click();
  await expect.poll(() => getLastEvent('markerPressed')?.id).toBe('1');

  await sendCommand({ type: 'selectMarker', id: '1' });
  await sendCommand({ type: 'setPadding', top: 48, bottom: 340 });

  await expect
    .poll(() =>
      marker.evaluate(element => element.getBoundingClientRect().bottom),
    )
    .toBeLessThan(300);
});

test('does not recenter after a touch when the sheet closes', async ({
  page,
}) => {
  const { sendCommand } = await openMapPage(page);
  await sendCommand(createMarkersCommand([{}]));
  await sendCommand({ type: 'setPadding', top: 0, bottom: 300 });
  await sendCommand({ type: 'setView', center: PHARMACY_POINT, zoom: 13 });
  await page.mouse.click(50, 50);

  await sendCommand({ type: 'setPadding', top: 0, bottom: 0 });

  expect((await page.getByRole('button').boundingBox()).y).toBe(128);
});

test('keeps markup in a pharmacy name as text', async ({ page }) => {
  const label = '"><b id="injected">Аптека</b>';
  const { sendCommand } = await openMapPage(page);

  await sendCommand(createMarkersCommand([{ label }]));

  await expect(page.getByRole('button')).toHaveAccessibleName(label);
  await expect(page.locator('#injected')).toHaveCount(0);
});

test("shows a marker's stock by number and color", async ({ page }) => {
  const { sendCommand } = await openMapPage(page);

  await sendCommand(
    createMarkersCommand([{ stock: { qty: 14, tone: 'success' } }]),
  );

  await expect(page.getByRole('button')).toHaveText('14');
  await expect(page.locator('.pin-body')).toHaveCSS('fill', 'rgb(19, 126, 81)');
});

test('ignores an invalid command', async ({ page }) => {
  const { sendCommand } = await openMapPage(page);
  await sendCommand(createMarkersCommand([{ label: 'Valid' }]));

  await sendCommand(
    createMarkersCommand([
      { label: 'Invalid', stock: { qty: 1, tone: 'red' } },
    ]),
  );

  await expect(page.getByRole('button')).toHaveAccessibleName('Valid');
});

test('draws 1,000 pharmacies as a few dozen clusters', async ({ page }) => {
  const { sendCommand } = await openMapPage(page);
  const markers = Array.from({ length: 1000 }, (_, index) => ({
    lat: 55.6 + (index % 40) * 0.0075,
    lng: 37.4 + Math.floor(index / 40) * 0.017,
  }));

  await sendCommand(createMarkersCommand(markers));

  const texts = await page.getByRole('button').allTextContents();
  expect(texts.length).toBeLessThan(80);
  expect(texts.reduce((count, text) => count + (Number(text) || 1), 0)).toBe(
    1000,
  );
});

test('zooms in on a pressed cluster until it splits', async ({ page }) => {
  const { sendCommand } = await openMapPage(page);
  await sendCommand(createMarkersCommand([{ lng: 37.61 }, { lng: 37.62 }]));

  await page.getByRole('button', { name: 'Group: 2' }).click();

  await expect(page.getByRole('button', { name: 'Pharmacy' })).toHaveCount(2);
});

test('reports where the address pin is dropped', async ({ page }) => {
  const { sendCommand, getLastEvent } = await openMapPage(page);
  await sendCommand({ type: 'setView', center: PHARMACY_POINT, zoom: 13 });
  await sendCommand({ type: 'setPin', point: PHARMACY_POINT });

  await page.mouse.move(195, 290);
  await page.mouse.down();
  await page.mouse.move(295, 290, { steps: 5 });
  await page.mouse.up();

  await expect
    .poll(() => getLastEvent('pinMoved')?.point)
    .toEqual({
      lat: expect.closeTo(55.7607, 3),
      lng: expect.closeTo(37.6283, 3),
    });
});
