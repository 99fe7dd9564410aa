import { waitFor } from '@testing-library/react-native';
import { ordersApi } from '../../../src/api/ordersApi';
import { usersApi } from '../../../src/api/usersApi';
import {
  selectIsSignedIn,
  selectUser,
} from '../../../src/redux/slices/sessionSlice';
import {
  selectIsOnboarded,
  selectLanguage,
} from '../../../src/redux/slices/settingsSlice';
import { signOut } from '../../../src/redux/thunks/sessionThunks';
import { matchRequests } from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';
import { startStore } from '../support/startStore';
import { fillCart, loadQuery } from '../support/storeActions';

const server = setUpTestServer();
const { getOrder, getOrders } = ordersApi.endpoints;
const { confirmDeletion, getAddresses, updateMe } = usersApi.endpoints;

async function startWithAccountData() {
  const fixture = await server.createPickupFixture({ name: 'Инсулин' });
  const order = await server.createTestOrder(fixture);
  await server.createTestAddress({
    customer: fixture.customer,
    line: 'ул. Петровка, 17',
  });

  const app = await startStore({ server, customer: fixture.customer });
  fillCart(app, fixture);
  await Promise.all([
    loadQuery(app, getOrders),
    loadQuery(app, getOrder, order.id),
    loadQuery(app, getAddresses),
    app.waitForSocket(),
  ]);
  await app.store.flush();

  return { ...fixture, order, app };
}

function serializeAppData({ store, services }) {
  return JSON.stringify([
    store.getState(),
    services.keyValueStorage.getEntries(),
    services.socket.auth,
  ]);
}

test.each([
  ['sign-out', ({ app }) => app.dispatch(signOut())],
  [
    'sign-out while offline',
    ({ app }) => {
      app.goOffline();
      return app.dispatch(signOut());
    },
  ],
  [
    'a confirmed deletion',
    ({ app }) => {
      app.interceptRequests(
        matchRequests('POST /me/delete-confirm', () => Response.json({})),
      );
      return app.dispatch(confirmDeletion.initiate({ code: '123456' }));
    },
  ],
  [
    'a session that the server ended',
    ({ customer }) => customer.api.post('/auth/sign-out'),
  ],
])(
  '%s leaves nothing of the account in memory or storage',
  async (_title, endSession) => {
    const { app, customer, order } = await startWithAccountData();
    const accountTexts = [
      customer.email,
      customer.accessToken,
      order.id,
      'Анна',
      'Петровка',
      'Инсулин',
    ];
    const listStoredTexts = () =>
      accountTexts.filter(text => serializeAppData(app).includes(text));
    expect(listStoredTexts()).toEqual(accountTexts);

    await endSession({ app, customer });
    await app.waitForState(selectIsSignedIn, false);
    await app.store.flush();

    expect(listStoredTexts()).toEqual([]);
    expect(await app.services.tokenStorage.readTokens()).toBeNull();
  },
);

test('after sign-out, the next account sees nothing of the first', async () => {
  const { app, order } = await startWithAccountData();
  await app.dispatch(signOut());
  app.goOffline();

  await app.signIn(await server.createTestCustomer({ name: 'Борис' }));

  expect((await loadQuery(app, getOrders)).data).toBeUndefined();
  expect((await loadQuery(app, getOrder, order.id)).data).toBeUndefined();
  expect((await loadQuery(app, getAddresses)).data).toBeUndefined();
});

test.each([
  ['read', 'GET /me/addresses', app => loadQuery(app, getAddresses)],
  [
    'write',
    'PATCH /me',
    app => app.dispatch(updateMe.initiate({ name: 'Анна Петрова' })),
  ],
])(
  'discards the response to a %s that arrives after the account changed',
  async (_title, request, sendRequest) => {
    const { app } = await startWithAccountData();
    const nextCustomer = await server.createTestCustomer({ name: 'Борис' });
    app.interceptRequests(
      matchRequests(request, async (_request, forward) => {
        const response = await forward();
        app.interceptRequests();
        await app.dispatch(signOut());
        await app.signIn(nextCustomer);

        return response;
      }),
    );

    await sendRequest(app);
    await app.waitForSocket();

    expect(app.select(selectUser).name).toBe('Борис');
    expect(serializeAppData(app)).not.toMatch(/Анна|Петровка/);
  },
);

test('removes notifications and picked photos', async () => {
  const { app, order } = await startWithAccountData();
  const { notifications, imagePicker } = app.services;
  notifications.setPermissionStatus('granted');
  await imagePicker.pickImage('gallery');
  await server.advanceTestOrder({ order, status: 'assembling' });
  await waitFor(() =>
    expect(notifications.getDisplayedNotifications()).toHaveLength(1),
  );

  await app.dispatch(signOut());

  expect(notifications.getDisplayedNotifications()).toEqual([]);
  expect(imagePicker.getStoredImageNames()).toEqual([]);
});

test("keeps the device's settings", async () => {
  const app = await startStore({
    server,
    customer: await server.createTestCustomer(),
    language: 'en',
  });

  await app.dispatch(signOut());

  expect(app.select(selectLanguage)).toBe('en');
  expect(app.select(selectIsOnboarded)).toBe(true);
});
