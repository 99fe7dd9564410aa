import { screen } from '@testing-library/react-native';
import { connectMapPage } from '../support/mapBridge';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { pressControl } from '../support/userActions';

const server = setUpTestServer();

test('Map auto-zoom', async () => {
  await server.createTestPharmacy({ address: 'Арбат, 1' });
  const favorite = await server.createTestPharmacy({
    address: 'Ленинский пр-т, 60',
    lat: 55.696,
    lng: 37.559,
    dailyHours: { open: '08:00', close: '22:00' },
  });
  const customer = await server.createTestCustomer({
    favoritePharmacyId: favorite.id,
  });
  const app = await renderApp({ server, customer });

  await pressControl('tab', 'Аптеки');
  const mapPage = await connectMapPage(app);

  expect(mapPage.getLastCommand('setView')).toEqual({
    type: 'setView',
    center: { lat: 55.696, lng: 37.559 },
    zoom: 13,
  });
  expect(mapPage.getLastCommand('selectMarker').id).toBe(favorite.id);
  expect(screen.getByText('Ленинский пр-т, 60')).toBeOnTheScreen();
  expect(screen.getByText('Открыто до 22:00')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Любимая аптека' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Заказать здесь' })).toBeEnabled();
});
