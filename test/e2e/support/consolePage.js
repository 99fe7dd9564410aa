import sharp from 'sharp';

export const MARKUP_TEXT = '<img src=x><b>{{name}}</b> &amp;';

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function getOrderCard(scope, order) {
  return scope.getByRole('link', { name: `№ ${order.number}` });
}

export async function selectProduct(page, productName) {
  const dialog = page.getByRole('dialog', { name: 'Найти товар' });

  const searchResponse = page.waitForResponse(/\/staff\/products\?query=/);
  await dialog.getByRole('searchbox').fill(productName);
  await searchResponse;
  await dialog.getByRole('button', { name: productName }).click();
}

export function createImageBytes() {
  return sharp({
    create: { width: 120, height: 48, channels: 3, background: 'green' },
  })
    .png()
    .toBuffer();
}

export async function uploadImage(page, buttonName, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);

  await (
    await fileChooser
  ).setFiles({ name: 'image.png', mimeType: 'image/png', buffer });
}

/** A `prepareContext` that keeps the socket from reaching the server, so that the page gets no signals. */
export function blockSignals(context) {
  return context.routeWebSocket(/socket\.io/, () => {});
}

/** A `prepareContext` that counts the tones that the page plays, in `window.toneCount`. */
export function countTones(context) {
  return context.addInitScript(() => {
    const { start } = OscillatorNode.prototype;

    window.toneCount = 0;
    OscillatorNode.prototype.start = function startAndCount(startTime) {
      window.toneCount += 1;
      start.call(this, startTime);
    };
  });
}
