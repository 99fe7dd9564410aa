import { screen } from '@testing-library/react-native';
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
