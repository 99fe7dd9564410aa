import { act, screen } from '@testing-library/react-native';
import {
  selectCartPharmacyId,
  selectCartQty,
} from '../../../src/redux/slices/cartSlice';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { fillCart } from '../support/storeActions';
import { pressButton, pressControl } from '../support/userActions';

const DAILY_HOURS = { open: '08:00', close: '22:00' };

const server = setUpTestServer();

function openPharmacy(pharmacy, { params, ...options } = {}) {
  return renderApp({
    server,
    route: { name: 'Pharmacy', params: { pharmacyId: pharmacy.id, ...params } },
    ...options,
  });
}

async function pressOrderHere() {
  await pressButton('Заказать здесь');
}

test.each([
  ['Открыто до 22:00', { dailyHours: DAILY_HOURS }],
  ['Открыто до 24:00', { dailyHours: { open: '08:00', close: '00:00' } }],
  ['Закроется через 20 мин', { dailyHours: { open: '08:00', close: '14:40' } }],
  ['Откроется в 18:00', { dailyHours: { open: '18:00', close: '06:00' } }],
  ['Откроется завтра в 08:00', { hours: [{ weekday: 5, ...DAILY_HOURS }] }],
  [
    'Откроется в понедельник в 08:00',
    { hours: [{ weekday: 1, ...DAILY_HOURS }] },
  ],
  [
    'Откроется 21 января в 08:00',
    { hours: [{ weekday: 4, open: '08:00', close: '12:00' }] },
  ],
  [
    'Перерыв до 15:00',
    {
      hours: [
        { weekday: 4, open: '08:00', close: '14:00' },
        { weekday: 4, open: '15:00', close: '20:00' },
      ],
    },
  ],
  ['Часы работы неизвестны', { hours: null }],
])('shows «%s» on Thursday at 14:20', async (label, fields) => {
  await openPharmacy(await server.createTestPharmacy(fields));

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('updates the status after an offline restart as time passes', async () => {
  const pharmacy = await server.createTestPharmacy({ dailyHours: DAILY_HOURS });
  const app = await openPharmacy(pharmacy);
  await screen.findByText('Открыто до 22:00');
  await app.goOffline();
  const { services } = await app.restart({ route: app.getRoute() });
  await screen.findByText('Открыто до 22:00');

  await services.clock.setNow(new Date('2027-01-14T21:59:59.900+03:00'));
  await act(async () => services.appState.setActive(true));
  await services.clock.setNow(new Date('2027-01-14T22:00:00+03:00'));

  expect(await screen.findByText('Откроется завтра в 08:00')).toBeOnTheScreen();
});

test('lists coming holiday hours', async () => {
  const pharmacy = await server.createTestPharmacy();
  await server.createTestSpecialHours({
    pharmacy,
    date: '2027-02-23',
    intervals: [{ open: '10:00', close: '16:00' }],
  });

  await openPharmacy(pharmacy);

  expect(await screen.findByText('23 февраля')).toBeOnTheScreen();
  expect(screen.getByText('10:00–16:00')).toBeOnTheScreen();
});

test('dials a visible phone', async () => {
  const app = await openPharmacy(
    await server.createTestPharmacy({
      phone: '+74951234567',
      phoneVisible: true,
    }),
  );

  await pressButton('Позвонить в аптеку');

  expect(app.services.systemSettings.getOpenedUrls()).toEqual([
    'tel:+74951234567',
  ]);
});

test('has no call button when the phone is hidden', async () => {
  await openPharmacy(
    await server.createTestPharmacy({ phone: '+74951234567' }),
  );

  await screen.findByText('Часы работы');

  expect(screen.queryByLabelText('Позвонить в аптеку')).toBeNull();
});

test('saves the favorite to the account', async () => {
  const pharmacy = await server.createTestPharmacy();
  const customer = await server.createTestCustomer();
  await openPharmacy(pharmacy, { customer });

  await pressControl('switch', 'Любимая аптека');

  expect(await screen.findByText('Ваша аптека')).toBeOnTheScreen();
  expect((await customer.api.get('/me')).body.favoritePharmacyId).toBe(
    pharmacy.id,
  );
});

test('says that a pharmacy is no longer active', async () => {
  await openPharmacy(await server.createTestPharmacy({ active: false }));

  expect(
    await screen.findByText('Эта аптека больше не работает'),
  ).toBeOnTheScreen();
});

test('"Order here" opens the in-stock catalog when the cart is empty', async () => {
  const pharmacy = await server.createTestPharmacy();
  const app = await openPharmacy(pharmacy);

  await pressOrderHere();

  expect(app.getRoute()).toMatchObject({
    name: 'Search',
    params: { pharmacyId: pharmacy.id, inStock: true },
  });
  expect(app.select(selectCartPharmacyId)).toBe(pharmacy.id);
});

test('"Order here" opens the cart with the product in context', async () => {
  const pharmacy = await server.createTestPharmacy();
  const product = await server.createStockedProduct({ pharmacy });
  const app = await openPharmacy(pharmacy, {
    params: { productId: product.id },
  });

  await pressOrderHere();

  expect(app.getRoute().name).toBe('Cart');
  expect(app.select(selectCartQty, product.id)).toBe(1);
});

test('"Order here" keeps the quantity already in the cart', async () => {
  const pharmacy = await server.createTestPharmacy();
  const product = await server.createStockedProduct({ pharmacy, images: [] });
  const app = await openPharmacy(pharmacy, {
    params: { productId: product.id },
    beforeRender: testStore =>
      fillCart(testStore, { product, qty: 3, pharmacy }),
  });

  await pressOrderHere();

  expect(app.select(selectCartQty, product.id)).toBe(3);
});
