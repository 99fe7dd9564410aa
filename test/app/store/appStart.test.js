import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../../../src/redux/thunks/sessionThunks';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

test('opens onboarding on the first start', async () => {
  const app = await renderApp({ server, isOnboarded: false });

  expect(app.getRoute().name).toBe('Onboarding');
});

test('restarts on the home tab, in the chosen language', async () => {
  const app = await renderApp({
    server,
    language: 'en',
    route: { name: 'ProfileTab' },
  });
  expect(app.getRoute().name).toBe('ProfileTab');

  const restartedApp = await app.restart();

  expect(restartedApp.getRoute().name).toBe('HomeTab');
  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
});

test("sign-out closes the account's screens", async () => {
  const customer = await server.createTestCustomer();
  const app = await renderApp({
    server,
    customer,
    route: { name: 'ProfileTab' },
  });

  await act(() => app.dispatch(signOut()));

  expect(app.getRoute().name).toBe('HomeTab');
});

test('a session that the server ended opens sign-in', async () => {
  const customer = await server.createTestCustomer();
  const app = await renderApp({
    server,
    customer,
    route: { name: 'ProfileTab' },
  });
  await app.waitForSocket();

  await customer.api.post('/auth/sign-out');

  await waitFor(() => expect(app.getRoute().name).toBe('SignIn'));
});
