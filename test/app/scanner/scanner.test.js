import { act, screen } from '@testing-library/react-native';
import { createErrorResponse, matchRequests } from '../support/requestHandlers';
import { scanCode } from '../support/scanCode';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { fillField, pressButton, pressControl } from '../support/userActions';

const server = setUpTestServer();

const EAN_13 = '4609990000012';
const UNKNOWN_EAN_13 = '4006381333931';

async function openScanner(promptResult = 'granted') {
  await server.replaceTestCatalog({
    products: [
      {
        name: 'Нурофен',
        barcodes: ['04609990000012', '00000096385074', '00036000291452'],
      },
    ],
  });

  return renderApp({
    server,
    route: { name: 'Scanner' },
    beforeRender: ({ services }) =>
      services.camera.setPromptResult(promptResult),
  });
}

function findProductHeading() {
  return screen.findByRole('heading', { name: 'Нурофен' });
}

function listLookups(app) {
  return app.requests.filter(request =>
    request.startsWith('GET /products/by-barcode'),
  );
}

async function enterCode(code) {
  await fillField('Штрихкод', code);
  await pressButton('Найти товар');
}

test.each([
  ['an EAN-8', '96385074'],
  ['a 12-digit UPC-A', '036000291452'],
  ['a 13-digit UPC-A', '0036000291452'],
  ['a GS1 DataMatrix', '010460999000001221A1b2C3d4E5f6G'],
  [
    'a GS1 DataMatrix with a leading separator',
    '\u001D010460999000001221A1b2&C3#d4\u001D91EE06',
  ],
  [
    'a GS1 DataMatrix with a symbology identifier',
    ']d2010460999000001221A1b2C3d4E5f6G',
  ],
])('opens the product from %s', async (_format, rawText) => {
  const app = await openScanner();

  await scanCode(app, rawText);

  expect(await findProductHeading()).toBeOnTheScreen();
});

test('ignores a code with a wrong check digit', async () => {
  const app = await openScanner();

  await scanCode(app, '4609990000013');
  await scanCode(app, EAN_13);

  await findProductHeading();
  expect(listLookups(app)).toEqual([
    'GET /products/by-barcode?code=04609990000012',
  ]);
});

test('a code reported 30 times makes one request and opens one screen', async () => {
  const app = await openScanner();
  await screen.findByTestId('code-scanner');

  for (let reportCount = 0; reportCount < 30; reportCount++) {
    await act(async () => app.services.camera.scanCode(EAN_13));
  }
  await findProductHeading();
  app.goBack();

  expect(listLookups(app)).toHaveLength(1);
  expect(app.getRoute().name).toBe('HomeTab');
});

test('scans another code after an unknown one', async () => {
  const app = await openScanner();
  await scanCode(app, UNKNOWN_EAN_13);

  await pressButton('Другой код');
  await scanCode(app, EAN_13);

  expect(await findProductHeading()).toBeOnTheScreen();
});

test('offline, says so in place of «Товар не найден»', async () => {
  const app = await openScanner();
  app.goOffline();

  await scanCode(app, EAN_13);

  expect(await screen.findByText('Нет сети')).toBeOnTheScreen();
  expect(screen.queryByText('Товар не найден')).not.toBeOnTheScreen();
});

test('opens a product scanned offline once the connection returns', async () => {
  const app = await openScanner();
  app.goOffline();
  await scanCode(app, EAN_13);
  await screen.findByText('Нет сети');

  app.goOnline();

  expect(await findProductHeading()).toBeOnTheScreen();
});

test('a reassigned barcode opens its new product, not the stored one', async () => {
  const app = await openScanner();
  await scanCode(app, EAN_13);
  await findProductHeading();
  await server.replaceTestCatalog({
    products: [{ name: 'Фаспик', barcodes: ['04609990000012'] }],
  });
  const restartedApp = await app.restart({ route: { name: 'Scanner' } });

  await scanCode(restartedApp, EAN_13);

  expect(
    await screen.findByRole('heading', { name: 'Фаспик' }),
  ).toBeOnTheScreen();
});

test('Retry repeats a lookup that the server failed', async () => {
  const app = await openScanner();
  app.interceptRequests(
    matchRequests('GET /products/by-barcode', () => createErrorResponse(500)),
  );
  await scanCode(app, EAN_13);
  await screen.findByText('Не удалось загрузить');
  app.interceptRequests();

  await pressButton('Повторить');

  expect(await findProductHeading()).toBeOnTheScreen();
});

test('switches the torch on', async () => {
  await openScanner();

  await pressControl('switch', 'Фонарик');

  expect(await screen.findByTestId('code-scanner')).toHaveProp(
    'isTorchOn',
    true,
  );
});

test('stops the camera under another screen', async () => {
  const app = await openScanner();
  const camera = await screen.findByTestId('code-scanner');

  app.navigate('Search');

  expect(camera).toHaveProp('isActive', false);
});

test('stops the camera in the background', async () => {
  const app = await openScanner();
  const camera = await screen.findByTestId('code-scanner');

  act(() => app.services.appState.setActive(false));

  expect(camera).toHaveProp('isActive', false);
});

test('without the permission, a typed code opens the product', async () => {
  await openScanner('denied');

  await enterCode('4 609990 000012');

  expect(await findProductHeading()).toBeOnTheScreen();
});

test('a typed code with a wrong check digit gets an error at the field', async () => {
  const app = await openScanner('denied');

  await enterCode('4609990000013');

  expect(
    await screen.findByText('Такого штрихкода не бывает. Проверьте цифры'),
  ).toBeOnTheScreen();
  expect(listLookups(app)).toEqual([]);
});

test('a typed code can be corrected after «Товар не найден»', async () => {
  await openScanner();
  await pressButton('Ввести код вручную');
  await enterCode(UNKNOWN_EAN_13);
  await screen.findByText('Товар не найден');

  await enterCode(EAN_13);

  expect(await findProductHeading()).toBeOnTheScreen();
});

test('starts the camera after the permission is granted in the settings', async () => {
  const { services } = await openScanner('denied');

  await pressButton('Открыть настройки');
  services.appState.setActive(false);
  services.camera.setPermissionStatus('granted');
  services.appState.setActive(true);

  expect(services.systemSettings.getSettingsOpenCount()).toBe(1);
  expect(await screen.findByTestId('code-scanner')).toHaveProp(
    'isActive',
    true,
  );
});

test('a camera failure offers manual entry', async () => {
  const app = await openScanner();
  await screen.findByTestId('code-scanner');

  act(() => app.services.camera.emitError('UNAVAILABLE'));

  expect(screen.getByText('Камера недоступна')).toBeOnTheScreen();
  expect(screen.getByLabelText('Штрихкод')).toBeOnTheScreen();
});
