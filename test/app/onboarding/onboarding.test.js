import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

function renderFirstLaunch() {
  return renderApp({ server, isOnboarded: false });
}

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Главная', selected: true });
}

test('Allow requests the location permission and opens Home', async () => {
  const { services } = await renderFirstLaunch();

  fireEvent.press(screen.getByRole('button', { name: 'Разрешить' }));

  expect(await findHomeTab()).toBeOnTheScreen();
  expect(await services.location.getPermissionStatus()).toBe('granted');
});

test('a denied location permission still opens Home', async () => {
  const { services } = await renderFirstLaunch();
  services.location.setPromptResult('denied');

  fireEvent.press(screen.getByRole('button', { name: 'Разрешить' }));

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('Skip opens Home without a permission prompt', async () => {
  const { services } = await renderFirstLaunch();

  fireEvent.press(screen.getByRole('button', { name: 'Пропустить' }));

  expect(await findHomeTab()).toBeOnTheScreen();
  expect(await services.location.getPermissionStatus()).toBe('undetermined');
});

test('onboarding is not shown again after a restart', async () => {
  const app = await renderFirstLaunch();
  fireEvent.press(screen.getByRole('button', { name: 'Пропустить' }));

  await app.restart();

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('the language switch translates the screen', async () => {
  await renderFirstLaunch();

  fireEvent.press(screen.getByRole('radio', { name: 'English' }));

  expect(await screen.findByText('Pickup and delivery')).toBeOnTheScreen();
});
