import { screen, waitFor } from '@testing-library/react-native';
import { requestLocation } from '../../../src/redux/slices/locationSlice';
import { connectMapPage } from '../support/mapBridge';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressButton, pressControl } from '../support/userActions';

const CITY_VIEW = { center: { lat: 55.751, lng: 37.618 }, zoom: 10 };

const server = setUpTestServer();

beforeEach(() => server.deactivateTestPharmacies());

async function openMap({ params, position, customer } = {}) {
  const app = await renderApp({
    server,
    customer,
    route: { name: 'PharmacyMap', params },
    async beforeRender({ services, dispatch }) {
      if (position) {
        services.location.setPosition(position);
        await dispatch(requestLocation());
      }
    },
  });

  return { app, mapPage: await connectMapPage(app) };
}

test('opens on the requested pharmacy rather than the favorite', async () => {
  const favorite = await server.createTestPharmacy();
  const { id } = await server.createTestPharmacy({ lat: 55.8, lng: 37.5 });
  const customer = await server.createTestCustomer({
    favoritePharmacyId: favorite.id,
  });

  const { mapPage } = await openMap({
    customer,
    params: { pharmacyId: id },
    position: { lat: 55.7, lng: 37.7 },
  });

  expect(mapPage.getLastCommand('setView')).toMatchObject({
    center: { lat: 55.8, lng: 37.5 },
    zoom: 13,
  });
});

test.each([
  [
    'the surroundings of a user in Moscow',
    { lat: 55.7, lng: 37.7 },
    { center: { lat: 55.7, lng: 37.7 }, zoom: 12 },
  ],
  ['the city for a user in Vladivostok', { lat: 43.1, lng: 131.9 }, CITY_VIEW],
  ['the city without a location', null, CITY_VIEW],
])('without a favorite, opens on %s', async (_, position, expectedView) => {
  await server.createTestPharmacy();

  const { mapPage } = await openMap({ position });

  expect(mapPage.getLastCommand('setView')).toMatchObject(expectedView);
});

test('sends nothing before the page is ready', async () => {
  await server.createTestPharmacy();
  const app = await renderApp({ server, route: { name: 'PharmacyMap' } });

  await screen.findByTestId('web-view');

  expect(app.services.WebView.getPostedMessages()).toEqual([]);
});

test('sends its whole state again to a reloaded page', async () => {
  await server.createTestPharmacy();
  const { app, mapPage } = await openMap();
  const firstMessages = [...app.services.WebView.getPostedMessages()];

  await mapPage.emitEvent({ type: 'ready' });

  expect(app.services.WebView.getPostedMessages()).toEqual([
    ...firstMessages,
    ...firstMessages,
  ]);
});

test('opens the sheet on a marker press and closes it on a map press', async () => {
  const { id } = await server.createTestPharmacy({ address: 'Арбат, 1' });
  const { mapPage } = await openMap();

  await mapPage.emitEvent({ type: 'markerPressed', id });
  expect(screen.getByText('Арбат, 1')).toBeOnTheScreen();

  await mapPage.emitEvent({ type: 'mapPressed', point: CITY_VIEW.center });
  expect(screen.queryByText('Арбат, 1')).toBeNull();
});

test('ignores an invalid message from the page', async () => {
  const { id } = await server.createTestPharmacy({ address: 'Арбат, 1' });
  const { mapPage } = await openMap({ params: { pharmacyId: id } });

  await mapPage.emitEvent({ type: 'mapPressed', point: 'north' });
  await mapPage.emitEvent({ type: 'constructor' });

  expect(screen.getByText('Арбат, 1')).toBeOnTheScreen();
});

test("gives each marker the product's stock as a number and a tone", async () => {
  const product = await server.createTestProduct();
  for (const qty of [14, 2]) {
    await server.setTestStock({
      pharmacy: await server.createTestPharmacy(),
      product,
      qty,
    });
  }
  await server.createTestPharmacy();

  const { mapPage } = await openMap({ params: { productId: product.id } });

  expect(
    mapPage.getLastCommand('setMarkers').markers.map(({ stock }) => stock),
  ).toEqual([
    { qty: 14, tone: 'success' },
    { qty: 2, tone: 'pending' },
    { qty: 0, tone: 'neutral' },
  ]);
  expect(screen.getByText('1–3 шт.')).toBeOnTheScreen();
});

test('applies a filter to the markers', async () => {
  await server.createTestPharmacy({ name: 'Ночная', address: 'Арбат, 1' });
  await server.createTestPharmacy({
    dailyHours: { open: '08:00', close: '22:00' },
  });
  const { mapPage } = await openMap();

  await pressControl('checkbox', '24 часа');

  expect(mapPage.getLastCommand('setMarkers').markers).toMatchObject([
    { label: 'Ночная, Арбат, 1' },
  ]);
});

test("moves to the device's location on request", async () => {
  await server.createTestPharmacy();
  const { app, mapPage } = await openMap();
  app.services.location.setPosition({ lat: 55.7, lng: 37.7 });

  await pressButton('Показать, где я');

  await waitFor(() =>
    expect(mapPage.getLastCommand('setView')).toMatchObject({
      center: { lat: 55.7, lng: 37.7 },
      zoom: 13,
    }),
  );
});

test('offers the settings when location access is denied', async () => {
  await server.createTestPharmacy();
  const { app } = await openMap();
  app.services.location.setPromptResult('denied');

  await pressButton('Показать, где я');
  await pressButton('Настройки');

  expect(app.services.systemSettings.getSettingsOpenCount()).toBe(1);
});
