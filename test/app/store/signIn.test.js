import { waitFor } from '@testing-library/react-native';
import { authApi } from '../../../src/api/authApi';
import { cartApi } from '../../../src/api/cartApi';
import { selectCartQty } from '../../../src/redux/slices/cartSlice';
import { selectIsOffline } from '../../../src/redux/slices/networkSlice';
import {
  selectFavoritePharmacyId,
  selectIsSignedIn,
  selectUser,
} from '../../../src/redux/slices/sessionSlice';
import { languageChanged } from '../../../src/redux/slices/settingsSlice';
import { changeFavoritePharmacy } from '../../../src/redux/thunks/sessionThunks';
import { matchRequests } from '../support/requestHandlers';
import { setUpTestServer } from '../support/setUpTestServer';
import { startStore } from '../support/startStore';
import { fillCart } from '../support/storeActions';

const server = setUpTestServer();
const { requestCode, verifyCode } = authApi.endpoints;

async function signInWithCode(app, email) {
  await app.dispatch(requestCode.initiate({ email }));
  const code = await server.mailbox.getLatestCode(email);

  return app.dispatch(verifyCode.initiate({ email, code }));
}

function waitForAccount(customer, expected) {
  return waitFor(async () =>
    expect((await customer.api.get('/me')).body).toMatchObject(expected),
  );
}

test('signs in with a mailed code', async () => {
  const app = await startStore({ server });

  await signInWithCode(app, 'anna@example.com');

  expect(app.select(selectUser).email).toBe('anna@example.com');
});

test('keeps the tokens in the keychain alone', async () => {
  const app = await startStore({ server });

  const result = await signInWithCode(app, 'boris@example.com');
  await app.store.flush();

  const { accessToken, refreshToken } =
    await app.services.tokenStorage.readTokens();
  const appData = JSON.stringify([
    result,
    app.store.getState(),
    app.services.keyValueStorage.getEntries(),
  ]);
  expect(appData).not.toContain(accessToken);
  expect(appData).not.toContain(refreshToken);
});

test('a wrong code leaves the guest and the cart as they were', async () => {
  const product = await server.createTestProduct();
  const app = await startStore({ server });
  fillCart(app, { product });

  const { error } = await app.dispatch(
    verifyCode.initiate({ email: 'vera@example.com', code: '000000' }),
  );

  expect(error.status).toBe(400);
  expect(app.select(selectIsSignedIn)).toBe(false);
  expect(app.select(selectCartQty, product.id)).toBe(1);
});

test("keeps a guest's cart", async () => {
  const { customer, product } = await server.createPickupFixture();
  const app = await startStore({ server });
  fillCart(app, { product, qty: 3 });

  await app.signIn(customer);

  expect(app.select(selectCartQty, product.id)).toBe(3);
});

test.each([
  ['has loaded', true],
  ['is still loading', false],
])(
  "requests a guest's quote again with the token when it %s",
  async (_title, isLoaded) => {
    const { customer, cart } = await server.createPickupFixture();
    const authorizations = [];
    const app = await startStore({ server });
    app.interceptRequests(
      matchRequests(
        'POST /cart/quote',
        async (_request, forward, { headers }) => {
          authorizations.push(headers.Authorization);
          if (!isLoaded && !headers.Authorization) {
            await app.signIn(customer);
          }
          return forward();
        },
      ),
    );

    await app.dispatch(cartApi.endpoints.getQuote.initiate(cart));
    if (isLoaded) {
      await app.signIn(customer);
    }

    await waitFor(() =>
      expect(authorizations).toEqual([
        undefined,
        `Bearer ${customer.accessToken}`,
      ]),
    );
  },
);

test("saves a guest's favorite pharmacy to the account", async () => {
  const { customer, pharmacy } = await server.createPickupFixture();
  const app = await startStore({ server });
  await app.dispatch(changeFavoritePharmacy(pharmacy.id));

  await app.signIn(customer);

  expect(app.select(selectFavoritePharmacyId)).toBe(pharmacy.id);
  await waitForAccount(customer, { favoritePharmacyId: pharmacy.id });
});

test("keeps the account's favorite pharmacy when the guest's has closed", async () => {
  const pharmacy = await server.createTestPharmacy();
  const closedPharmacy = await server.createTestPharmacy({ active: false });
  const customer = await server.createTestCustomer({
    favoritePharmacyId: pharmacy.id,
  });
  const app = await startStore({ server });
  await app.dispatch(changeFavoritePharmacy(closedPharmacy.id));

  await app.signIn(customer);

  await app.waitForState(selectFavoritePharmacyId, pharmacy.id);
});

test('saves a language that was chosen offline once the connection is back', async () => {
  const customer = await server.createTestCustomer();
  const app = await startStore({ server, customer });
  app.goOffline();
  app.dispatch(languageChanged('en'));
  await app.waitForState(selectIsOffline, true);

  app.goOnline();

  await waitForAccount(customer, { language: 'en' });
});

test('picks up a profile change from another device on return to the foreground', async () => {
  const customer = await server.createTestCustomer();
  const app = await startStore({ server, customer });
  await customer.api.patch('/me', { name: 'Мария' });

  app.services.appState.setActive(true);

  await app.waitForState(state => selectUser(state).name, 'Мария');
});
