import { screen, within } from '@testing-library/react-native';
import { scanCode } from '../support/scanCode';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

async function openScanner() {
  const app = await renderApp({
    server,
    language: 'en',
    beforeRender: ({ services }) =>
      services.camera.setPermissionStatus('granted'),
  });
  await pressButton(/^Scan/);

  return app;
}

test('Barcode to product', async () => {
  const product = await server.createTestProduct({
    name: 'Аквадетрим',
    barcodes: ['04609990000012'],
  });
  const app = await openScanner();

  await scanCode(app, '4609990000012');

  expect(
    await screen.findByRole('heading', { name: 'Аквадетрим' }),
  ).toBeOnTheScreen();
  expect(app.getRoute()).toMatchObject({
    name: 'Product',
    params: { productId: product.id },
  });
});

test('Unknown barcode', async () => {
  const app = await openScanner();

  await scanCode(app, '4006381333931');

  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
  await pressButton('Search');
  expect(app.getRoute().name).toBe('Search');
});

test('Analogues', async () => {
  const fields = {
    activeIngredient: 'Ибупрофен',
    form: 'Таблетки',
    dosage: '400 мг',
  };
  const [product] = await server.replaceTestCatalog({
    products: [
      { ...fields, name: 'Нурофен Форте' },
      { ...fields, name: 'МИГ 400', priceKopecks: 14_550 },
      { ...fields, name: 'Фаспик', priceKopecks: 9700 },
      { ...fields, name: 'Нурофен', dosage: '200 мг' },
    ],
  });

  await renderApp({
    server,
    language: 'en',
    route: { name: 'Product', params: { productId: product.id } },
  });

  const rows = within(await screen.findByLabelText('Analogues')).getAllByRole(
    'button',
  );
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Фаспик/);
  expect(rows[1]).toHaveTextContent(/МИГ 400/);
});
