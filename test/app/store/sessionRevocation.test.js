import { MS_PER_DAY } from '@calendula/domain/moscowTime.js';
import { waitFor } from '@testing-library/react-native';
import {
  selectIsSessionExpired,
  selectUser,
} from '../../../src/redux/slices/sessionSlice';
import { signOut } from '../../../src/redux/thunks/sessionThunks';
import { setUpTestServer } from '../support/setUpTestServer';
import { startStore } from '../support/startStore';

const server = setUpTestServer();

async function countSessions(customer) {
  const rows = await server.queryRows(
    'SELECT id FROM sessions WHERE user_id = $1',
    [customer.id],
  );

  return rows.length;
}

function waitForEmptyQueue({ services: { tokenStorage } }) {
  return waitFor(async () =>
    expect(await tokenStorage.readPendingRevocations()).toEqual([]),
  );
}

async function signOutOffline() {
  const customer = await server.createTestCustomer();
  const app = await startStore({ server, customer });
  app.goOffline();
  await app.dispatch(signOut());

  return { app, customer };
}

test.each([
  ['valid', 0],
  ['expired', MS_PER_DAY],
])(
  'revokes the session when the access token is %s',
  async (_title, elapsedMs) => {
    const customer = await server.createTestCustomer();
    const app = await startStore({ server, customer });
    await app.waitForSocket();
    await server.clock.advanceBy(elapsedMs);

    await app.dispatch(signOut());
    await waitForEmptyQueue(app);

    expect(await countSessions(customer)).toBe(0);
    expect(app.select(selectIsSessionExpired)).toBe(false);
  },
);

test('revokes the session of an offline sign-out on reconnection', async () => {
  const { app, customer } = await signOutOffline();

  app.goOnline();
  await waitForEmptyQueue(app);

  expect(await countSessions(customer)).toBe(0);
});

test('revokes the session of an offline sign-out at the next start', async () => {
  const { app, customer } = await signOutOffline();

  await waitForEmptyQueue(await app.restart({ beforeStart: app.goOnline }));

  expect(await countSessions(customer)).toBe(0);
});

test('a deferred revocation leaves the next account signed in', async () => {
  const { app } = await signOutOffline();
  const nextCustomer = await server.createTestCustomer({ name: 'Борис' });
  await app.signIn(nextCustomer);

  app.goOnline();
  await waitForEmptyQueue(app);

  expect(await countSessions(nextCustomer)).toBe(1);
  expect(app.select(selectUser).name).toBe('Борис');
});

test('discards the tokens of a session that the server has already ended', async () => {
  const { app, customer } = await signOutOffline();
  await customer.api.post('/auth/sign-out');
  expect(await app.services.tokenStorage.readPendingRevocations()).toHaveLength(
    1,
  );

  app.goOnline();

  await waitForEmptyQueue(app);
});
