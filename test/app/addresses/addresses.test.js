import { screen, waitFor } from '@testing-library/react-native';
import { selectCart } from '../../../src/redux/slices/cartSlice';
import { connectMapPage } from '../support/mapBridge';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { fillField, pressButton } from '../support/userActions';

const POINT_IN_AREA = { lat: 55.76, lng: 37.61 };

const server = setUpTestServer();

beforeEach(() => server.createTestServiceArea());

async function openNewAddressForm(params) {
  const customer = await server.createTestCustomer();
  const app = await renderApp({
    server,
    customer,
    route: { name: 'AddressForm', params },
  });

  return { app, customer, mapPage: await connectMapPage(app) };
}

async function openAddressList(address) {
  const customer = await server.createTestCustomer();
  await server.createTestAddress({ customer, ...address });
  await renderApp({ server, customer, route: { name: 'Addresses' } });
}

test('saves the pinned address and selects it for the cart', async () => {
  const { app, customer, mapPage } = await openNewAddressForm({
    selectForCart: true,
  });
  await fillField('Улица и дом', 'ул. Петровка, 17');
  await mapPage.emitEvent({ type: 'mapPressed', point: POINT_IN_AREA });

  await pressButton('Сохранить адрес');

  await waitFor(() => expect(app.getRoute().name).toBe('HomeTab'));
  const { items } = (await customer.api.get('/me/addresses')).body;
  expect(items).toMatchObject([
    { line: 'ул. Петровка, 17', lat: 55.76, lng: 37.61 },
  ]);
  expect(app.select(selectCart).addressId).toBe(items[0].id);
});

test('draws the service area', async () => {
  const { mapPage } = await openNewAddressForm();

  await waitFor(() =>
    expect(mapPage.getLastCommand('setServiceArea').polygons).toHaveLength(1),
  );
});

test('says at once that the pin is outside the service area', async () => {
  const { mapPage } = await openNewAddressForm();

  await mapPage.emitEvent({
    type: 'pinMoved',
    point: { lat: 55.95, lng: 37.61 },
  });

  expect(
    await screen.findByText('Эта точка вне зоны доставки'),
  ).toBeOnTheScreen();
});

test("sets the pin from the device's location", async () => {
  const { app, mapPage } = await openNewAddressForm();
  app.services.location.setPosition(POINT_IN_AREA);

  await pressButton('Поставить метку там, где я');

  expect(await screen.findByText(/^Доставляем сюда/)).toBeOnTheScreen();
  expect(mapPage.getLastCommand('setPin').point).toEqual({
    lat: 55.76,
    lng: 37.61,
  });
});

test('requires the street and the point', async () => {
  await openNewAddressForm();

  await pressButton('Сохранить адрес');

  expect(await screen.findByText('Заполните это поле')).toBeOnTheScreen();
  expect(screen.getByText('Отметьте точку на карте')).toBeOnTheScreen();
});

test('keeps the input and offers Retry when saving fails', async () => {
  const { app, mapPage } = await openNewAddressForm();
  await fillField('Улица и дом', 'ул. Петровка, 17');
  await mapPage.emitEvent({ type: 'mapPressed', point: POINT_IN_AREA });
  await app.goOffline();

  await pressButton('Сохранить адрес');

  expect(
    await screen.findByRole('button', { name: 'Повторить' }),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ул. Петровка, 17')).toBeOnTheScreen();
});

test.each([
  ['Продолжить ввод', 'AddressForm'],
  ['Не сохранять', 'HomeTab'],
])(
  'asks before losing typed text, and «%s» ends on %s',
  async (buttonName, expectedRouteName) => {
    const { app } = await openNewAddressForm();
    await fillField('Улица и дом', 'ул. Петровка');

    await pressButton('Назад');
    await pressButton(buttonName);
    await waitFor(() => expect(screen.queryByText(buttonName)).toBeNull());

    expect(app.getRoute().name).toBe(expectedRouteName);
  },
);

test('shows an edit in the list', async () => {
  await openAddressList({ line: 'ул. Арбат, 1', apartment: '5' });

  await pressButton(/^ул. Арбат, 1, кв. 5/);
  await fillField('Квартира или офис', '24');
  await pressButton('Сохранить адрес');

  expect(await screen.findByText('ул. Арбат, 1, кв. 24')).toBeOnTheScreen();
});

test('deletes an address after a confirmation', async () => {
  await openAddressList({ line: 'ул. Арбат, 1' });

  await pressButton('Удалить адрес ул. Арбат, 1');
  await pressButton('Удалить');

  expect(await screen.findByText('Адресов пока нет')).toBeOnTheScreen();
});
